import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { ActionButton, AppText, Card, ListRow, ListSection, VStack } from '../../../components/ui';
import { formatRelativeTime, joinDetails } from '../../../utils/formatting';
import { formatPay } from '../../../utils/postingFormatting';

/**
 * onDecide receives "dismiss" or "uphold".
 * @param {{report: import('../../../services/generated/types').PostingReportResponse}} props
 */
export function PostingReportCard({ report, onDecide }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const { posting } = report;
    return (
        <Card gap="md" role="group" aria-label={posting.title}>
            <VStack gap="xs">
                <AppText variant="caption">{formatRelativeTime(report.createdAt)}</AppText>
                <AppText variant="title" role="heading">
                    {t(`PostingReportReason.${report.reason}`)}
                </AppText>
                {report.details ? (
                    <AppText color="foregroundSecondary" selectable>
                        {report.details}
                    </AppText>
                ) : null}
            </VStack>
            <ListSection>
                <ListRow
                    icon="file-document-outline"
                    title={posting.title}
                    description={joinDetails(
                        formatPay(posting),
                        t(`career:PostingStatus.${posting.status}`),
                    )}
                    onPress={() => navigation.navigate('JobDetail', { postingId: posting.id })}
                />
                <ListRow
                    icon="office-building-outline"
                    title={posting.clinicName}
                    onPress={() =>
                        navigation.navigate('AdminClinicReview', { clinicId: posting.clinicId })
                    }
                />
            </ListSection>
            <ButtonRow>
                <ActionButton
                    label={t('reports.dismiss.button')}
                    variant="outlined"
                    size="medium"
                    onPress={() => onDecide('dismiss')}
                />
                <ActionButton
                    label={t('reports.uphold.button')}
                    variant="tinted"
                    tone="critical"
                    size="medium"
                    onPress={() => onDecide('uphold')}
                />
            </ButtonRow>
        </Card>
    );
}
