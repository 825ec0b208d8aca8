const { randomUUID } = require('node:crypto');
const { fillLabel, pressLabel, runInOrder } = require('./actions');
const { defineScreen } = require('./defineScreen');

const createUser = accounts => accounts.createUser();
const openRoute =
    routeName =>
    ({ app }) =>
        app.openScreen(routeName);
const toggleLocation = pressLabel('onboarding:region.useLocation', 'switch');

defineScreen('settings-home', {
    open: openRoute('Settings'),
    states: {
        scrolled: ({ app }) => app.getText(app.t('settings:accountId')).scrollIntoViewIfNeeded(),
        admin: { account: 'admin' },
        'language-sheet': ({ app }) => app.pressControl(/^Language/),
        'sign-out-sheet': pressLabel('settings:signOut.action'),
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
    submit: runInOrder(fillLabel('settings:profile.nickname', 'Molar'), pressLabel('actions.save')),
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
        'sign-out-sheet': pressLabel('settings:devices.signOutOthers'),
    },
});

defineScreen('settings-credits', { open: openRoute('Credits') });

defineScreen('settings-delete-account', {
    open: openRoute('DeleteAccount'),
    states: { 'confirm-sheet': pressLabel('settings:deletion.action') },
});
