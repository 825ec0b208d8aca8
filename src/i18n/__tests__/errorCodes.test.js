import { ENUMS } from '../../services/generated/schemas';
import { getErrorMessage, getFieldErrorMessage } from '../../utils/errorMessages';
import { i18n } from '..';
import { findCaptures, readSourceFiles } from './support/sourceFiles';

const SERVER_FILES = readSourceFiles('server/hayani', '.py');
const ERROR_CODE_PATTERN = /^ {4}code = "(\w+)"$/gm;
const FIELD_ERROR_CODE_PATTERN =
    /(?:InvalidFieldError\([^,)]+,|PydanticCustomError\(|FieldError\(code=)\s*"(\w+)"/g;

// useProviderAuthorization shows these as one message that names the provider.
const PROVIDER_CODES = ['invalid_nonce', 'invalid_provider_token', 'provider_unavailable'];
// These answer requests that the app's screens cannot produce.
const UNREACHABLE_CODES = ['conflict', 'onboarding_required'];
const UNREACHABLE_FIELD_CODES = [
    'current_job_has_end',
    'duplicate_id',
    'invalid_cursor',
    'single_input',
    'timezone_naive',
    'unknown_benefit',
    'unknown_path',
    'unknown_skill',
];

const hasGenericMessage = code => getErrorMessage({ code }) === i18n.t('errors.unknown');
const hasGenericFieldMessage = code =>
    getFieldErrorMessage({ code }) === i18n.t('fieldErrors.invalid');

test('every server error code that a user can receive has its own message', () => {
    const codes = findCaptures(SERVER_FILES, ERROR_CODE_PATTERN);

    expect(new Set(codes.filter(hasGenericMessage))).toEqual(
        new Set([...PROVIDER_CODES, ...UNREACHABLE_CODES]),
    );
});

test('every server field error code that a user can receive has its own message', () => {
    const codes = findCaptures(SERVER_FILES, FIELD_ERROR_CODE_PATTERN);

    expect(new Set(codes.filter(hasGenericFieldMessage))).toEqual(new Set(UNREACHABLE_FIELD_CODES));
});

test.each(ENUMS.ParseFailure)('the parse failure %s has its own message', code => {
    expect(hasGenericMessage(code)).toBe(false);
});
