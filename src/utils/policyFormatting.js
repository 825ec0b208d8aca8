import { i18n } from '../i18n';
import { formatDate } from './formatting';

/** @param {import('../services/generated/types').PolicyNoteSummary} note */
export function formatPolicyDate({ effectiveFrom, isMonthOnly, isAnnouncedOnly }) {
    const date = formatDate(effectiveFrom, isMonthOnly ? 'longYearMonth' : 'full');
    return i18n.t(isAnnouncedOnly ? 'policies:plannedFor' : 'policies:effectiveFrom', { date });
}
