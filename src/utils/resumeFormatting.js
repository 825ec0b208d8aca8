import { i18n } from '../i18n';
import { formatDate, joinDetails } from './formatting';

/** Returns a length such as "4 years 10 months". */
export function formatExperienceLength(monthCount) {
    const yearCount = Math.floor(monthCount / 12);
    const parts = [
        yearCount > 0 && i18n.t('resume:length.years', { count: yearCount }),
        monthCount % 12 > 0 && i18n.t('resume:length.months', { count: monthCount % 12 }),
    ];
    return parts.filter(Boolean).join(' ') || i18n.t('resume:length.underOneMonth');
}

/** Formats a YYYY-MM or YYYY value. */
export function formatYearMonth(value) {
    return value.includes('-') ? formatDate(value, 'yearMonth') : i18n.t('resume:year', { value });
}

/** Returns the dates of an experience or education row, or '' if it has none. */
export function formatPeriod({ start, end, isCurrent }) {
    const endText = isCurrent ? i18n.t('resume:period.now') : end && formatYearMonth(end);
    if (!start) {
        return endText ? i18n.t('resume:period.until', { end: endText }) : '';
    }
    const key = endText ? 'resume:period.range' : 'resume:period.from';
    return i18n.t(key, { start: formatYearMonth(start), end: endText });
}

/** Returns a section title such as "Experience · 4 years". monthCount can be undefined. */
export function formatExperienceTitle(monthCount) {
    const length = monthCount > 0 && formatExperienceLength(monthCount);
    return joinDetails(i18n.t('resume:sections.experiences'), length);
}
