import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '../../../components/me/RecordSyncStatus';
import { AppIcon, AppText, HStack, Touchable, VStack } from '../../../components/ui';
import { createStyles, radii, useTheme } from '../../../theme';
import { formatDate, joinDetails } from '../../../utils/formatting';
import { countDaysUntil, formatDDay } from '../../../utils/kstDate';

const URGENT_DAY_COUNT = 7;

/** The title, deadline and D-day of a project. Pressing it opens the editor. */
export function ProjectHeading({ project, progressText, today }) {
    const { t } = useTranslation('me');
    const { colors } = useTheme();
    const styles = useStyles();
    const navigation = useNavigation();
    const { title, deadline } = project.content;
    const tone = countDaysUntil(deadline, today) <= URGENT_DAY_COUNT ? 'critical' : 'brand';
    const dueText = t('projects.due', { date: formatDate(deadline, 'monthDay') });
    return (
        <Touchable
            accessibilityHint={t('projects.editTitle')}
            onPress={() => navigation.navigate('ProjectEditor', { project })}
        >
            <HStack gap="sm">
                <VStack isFlexible style={styles.titles}>
                    <HStack>
                        <AppText variant="title" style={styles.title}>
                            {title}
                        </AppText>
                        <AppIcon name="chevron-right" color="foregroundTertiary" />
                    </HStack>
                    <HStack gap="xs" isWrapping>
                        <AppText variant="caption">{joinDetails(dueText, progressText)}</AppText>
                        <PendingBadge record={project} />
                    </HStack>
                </VStack>
                <VStack style={[styles.dDay, { backgroundColor: colors[`${tone}Tint`] }]}>
                    <AppText weight="bold" color={tone}>
                        {formatDDay(deadline, today)}
                    </AppText>
                </VStack>
            </HStack>
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    titles: { gap: 2 },
    title: { flexShrink: 1 },
    dDay: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.input },
}));
