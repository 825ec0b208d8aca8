export const lightColors = {
    screenBackground: '#F3F5F6',
    cardBackground: '#FFFFFF',
    // Search fields, skeletons, progress tracks and neutral badges.
    mutedBackground: '#E9EEEF',
    pressedBackground: '#12201F0F',
    separator: '#E3E8EA',
    chipBorder: '#D3DBDC',
    inputBorder: '#849291',
    foreground: '#12201F',
    foregroundSecondary: '#4A5B5A',
    foregroundTertiary: '#627271',
    brand: '#08796E',
    brandTint: '#E4F5F1',
    onBrand: '#FFFFFF',
    caution: '#8F4B00',
    cautionTint: '#FFF6E0',
    information: '#1B5FBF',
    informationTint: '#EAF3FF',
    highlight: '#6240C4',
    highlightTint: '#F2EEFF',
    critical: '#B4233A',
    criticalTint: '#FFEEF0',
    neutral: '#4A5B5A',
    neutralTint: '#EEF2F3',
    favorite: '#C98200',
};

export const darkColors = {
    screenBackground: '#0E1514',
    cardBackground: '#182120',
    mutedBackground: '#25302F',
    pressedBackground: '#EDF3F214',
    separator: '#283332',
    chipBorder: '#3A4746',
    inputBorder: '#687776',
    foreground: '#EDF3F2',
    foregroundSecondary: '#B4C2C0',
    foregroundTertiary: '#93A2A0',
    brand: '#5CCDB8',
    brandTint: '#143531',
    onBrand: '#062A25',
    caution: '#F5C270',
    cautionTint: '#382A10',
    information: '#8CBCFF',
    informationTint: '#152A47',
    highlight: '#BBA8FF',
    highlightTint: '#29204A',
    critical: '#FF9AA8',
    criticalTint: '#42191F',
    neutral: '#B4C2C0',
    neutralTint: '#25302F',
    favorite: '#FFD166',
};

// A tone names a pair of colours: `brand` is drawn on `brandTint`.
export const TONES = ['brand', 'highlight', 'caution', 'information', 'critical', 'neutral'];

// Illustrations keep these colours in both themes.
export const illustrationColors = {
    white: '#FFFFFF',
    mint: '#5CCDB8',
    cream: '#FFF6E8',
    blush: '#FFC4C4',
    outline: '#27403E',
    shade: '#E6F1F2',
    glass: '#DDF2FF',
    pink: '#FFB3C1',
    coral: '#FF8E96',
    lavender: '#B9A8F5',
    sky: '#8CC4FF',
    gold: '#FFD166',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tag: 6, input: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const shadows = { floating: '0 4px 16px rgba(18, 32, 31, 0.16)' };
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;

// Android selects a custom font by file name, so a weight is a family and fontWeight is never set.
export const fontFamilies = {
    regular: 'Pretendard-Regular',
    medium: 'Pretendard-Medium',
    semiBold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
};

export const textVariants = {
    display: { fontSize: 34, lineHeight: 42, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
    heading: { fontSize: 24, lineHeight: 31, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
    tabTitle: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
    subheading: {
        fontSize: 19,
        lineHeight: 26,
        fontFamily: fontFamilies.bold,
        letterSpacing: -0.3,
    },
    title: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
    body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
    secondary: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
    caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.regular },
};
