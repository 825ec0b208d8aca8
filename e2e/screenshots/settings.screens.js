const { randomUUID } = require('node:crypto');
const { defineScreen } = require('./defineScreen');

const createUser = accounts => accounts.createUser();
const openRoute =
    routeName =>
    ({ app }) =>
        app.openScreen(routeName);
const toggleLocation = ({ app }) =>
    app.pressControl(app.t('onboarding:region.useLocation'), 'switch');

defineScreen('settings-home', {
    open: openRoute('Settings'),
    states: {
        scrolled: ({ app }) => app.getText(app.t('settings:accountId')).scrollIntoViewIfNeeded(),
        admin: { account: 'admin' },
        'language-sheet': ({ app }) => app.pressControl(/^Language/),
        'sign-out-sheet': ({ app }) => app.pressControl(app.t('settings:signOut.action')),
        'location-saved': { account: createUser, act: toggleLocation },
        'location-denied': {
            account: createUser,
            controls: { locationPermission: 'denied' },
            act: toggleLocation,
        },
    },
});

defineScreen('settings-profile', {
    open: openRoute('ProfileEditor'),
    states: {
        async invalid({ app }) {
            await app.fillField(app.t('settings:profile.nickname'), 'a');
            await app.pressControl(app.t('actions.save'));
        },
    },
});

defineScreen('settings-methods', {
    account: createUser,
    open: openRoute('SignInMethods'),
    requestPath: /^\/users\/me\/identities$/,
    states: {
        'unlink-sheet': {
            controls: { testLogin: randomUUID() },
            async act({ app }) {
                await app.pressControl('Link Kakao');
                await app.pressControl('Unlink Kakao');
            },
        },
    },
});

defineScreen('settings-devices', {
    async account(accounts) {
        const [subject] = (await accounts.createUser()).user.email.split('@');
        return accounts.signIn(subject);
    },
    open: openRoute('SignedInDevices'),
    requestPath: /^\/users\/me\/devices$/,
    states: {
        empty: { account: createUser },
        'sign-out-sheet': ({ app }) => app.pressControl(app.t('settings:devices.signOutOthers')),
    },
});

defineScreen('settings-credits', { open: openRoute('Credits') });

defineScreen('settings-delete-account', {
    open: openRoute('DeleteAccount'),
    states: { 'confirm-sheet': ({ app }) => app.pressControl(app.t('settings:deletion.action')) },
});
