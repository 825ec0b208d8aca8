// A typographic cover keeps `paper` and `ink` in both themes. Its backdrop follows the theme.
export const COVER_PALETTES = [
    { paper: '#F6D9A8', ink: '#4D2B00', lightBackdrop: '#FBEFD9', darkBackdrop: '#2E2515' },
    { paper: '#2C68B0', ink: '#FFFFFF', lightBackdrop: '#E2EDFB', darkBackdrop: '#15243A' },
    { paper: '#2B2E45', ink: '#FFFFFF', lightBackdrop: '#E8E9F3', darkBackdrop: '#191B29' },
    { paper: '#FFC9C2', ink: '#701722', lightBackdrop: '#FFEBE7', darkBackdrop: '#351D1D' },
    { paper: '#BDE8DA', ink: '#0B4239', lightBackdrop: '#E2F5EE', darkBackdrop: '#142C27' },
    { paper: '#B0472C', ink: '#FFF6E8', lightBackdrop: '#FBE8DF', darkBackdrop: '#331D16' },
    { paper: '#D9CFF7', ink: '#35217A', lightBackdrop: '#F0EBFD', darkBackdrop: '#231D3A' },
    { paper: '#23735F', ink: '#FFF6E8', lightBackdrop: '#E0F1E9', darkBackdrop: '#12281F' },
    { paper: '#FFD873', ink: '#433000', lightBackdrop: '#FFF4D4', darkBackdrop: '#2F2710' },
    { paper: '#6A3563', ink: '#FFEEF6', lightBackdrop: '#F6E8F3', darkBackdrop: '#2B1A29' },
    { paper: '#C4E0F7', ink: '#113A63', lightBackdrop: '#E6F2FC', darkBackdrop: '#162634' },
];

export const COVER_EDGE_COLORS = { spine: '#0000001F', crease: '#FFFFFF33', outline: '#8080802E' };
export const COVER_SHADOW = '0 3px 8px rgba(18, 32, 31, 0.18)';

// The library's large cards are dark in both themes.
export const SPOTLIGHT_COLORS = {
    recommendation: { background: '#123935', label: '#7FE0CC' },
    featured: { background: '#3A2A1B', label: '#FFD166' },
    title: '#FFFFFF',
    description: '#D9E4E1',
};

export const RATING_STAR_COLOR = '#D98A00';
