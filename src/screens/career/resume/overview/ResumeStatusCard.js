import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    Card,
    CharacterView,
    HStack,
    StatusLabel,
    VStack,
} from '../../../../components/ui';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { createStyles } from '../../../../theme';
import { joinDetails } from '../../../../utils/formatting';
import { formatExperienceLength } from '../../../../utils/resumeFormatting';
import { useExperienceMonthCount } from '../useExperienceMonthCount';
import { useResumeDraft } from '../useResumeDraft';
import { useResumeStatus } from '../useResumeStatus';

export function ResumeStatusCard({ savedResume }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const styles = useStyles();
    const { occupation } = useCurrentUser();
    const { draft } = useResumeDraft();
    const { status, description } = useResumeStatus(savedResume);
    const monthCount = useExperienceMonthCount(draft.experiences);
    const isComplete = status === 'complete';
    return (
        <Card gap="md">
            <HStack gap="sm">
                <VStack gap="xs" isFlexible>
                    <StatusLabel
                        label={t(`status.${status}.label`)}
                        tone={isComplete ? 'brand' : 'caution'}
                    />
                    <AppText variant="heading" role="heading">
                        {draft.name.trim() || t('overview.untitled')}
                    </AppText>
                    <AppText color="foregroundSecondary">
                        {joinDetails(
                            occupation && t(`Occupation.${occupation}`),
                            draft.newGraduate && t('fields.newGraduate'),
                            monthCount > 0 && formatExperienceLength(monthCount),
                        )}
                    </AppText>
                </VStack>
                <CharacterView size={76} tool="chart" expression={isComplete ? 'happy' : 'idle'} />
            </HStack>
            <AppText variant="secondary">{description}</AppText>
            <HStack gap="sm" align="stretch">
                <ActionButton
                    label={t('actions.preview')}
                    size="medium"
                    variant="outlined"
                    onPress={() => navigation.navigate('ResumePreview')}
                    style={styles.action}
                />
                <ActionButton
                    label={t(`status.${status}.action`)}
                    size="medium"
                    variant={isComplete ? 'tinted' : 'filled'}
                    onPress={() => navigation.navigate('ResumeEditor')}
                    style={styles.action}
                />
            </HStack>
        </Card>
    );
}

const useStyles = createStyles(() => ({
    action: { flex: 1 },
}));
