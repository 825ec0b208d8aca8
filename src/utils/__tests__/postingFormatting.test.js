import { i18n } from '../../i18n';
import { formatPay, formatWorkDays } from '../postingFormatting';

afterEach(() => i18n.changeLanguage('en'));

test.each([
    ['en', 'monthly', 3500000, 4000000, '₩3.5–4.0M / mo'],
    ['en', 'annual', 42000000, 48000000, '₩42–48M / yr'],
    ['en', 'hourly', 20000, 20000, '₩20,000 / hr'],
    ['ko', 'monthly', 3200000, 3600000, '월 320~360만원'],
    ['ko', 'monthly', 2236300, 2236300, '월 223.63만원'],
    ['ko', 'annual', 42000000, 48000000, '연 4,200~4,800만원'],
])('%s %s pay from %d to %d is "%s"', async (language, payType, payMin, payMax, expected) => {
    await i18n.changeLanguage(language);

    expect(formatPay({ payType, payMin, payMax })).toBe(expected);
});

test.each([
    [['fri', 'mon', 'tue', 'wed', 'thu'], 'Mon–Fri'],
    [['mon', 'tue', 'thu'], 'Mon, Tue, Thu'],
    [['sat', 'sun'], 'Sat, Sun'],
])('work days %j are "%s"', (workDays, expected) => {
    expect(formatWorkDays(workDays)).toBe(expected);
});
