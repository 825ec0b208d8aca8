import { countGraphemes } from 'unicode-segmenter/grapheme';
import { CONSTRAINTS } from '../services/generated/schemas';

export const MAX_ENTRY_LENGTH = 200;
export const MAX_PHOTO_COUNT = CONSTRAINTS.EntryContent.photoKeys.maxItems;
const MAX_STICKER_COUNT = CONSTRAINTS.EntryContent.stickers.maxItems;

/** Returns the field error that makes an entry's body invalid, or null. */
export function findEntryViolation({ text, stickers }) {
    if (text.trim() === '') {
        return { code: 'entry_empty' };
    }
    if (
        countGraphemes(text) > MAX_ENTRY_LENGTH ||
        Array.from(text).length > CONSTRAINTS.EntryContent.text.maxLength
    ) {
        return { code: 'string_too_long', context: { max_length: MAX_ENTRY_LENGTH } };
    }
    if (stickers.length > MAX_STICKER_COUNT) {
        return { code: 'too_many_stickers', context: { max_length: MAX_STICKER_COUNT } };
    }
    return null;
}
