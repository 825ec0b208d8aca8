// The globals that Node has and Hermes lacks are deleted before the app is loaded.
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('../adapters/createNativeAdapters', () => ({ createNativeAdapters: () => ({}) }));

beforeAll(() => {
    delete global.crypto;
    delete Intl.PluralRules;
    delete Intl.Segmenter;
    // Without this hook, the polyfill assumes a remote debugger and uses Math.random.
    global.nativeCallSyncHook = jest.fn();
    NativeModules.RNGetRandomValues = {
        getRandomBase64: byteCount => Buffer.alloc(byteCount, 1).toString('base64'),
    };
    require('../../index');
});

test('registers the component that the native projects start', () => {
    expect(AppRegistry.getAppKeys()).toContain('Hayani');
});

test('generates IDs without a built-in crypto', () => {
    expect(require('nanoid').nanoid()).toHaveLength(21);
});

test('counts a joined emoji as one character without Intl.Segmenter', () => {
    const { findEntryViolation, MAX_ENTRY_LENGTH } = require('../utils/entryValidation');

    expect(findEntryViolation({ text: '👩‍⚕️'.repeat(MAX_ENTRY_LENGTH), stickers: [] })).toBeNull();
});

test.each([
    [1, '1 book'],
    [2, '2 books'],
])('selects the plural form of %i without Intl.PluralRules', (count, expectedText) => {
    expect(require('../i18n').i18n.t('ebooks:bookCount', { count })).toBe(expectedText);
});
