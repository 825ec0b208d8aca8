const { answerQuestions } = require('../support/grow');
const { defineScreen, EMPTY_PAGE, interceptRequests } = require('./defineScreen');

const createLearner = answerCount => async accounts => {
    const learner = await accounts.createUser();
    await answerQuestions(learner, answerCount);
    return learner;
};

const checkOption =
    index =>
    async ({ app }) => {
        await app.page.getByRole('radio').nth(index).click();
        await app.pressControl(app.t('quiz:check'));
    };

const searchFees =
    text =>
    ({ app }) =>
        app.fillField(app.t('fees:search'), text);

/** Adds invented current and upcoming clinic rates to the response, not to the shared database. */
async function addNewerRates({ app, account }) {
    const table = await account.callApi('GET', '/fees');
    const { rates } = table.procedures.find(({ code }) => code === 'U2233');
    [45000, 46000].forEach((amountKrw, yearOffset) => {
        const year = new Date().getFullYear() + yearOffset;
        rates.unshift({
            code: 'U2233',
            tier: 'clinic',
            amountKrw,
            effectiveFrom: `${year}-01-01`,
            effectiveTo: `${year}-12-31`,
        });
    });
    await interceptRequests(app.page, /^\/fees$/, route => route.fulfill({ json: table }));
}

async function openPolicyNote({ app, account }, { isAnnouncedOnly }) {
    const { items } = await account.callApi('GET', '/policy-notes');
    const note = items.find(item => item.isAnnouncedOnly === isAnnouncedOnly);
    await app.openScreen('PolicyDetail', { noteId: note.id });
}

defineScreen('grow-quiz', {
    open: ({ app }) => app.openSection('Grow', 'quiz'),
    requestPath: /^\/quizzes\/today$/,
    emptyResponse: { date: '2099-01-01', quiz: null },
    submit: checkOption(0),
    states: {
        selected: ({ app }) => app.pressControl(/./, 'radio'),
        correct: { account: createLearner(2), act: checkOption(3) },
        incorrect: { account: createLearner(2), act: checkOption(2) },
        results: { account: createLearner(5) },
        'results-expanded': {
            account: createLearner(5),
            async act({ app }) {
                await app.pressControl(/Gracey|그레이시/);
                await app.page.mouse.wheel(0, 2000);
            },
        },
    },
});

defineScreen('grow-missed-questions', {
    open: ({ app }) => app.openScreen('MissedQuestions'),
    requestPath: /^\/quizzes\/missed-questions$/,
    emptyResponse: EMPTY_PAGE,
});

defineScreen('grow-fees', {
    open: ({ app }) => app.openSection('Grow', 'fees'),
    requestPath: /^\/fees$/,
    emptyResponse: { procedures: [] },
    states: {
        search: searchFees('ㅊㅅㅈㄱ'),
        'large-amounts': searchFees('악성종양'),
        'no-results': searchFees('러버댐'),
        'newer-rates': { arrange: addNewerRates },
    },
});

defineScreen('grow-fee-detail', {
    open: ({ app }) => app.openScreen('FeeDetail', { procedureCode: 'U2233' }),
    requestPath: /^\/fees$/,
    emptyResponse: { procedures: [] },
    states: { 'newer-rates': { arrange: addNewerRates } },
});

defineScreen('grow-policies', {
    open: ({ app }) => app.openScreen('PolicyList'),
    requestPath: /^\/policy-notes$/,
    emptyResponse: EMPTY_PAGE,
});

defineScreen('grow-policy-detail', {
    open: context => openPolicyNote(context, { isAnnouncedOnly: false }),
    requestPath: /^\/policy-notes\/.+/,
    states: { announced: context => openPolicyNote(context, { isAnnouncedOnly: true }) },
});

defineScreen('grow-policy-source', {
    open: ({ app }) => app.openScreen('PolicySource', { url: 'https://www.mohw.go.kr/board.es' }),
    states: {
        loading: { controls: { webPage: 'pending' } },
        error: { controls: { webPage: 'failed' } },
        unsupported: { controls: { webPage: 'unsupported' } },
        offline: {
            controls: { webPage: 'failed' },
            async act({ app }) {
                await app.setControls({ network: 'offline' });
                await app.pressControl(app.t('actions.retry'));
            },
        },
    },
});
