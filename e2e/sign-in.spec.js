const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');
const { fetchContents } = require('./support/journal');
const { listStoredKeys } = require('./support/storage');

const BUTTONS_BY_PROVIDER = {
    Kakao: 'Login with Kakao',
    Naver: 'Log in with Naver',
    Google: 'Sign in with Google',
    Apple: 'Sign in with Apple',
};

const expectSignInScreen = app => expect(app.getControl(BUTTONS_BY_PROVIDER.Kakao)).toBeEnabled();
const expectJobList = app =>
    expect(app.getControl('Jobs', 'tab')).toHaveAttribute('aria-selected', 'true');

async function openSetting(app, name) {
    await app.pressControl('Settings');
    await app.pressControl(name);
}

async function signOut(app) {
    await app.openScreen('Settings');
    await app.pressControl('Sign out');
    await app.submitSheet('Sign out');
}

async function deleteAccount(app) {
    await openSetting(app, 'Delete account');
    await app.pressControl('Delete my account');
    await app.submitSheet('Delete for good');
}

for (const [provider, buttonName] of Object.entries(BUTTONS_BY_PROVIDER)) {
    test(`${provider}: a returning user lands on the job list`, async ({ app }) => {
        await app.launch(null, { testLogin: 'seeker' });

        await app.pressControl(buttonName);

        await expectJobList(app);
    });

    const unsuccessfulAttempts = {
        cancelled: [{ signInResult: 'cancel' }, 'Sign-in was cancelled.'],
        failed: [
            { signInResult: 'failure' },
            `Couldn't sign in with ${provider}. Please try again.`,
        ],
        offline: [{ network: 'offline' }, "You're offline."],
    };
    for (const [outcome, [controls, expectedToast]] of Object.entries(unsuccessfulAttempts)) {
        test(`${provider}: ${outcome} sign-in shows a toast and stays`, async ({ app }) => {
            await app.launch(null, controls);

            await app.pressControl(buttonName);

            await app.expectText(expectedToast);
            await expectSignInScreen(app);
        });
    }
}

test('the buttons recover from an SDK call that never settles', async ({ app }) => {
    await app.launch(null, { signInResult: 'pending', testLogin: randomUUID() });
    await app.pressControl(BUTTONS_BY_PROVIDER.Naver);
    await expect(app.getControl(BUTTONS_BY_PROVIDER.Kakao)).toBeDisabled();
    await expectSignInScreen(app);
    await app.setControls({ signInResult: 'success' });

    await app.pressControl(BUTTONS_BY_PROVIDER.Kakao);

    await app.expectText("Hi, I'm Hayani!");
});

test('a linked provider opens the same account and is marked as last used', async ({
    app,
    accounts,
}) => {
    const account = await accounts.createUser();
    await app.launch(account, { testLogin: randomUUID() });
    await openSetting(app, 'Sign-in methods');
    await app.pressControl('Link Kakao');
    await app.expectText('Kakao is now linked.');
    // The toast slides across the "Sign out" row, where it can intercept the click.
    await expect(app.page.getByRole('alert')).toBeHidden();
    await signOut(app);

    await app.pressControl(BUTTONS_BY_PROVIDER.Kakao);

    await app.pressControl('Settings');
    await app.expectText(account.user.id);
    await signOut(app);
    await expect(app.page.getByLabel('Last used: Kakao')).toBeVisible();
});

test("another user's identity cannot be linked", async ({ app, accounts }) => {
    await app.launch(await accounts.createUser(), { testLogin: 'seeker' });
    await openSetting(app, 'Sign-in methods');

    await app.pressControl('Link Naver');

    await app.expectText('That sign-in already belongs to another Hayani account.');
});

test('every provider but the last can be unlinked', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser(), { testLogin: randomUUID() });
    await openSetting(app, 'Sign-in methods');
    await app.pressControl('Link Apple');

    await app.pressControl('Unlink Google');
    await app.submitSheet('Unlink');

    await expect(app.getControl('Link Google')).toBeVisible();
    await expect(app.getControl('Unlink Apple')).toHaveCount(0);
});

