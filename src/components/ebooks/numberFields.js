// Form fields that hold an optional whole number as text. The server checks the range.
export const DIGITS_CONSTRAINTS = { pattern: '^[0-9]{1,9}$' };

export function parseOptionalNumber(text) {
    return text.trim() === '' ? null : Number(text);
}
