const { buildFeeFile } = require('../support/grow');
const { pressLabel } = require('./actions');
const { defineScreen, EMPTY_PAGE, interceptRequests } = require('./defineScreen');

const SCALING = { procedureCode: 'U2233' };
const SCALING_PATH = /^\/admin\/fee-procedures\//;
const SCHEDULE_PATH = /^\/admin\/quiz-schedule$/;

/** getParams receives the admin account and resolves to the route's parameters. */
function defineAdminScreen(name, routeName, { getParams, ...options } = {}) {
    defineScreen(`admin-${name}`, {
        account: 'admin',
        open: async ({ app, account }) => app.openScreen(routeName, await getParams?.(account)),
        ...options,
    });
}

const pickFeeFile =
    file =>
    ({ app }) =>
        app.pickFiles(app.t('fees:import.choose'), file);

const overrideSchedule =
    buildOverrides =>
    async ({ app, account }) => {
        const schedule = await account.callApi('GET', '/admin/quiz-schedule');
        const json = { ...schedule, ...buildOverrides(schedule) };
        await interceptRequests(app.page, SCHEDULE_PATH, route => route.fulfill({ json }));
    };

defineAdminScreen('questions', 'AdminQuestions', {
    requestPath: /^\/admin\/questions$/,
    emptyResponse: EMPTY_PAGE,
    states: { 'topic-sheet': pressLabel('quiz:editor.topic') },
});

defineAdminScreen('question-new', 'QuestionEditor', {
    states: { invalid: pressLabel('actions.save') },
});

defineAdminScreen('question-frozen', 'QuestionEditor', {
    async getParams(admin) {
        const { items } = await admin.callApi('GET', '/admin/questions?topic=periodontics');
        return { questionId: items.find(({ answerCount }) => answerCount > 0).id };
    },
    requestPath: /^\/admin\/questions\/.+/,
    submit: pressLabel('actions.save'),
    states: {
        rescore: ({ app }) => app.page.getByRole('radio', { checked: false }).first().click(),
    },
});

defineAdminScreen('quiz-schedule', 'AdminQuizSchedule', {
    requestPath: SCHEDULE_PATH,
    states: {
        'low-stock': { arrange: overrideSchedule(() => ({ stockDayCount: 3, unusedCount: 12 })) },
    },
});

defineAdminScreen('quiz-day', 'QuizDayEditor', {
    getParams: async admin => ({
        date: (await admin.callApi('GET', '/admin/quiz-schedule')).days[1].date,
    }),
    requestPath: SCHEDULE_PATH,
    submit: ({ app }) => app.pressControl('Schedule quiz'),
    states: {
        bank: pressLabel('quiz:bank.title', 'tab'),
        'delete-sheet': pressLabel('actions.delete'),
        locked: {
            arrange: overrideSchedule(({ days }) => ({ days: [{ ...days[1], isLocked: true }] })),
        },
    },
});

defineAdminScreen('fees', 'AdminFees', {
    requestPath: /^\/fees$/,
    emptyResponse: { procedures: [] },
});

defineAdminScreen('fee-procedure', 'AdminFeeProcedure', {
    getParams: () => SCALING,
    requestPath: SCALING_PATH,
});

defineAdminScreen('fee-procedure-editor', 'FeeProcedureEditor', {
    getParams: () => SCALING,
    requestPath: SCALING_PATH,
    submit: pressLabel('actions.save'),
});

defineAdminScreen('fee-new', 'FeeItemEditor', { states: { invalid: pressLabel('actions.save') } });

defineAdminScreen('fee-editor', 'FeeItemEditor', {
    async getParams(admin) {
        const { items } = await admin.callApi('GET', '/admin/fee-procedures/U2233');
        return { ...SCALING, itemId: items[0].id };
    },
    requestPath: SCALING_PATH,
    submit: pressLabel('actions.save'),
});

defineAdminScreen('fee-import', 'FeeImport', {
    submit: pickFeeFile(buildFeeFile('AA100,초진진찰료,의원,17000,2027.1.1')),
    states: {
        preview: pickFeeFile(
            buildFeeFile(
                'U2233,치석제거[전악],의원,43950,2026.1.1',
                'U2233,치석제거[전악],병원,44000,2026.1.1',
                'U2233,치석제거[전악],의원,45000,2027.1.1',
                'AA100,초진진찰료,의원,17000,2027.1.1',
            ),
        ),
        invalid: pickFeeFile(
            buildFeeFile(
                'U2233,치석제거[전악],의원,43.950,2027.1.1',
                'AA100,초진진찰료,의원,17000,1/2/2027',
            ),
        ),
        unsupported: pickFeeFile({
            name: 'fees.xls',
            mimeType: 'application/vnd.ms-excel',
            buffer: Buffer.from('d0cf11e0a1b11ae1', 'hex'),
        }),
    },
});

defineAdminScreen('policies', 'AdminPolicies', {
    requestPath: /^\/admin\/policy-notes$/,
    emptyResponse: EMPTY_PAGE,
});

defineAdminScreen('policy-new', 'PolicyEditor', {
    states: { invalid: pressLabel('policies:editor.publish') },
});

defineAdminScreen('policy-editor', 'PolicyEditor', {
    getParams: async admin => ({
        noteId: (await admin.callApi('GET', '/admin/policy-notes')).items[7].id,
    }),
    requestPath: /^\/admin\/policy-notes\/.+/,
    submit: pressLabel('actions.save'),
    states: { 'preview-sheet': pressLabel('actions.preview') },
});
