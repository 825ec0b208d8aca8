// The steps with which every journey starts and ends.
const { randomUUID } = require('node:crypto');
const { expect } = require('../support/fixtures');
const { listStoredKeys } = require('../support/storage');

const UUID_PATTERN = /^[0-9a-f-]{36}$/;

/** Launches a new installation, whose sign-in buttons return a subject without an account. */
function installApp(app) {
    return app.launch(null, { testLogin: randomUUID() });
}

async function chooseMapoDistrict(app) {
    await app.pressRow(`${app.t('regions.title')}, `);
    await app.submitSheet(/^(마포구|Mapo-gu)$/, 'radio');
}

async function acceptTerms(app) {
    const { t } = app;
    await app.pressRow(t('onboarding:consent.acceptsTerms.title'), 'checkbox');
    await app.pressRow(t('onboarding:consent.acceptsPrivacy.title'), 'checkbox');
    await app.pressControl(t('onboarding:finish'));
}

async function signUp(app, { provider, role }) {
    const { t } = app;
    await installApp(app);
    await app.pressControl(t(`auth:buttons.${provider}`));
    await app.pressRow(t(`onboarding:role.${role}.title`), 'radio');
    await app.pressControl(t('Occupation.hygienist'), 'radio');
    await app.pressControl(t('actions.next'));
    await chooseMapoDistrict(app);
    await app.pressControl(t('actions.next'));
    await acceptTerms(app);
}

/** Reads the id from the open Settings screen. */
function readUserId(app) {
    return app.getText(UUID_PATTERN).textContent();
}

/** Starts on Settings and ends on the sign-in screen, with none of the account's data stored. */
async function deleteAccount(app, { deleteContent = false } = {}) {
    const { t } = app;
    const userId = await readUserId(app);
    await app.pressControl(t('settings:deletion.title'));
    if (deleteContent) {
        await app.pressRow(t('settings:deletion.content.title'), 'checkbox');
    }
    await app.pressControl(t('settings:deletion.action'));
    await app.pressControl(t('settings:deletion.confirm'));
    await app.expectText(t('settings:deletion.done'));
    await app.expectText(t('auth:buttons.kakao'));
    await expect.poll(() => listStoredKeys(app, userId)).toEqual([]);
}

module.exports = { acceptTerms, chooseMapoDistrict, deleteAccount, installApp, readUserId, signUp };
