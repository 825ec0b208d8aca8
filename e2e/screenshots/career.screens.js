const { openFirstItem, pressLabel } = require('./actions');
const { defineScreen, EMPTY_PAGE } = require('./defineScreen');

defineScreen('career-jobs', {
    requestPath: /^\/postings$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        'no-results': ({ app }) => app.fillField(app.t('career:jobs.search'), 'astronaut'),
        'region-sheet': pressLabel('career:filters.region'),
        'job-type-sheet': pressLabel('career:filters.jobType'),
        'benefits-sheet': pressLabel('career:filters.benefits'),
    },
});

defineScreen('career-job-detail', {
    open: openFirstItem('JobDetail', 'postingId', '/postings?jobType=temp'),
    requestPath: /^\/postings\/.+/,
    submit: pressLabel('career:apply.button.available'),
    states: {
        scrolled: ({ app }) =>
            app.getControl(app.t('career:detail.report')).scrollIntoViewIfNeeded(),
        'consent-sheet': ({ app }) => app.pressControl(/Details/),
        'resume-incomplete': { account: accounts => accounts.createUser() },
        applied: {
            account: accounts => accounts.createSeekerWithResume(),
            act: ({ app }) => app.pressControl('Apply'),
        },
    },
});

defineScreen('career-applications', {
    open: ({ app }) => app.openSection('Career', 'applications'),
    requestPath: /^\/applications$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        'withdraw-sheet': ({ app }) => app.pressControl('Withdraw'),
        'decline-sheet': ({ app }) => app.pressControl('Decline'),
    },
});

defineScreen('career-application-detail', {
    open: openFirstItem('ApplicationDetail', 'applicationId', '/applications'),
    requestPath: /^\/applications\/.+/,
    submit: ({ app }) => app.pressControl('Accept interview'),
});

defineScreen('career-saved', {
    open: ({ app }) => app.openScreen('SavedPostings'),
    requestPath: /^\/saved-postings$/,
    emptyResponse: EMPTY_PAGE,
});

defineScreen('career-hidden-clinics', {
    async account(accounts) {
        const seeker = await accounts.createUser();
        for (const { clinicId } of (await seeker.callApi('GET', '/postings?limit=3')).items) {
            await seeker.callApi('PUT', `/hidden-clinics/${clinicId}`);
        }
        return seeker;
    },
    open: ({ app }) => app.openScreen('HiddenClinics'),
    requestPath: /^\/hidden-clinics$/,
    emptyResponse: EMPTY_PAGE,
});

defineScreen('career-map', {
    open: ({ app }) => app.openSection('Career', 'map'),
    requestPath: /^\/postings\/nearby$/,
    emptyResponse: { items: [], isTruncated: false },
    states: {
        selected: ({ app }) =>
            app
                .getControl(/, from ₩/)
                .first()
                .dispatchEvent('click'),
        wide: ({ app }) => app.pressControl('10 km', 'radio'),
        list: ({ app }) => app.pressControl('List'),
        'no-key': { controls: { mapsKey: 'missing' } },
    },
});

const submitLocationConsent = ({ app }) => app.pressControl(app.t('career:map.consentAction'));

defineScreen('career-location-consent', {
    async open({ app }) {
        await app.openSection('Career', 'map');
        await app.pressControl(app.t('career:map.locate'));
    },
    submit: submitLocationConsent,
    states: {
        denied: { controls: { locationPermission: 'denied' }, act: submitLocationConsent },
        async offline({ app }) {
            await app.setControls({ network: 'offline' });
            await submitLocationConsent({ app });
        },
    },
});

defineScreen('career-sent-resume', {
    open: openFirstItem('SentResume', 'applicationId', '/applications'),
    requestPath: /^\/applications\/.+/,
});
