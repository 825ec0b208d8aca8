const {
    createPostingWithApplicant,
    createRecruiter,
    createRecruiterWithClinic,
} = require('../support/recruiting');
const { defineScreen, EMPTY_PAGE } = require('./defineScreen');

function createPressAction(key, role) {
    return ({ app }) => app.pressControl(app.t(key), role);
}

function createScrollAction(key) {
    return ({ app }) =>
        app
            .getText(app.t(key))
            .first()
            .evaluate(element => element.scrollIntoView({ block: 'end' }));
}

/** Opens routeName with the id of the first item at listPath as the parameter idName. */
function createOpenAction(routeName, idName, listPath) {
    return async ({ app, account }) => {
        const [item] = (await account.callApi('GET', listPath)).items;
        await app.openScreen(routeName, { [idName]: item.id });
    };
}

defineScreen('recruiter-verification', {
    account: createRecruiter,
    requestPath: /^\/clinic$/,
    states: {
        pending: { account: accounts => createRecruiterWithClinic(accounts, []) },
        rejected: { account: accounts => createRecruiterWithClinic(accounts, ['rejected']) },
        revoked: {
            account: accounts => createRecruiterWithClinic(accounts, ['approved', 'revoked']),
        },
        approved: { account: 'recruiter', act: ({ app }) => app.openScreen('ClinicProfile') },
    },
});

defineScreen('recruiter-verification-form', {
    account: accounts => createRecruiterWithClinic(accounts, []),
    open: ({ app }) => app.openScreen('ClinicVerification'),
    states: {
        invalid: { account: createRecruiter, act: createPressAction('recruiter:clinic.submit') },
        'no-maps-key': {
            controls: { mapsKey: 'missing' },
            act: createScrollAction('recruiter:pin.noMapHint'),
        },
    },
});

defineScreen('recruiter-clinic-contact', {
    account: 'recruiter',
    open: ({ app }) => app.openScreen('ClinicContact'),
    states: { pin: createScrollAction('recruiter:pin.mapHint') },
});

defineScreen('recruiter-postings', {
    account: 'recruiter',
    requestPath: /^\/clinic\/postings$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        closed: createPressAction('career:PostingStatus.closed', 'radio'),
        async draft({ app }) {
            await app.pressControl(app.t('recruiter:postings.create'));
            await app.fillField(
                app.t('recruiter:editor.fields.title'),
                app.t('common:Occupation.coordinator'),
            );
            await app.pressControl(app.t('common:actions.back'));
        },
    },
});

defineScreen('recruiter-posting', {
    account: 'recruiter',
    async open({ app, account }) {
        const [{ postingId }] = (await account.callApi('GET', '/applicants?status=offered')).items;
        await app.openScreen('ClinicPosting', { postingId });
    },
    requestPath: /^\/clinic\/postings\/.+/,
    states: { 'close-sheet': createPressAction('recruiter:closing.close.open') },
});

defineScreen('recruiter-closed-posting', {
    account: 'recruiter',
    open: createOpenAction('ClinicPosting', 'postingId', '/clinic/postings?status=closed'),
    states: {
        'notify-sheet': createPressAction('recruiter:closing.notify.open'),
        repost: createPressAction('recruiter:postings.repost'),
    },
});

defineScreen('recruiter-posting-editor', {
    account: 'recruiter',
    open: createOpenAction('EditPosting', 'postingId', '/clinic/postings'),
    states: {
        details: createScrollAction('recruiter:editor.hints.closesOn'),
        preview: createPressAction('common:actions.preview'),
        'skills-sheet': ({ app }) =>
            app.pressControl(new RegExp(`^${app.t('recruiter:editor.fields.tags')}, `)),
        'wording-warning': ({ app }) =>
            app.fillField(app.t('recruiter:editor.fields.title'), '20대 여성 치과위생사'),
        async 'below-minimum-wage'({ app }) {
            await app.fillField(app.t('recruiter:editor.fields.payMin'), '9000');
            await app.pressControl(app.t('common:actions.preview'));
        },
    },
});

defineScreen('recruiter-applicants', {
    account: 'recruiter',
    open: ({ app }) => app.openSection('Career', 'applicants'),
    requestPath: /^\/applicants$/,
    states: {
        empty: { account: createRecruiterWithClinic },
        'no-results': createPressAction('recruiter:stages.withdrawn', 'radio'),
    },
});

defineScreen('recruiter-status-sheet', {
    account: 'recruiter',
    async open({ app }) {
        await app.openSection('Career', 'applicants');
        const filteredResponse = app.page.waitForResponse(/status=interview/);
        await app.pressControl(app.t('recruiter:stages.interview'), 'radio');
        await filteredResponse;
        await app.getControl(app.t('recruiter:status.change')).nth(1).waitFor({ state: 'hidden' });
        await app.pressControl(app.t('recruiter:status.change'));
        await app.expectText(app.t('recruiter:status.description'));
        await app.pressControl(app.t('recruiter:stages.interview'), 'radio');
    },
    states: {
        offer: createPressAction('recruiter:stages.offered', 'radio'),
        rejection: createPressAction('recruiter:stages.rejected', 'radio'),
    },
});

defineScreen('recruiter-applicant', {
    account: 'recruiter',
    open: createOpenAction('ApplicantDetail', 'applicationId', '/applicants?status=interview'),
    requestPath: /^\/applicants\/.+/,
});

defineScreen('recruiter-withdrawn-applicant', {
    async account(accounts) {
        const { recruiter, seeker, application } = await createPostingWithApplicant(accounts);
        await seeker.callApi('POST', `/applications/${application.id}/withdraw`);
        return recruiter;
    },
    open: createOpenAction('ApplicantDetail', 'applicationId', '/applicants'),
});

defineScreen('recruiter-report-sheet', {
    async open(context) {
        await createOpenAction('JobDetail', 'postingId', '/postings')(context);
        await createPressAction('career:detail.report')(context);
    },
});

defineScreen('recruiter-admin-clinics', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminClinics'),
    requestPath: /^\/admin\/clinics$/,
    emptyResponse: EMPTY_PAGE,
});

defineScreen('recruiter-admin-clinic', {
    account: 'admin',
    open: createOpenAction('AdminClinicReview', 'clinicId', '/admin/clinics'),
    states: {
        'approve-sheet': createPressAction('recruiter:review.decisions.approved.button'),
        'reject-sheet': createPressAction('recruiter:review.decisions.rejected.button'),
    },
});

defineScreen('recruiter-admin-reports', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminPostingReports'),
    requestPath: /^\/admin\/posting-reports$/,
    emptyResponse: EMPTY_PAGE,
    states: { 'remove-sheet': createPressAction('recruiter:reports.uphold.button') },
});
