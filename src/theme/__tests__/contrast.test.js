import { darkColors, lightColors, TONES } from '../tokens';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
    const [red, green, blue] = hexColor
        .match(/\w\w/g)
        .map(digits => parseInt(digits, 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
    const luminances = hexColors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['screenBackground', 'cardBackground'];
const TEXT_COLORS = ['foreground', 'foregroundSecondary', 'foregroundTertiary', ...TONES];
const TEXT_PAIRS = [
    ...SURFACES.flatMap(surface => TEXT_COLORS.map(text => [text, surface])),
    ...TONES.map(tone => [tone, `${tone}Tint`]),
    ...TONES.map(tone => ['onBrand', tone]),
    ['foregroundSecondary', 'mutedBackground'],
];

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('%s theme', (_, colors) => {
    test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
        expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
    });

    test('the input border has a contrast of at least 3', () => {
        expect(calculateContrast(colors.inputBorder, colors.cardBackground)).toBeGreaterThanOrEqual(
            3,
        );
    });
});
