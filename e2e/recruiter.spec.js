const { randomUUID } = require('node:crypto');
const { getKstDate, shiftDate } = require('../src/utils/kstDate');
const { AppDriver } = require('./support/AppDriver');
const { expect, test } = require('./support/fixtures');
const {
    CERTIFICATE_PATH,
    createPostingWithApplicant,
    createRecruiter,
    createRecruiterWithClinic,
} = require('./support/recruiting');
const { buildUniqueName } = require('./support/uniqueNames');

const POSTING_TITLE = 'Hygienist, recall team';

async function fillVerificationForm(app, clinicName) {
    await app.pressControl('Verify my clinic');
    await app.fillField('Clinic name', clinicName);
    await app.fillField('Business registration number', '1234567891');
    await app.pickFiles('Choose photo', CERTIFICATE_PATH);
    await expect(app.getControl('Enlarge the certificate')).toBeVisible();
    await app.fillField('Phone', '064-012-3456');
    await app.fillField('Address', '7 Haneul-ro, 3F');
}

async function approveClinic(app, admin, clinicName) {
    await app.launch(admin);
    await app.openScreen('AdminClinics');
    await app.fillField('Clinic name or registration number', clinicName);
    await app.pressControl(new RegExp(clinicName));
    await app.pressControl('Approve');
    await app.pressControl('Approve clinic');
    await app.expectText('Clinic approved.');
}

async function fillPostingForm(app) {
    await app.pressControl('New posting');
    await app.fillField('Title', POSTING_TITLE);
    await app.fillField('From (₩)', '3,200,000');
    await app.fillField('About the role', 'Run recall visits in your own chair.');
}

async function openApplications(app, seeker) {
    await app.launch(seeker);
    await app.pressControl('Applications', 'tab');
    await expect(app.getControl(/Submitted/)).toBeVisible();
}

test('a new recruiter is verified, posts, invites and offers, and the seeker accepts', async ({
    app: recruiterApp,
    secondApp: seekerApp,
    accounts,
    browser,
}) => {
    test.slow();
    const clinicName = buildUniqueName('Clinic');

    await test.step('the recruiter requests verification', async () => {
        await recruiterApp.launch(await createRecruiter(accounts));
        await fillVerificationForm(recruiterApp, clinicName);
        await recruiterApp.page.getByTestId('map').click({ position: { x: 80, y: 60 } });
        await recruiterApp.pressControl('Request verification');
        await recruiterApp.expectText("We're checking your clinic");
    });
    await test.step('an admin approves the clinic', async () => {
        const adminPage = await browser.newPage();
        await approveClinic(new AppDriver(adminPage), await accounts.signIn('admin'), clinicName);
        await adminPage.close();
    });
    await test.step('the recruiter publishes a posting', async () => {
        await fillPostingForm(recruiterApp);
        await recruiterApp.pressControl('Publish');
        await recruiterApp.pressControl('See applicants');
    });
    await test.step('a seeker applies', async () => {
        await seekerApp.launch(await accounts.createSeekerWithResume());
        await seekerApp.fillField('Clinic, role or skill', clinicName);
        await seekerApp.pressControl(new RegExp(clinicName));
        await seekerApp.pressControl('Apply');
        await seekerApp.pressControl('See application status');
    });
    await test.step('the recruiter invites and the seeker accepts', async () => {
        await recruiterApp.pressControl(/Yoon Chaewon/);
        await recruiterApp.expectText('010-0555-1234');
        await recruiterApp.pressControl('Change status');
        await recruiterApp.pickDateTime('Date', shiftDate(getKstDate(), 3));
        await recruiterApp.pickDateTime('Time', '18:40');
        await recruiterApp.pressControl('Invite to interview');
        await seekerApp.expectText(/, 18:40$/);
        await seekerApp.pressControl('Accept interview');
        await recruiterApp.expectText('Accepted the interview');
    });
    await test.step('the recruiter offers and the seeker accepts', async () => {
        await recruiterApp.pressControl('Change status');
        await recruiterApp.pressControl('Send offer');
        await seekerApp.pressControl('Accept offer');
        await recruiterApp.expectText('Accepted the offer');
    });
});

test('a clinic is submitted without a Maps key or location permission', async ({
    app,
    accounts,
}) => {
    const controls = { mapsKey: 'missing', locationPermission: 'denied' };
    await app.launch(await createRecruiter(accounts), controls);
    await fillVerificationForm(app, buildUniqueName('Clinic'));

    await app.pressControl('District centre');
    await app.pressControl('Request verification');

    await app.expectText("We're checking your clinic");
});