test('remote sign-out returns the other phone to the sign-in screen', async ({
    app,
    secondApp,
    accounts,
}) => {
    const account = await accounts.createUser();
    const [subject] = account.user.email.split('@');
    await secondApp.launch(account);
    await app.launch(await accounts.signIn(subject));
    await openSetting(app, 'Signed-in devices');

    await app.pressControl('Sign out Galaxy S26');
    await app.submitSheet('Sign out');

    await expectSignInScreen(secondApp);
    await app.expectText('No other devices');
});

test('a signed-in user starts offline in cached content', async ({ app, accounts }) => {
    const account = await accounts.createUser();
    await app.launch(account);
    await expect(app.getControl(/% match/).first()).toBeVisible();
    await app.setControls({ network: 'offline' });
    await expect
        .poll(() => listStoredKeys(app, account.user.id))
        .toContainEqual(expect.stringContaining('listPostingsPages'));

    await app.restart();

    await expect(app.getControl(/% match/).first()).toBeVisible();
});

test('the chosen language applies to the app and to mail', async ({ app, accounts }) => {
    const account = await accounts.createUser();
    await app.launch(account);
    await openSetting(app, /^Language/);

    await app.pressControl('한국어', 'radio');

    await app.expectText('로그인 수단');
    await expect.poll(async () => (await account.callApi('GET', '/users/me')).language).toBe('ko');
});

test('a saved nickname appears in Settings', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser());
    await openSetting(app, /^Edit profile/);

    await app.fillField('Nickname', 'pearlyfloss');
    await app.pressControl('Save');

    await expect(app.getControl('Edit profile, pearlyfloss')).toBeVisible();
});

test('deletion erases the account on the server and on the phone', async ({ app, accounts }) => {
    const account = await accounts.createSeekerWithResume();
    const [subject] = account.user.email.split('@');
    await app.launch(account, { testLogin: subject });
    await expect.poll(() => listStoredKeys(app, account.user.id)).not.toEqual([]);

    await deleteAccount(app);

    await app.expectText('Your account was deleted.');
    expect(await listStoredKeys(app, account.user.id)).toEqual([]);
    await app.pressControl(BUTTONS_BY_PROVIDER.Google);
    await app.expectText("Hi, I'm Hayani!");
});

test("deletion erases the account's data on its other phone", async ({ app, accounts }) => {
    const account = await accounts.createUser();
    await app.launch(account);
    await expect.poll(() => listStoredKeys(app, account.user.id)).not.toEqual([]);

    await account.callApi('DELETE', '/users/me');

    await expect.poll(() => listStoredKeys(app, account.user.id)).toEqual([]);
});

test('a pending entry survives a revoked session and uploads after the next sign-in', async ({
    app,
    accounts,
}) => {
    const account = await accounts.createUser();
    const [subject] = account.user.email.split('@');
    await app.launch(account, { testLogin: subject });
    await app.setControls({ network: 'offline' });
    await app.openScreen('EntryEditor');
    await app.fillField('Your line', 'Written underground');
    await app.pressControl('Save');
    await app.expectText('Nice record!');
    await account.callApi('POST', '/auth/sign-out');
    const statusResponse = app.page.waitForResponse('**/deletion');
    await app.setControls({ network: 'online' });
    await statusResponse;

    await app.pressControl(BUTTONS_BY_PROVIDER.Google);

    const otherSession = await accounts.signIn(subject);
    await expect
        .poll(() => fetchContents(otherSession))
        .toMatchObject([{ text: 'Written underground' }]);
});

test('deletion removes the "Last used" mark', async ({ app, accounts }) => {
    const [subject] = (await accounts.createUser()).user.email.split('@');
    await app.launch(null, { testLogin: subject });
    await app.pressControl(BUTTONS_BY_PROVIDER.Google);

    await deleteAccount(app);

    await expectSignInScreen(app);
    await expect(app.getText('Last used')).toHaveCount(0);
});
