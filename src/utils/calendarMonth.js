// A month is a YYYY-MM string.
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { listWeekDates, shiftDate } from './kstDate';

export const getMonth = date => date.slice(0, 7);

export function shiftMonth(month, monthCount) {
    return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the dates of each week, Monday to Sunday, that overlaps month. */
export function listMonthWeeks(month) {
    const weeks = [];
    let week = listWeekDates(`${month}-01`);
    while (getMonth(week[0]) <= month) {
        weeks.push(week);
        week = listWeekDates(shiftDate(week[0], 7));
    }
    return weeks;
}
