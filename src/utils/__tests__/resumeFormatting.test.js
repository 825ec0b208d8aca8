import { formatExperienceLength, formatPeriod } from '../resumeFormatting';

test.each([
    [0, 'Under a month'],
    [1, '1 month'],
    [12, '1 year'],
    [58, '4 years 10 months'],
])('formats %i months as "%s"', (monthCount, expected) => {
    expect(formatExperienceLength(monthCount)).toBe(expected);
});

test.each([
    [{ start: '2022-03', isCurrent: true }, 'Mar 2022 – now'],
    [{ start: '2022-03', isCurrent: false }, 'From Mar 2022'],
    [{ start: '2019', end: '2021-02' }, '2019 – Feb 2021'],
    [{ end: '2021' }, 'Until 2021'],
    [{}, ''],
])('formats the period %j as "%s"', (row, expected) => {
    expect(formatPeriod(row)).toBe(expected);
});
