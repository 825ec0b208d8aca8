const {
    createFile,
    getFilePath,
    submitNotes,
    uploadResume,
    waitForReview,
} = require('../support/resume');
const { pressLabel, runInOrder } = require('./actions');
const { defineScreen, interceptRequests } = require('./defineScreen');

const RESUME_PATH = /^\/resume$/;
const createUser = accounts => accounts.createUser();
const openOverview = ({ app }) => app.openSection('Career', 'resume');
const holdRequests = (app, pathPattern) => interceptRequests(app.page, pathPattern, () => {});
const scrollTo = (app, key) => app.getText(app.t(key)).last().scrollIntoViewIfNeeded();

async function fillFromNotes(app, text = app.t('resume:notes.example')) {
    await openOverview({ app });
    await submitNotes(app, text);
    await waitForReview(app);
}

async function fillFromPdf({ app }) {
    await uploadResume(app, getFilePath('resume.pdf'));
    await waitForReview(app);
}

async function editLicence({ app, reopen }) {
    await app.openScreen('ResumeLicence');
    await app.fillField('Licence number', '90417');
    await reopen();
}

defineScreen('resume-overview', {
    open: openOverview,
    requestPath: RESUME_PATH,
    states: {
        unsaved: editLicence,
        incomplete: {
            account: accounts => accounts.createSeekerWithResume({ newGraduate: false }),
        },
    },
});

defineScreen('resume-empty', {
    account: createUser,
    open: openOverview,
    states: {
        uploading: {
            arrange: ({ app }) => holdRequests(app, /^\/media$/),
            act: ({ app }) => uploadResume(app, getFilePath('resume.pdf')),
            allowsPending: true,
        },
        'too-large': ({ app }) => uploadResume(app, createFile('resume.pdf', { byteCount: 12e6 })),
        'hwp-file': ({ app }) => uploadResume(app, createFile('resume.hwp')),
        async unreadable({ app }) {
            await uploadResume(app, getFilePath('protected-resume.pdf'));
            await app.expectText(app.t('resume:errors.unreadable'));
        },
    },
});

defineScreen('resume-parsing', {
    account: createUser,
    async open({ app }) {
        await interceptRequests(app.page, /^\/parse-jobs\/.+/, route =>
            route.fulfill({ json: { status: 'running' } }),
        );
        await openOverview({ app });
        await uploadResume(app, getFilePath('resume.pdf'));
        await app.expectText(app.t('resume:fill.parsing.pdf'));
    },
    states: {
        banner: ({ app }) => app.pressControl('Keep writing meanwhile'),
        slow: {
            arrange: ({ app }) => app.page.clock.install(),
            act: ({ app }) => app.page.clock.fastForward('01:00'),
        },
    },
});

defineScreen('resume-notes', {
    open: ({ app }) => app.openScreen('ResumeNotes'),
    states: { invalid: ({ app }) => app.pressControl('Fill my résumé') },
});

defineScreen('resume-review', {
    account: createUser,
    async open({ app }) {
        await fillFromNotes(app);
        await app.pressControl(
            app.t('resume:review.confirmItem', { item: app.t('resume:fields.name') }),
        );
        await app.page.getByRole('alert').waitFor({ state: 'hidden' });
    },
    states: {
        async 'next-item'({ app }) {
            await app.pressControl(app.t('resume:review.nextLabel'));
            await app.pressControl(app.t('resume:review.nextLabel'));
        },
        overview: openOverview,
    },
});

defineScreen('resume-editor', {
    open: ({ app }) => app.openScreen('ResumeEditor'),
    requestPath: RESUME_PATH,
    submit: runInOrder(editLicence, pressLabel('actions.save')),
    states: {
        empty: { account: createUser },
        scrolled: ({ app }) => scrollTo(app, 'resume:fill.footnote'),
        'missing-start': {
            account: createUser,
            act: ({ app }) =>
                fillFromNotes(app, 'I worked at Saebom Dental as a hygienist for two years.'),
        },
        'unused-values': {
            account: accounts => accounts.createSeekerWithResume(),
            act: fillFromPdf,
        },
        'unused-values-sheet': {
            account: accounts => accounts.createSeekerWithResume(),
            async act({ app }) {
                await fillFromPdf({ app });
                await app.pressControl('View');
            },
        },
        async 'discard-sheet'(context) {
            await editLicence(context);
            await context.app.pressControl('Discard unsaved changes');
        },
    },
});

defineScreen('resume-profile', {
    open: ({ app }) => app.openScreen('ResumeProfile'),
    states: {
        async invalid({ app }) {
            await app.fillField('Phone', '010-12');
            await app.pressControl('Done');
        },
    },
});

defineScreen('resume-licence', { open: ({ app }) => app.openScreen('ResumeLicence') });

defineScreen('resume-experience', {
    open: ({ app }) => app.openScreen('ResumeExperience', { rowId: 'previous' }),
    states: {
        'month-sheet': ({ app }) => app.pressControl(/^Start, /),
        'duties-sheet': ({ app }) => app.pressControl('Draft duties from skills'),
        'delete-sheet': ({ app }) => app.pressControl('Delete'),
        async 'year-sheet'({ app }) {
            await app.pressControl(/^Start, /);
            await app.pressControl(/^20\d\d$/);
        },
        async invalid({ app }) {
            await app.openScreen('ResumeExperience', { rowId: 'new' });
            await app.fillField('Role', 'Hygienist');
            await app.pressControl('Done');
        },
    },
});

defineScreen('resume-education', {
    open: ({ app }) => app.openScreen('ResumeEducation', { rowId: 'college' }),
});

defineScreen('resume-skills', {
    open: ({ app }) => app.openScreen('ResumeSkills'),
    states: { typed: ({ app }) => app.fillField(app.t('resume:skills.own'), 'Sign language') },
});

defineScreen('resume-preview', {
    open: ({ app }) => app.openScreen('ResumePreview'),
    requestPath: RESUME_PATH,
    states: { draft: editLicence, empty: { account: createUser } },
});
