// Form fields that hold a whole number as text. The server checks the range.
export const DIGITS_CONSTRAINTS = { pattern: '^[0-9]{1,9}$' };

export function parseOptionalNumber(text) {
    return text.trim() === '' ? null : Number(text);
}

/** Parses digits that may contain thousands separators. */
export function parseAmount(text) {
    return Number(text.replace(/,/g, ''));
}
