const { expect, test: baseTest } = require('@playwright/test');
const { expectNamedControls } = require('./accessibility');
const { createAccountFactory } = require('./accounts');
const { AppDriver } = require('./AppDriver');

const test = baseTest.extend({
    accounts: ({ request }, provide) => provide(createAccountFactory(request)),

    async app({ page, locale }, provide) {
        const uncaughtErrors = [];
        page.on('pageerror', error => uncaughtErrors.push(error.stack));
        await provide(new AppDriver(page, locale.slice(0, 2)));
        expect(uncaughtErrors).toEqual([]);
        await expectNamedControls(page);
    },

    /** The app on another phone, with storage of its own. */
    async secondApp({ browser }, provide) {
        const context = await browser.newContext();
        await provide(new AppDriver(await context.newPage()));
        await context.close();
    },
});

module.exports = { expect, test };
