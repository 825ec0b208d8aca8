// Formats a posting's pay and hours in the interface language.
import { i18n } from '../i18n';
import { ENUMS } from '../services/generated/schemas';
import { formatNumber } from './formatting';

const MIN_DAYS_IN_RANGE = 3;

/** Korean counts monthly and annual pay in 만원 and English in millions. No digit is rounded away. */
function formatPayAmount(amount, payType) {
    if (payType === 'hourly') {
        return formatNumber(amount);
    }
    if (i18n.language === 'ko') {
        return formatNumber(amount / 1e4);
    }
    const millions = amount / 1e6;
    return Number.isInteger(millions) && millions < 10
        ? millions.toFixed(1)
        : formatNumber(millions);
}

/** style is 'short' (lists), 'long' (detail) or 'pin' (map). */
export function formatPay({ payType, payMin, payMax = payMin }, style = 'short') {
    const amounts = [...new Set([payMin, payMax])].map(amount => formatPayAmount(amount, payType));
    return i18n.t(`career:pay.${style}.${payType}`, {
        amount: amounts.join(i18n.t('rangeSeparator')),
    });
}

export function formatWorkDays(workDays) {
    const days = ENUMS.Weekday.filter(day => workDays.includes(day));
    const labels = days.map(day => i18n.t(`Weekday.${day}`));
    const isConsecutive = ENUMS.Weekday.join().includes(days.join());
    if (isConsecutive && days.length >= MIN_DAYS_IN_RANGE) {
        return [labels[0], labels.at(-1)].join(i18n.t('rangeSeparator'));
    }
    return labels.join(', ');
}

export function formatWorkingHours({ workDays, startTime, endTime }) {
    const timeRange = [startTime, endTime]
        .map(time => time.slice(0, 5))
        .join(i18n.t('rangeSeparator'));
    return `${formatWorkDays(workDays)} ${timeRange}`;
}

export function formatDistance(distanceKm) {
    return i18n.t('career:distance', { distance: distanceKm.toFixed(distanceKm < 10 ? 1 : 0) });
}
