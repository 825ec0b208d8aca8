// Checks a form value against constraints generated from the server's schema.
import { countCodePoints } from './text';

function findTextViolation(text, { minLength, maxLength, pattern }) {
    const length = countCodePoints(text);
    if (length < minLength) {
        return { code: 'string_too_short', context: { min_length: minLength } };
    }
    if (length > maxLength) {
        return { code: 'string_too_long', context: { max_length: maxLength } };
    }
    if (pattern && !new RegExp(pattern).test(text.trim())) {
        return { code: 'string_pattern_mismatch' };
    }
    return null;
}

/**
 * Returns the field error that the server would return for value, or null.
 * Numeric ranges and rules that span fields are left to the server.
 */
export function findViolation(value, constraints = {}, isRequired = false) {
    const isEmpty = String(value ?? '').trim() === '';
    if (isEmpty) {
        const isMissing = isRequired || constraints.minLength > 0 || constraints.minItems > 0;
        return isMissing ? { code: 'missing' } : null;
    }
    if (Array.isArray(value) && value.length > constraints.maxItems) {
        return { code: 'too_long', context: { max_length: constraints.maxItems } };
    }
    return typeof value === 'string' ? findTextViolation(value, constraints) : null;
}
