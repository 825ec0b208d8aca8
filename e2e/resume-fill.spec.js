// AI fill against the real API, broker, worker and parsing engine.
const { expect, test } = require('./support/fixtures');
const {
    createFile,
    getFilePath,
    openResumeSection,
    submitNotes,
    uploadResume,
    waitForReview,
} = require('./support/resume');

const FILLED_ITEM_NAMES = [
    'Name',
    'Phone',
    'Email',
    'Licence number',
    'Seoul Onyu Dental',
    'Whitewing Family Dentistry',
    'Shingu College',
    'Skills',
];

async function openPosting(app, account) {
    const [posting] = (await account.callApi('GET', '/postings')).items;
    await app.openSection('Career', 'jobs');
    await app.openScreen('JobDetail', { postingId: posting.id });
}

/** Presses Share as PDF and returns the path of the file that the share sheet receives. */
async function sharePdfToDisk(app) {
    await app.page.evaluate(() => {
        window.preview.adapters.share.shareFile = ({ uri }) =>
            Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
    });
    const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.pressControl('Share as PDF'),
    ]);
    return download.path();
}

test('acceptance 2: a PDF fills marked fields, and Apply is disabled until each is confirmed', async ({
    app,
    accounts,
}) => {
    const seeker = await accounts.createUser();
    await openResumeSection(app, seeker);

    await uploadResume(app, getFilePath('resume.pdf'));

    await app.expectText('Eunji Ko');
    await expect(app.getControl(/^Confirm /)).toHaveCount(FILLED_ITEM_NAMES.length);
    await openPosting(app, seeker);
    for (const itemName of FILLED_ITEM_NAMES) {
        await expect(app.getControl('Apply')).toBeDisabled();
        await app.pressControl(/Open résumé/);
        await app.pressControl(`Confirm ${itemName}`);
        await app.pressControl('Back');
    }
    await app.pressControl(/Open résumé/);
    await app.pressControl('Save');
    await expect(app.getControl('Apply')).toBeEnabled();
});

test('saving keeps unconfirmed marks, which disable Apply on another phone', async ({
    app,
    secondApp,
    accounts,
}) => {
    const seeker = await accounts.createSeekerWithResume();
    await openResumeSection(app, seeker);
    await uploadResume(app, getFilePath('resume.pdf'));
    await waitForReview(app);

    await app.pressControl('Save');
    await app.expectText('Résumé saved');
    await secondApp.launch(seeker);
    await openPosting(secondApp, seeker);

    await expect(secondApp.getControl('Apply')).toBeDisabled();
});

test('acceptance 3: a 12 MB PDF is refused with a size message before any upload', async ({
    app,
    accounts,
}) => {
    const requestUrls = [];
    app.page.on('request', request => requestUrls.push(request.url()));
    await openResumeSection(app, await accounts.createUser());

    await uploadResume(app, createFile('resume.pdf', { byteCount: 12 * 1024 * 1024 }));

    await app.expectText('This file is too large. PDFs can be up to 10 MB.');
    expect(requestUrls.filter(url => url.endsWith('/media'))).toEqual([]);
});

const REFUSED_FILES = {
    'a password-protected PDF': [
        getFilePath('protected-resume.pdf'),
        "Couldn't read this file; fill in manually.",
    ],
    'a PDF that is no résumé': [
        getFilePath('not-a-resume.pdf'),
        'I found no résumé details, so nothing was filled.',
    ],
};
for (const [description, [file, message]] of Object.entries(REFUSED_FILES)) {
    test(`${description} is explained`, async ({ app, accounts }) => {
        await openResumeSection(app, await accounts.createUser());

        await uploadResume(app, file);

        await app.expectText(message);
    });
}

test('an HWP file renamed to .pdf gets advice on saving as PDF', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());

    await uploadResume(app, createFile('resume.pdf', { header: 'HWP Document File' }));

    await app.expectText(/In Hangul \(HWP\), choose File › Save as PDF/);
});

test('another file can be chosen after a failure', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());
    await uploadResume(app, createFile('resume.docx'));

    await app.pickFiles('Choose another file', getFilePath('resume.pdf'));

    await app.expectText('Eunji Ko');
});

test('the example notes fill an experience', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());

    await submitNotes(app, app.t('resume:notes.example'));

    await expect(app.getControl('Confirm Pureun Dental')).toBeVisible();
    await app.expectText('Mar 2022 – now');
});

test('a result is collected after an app restart', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());
    await app.page.route('**/parse-jobs/*', route => route.abort());
    await uploadResume(app, getFilePath('resume.pdf'));
    await app.pressControl('Keep writing meanwhile');
    await app.expectText('Reading your résumé');

    await app.restart();
    await app.page.unroute('**/parse-jobs/*');
    await app.pressControl('Résumé', 'tab');

    await expect(app.getControl(/^Profile Eunji Ko.*To check/)).toBeVisible();
});

test("a shared PDF fills the same résumé in another user's app", async ({
    app,
    secondApp,
    accounts,
}) => {
    const experience = {
        clinicName: '푸른치과',
        role: '치과위생사',
        start: '2022-03',
        isCurrent: true,
    };
    await openResumeSection(
        app,
        await accounts.createSeekerWithResume({
            name: '한서윤',
            newGraduate: false,
            experiences: [{ id: 'job', ...experience }],
        }),
    );
    await app.pressControl('Preview');
    const sharedFilePath = await sharePdfToDisk(app);
    await openResumeSection(secondApp, await accounts.createUser());

    await uploadResume(secondApp, sharedFilePath);

    await secondApp.expectText('한서윤');
    await expect(secondApp.getControl('Confirm 푸른치과')).toBeVisible();
});
