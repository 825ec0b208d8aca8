import { useTranslation } from 'react-i18next';
import { MetricStrip } from '../../../components/ui';

export const ACTIVE_STAGES = ['submitted', 'viewed', 'interview', 'offered'];

/** @param {{counts?: import('../../../services/generated/types').StatusCounts}} props */
export function StageCounts({ counts }) {
    const { t } = useTranslation('recruiter');
    const metrics = ACTIVE_STAGES.map(stage => ({
        label: t(`stages.${stage}`),
        value: counts?.[stage] ?? '–',
    }));
    return <MetricStrip metrics={metrics} />;
}
