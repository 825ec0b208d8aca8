// The admin's journey publishes content, so the journeys have a database of their own.
const { defineConfig } = require('@playwright/test');
const { baseConfig, defineStack } = require('../support/configuration');

// Content is Korean under both interface languages, as it is in a Korean deployment.
const stack = defineStack({ name: 'journeys', locale: 'ko', portOffset: 40 });

module.exports = defineConfig(baseConfig, {
    testMatch: '*.spec.js',
    timeout: 900000,
    // A journey's two languages run in sequence, because both would schedule the same quiz date.
    fullyParallel: false,
    outputDir: '../../build/journey-results',
    use: { baseURL: stack.baseURL, screenshot: 'only-on-failure' },
    webServer: stack.webServer,
});
