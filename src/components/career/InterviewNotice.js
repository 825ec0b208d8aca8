import { useTranslation } from 'react-i18next';
import { useKstToday } from '../../hooks/useKstToday';
import { createStyles, radii, spacing } from '../../theme';
import { formatDateTime } from '../../utils/formatting';
import { formatDDay, getKstDate } from '../../utils/kstDate';
import { AppIcon, AppText, HStack, VStack } from '../ui';

/** The interview's time, note and D-day, while the application's status is interview. */
export function InterviewNotice({ application: { status, interviewAt, interviewNote } }) {
    const { t } = useTranslation('career');
    const styles = useStyles();
    const today = useKstToday();
    if (status !== 'interview') {
        return null;
    }
    return (
        <HStack gap="sm" style={styles.notice}>
            <AppIcon name="calendar-clock-outline" color="highlight" />
            <VStack isFlexible>
                <AppText variant="secondary" weight="semiBold" color="highlight">
                    {interviewAt
                        ? formatDateTime(interviewAt)
                        : t('applications.interviewUnscheduled')}
                </AppText>
                {interviewNote ? (
                    <AppText variant="secondary" color="highlight">
                        {interviewNote}
                    </AppText>
                ) : null}
            </VStack>
            {interviewAt ? (
                <AppText variant="secondary" weight="bold" color="highlight">
                    {formatDDay(getKstDate(interviewAt), today)}
                </AppText>
            ) : null}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    notice: {
        padding: spacing.md,
        borderRadius: radii.input,
        backgroundColor: colors.highlightTint,
    },
}));
