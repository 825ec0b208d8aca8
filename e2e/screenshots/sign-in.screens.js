const { readFileSync } = require('node:fs');
const { randomUUID } = require('node:crypto');
const { pressLabel } = require('./actions');
const { defineScreen } = require('./defineScreen');

const createNewAccount = accounts => accounts.signIn(randomUUID());
const pressKakao = pressLabel('auth:buttons.kakao');

defineScreen('auth-sign-in', {
    account: null,
    states: {
        busy: { controls: { signInResult: 'pending' }, act: pressKakao },
        cancelled: { controls: { signInResult: 'cancel' }, act: pressKakao },
        failed: { controls: { signInResult: 'failure' }, act: pressKakao },
        offline: { controls: { network: 'offline' }, act: pressKakao },
        'last-used': {
            controls: { testLogin: 'seeker' },
            async act({ app }) {
                await pressKakao({ app });
                await app.pressControl(app.t('settings'));
                await app.pressControl(app.t('settings:signOut.action'));
                await app.expectText(app.t('settings:signOut.title'));
                await app.pressControl(app.t('settings:signOut.action'));
                await app.expectText(app.t('auth:lastUsed'));
            },
        },
    },
});

async function openRegionStep({ app }) {
    await app.pressControl(app.t('Occupation.hygienist'), 'radio');
    await app.pressControl(app.t('actions.next'));
}

defineScreen('auth-onboarding-role', {
    account: createNewAccount,
    states: { 'exit-sheet': pressLabel('actions.close') },
});

defineScreen('auth-onboarding-region', { account: createNewAccount, open: openRegionStep });

defineScreen('auth-onboarding-consent', {
    account: createNewAccount,
    async open({ app }) {
        await openRegionStep({ app });
        await app.pressControl(new RegExp(`^${app.t('regions.title')}`));
        await app.fillField(app.t('regions.search'), 'mapo');
        await app.pressControl(/Mapo|마포/, 'radio');
        await app.pressControl(app.t('actions.next'));
    },
});

for (const pageName of ['terms', 'privacy', 'account-deletion']) {
    defineScreen(`legal-${pageName}`, {
        account: null,
        async open({ app: { page } }) {
            const language = await page.evaluate(() => navigator.language.slice(0, 2));
            await page.goto(`/api/legal/${pageName}?language=${language}`);
            // The pages use a system font, and the test host may have none with Hangul.
            await page.evaluate(base64Font => {
                const bytes = Uint8Array.from(atob(base64Font), character =>
                    character.charCodeAt(0),
                );
                document.fonts.add(new FontFace('Pretendard', bytes));
            }, readFileSync('src/assets/fonts/Pretendard-Regular.otf', 'base64'));
        },
    });
}
