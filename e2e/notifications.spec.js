const { randomUUID } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { createComment, createPost } = require('./support/community');
const { expect, test } = require('./support/fixtures');

const MAIL_DIRECTORY = 'server/.data/mail_e2e';

/** Returns the code in the mail that the sink has saved for address, or undefined. */
function findMailedCode(address) {
    return readdirSync(MAIL_DIRECTORY)
        .map(fileName => readFileSync(`${MAIL_DIRECTORY}/${fileName}`, 'utf8'))
        .find(message => message.includes(address))
        ?.match(/Your code is (\d{6})/)?.[1];
}

const emitPushMessage = (app, message) =>
    app.page.evaluate(value => window.preview.adapters.pushGateway.emitMessage(value), message);

test('a comment raises the unread badge, and its inbox item opens the post', async ({
    app,
    accounts,
}) => {
    const author = await accounts.createUser();
    const post = await createPost(author);
    await app.launch(author);

    await createComment(await accounts.createUser(), post, 'Two, until nine.');
    await app.pressControl('Notifications, 1 unread');
    await app.pressControl(/New comment on your post/);

    await app.expectText('Two, until nine.');
    await app.openSection('Together');
    await expect(app.getControl('Notifications')).toBeVisible();
});

test('a code sent over SMTP confirms an email address', async ({ app, accounts }) => {
    const address = `${randomUUID()}@example.com`;
    await app.launch(await accounts.createUser());
    await app.openScreen('NotificationSettings');
    await app.pressControl(/email address/i);

    await app.fillField('Email address', address);
    await app.pressControl('Send code');
    await expect.poll(() => findMailedCode(address)).toBeDefined();
    await app.fillField('Six-digit code', findMailedCode(address));
    await app.pressControl('Confirm');

    await app.expectText(address);
});

test('the push toggle stops the messages of the gateway', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser());
    await app.openScreen('NotificationSettings');
    await expect.poll(() => emitPushMessage(app, { isTapped: false })).toBe(true);
    await app.expectText('You have a new notification');

    await app.pressControl('Push', 'switch');

    await expect.poll(() => emitPushMessage(app, { isTapped: false })).toBe(false);
});

test('a tapped push message opens the inbox', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser());

    await expect.poll(() => emitPushMessage(app, { isTapped: true })).toBe(true);

    await app.expectText('No notifications yet');
});
