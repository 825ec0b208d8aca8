// Formats dates and numbers in the interface language. Patterns are in common.json.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';
import { getKstDate, getKstTime } from './kstDate';

const DATE_LOCALES = { en: enUS, ko };
const MAX_RELATIVE_DAYS = 30;

/** Formats a YYYY-MM-DD or YYYY-MM string with a pattern from `dateFormats`. */
export function formatDate(date, patternName = 'full') {
    const pattern = i18n.t(`dateFormats.${patternName}`);
    return format(parseISO(date), pattern, { locale: DATE_LOCALES[i18n.language] });
}

/** Formats an HH:mm string. The fixed date avoids the device's daylight saving gaps. */
export function formatTime(time) {
    return formatDate(`2000-01-01T${time}`, 'time');
}

export function formatDateTime(instant, patternName = 'weekdayMonthDay') {
    return i18n.t('dateTime', {
        date: formatDate(getKstDate(instant), patternName),
        time: formatTime(getKstTime(instant)),
    });
}

export function formatRelativeTime(instant, now = Date.now()) {
    const minuteCount = Math.floor((now - new Date(instant)) / 60000);
    const hourCount = Math.floor(minuteCount / 60);
    const dayCount = Math.floor(hourCount / 24);
    if (minuteCount < 1) {
        return i18n.t('relativeTime.now');
    }
    if (hourCount < 1) {
        return i18n.t('relativeTime.minutes', { count: minuteCount });
    }
    if (dayCount < 1) {
        return i18n.t('relativeTime.hours', { count: hourCount });
    }
    if (dayCount <= MAX_RELATIVE_DAYS) {
        return i18n.t('relativeTime.days', { count: dayCount });
    }
    return formatDate(getKstDate(instant));
}

/** Both languages group digits the same way. */
export const formatNumber = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 }).format;

export function formatWon(amount) {
    return i18n.t('won', { amount: formatNumber(amount) });
}

/** Joins the non-empty parts of a line such as "Mapo-gu · 0.8 km". */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}
