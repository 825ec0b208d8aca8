const { defineConfig } = require('@playwright/test');
const { baseConfig, defineStack } = require('./e2e/support/configuration');

const stack = defineStack({ name: 'e2e', locale: 'en', portOffset: 10 });

module.exports = defineConfig(baseConfig, {
    testDir: 'e2e',
    testMatch: '*.spec.js',
    testIgnore: 'e2e/journeys/**',
    outputDir: 'build/e2e-results',
    use: { baseURL: stack.baseURL, locale: 'en-GB', screenshot: 'only-on-failure' },
    webServer: stack.webServer,
});
