// Checks English only, because locales.test.js checks that Korean has the same keys.
import { ENUMS } from '../../services/generated/schemas';
import * as en from '../locales/en';
import { findKeyReferences } from './support/keyReferences';
import { listKeys } from './support/messages';
import { findCaptures, readSourceFiles } from './support/sourceFiles';

const APP_FILES = readSourceFiles('src', '.js');
const QUALIFIED_KEYS = Object.entries(en).flatMap(([namespace, messages]) =>
    listKeys(messages).map(key => `${namespace}:${key}`),
);

/** Every namespace falls back to common. A reference with `*` needs one matching key. */
function isDefined(reference) {
    const [namespace, key] = reference.replaceAll('.', '\\.').replaceAll('*', '.+').split(':');
    const pattern = new RegExp(`^(${namespace}|common):${key}$`);
    return QUALIFIED_KEYS.some(qualifiedKey => pattern.test(qualifiedKey));
}

test('every key that the source passes to t() is defined', () => {
    const usages = APP_FILES.filter(({ source }) => /\bt\(/.test(source)).flatMap(
        ({ filePath, source }) =>
            findKeyReferences(source).map(reference => ({ filePath, reference })),
    );

    expect(usages).not.toEqual([]);
    expect(usages.filter(({ reference }) => !isDefined(reference))).toEqual([]);
});

test('every member of an enum that is offered as options has a label', () => {
    const references = findCaptures(APP_FILES, /(?:useEnumOptions\('|enumName=")(\w+)/g).flatMap(
        enumName => ENUMS[enumName].map(member => `*:${enumName}.${member}`),
    );

    expect(references).not.toEqual([]);
    expect(references.filter(reference => !isDefined(reference))).toEqual([]);
});
