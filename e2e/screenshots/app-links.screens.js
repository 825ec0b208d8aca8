const { randomUUID } = require('node:crypto');
const { createRecruiter } = require('../support/recruiting');
const { defineScreen } = require('./defineScreen');

defineScreen('app-link-page', {
    account: null,
    async open({ app: { page } }) {
        const language = await page.evaluate(() => navigator.language.slice(0, 2));
        await page.goto(`/api/open/postings/${randomUUID()}?language=${language}`);
    },
});

defineScreen('recruiter-shared-posting', {
    account: createRecruiter,
    requestPath: /^\/clinic\/shared-postings\//,
    async open({ app, accounts }) {
        const seeker = await accounts.signIn('seeker');
        const [posting] = (await seeker.callApi('GET', '/postings')).items;
        await app.openScreen('JobDetail', { postingId: posting.id });
    },
});

defineScreen('recruiter-shared-own-posting', {
    account: 'recruiter',
    async open({ app, account }) {
        const [posting] = (await account.callApi('GET', '/clinic/postings')).items;
        await app.openScreen('JobDetail', { postingId: posting.id });
    },
});
