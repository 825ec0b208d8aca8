import { useTranslation } from 'react-i18next';
import { useKstToday } from '../../hooks/useKstToday';
import { formatDDay } from '../../utils/kstDate';
import { Badge } from '../ui';

/** @param {{note: import('../../services/generated/types').PolicyNoteSummary}} props */
export function PolicyStatusBadge({ note }) {
    const { t } = useTranslation('policies');
    const today = useKstToday();
    if (note.isAnnouncedOnly) {
        return <Badge tone="information" label={t('status.announced')} />;
    }
    if (note.effectiveFrom <= today) {
        return <Badge tone="brand" label={t('status.inEffect')} />;
    }
    const label = note.isMonthOnly ? t('status.upcoming') : formatDDay(note.effectiveFrom, today);
    return <Badge tone="caution" label={label} />;
}
