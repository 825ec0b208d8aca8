// Derives a typographic cover from a book's title and topic.
import { COVER_PALETTES } from '../../theme/ebookColors';

export const COVER_ASPECT_RATIO = 0.7;

export const ICONS_BY_TOPIC = {
    periodontics: 'tooth-outline',
    prevention: 'toothbrush-paste',
    infection_control: 'shield-plus-outline',
    radiology: 'radiology-box-outline',
    claims: 'calculator-variant-outline',
    anatomy: 'microscope',
    materials: 'flask-outline',
    restorative: 'crown-outline',
    orthodontics: 'emoticon-excited-outline',
    paediatrics: 'teddy-bear',
    surgery: 'screw-flat-top',
    medicine: 'pill',
    public_health: 'earth',
};

// Fractions of the cover's width.
export const TITLE_BOX = { width: 0.78, height: 0.74 };
const MAX_FONT_SIZE = 0.125;
const MIN_FONT_SIZE = 0.08;

export const TITLE_LINE_HEIGHT_EM = 1.22;
// The share of the title box that wrapped lines typically fill.
const LINE_FILL_RATIO = 0.62;
const LATIN_WIDTH_EM = 0.58;
const HANGUL_WIDTH_EM = 0.9;

/** Returns title without its subtitle or its parenthesised edition. */
export function getShortTitle(title) {
    return title.split(/: | \(/)[0] || title;
}

export function getCoverPalette(title) {
    const hash = Array.from(title).reduce(
        (sum, character) => (sum * 31 + character.codePointAt(0)) % 65521,
        0,
    );
    return COVER_PALETTES[hash % COVER_PALETTES.length];
}

function estimateWidthEm(text) {
    const hangulCount = text.match(/[가-힣]/g)?.length ?? 0;
    return hangulCount * HANGUL_WIDTH_EM + (text.length - hangulCount) * LATIN_WIDTH_EM;
}

/** Returns the font size, as a fraction of the cover's width, at which title fits in TITLE_BOX. */
export function fitTitleFontSize(title) {
    const longestWordEm = Math.max(...title.split(/[\s-]/).map(estimateWidthEm));
    const usableArea = TITLE_BOX.width * TITLE_BOX.height * LINE_FILL_RATIO;
    const sizeForWord = TITLE_BOX.width / longestWordEm;
    const sizeForArea = Math.sqrt(usableArea / (estimateWidthEm(title) * TITLE_LINE_HEIGHT_EM));
    return Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, sizeForWord, sizeForArea));
}
