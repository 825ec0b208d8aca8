// `npm run screenshots`. VARIANTS=en-light,ko-dark limits the variants; PIXEL_RATIO=2 doubles the size.
const { defineConfig } = require('@playwright/test');
const { baseConfig, defineStack } = require('../support/configuration');

const STACKS_BY_LOCALE = {
    'en-GB': defineStack({ name: 'screenshots_en', locale: 'en', portOffset: 20 }),
    'ko-KR': defineStack({ name: 'screenshots_ko', locale: 'ko', portOffset: 30 }),
};
const VARIANTS = {
    'en-light': { locale: 'en-GB' },
    'ko-light': { locale: 'ko-KR' },
    'ko-dark': { locale: 'ko-KR', colorScheme: 'dark' },
    'ko-narrow': { locale: 'ko-KR', viewport: { width: 320, height: 693 }, textScale: 1.3 },
};

const projects = (process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS)).map(name => ({
    name,
    // Only en-light captures every state.
    grep: name === 'en-light' ? undefined : /@main/,
    use: { ...VARIANTS[name], baseURL: STACKS_BY_LOCALE[VARIANTS[name].locale].baseURL },
}));

module.exports = defineConfig(baseConfig, {
    testMatch: '*.screens.js',
    outputDir: '../../build/screenshot-results',
    use: { isMobile: true, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
    projects,
    webServer: [...new Set(projects.map(({ use }) => STACKS_BY_LOCALE[use.locale].webServer))],
});
