import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ConfirmSheet,
    QueryList,
    ScreenLayout,
    SkeletonCards,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import {
    generatedApi,
    useDismissPostingReportMutation,
    useUpholdPostingReportMutation,
} from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { PostingReportCard } from './PostingReportCard';

export function AdminPostingReportsScreen() {
    const { t } = useTranslation('recruiter');
    const reportsQuery = usePaginatedQuery(generatedApi.endpoints.listPostingReports);
    const [dismissReport] = useDismissPostingReportMutation();
    const [upholdReport] = useUpholdPostingReportMutation();
    const [sheet, setSheet] = useState({ isOpen: false, decision: 'dismiss', reportId: null });
    const { decision, reportId } = sheet;

    async function submitDecision() {
        await (decision === 'uphold' ? upholdReport : dismissReport)({ reportId }).unwrap();
        showToast(t(`reports.${decision}.done`));
    }

    const renderReport = ({ item }) => (
        <PostingReportCard
            report={item}
            onDecide={chosen => setSheet({ isOpen: true, decision: chosen, reportId: item.id })}
        />
    );

    return (
        <ScreenLayout title={t('reports.queueTitle')} isScrollable={false}>
            <QueryList
                query={reportsQuery}
                renderItem={renderReport}
                layout="separate"
                skeleton={<SkeletonCards blockHeights={[140, 44]} />}
                empty={
                    <StatePlaceholder
                        title={t('reports.empty.title')}
                        description={t('reports.empty.description')}
                    />
                }
            />
            <ConfirmSheet
                isOpen={sheet.isOpen}
                title={t(`reports.${decision}.title`)}
                description={t(`reports.${decision}.description`)}
                confirmLabel={t(`reports.${decision}.confirm`)}
                isDestructive={decision === 'uphold'}
                onConfirm={submitDecision}
                onClose={() => setSheet({ ...sheet, isOpen: false })}
            />
        </ScreenLayout>
    );
}
