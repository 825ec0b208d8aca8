// Selects and labels fee rates by date. It runs on the device, so a cached table stays correct.
import { i18n } from '../i18n';
import { ENUMS } from '../services/generated/schemas';

/**
 * Returns {tier, latest, previous, upcoming, isExpired} for each tier. latest is the rate with the
 * latest effectiveFrom on or before today; isExpired means that its end date has passed.
 * @param {import('../services/generated/types').FeeTableProcedure} procedure
 */
export function getTierRates(procedure, today) {
    return ENUMS.FeeTier.map(tier => {
        const rates = procedure.rates.filter(rate => rate.tier === tier);
        const [latest, previous] = rates.filter(rate => rate.effectiveFrom <= today);
        const upcoming = rates.filter(rate => rate.effectiveFrom > today).at(-1);
        const isExpired = latest !== undefined && latest.effectiveTo < today;
        return { tier, latest, previous, upcoming, isExpired };
    });
}

export function findExpiredRate(tierRates) {
    return tierRates.find(({ isExpired }) => isExpired)?.latest;
}

/** Returns the distinct effective dates of rates in ascending order. A rate can be undefined. */
export function listEffectiveDates(rates) {
    return [...new Set(rates.filter(Boolean).map(rate => rate.effectiveFrom))].sort();
}

/** Returns the label of an expired rate, such as "2026 rates". */
export function formatRateYear(rate) {
    return i18n.t('fees:rateYear', { year: rate.effectiveTo.slice(0, 4) });
}

/** Returns the procedure's names, the one in the interface language first. */
export function getProcedureNames({ name, nameEn }) {
    return (i18n.language === 'ko' ? [name, nameEn] : [nameEn, name]).filter(Boolean);
}
