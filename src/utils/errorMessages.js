// Localises error codes. Each area's locale file can add `errors` and `fieldErrors` entries.
import { i18n, NAMESPACES } from '../i18n';

export function getErrorMessage(error) {
    return i18n.t([`errors.${error?.code}`, 'errors.unknown'], { ns: NAMESPACES });
}

/** @param {import('../services/generated/types').FieldError} fieldError */
export function getFieldErrorMessage({ code, context }) {
    const isMissing = code.endsWith('too_short') && context?.min_length === 1;
    const key = `fieldErrors.${isMissing ? 'missing' : code}`;
    return i18n.t([key, 'fieldErrors.invalid'], { ns: NAMESPACES, replace: context });
}
