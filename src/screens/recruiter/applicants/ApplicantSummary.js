import { useTranslation } from 'react-i18next';
import { ApplicationStatusLabel } from '../../../components/career/ApplicationStatusLabel';
import { AppText, Badge, HStack, Monogram, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatting';
import { formatExperienceLength } from '../../../utils/resumeFormatting';

function useProfileLine({ name, status, occupation, experienceMonths, isNewGraduate }) {
    const { t } = useTranslation('recruiter');
    if (name === null) {
        return t(status === 'withdrawn' ? 'applicants.withdrawn' : 'applicants.erased');
    }
    const experience =
        experienceMonths > 0
            ? formatExperienceLength(experienceMonths)
            : isNewGraduate && t('applicants.newGraduate');
    return joinDetails(t(`Occupation.${occupation}`), experience);
}

/**
 * The applicant's name, stage, occupation, experience and reply. children appear under them.
 * @param {{applicant: import('../../../services/generated/types').Applicant}} props
 */
export function ApplicantSummary({ applicant, children }) {
    const { t } = useTranslation('recruiter');
    const styles = useStyles();
    const profileLine = useProfileLine(applicant);
    const { name, status, reply } = applicant;
    return (
        <HStack gap="md" align="flex-start">
            <Monogram name={name} isRound />
            <VStack gap="xs" isFlexible>
                <HStack justify="space-between" isWrapping style={styles.heading}>
                    <AppText variant="title">{name ?? t('applicants.anonymous')}</AppText>
                    <ApplicationStatusLabel status={status} label={t(`stages.${status}`)} />
                </HStack>
                <AppText variant="secondary">{profileLine}</AppText>
                {reply ? (
                    <HStack>
                        <Badge
                            label={t(`replies.${status}.${reply}`)}
                            icon={reply === 'accepted' ? 'check' : 'close'}
                            tone={reply === 'accepted' ? 'brand' : 'critical'}
                        />
                    </HStack>
                ) : null}
                {children}
            </VStack>
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    heading: { columnGap: spacing.sm },
}));
