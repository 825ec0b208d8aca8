import { STICKER_FONT_FAMILY } from '../assets/stickers/catalogue';
import { fontFamilies } from './tokens';

// The line heights leave room for an inline sticker.
export const entryTextStyles = {
    large: { fontSize: 26, lineHeight: 40, fontFamily: fontFamilies.semiBold, letterSpacing: -0.4 },
    medium: {
        fontSize: 20,
        lineHeight: 31,
        fontFamily: fontFamilies.semiBold,
        letterSpacing: -0.3,
    },
    small: { fontSize: 15, lineHeight: 24, fontFamily: fontFamilies.medium },
};

export const entryInputStyle = { fontSize: 20, fontFamily: STICKER_FONT_FAMILY };

// The photo viewer is dark in both themes.
export const viewerColors = { backdrop: '#000000', control: '#00000099', onControl: '#FFFFFF' };
