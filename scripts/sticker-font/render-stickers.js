// Prints each sticker's SVG markup and code points as JSON, for build_font.py.
import { renderToStaticMarkup } from 'react-dom/server';
import {
    FIRST_STICKER_CODE_POINT,
    STICKER_CODE_POINT_COUNT,
    STICKER_FONT_FAMILY,
    STICKER_IDS,
} from '../../src/assets/stickers/catalogue';
import { StickerImage } from '../../src/assets/stickers/StickerImage';

const stickers = {};
for (let index = 0; index < STICKER_CODE_POINT_COUNT; index += 1) {
    const id = STICKER_IDS[index] ?? 'unknown';
    stickers[id] ??= {
        svg: renderToStaticMarkup(<StickerImage id={id} size={100} />),
        codePoints: [],
    };
    stickers[id].codePoints.push(FIRST_STICKER_CODE_POINT + index);
}
process.stdout.write(
    JSON.stringify({ family: STICKER_FONT_FAMILY, stickers: Object.values(stickers) }),
);
