const { randomInt } = require('node:crypto');
const { defineScreen, EMPTY_PAGE } = require('./defineScreen');

async function submitAddress(app, address) {
    await app.fillField(app.t('notifications:email.address'), address);
    await app.pressControl(app.t('notifications:email.sendCode'));
}

defineScreen('notifications-inbox', {
    open: ({ app }) => app.openScreen('Inbox'),
    requestPath: /^\/notifications$/,
    emptyResponse: EMPTY_PAGE,
    states: { recruiter: { account: 'recruiter' } },
});

defineScreen('notifications-settings', {
    open: ({ app }) => app.openScreen('NotificationSettings'),
    requestPath: /^\/notification-toggles$/,
});

defineScreen('notifications-email', {
    account: accounts => accounts.createUser(),
    open: ({ app }) => app.openScreen('EmailConfirmation'),
    submit: ({ app }) => submitAddress(app, 'chaewon@example.com'),
    states: {
        invalid: ({ app }) => submitAddress(app, 'chaewon@'),
        // Codes to one address are rate-limited.
        code: ({ app }) => submitAddress(app, `chaewon${randomInt(1000)}@example.com`),
    },
});
