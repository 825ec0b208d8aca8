import { buildProcedure, buildRate } from '../../__tests__/support/growData';
import { getTierRates } from '../feeRates';

const procedure = buildProcedure({
    rates: [buildRate(2029, 400), buildRate(2028, 300), buildRate(2026, 200), buildRate(2025, 100)],
});

test.each([
    ['2024-12-31', [undefined, undefined, 100], false],
    ['2026-01-01', [100, 200, 300], false],
    ['2026-12-31', [100, 200, 300], false],
    ['2027-01-01', [100, 200, 300], true],
    ['2029-06-01', [300, 400, undefined], false],
])('selects the previous, latest and upcoming rate on %s', (today, expectedAmounts, isExpired) => {
    const [clinic] = getTierRates(procedure, today);

    const rates = [clinic.previous, clinic.latest, clinic.upcoming];
    expect(rates.map(rate => rate?.amountKrw)).toEqual(expectedAmounts);
    expect(clinic.isExpired).toBe(isExpired);
});
