const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');
const { writeMinimalResume } = require('./support/resume');
const { buildUniqueName } = require('./support/uniqueNames');

async function findRecruiterPosting(seeker) {
    return (await seeker.callApi('GET', '/postings?search=Onyu+Graduate')).items[0];
}

async function createApplicant(accounts, resumeOverrides) {
    const seeker = await accounts.createSeekerWithResume(resumeOverrides);
    const posting = await findRecruiterPosting(seeker);
    const application = await seeker.callApi('POST', '/applications', { postingId: posting.id });
    return { seeker, application };
}

async function completeOnboarding(app) {
    await app.launch(null, { testLogin: randomUUID() });
    await app.pressControl(/Sign in with Google/);
    await app.pressControl('Hygienist', 'radio');
    await app.pressControl('Next');
    await app.pressControl(/^Region/);
    await app.fillField('District or city name', 'mapo');
    await app.pressControl('Mapo-gu, Seoul', 'radio');
    await app.pressControl('Next');
    await app.pressControl(/terms/, 'checkbox');
    await app.pressControl(/privacy policy/, 'checkbox');
    await app.pressControl('Get started');
}

test('acceptance 1: a new Google user finishes onboarding and sees an empty résumé', async ({
    app,
}) => {
    await completeOnboarding(app);

    await expect(app.getControl('Résumé', 'tab')).toHaveAttribute('aria-selected', 'true');
    await app.expectText('Let me fill in your résumé');
});

test('a new user writes a résumé, applies and sees the interview arrive', async ({
    app,
    secondApp: recruiterApp,
    accounts,
}) => {
    const name = buildUniqueName('Seeker');
    await completeOnboarding(app);
    await writeMinimalResume(app, { name });
    await app.pressControl('Jobs', 'tab');
    await app.fillField('Clinic, role or skill', 'onyu graduate');
    await expect(app.getControl(/% match/)).toHaveCount(1);
    await app.pressControl(/% match/);
    await app.pressControl('Apply');
    await app.pressControl('See application status');

    await recruiterApp.launch(await accounts.signIn('recruiter'));
    await recruiterApp.pressControl('Applicants', 'tab');
    await recruiterApp.pressControl(new RegExp(name));
    await recruiterApp.pressControl('Change status');
    await recruiterApp.pressControl('Invite to interview');

    await expect(app.getControl('Accept interview')).toBeVisible();
});

test('acceptance 4: tapping Apply twice creates one submitted application', async ({
    app,
    accounts,
}) => {
    await app.launch(await accounts.createSeekerWithResume());
    await app.pressControl(/% match/);

    await app.getControl('Apply').dblclick();

    await expect(app.getControl('Applied')).toBeDisabled();
    await app.pressControl('Back');
    await app.pressControl('Applications', 'tab');
    await expect(app.getControl(/Submitted/)).toHaveCount(1);
});

test("acceptance 5: the recruiter's interview status reaches the seeker's open list", async ({
    app,
    accounts,
}) => {
    const { seeker, application } = await createApplicant(accounts);
    await app.launch(seeker);
    await app.pressControl('Applications', 'tab');
    await expect(app.getControl(/Onyu Dental Submitted/)).toBeVisible();

    const recruiter = await accounts.signIn('recruiter');
    await recruiter.callApi('PUT', `/applicants/${application.id}/status`, { status: 'interview' });

    await expect(app.getControl(/Onyu Dental Interview/)).toBeVisible();
});

test('a status change made while the seeker is offline appears after reconnecting', async ({
    app,
    accounts,
}) => {
    const { seeker, application } = await createApplicant(accounts);
    const recruiter = await accounts.signIn('recruiter');
    await app.launch(seeker);
    await app.pressControl('Applications', 'tab');
    await expect(app.getControl(/Onyu Dental Submitted/)).toBeVisible();

    await app.setControls({ network: 'offline' });
    await recruiter.callApi('PUT', `/applicants/${application.id}/status`, { status: 'offered' });
    await app.setControls({ network: 'online' });

    await expect(app.getControl(/Onyu Dental Offered/)).toBeVisible();
});

test('a seeker withdraws a submitted application', async ({ app, accounts }) => {
    await app.launch((await createApplicant(accounts)).seeker);
    await app.pressControl('Applications', 'tab');

    await app.pressControl('Withdraw');
    await app.pressControl('Withdraw application');

    await expect(app.getControl(/Onyu Dental Withdrawn/)).toBeVisible();
});

test('Apply while offline says so', async ({ app, accounts }) => {
    await app.launch(await accounts.createSeekerWithResume());
    await app.pressControl(/% match/);
    await expect(app.getControl('Apply')).toBeEnabled();
    await app.setControls({ network: 'offline' });

    await app.pressControl('Apply');

    await expect(app.page.getByRole('alert')).toContainText("You're offline.");
});

test('search and filters combine', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser());

    await app.fillField('Clinic, role or skill', 'onyu');
    await app.pressControl('Job type');
    await app.pressControl('Part-time', 'radio');

    await expect(app.getControl(/% match/)).toHaveText([/Saturday part-time hygienist/]);
});

test('pressing the selected tab scrolls its list to the top', async ({ app, accounts }) => {
    await app.launch(await accounts.createUser());
    const searchField = app.getControl('Clinic, role or skill', 'searchbox');
    await app.getRow('% match').hover();
    await app.page.mouse.wheel(0, 800);
    await expect(searchField).not.toBeInViewport();

    await app.pressControl('Career', 'tab');

    await expect(searchField).toBeInViewport();
});