test('a rejected request is resent with its values kept', async ({ app, accounts }) => {
    await app.launch(await createRecruiterWithClinic(accounts, ['rejected']));

    await app.pressControl('Correct and resend');
    await app.pressControl('Request verification');

    await app.expectText("We're checking your clinic");
});

test('a posting draft survives a restart', async ({ app, accounts }) => {
    await app.launch(await createRecruiterWithClinic(accounts));
    await fillPostingForm(app);
    await app.pressControl('Preview');
    await app.expectText('This is how job seekers will see it.');

    await app.restart();
    await app.pressControl(/Continue your draft/);

    await expect(app.getControl('Title', 'textbox')).toHaveValue(POSTING_TITLE);
});

test('publishing again after a lost response creates one posting', async ({ app, accounts }) => {
    const recruiter = await createRecruiterWithClinic(accounts);
    await app.launch(recruiter);
    await fillPostingForm(app);
    const dropResponse = route => route.fetch().then(() => route.abort());
    await app.page.route('**/api/clinic/postings', dropResponse, { times: 1 });
    await app.pressControl('Publish');
    await app.expectText("You're offline.");

    await app.pressControl('Publish');

    await app.expectText('Your posting is live.');
    expect((await recruiter.callApi('GET', '/clinic/postings')).items).toHaveLength(1);
});

test('an applicant sees that the pay has changed', async ({ app, secondApp, accounts }) => {
    const { recruiter, posting, seeker } = await createPostingWithApplicant(accounts);
    await openApplications(secondApp, seeker);
    await app.launch(recruiter);
    await app.pressControl(new RegExp(posting.title));

    await app.pressControl('Edit');
    await app.fillField('From (₩)', '3000000');
    await app.pressControl('Save');

    await secondApp.expectText('Pay or hours changed');
});

test('closing a posting can send the result to everyone waiting', async ({
    app,
    secondApp,
    accounts,
}) => {
    const { recruiter, posting, seeker } = await createPostingWithApplicant(accounts);
    await openApplications(secondApp, seeker);
    await app.launch(recruiter);
    await app.pressControl(new RegExp(posting.title));

    await app.pressControl('Close posting');
    await app.pressControl(/weren't selected/, 'radio');
    await app.pressControl('Yes, close it');

    await expect(secondApp.getControl(/Not selected/)).toBeVisible();
});

test('reposting opens a new posting without the earlier applicants', async ({ app, accounts }) => {
    const { recruiter, posting } = await createPostingWithApplicant(accounts);
    await recruiter.callApi('POST', `/clinic/postings/${posting.id}/close`, {});
    await app.launch(recruiter);
    await app.pressControl('Closed', 'radio');
    await app.pressControl(new RegExp(posting.title));

    await app.pressControl('Repost');
    await app.fillField('Title', POSTING_TITLE);
    await app.pressControl('Publish');

    await app.pressControl('See applicants');
    await app.expectText('No applicants yet');
});

test("revocation removes a résumé from the recruiter's screen", async ({
    app,
    secondApp,
    accounts,
}) => {
    const { recruiter, application } = await createPostingWithApplicant(accounts);
    await app.launch(recruiter);
    await app.openScreen('ApplicantDetail', { applicationId: application.id });
    await app.expectText('010-0555-1234');
    await secondApp.launch(await accounts.signIn('admin'));
    await secondApp.openScreen('AdminClinicReview', { clinicId: recruiter.clinic.id });

    await secondApp.pressControl('Revoke verification');
    await secondApp.fillField('Reason', 'The business has closed.');
    await secondApp.pressControl('Revoke and close postings');

    await app.expectText('Only a verified clinic can do this.');
    await expect(app.getText('010-0555-1234')).toHaveCount(0);
});

test('an admin removes a posting that a seeker reported', async ({ app, secondApp, accounts }) => {
    const { posting, seeker } = await createPostingWithApplicant(accounts, { title: randomUUID() });
    await app.launch(seeker);
    await app.openScreen('JobDetail', { postingId: posting.id });
    await app.pressControl('Report this posting');
    await app.pressControl('Scam or advertising', 'radio');
    await app.pressControl('Send report');
    await app.expectText("Thank you. We'll look into it.");
    await secondApp.launch(await accounts.signIn('admin'));
    await secondApp.openScreen('AdminPostingReports');

    const reportCard = secondApp.getControl(posting.title, 'group');
    await reportCard.getByRole('button', { name: 'Remove posting' }).click();
    await secondApp.pressControl('Yes, remove it');

    await app.expectText('Closed');
});
