const { expect, test } = require('./support/fixtures');
const { openResumeSection, writeMinimalResume } = require('./support/resume');

async function pickMonth(app, label, year, month) {
    await app.pressControl(`${label}, Select`);
    await app.pressControl(year, 'radio');
    await app.pressControl(month, 'radio');
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

function readDeviceStorage(app) {
    return app.page.evaluate(async () => {
        const { storage } = window.preview.adapters;
        const keys = await storage.getAllKeys();
        return (await Promise.all(keys.map(key => storage.getItem(key)))).join();
    });
}

test('a new user writes a résumé by hand and applies with it', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());

    await writeMinimalResume(app, { name: 'Park Haneul' });
    await app.pressControl('Jobs', 'tab');
    await app.pressControl(/% match/);
    await app.pressControl('Apply');

    await expect(app.getControl('Applied')).toBeVisible();
});

test('an experience with drafted duties and a suggested skill is saved', async ({
    app,
    accounts,
}) => {
    const seeker = await accounts.createSeekerWithResume({ skills: [] });
    await openResumeSection(app, seeker);

    await app.pressControl(/^Experience/);
    await app.pressControl('Add experience');
    await app.fillField('Clinic or employer', 'Pureun Dental');
    await pickMonth(app, 'Start', '2020', 'Mar');
    await pickMonth(app, 'End', '2022', 'Feb');
    await app.pressControl('Draft duties from skills');
    await app.pressControl('Claims', 'checkbox');
    await app.pressControl('Add to duties');
    await app.pressControl('Add Claims');
    await app.pressControl('Done');
    await app.expectText('Experience · 2 years');
    await app.pressControl('Save');
    await app.expectText('Ready to apply');

    expect(await seeker.callApi('GET', '/resume')).toMatchObject({
        experiences: [
            {
                clinicName: 'Pureun Dental',
                start: '2020-03',
                end: '2022-02',
                duties: 'Prepared and filed insurance claims',
            },
        ],
        skills: ['insurance_claims'],
    });
});

test('text typed while offline survives closing the app', async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createUser());
    await app.pressControl(/^Profile/);
    await app.setControls({ network: 'offline' });
    await app.fillField('Name', '박하늘');
    await expect.poll(() => readDeviceStorage(app)).toContain('박하늘');

    await app.restart();
    await app.pressControl('Résumé', 'tab');

    await expect(app.getControl(/^Profile 박하늘 Not saved/)).toBeVisible();
});

test("the server's refusal of an email address appears at the field", async ({ app, accounts }) => {
    await openResumeSection(app, await accounts.createSeekerWithResume());
    await app.pressControl(/^Profile/);
    await app.fillField('Email', 'haneul@');
    await app.pressControl('Done');

    await app.pressControl('Save');

    await expect(app.getControl(/^Email haneul@ .*name@example.com/)).toBeVisible();
});
