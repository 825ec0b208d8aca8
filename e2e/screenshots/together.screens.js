const { openFirstItem, pressLabel, runInOrder } = require('./actions');
const { defineScreen, EMPTY_PAGE, interceptRequests, overrideResponse } = require('./defineScreen');

const POST_PATH = /^\/posts\/[^/]+$/;

const openFirstPost = (query, routeName = 'PostDetail') =>
    openFirstItem(routeName, 'postId', `/posts?${query}`);
const pressButtons = (...keys) => runInOrder(...keys.map(key => pressLabel(key)));

/** Merges changes into the responses of pathPattern, which leaves the seeded data as it is. */
const SUSPENDED_STATE = overrideResponse(/^\/users\/me$/, { isSuspended: true });

defineScreen('together-board', {
    open: ({ app }) => app.openSection('Together'),
    requestPath: /^\/posts$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        'my-posts': pressLabel('together:BoardFeed.mine', 'radio'),
        'no-results': ({ app }) => app.fillField(app.t('together:board.search'), 'astronaut'),
        'hidden-post': {
            account: 'admin',
            act: ({ app }) => app.openSection('Together', 'lounge'),
        },
    },
});

defineScreen('together-post', {
    open: openFirstPost('category=career'),
    requestPath: POST_PATH,
    states: {
        liked: {
            ...overrideResponse(POST_PATH, { isLiked: true }),
            act: ({ app }) =>
                app.fillField(
                    app.t('together:comments.placeholder'),
                    app.t('together:board.emptyDescription'),
                ),
        },
        'no-comments': overrideResponse(/^\/posts\/.+/, { items: [], commentCount: 0 }),
        'under-review': overrideResponse(POST_PATH, { hidden: true, status: 'under_review' }),
        unavailable: {
            arrange: ({ app }) =>
                interceptRequests(app.page, POST_PATH, route => route.fulfill({ status: 404 })),
        },
        suspended: SUSPENDED_STATE,
        'menu-sheet': pressButtons('actions.more'),
        'report-sheet': pressButtons('actions.more', 'together:menu.report.label'),
        'block-sheet': pressButtons('actions.more', 'together:menu.block.label'),
    },
});

defineScreen('together-own-post', {
    open: openFirstPost('feed=mine'),
    states: {
        'menu-sheet': pressButtons('actions.more'),
        'delete-sheet': pressButtons('actions.more', 'together:menu.deletePost.label'),
    },
});

defineScreen('together-new-post', {
    open: ({ app }) => app.openScreen('NewPost'),
    states: {
        invalid: pressButtons('together:editor.publish'),
        suspended: SUSPENDED_STATE,
        async 'discard-sheet'({ app }) {
            await app.fillField(app.t('together:editor.title'), 'Gracey 11/12');
            await app.pressControl(app.t('together:editor.discardDraft'));
        },
    },
});

defineScreen('together-edit-post', {
    open: openFirstPost('feed=mine', 'EditPost'),
    requestPath: POST_PATH,
    submit: pressLabel('actions.save'),
});

defineScreen('together-blocked-users', {
    async account(accounts) {
        const account = await accounts.createUser();
        for (const { id } of (await account.callApi('GET', '/posts?category=lounge')).items) {
            await account.callApi('POST', '/blocks', { targetType: 'post', targetId: id });
        }
        return account;
    },
    open: ({ app }) => app.openScreen('BlockedUsers'),
    requestPath: /^\/blocks$/,
    emptyResponse: EMPTY_PAGE,
});

const openModerationSection =
    name =>
    ({ app }) =>
        app.pressControl(app.t(`together:moderation.sections.${name}.label`), 'tab');

defineScreen('together-admin-reports', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminReports'),
    requestPath: /^\/admin\/reports$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        'uphold-sheet': pressButtons('together:moderation.uphold.label'),
        'suspend-sheet': pressButtons('together:moderation.suspend.label'),
        suspended: openModerationSection('suspended'),
        history: openModerationSection('history'),
    },
});
