// Converts between an entry's {text, stickers} and the editor's text, in which each sticker is one
// private-use code point that the sticker font draws.
import { FIRST_STICKER_CODE_POINT, STICKER_IDS } from '../assets/stickers/catalogue';

/** Returns the ids that the editor's code points index: the catalogue, then the unknown ones. */
export function listEditorStickerIds(stickers) {
    return [...new Set([...STICKER_IDS, ...stickers.map(sticker => sticker.id)])];
}

export function encodeSticker(stickerId, stickerIds = STICKER_IDS) {
    return String.fromCodePoint(FIRST_STICKER_CODE_POINT + stickerIds.indexOf(stickerId));
}

/** Returns the entry's body in reading order, as segments of {text} or {stickerId}. */
export function splitEntryText({ text, stickers }) {
    const codePoints = Array.from(text);
    const segments = [];
    let start = 0;
    for (const { id, offset } of stickers) {
        segments.push({ text: codePoints.slice(start, offset).join('') }, { stickerId: id });
        start = Math.max(start, offset);
    }
    return [...segments, { text: codePoints.slice(start).join('') }];
}

export function encodeEditorText(body, stickerIds) {
    return splitEntryText(body)
        .map(segment => segment.text ?? encodeSticker(segment.stickerId, stickerIds))
        .join('');
}

/** Returns {text, stickers}. text is in NFC, and offsets count its code points. */
export function decodeEditorText(editorText, stickerIds) {
    let text = '';
    const stickers = [];
    for (const character of editorText.trim()) {
        const id = stickerIds[character.codePointAt(0) - FIRST_STICKER_CODE_POINT];
        if (id) {
            stickers.push({ id, offset: Array.from(text.normalize('NFC')).length });
        } else {
            text += character;
        }
    }
    return { text: text.normalize('NFC'), stickers };
}
