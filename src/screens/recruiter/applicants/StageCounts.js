import { useTranslation } from 'react-i18next';
import { ACTIVE_STAGES } from '../../../components/career/applicationStatuses';
import { MetricStrip } from '../../../components/ui';

/** @param {{counts?: import('../../../services/generated/types').StatusCounts}} props */
export function StageCounts({ counts }) {
    const { t } = useTranslation('recruiter');
    const metrics = ACTIVE_STAGES.map(stage => ({
        label: t(`stages.${stage}`),
        value: counts?.[stage] ?? '–',
    }));
    return <MetricStrip metrics={metrics} />;
}
