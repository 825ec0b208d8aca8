// Entries store sticker ids, so an id is never renamed or removed.
export const STICKER_PACKS = {
    hayani: [
        'hayani-happy',
        'hayani-love',
        'hayani-crying',
        'hayani-sleepy',
        'hayani-angry',
        'hayani-checkup',
        'hayani-study',
        'hayani-crown',
    ],
    clinic: ['toothbrush', 'toothpaste', 'mirror', 'floss', 'mask', 'implant', 'braces', 'xray'],
    daily: ['coffee', 'apple', 'cake', 'heart', 'star', 'sun', 'rain', 'moon'],
};

export const STICKER_IDS = Object.values(STICKER_PACKS).flat();

// In the editor, a sticker is the private-use code point FIRST_STICKER_CODE_POINT + its index.
// The indexes after STICKER_IDS represent the stickers of a newer release.
export const FIRST_STICKER_CODE_POINT = 0xf300;
export const STICKER_CODE_POINT_COUNT = 128;
export const STICKER_FONT_FAMILY = 'HayaniStickers';
