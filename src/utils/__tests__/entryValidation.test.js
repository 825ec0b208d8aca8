import textCases from '../../../server/tests/journal/entry_text_cases.json';
import { findEntryViolation } from '../entryValidation';

test.each(textCases)('agrees with the server on $name', ({ unit, repeatCount, isValid }) => {
    const text = unit.repeat(repeatCount).normalize('NFC');

    expect(findEntryViolation({ text, stickers: [] }) === null).toBe(isValid);
});

test.each([
    [20, undefined],
    [21, 'too_many_stickers'],
])('%i stickers beside 200 characters yield code=%s', (stickerCount, expectedCode) => {
    const stickers = Array(stickerCount).fill({ id: 'heart', offset: 0 });

    expect(findEntryViolation({ text: 'a'.repeat(200), stickers })?.code).toBe(expectedCode);
});
