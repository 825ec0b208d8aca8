// Calendar arithmetic in Korea Standard Time, which has no daylight saving time.
// A date is a YYYY-MM-DD string, a time is HH:mm, and an instant is anything `new Date` accepts.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

const KST_OFFSET_MS = 9 * 60 * 60 * 1000;

function formatKstIsoString(instant) {
    return new Date(new Date(instant).getTime() + KST_OFFSET_MS).toISOString();
}

export function getKstDate(instant = Date.now()) {
    return formatKstIsoString(instant).slice(0, 10);
}

export function getKstTime(instant = Date.now()) {
    return formatKstIsoString(instant).slice(11, 16);
}

export function buildKstInstant(date, time) {
    return `${date}T${time}:00+09:00`;
}

export function shiftDate(date, dayCount) {
    return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the seven dates, Monday to Sunday, of the week that contains date. */
export function listWeekDates(date) {
    const monday = shiftDate(date, 1 - getISODay(parseISO(date)));
    return Array.from({ length: 7 }, (_, index) => shiftDate(monday, index));
}

export function countDaysUntil(date, today = getKstDate()) {
    return differenceInCalendarDays(parseISO(date), parseISO(today));
}

export function formatDDay(date, today = getKstDate()) {
    const dayCount = countDaysUntil(date, today);
    if (dayCount === 0) {
        return 'D-Day';
    }
    return dayCount > 0 ? `D-${dayCount}` : `D+${-dayCount}`;
}
