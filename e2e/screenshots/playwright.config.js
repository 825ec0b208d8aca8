// `npm run screenshots`. VARIANTS=en-light,ko-dark limits the variants; PIXEL_RATIO=2 doubles the size.
const { defineConfig } = require('@playwright/test');
const { baseConfig, defineStack } = require('../support/configuration');

const DEFAULT_DISPLAY = { colorScheme: 'light', viewport: baseConfig.use.viewport, textScale: 1 };
const NARROW_DISPLAY = { viewport: { width: 320, height: 693 }, textScale: 1.3 };

// A language's variants are captured from one launch of the app.
const LANGUAGES = [
    { name: 'en', locale: 'en-GB', portOffset: 20, displays: { light: {} } },
    {
        name: 'ko',
        locale: 'ko-KR',
        portOffset: 30,
        displays: { light: {}, dark: { colorScheme: 'dark' }, narrow: NARROW_DISPLAY },
        grep: /@main/,
    },
];

function listVariants({ name, displays }) {
    return Object.entries(displays)
        .map(([suffix, display]) => ({ name: `${name}-${suffix}`, ...DEFAULT_DISPLAY, ...display }))
        .filter(variant => process.env.VARIANTS?.split(',').includes(variant.name) ?? true);
}

const languages = LANGUAGES.map(language => ({
    ...language,
    variants: listVariants(language),
    stack: defineStack({
        name: `screenshots_${language.name}`,
        locale: language.name,
        portOffset: language.portOffset,
    }),
})).filter(({ variants }) => variants.length > 0);

module.exports = defineConfig(baseConfig, {
    testMatch: '*.screens.js',
    outputDir: '../../build/screenshot-results',
    use: { isMobile: true, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
    projects: languages.map(({ name, grep, locale, variants, stack }) => ({
        name,
        grep,
        metadata: { variants },
        use: { locale, baseURL: stack.baseURL },
    })),
    webServer: languages.map(({ stack }) => stack.webServer),
});
