const { randomUUID } = require('node:crypto');
const { defineScreen } = require('./defineScreen');

defineScreen('app-link-page', {
    account: null,
    async open({ app: { page } }) {
        const language = await page.evaluate(() => navigator.language.slice(0, 2));
        await page.goto(`/api/open/postings/${randomUUID()}?language=${language}`);
    },
});
