import { formatDDay, getKstDate, listWeekDates, shiftDate } from '../kstDate';

test.each([
    ['2027-01-09T14:59:59Z', '2027-01-09'],
    ['2027-01-09T15:00:00Z', '2027-01-10'],
])('the KST date at %s is %s', (instant, expected) => {
    expect(getKstDate(instant)).toBe(expected);
});

test.each([
    ['2027-01-12', 'D-3'],
    ['2027-01-09', 'D-Day'],
    ['2027-01-07', 'D+2'],
])('the D-day of %s on 2027-01-09 is %s', (date, expected) => {
    expect(formatDDay(date, '2027-01-09')).toBe(expected);
});

test("shifting a date ignores the device's daylight saving change", () => {
    expect(shiftDate('2027-03-13', 2)).toBe('2027-03-15');
});

test('a Sunday belongs to the week that starts on the previous Monday', () => {
    expect(listWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});
