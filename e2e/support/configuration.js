// Playwright settings that the end-to-end tests and the screenshot catalogue share.
const { execSync } = require('node:child_process');
const path = require('node:path');
const { getPorts } = require('../../scripts/ports');

const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const command = CHROMIUM_NAMES.map(name => `command -v ${name}`).join(' || ');
    return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

const baseConfig = {
    timeout: 120000,
    expect: { timeout: 20000 },
    fullyParallel: true,
    workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 2),
    // A test that passes only on its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'dot',
    use: {
        actionTimeout: 20000,
        viewport: { width: 390, height: 844 },
        timezoneId: 'Asia/Seoul',
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: {
            executablePath: findChromium(),
            args: ['--disable-gpu', '--font-render-hinting=none'],
        },
    },
};

/** Describes a server and preview with a newly seeded database of their own. */
function defineStack({ name, locale, portOffset }) {
    const baseURL = `http://127.0.0.1:${getPorts(portOffset).preview}`;
    const webServer = {
        command: `exec node scripts/start-test-stack.mjs ${name} ${locale} ${portOffset}`,
        cwd: path.resolve(__dirname, '../..'),
        url: `${baseURL}/api/users/me`,
        timeout: 300000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15000 },
        reuseExistingServer: Boolean(process.env.REUSE_TEST_STACK),
    };
    return { baseURL, webServer };
}

module.exports = { baseConfig, defineStack };
