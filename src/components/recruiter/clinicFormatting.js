export const TONES_BY_CLINIC_STATUS = {
    pending: 'caution',
    approved: 'brand',
    rejected: 'critical',
    revoked: 'neutral',
};

/** Formats ten digits as 123-45-67891. */
export function formatBusinessNumber(digits) {
    return digits.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}
