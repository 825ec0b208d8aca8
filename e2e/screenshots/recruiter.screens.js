const {
    createPostingWithApplicant,
    createRecruiter,
    createRecruiterWithClinic,
} = require('../support/recruiting');
const { openFirstItem, pressLabel, runInOrder, scrollToText } = require('./actions');
const { defineScreen, EMPTY_PAGE, overrideResponse } = require('./defineScreen');

const REMOVED_STATE = overrideResponse(/^\/clinic\/postings\/.+/, { removalReason: 'false_terms' });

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
    submit: pressLabel('recruiter:clinic.submit'),
    states: {
        invalid: { account: createRecruiter, act: pressLabel('recruiter:clinic.submit') },
        'no-maps-key': {
            controls: { mapsKey: 'missing' },
            act: scrollToText('recruiter:pin.noMapHint'),
        },
    },
});

defineScreen('recruiter-clinic-contact', {
    account: 'recruiter',
    open: ({ app }) => app.openScreen('ClinicContact'),
    requestPath: /^\/clinic$/,
    submit: pressLabel('actions.save'),
    states: { pin: scrollToText('recruiter:pin.mapHint') },
});

defineScreen('recruiter-postings', {
    account: 'recruiter',
    requestPath: /^\/clinic\/postings$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        closed: pressLabel('career:PostingStatus.closed', 'radio'),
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
    states: { 'close-sheet': pressLabel('recruiter:closing.close.open') },
});

defineScreen('recruiter-closed-posting', {
    account: 'recruiter',
    open: openFirstItem('ClinicPosting', 'postingId', '/clinic/postings?status=closed'),
    states: {
        'notify-sheet': pressLabel('recruiter:closing.notify.open'),
        repost: pressLabel('recruiter:postings.repost'),
        removed: REMOVED_STATE,
        'removed-repost': { ...REMOVED_STATE, act: pressLabel('recruiter:postings.repost') },
    },
});

defineScreen('recruiter-posting-editor', {
    account: 'recruiter',
    open: openFirstItem('EditPosting', 'postingId', '/clinic/postings'),
    requestPath: /^\/clinic\/postings\/.+/,
    submit: pressLabel('actions.save'),
    states: {
        details: scrollToText('recruiter:editor.hints.closesOn'),
        preview: pressLabel('common:actions.preview'),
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
    emptyResponse: EMPTY_PAGE,
    states: {
        empty: { account: createRecruiterWithClinic },
        'no-results': pressLabel('recruiter:stages.withdrawn', 'radio'),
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
    submit: ({ app }) => app.pressControl('Update invitation'),
    states: {
        offer: pressLabel('recruiter:stages.offered', 'radio'),
        rejection: pressLabel('recruiter:stages.rejected', 'radio'),
    },
});

defineScreen('recruiter-applicant', {
    account: 'recruiter',
    open: openFirstItem('ApplicantDetail', 'applicationId', '/applicants?status=interview'),
    requestPath: /^\/applicants\/.+/,
});

defineScreen('recruiter-withdrawn-applicant', {
    async account(accounts) {
        const { recruiter, seeker, application } = await createPostingWithApplicant(accounts);
        await seeker.callApi('POST', `/applications/${application.id}/withdraw`);
        return recruiter;
    },
    open: openFirstItem('ApplicantDetail', 'applicationId', '/applicants'),
});

defineScreen('recruiter-report-sheet', {
    async open(context) {
        await openFirstItem('JobDetail', 'postingId', '/postings')(context);
        await pressLabel('career:detail.report')(context);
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
    open: openFirstItem('AdminClinicReview', 'clinicId', '/admin/clinics'),
    requestPath: /^\/admin\/clinics\/.+/,
    submit: runInOrder(
        pressLabel('recruiter:review.decisions.approved.button'),
        pressLabel('recruiter:review.decisions.approved.confirm'),
    ),
    states: {
        'approve-sheet': pressLabel('recruiter:review.decisions.approved.button'),
        'reject-sheet': pressLabel('recruiter:review.decisions.rejected.button'),
    },
});

defineScreen('recruiter-admin-reports', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminPostingReports'),
    requestPath: /^\/admin\/posting-reports$/,
    emptyResponse: EMPTY_PAGE,
    states: { 'remove-sheet': pressLabel('recruiter:reports.uphold.button') },
});
