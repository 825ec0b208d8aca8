// How readers use a saved pick, with its broken-link reports.
import { useTranslation } from 'react-i18next';
import { AppText, HStack, InlineBanner, MetricStrip, VStack } from '../../../components/ui';
import { useResolveLinkReportsMutation } from '../../../services/generated/endpoints';
import { formatNumber } from '../../../utils/formatting';
import { EbookStatusLabel } from './EbookStatusLabel';

const METRIC_FIELDS = ['openCount', 'saveCount', 'reportCount'];

/** @param {{pick: import('../../../services/generated/types').AdminEbook}} props */
export function PickActivity({ pick }) {
    const { t } = useTranslation('admin');
    const [resolveLinkReports] = useResolveLinkReportsMutation();
    const { id: ebookId, status } = pick.ebook;
    const metrics = METRIC_FIELDS.map(field => ({
        label: t(`ebooks.metrics.${field}`),
        value: formatNumber(pick[field]),
    }));
    return (
        <VStack gap="md">
            <HStack gap="sm" isWrapping>
                <EbookStatusLabel status={status} />
                <AppText variant="caption">{t(`editor.visibility.${status}`)}</AppText>
            </HStack>
            {status !== 'draft' && <MetricStrip metrics={metrics} />}
            {pick.reportCount > 0 && (
                <InlineBanner
                    tone="critical"
                    icon="link-variant-off"
                    message={t('editor.reportedLink')}
                    actionLabel={t('editor.resolveReports')}
                    onAction={() => resolveLinkReports({ ebookId }).unwrap()}
                />
            )}
        </VStack>
    );
}
