import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ACTIVE_STAGES } from '../../../components/career/applicationStatuses';
import { TONES_BY_STATUS } from '../../../components/career/ApplicationStatusLabel';
import { AppText, Badge, HStack, StatusLabel, Touchable } from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { createStyles, spacing } from '../../../theme';
import { formatDate, joinDetails } from '../../../utils/formatting';
import { countDaysUntil, formatDDay, getKstDate } from '../../../utils/kstDate';
import { formatPay } from '../../../utils/postingFormatting';

const DEADLINE_WARNING_DAYS = 3;

function PostingStatusLabel({ posting }) {
    const { t } = useTranslation('recruiter');
    const today = useKstToday();
    if (posting.removalReason) {
        return <StatusLabel label={t('postings.removed')} tone="critical" />;
    }
    if (posting.status === 'closed') {
        const date = formatDate(getKstDate(posting.closedAt), 'monthDay');
        return <StatusLabel label={t('postings.closedOn', { date })} />;
    }
    const isClosingSoon = countDaysUntil(posting.closesOn, today) <= DEADLINE_WARNING_DAYS;
    return (
        <StatusLabel
            label={formatDDay(posting.closesOn, today)}
            tone={isClosingSoon ? 'critical' : 'brand'}
        />
    );
}

/** @param {{posting: import('../../../services/generated/types').ClinicPosting}} props */
export function ClinicPostingRow({ posting }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const styles = useStyles();
    const { applicantCounts } = posting;
    const occupiedStages = ACTIVE_STAGES.filter(stage => applicantCounts[stage] > 0);
    return (
        <Touchable
            feedback="highlight"
            onPress={() => navigation.navigate('ClinicPosting', { postingId: posting.id })}
            style={styles.row}
        >
            <HStack gap="sm" align="flex-start">
                <AppText variant="title" style={styles.title}>
                    {posting.title}
                </AppText>
                <PostingStatusLabel posting={posting} />
            </HStack>
            <AppText variant="secondary">
                {joinDetails(formatPay(posting), t(`career:JobType.${posting.jobType}`))}
            </AppText>
            <HStack isWrapping style={styles.badges}>
                {occupiedStages.map(stage => (
                    <Badge
                        key={stage}
                        label={`${t(`stages.${stage}`)} ${applicantCounts[stage]}`}
                        tone={TONES_BY_STATUS[stage]}
                    />
                ))}
                {occupiedStages.length === 0 && <Badge label={t('postings.noApplicants')} />}
            </HStack>
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 14 },
    title: { flex: 1 },
    badges: { gap: 6, marginTop: 6 },
}));
