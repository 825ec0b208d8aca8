import { createSeededRandom } from '../../__tests__/support/seededRandom';
import { STICKER_IDS } from '../../assets/stickers/catalogue';
import {
    decodeEditorText,
    encodeEditorText,
    encodeSticker,
    listEditorStickerIds,
} from '../stickerText';

const HEART = encodeSticker('heart');

test.each([
    ['at the start', `${HEART}ab`, [0]],
    ['at the end', `ab${HEART}`, [2]],
    ['next to another', `a${HEART}${HEART}b`, [1, 1]],
    ['after a ZWJ emoji', `👩‍⚕️${HEART}`, [4]],
    ['after NFD Hangul', `${'한'.normalize('NFD')}${HEART}`, [1]],
    ['after leading whitespace', `  a${HEART}`, [1]],
])('counts the offset of a sticker %s in code points', (_, editorText, expectedOffsets) => {
    const { stickers } = decodeEditorText(editorText, STICKER_IDS);

    expect(stickers.map(sticker => sticker.offset)).toEqual(expectedOffsets);
});

test('random bodies survive a round trip, including unknown sticker ids', () => {
    const random = createSeededRandom(1);
    const drawList = drawValue => Array.from({ length: random.drawInteger(8) }, drawValue);
    for (let index = 0; index < 300; index += 1) {
        const text = drawList(() => random.drawItem(['a b', '한', '👩‍⚕️', '🇰🇷'])).join('');
        const stickers = drawList(() => random.drawInteger(Array.from(text).length + 1))
            .sort((first, second) => first - second)
            .map(offset => ({
                id: random.drawItem(['heart', 'moon', 'from-newer-release']),
                offset,
            }));
        const stickerIds = listEditorStickerIds(stickers);

        const editorText = encodeEditorText({ text, stickers }, stickerIds);

        expect(decodeEditorText(editorText, stickerIds)).toEqual({ text, stickers });
    }
});
