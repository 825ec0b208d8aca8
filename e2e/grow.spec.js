const { expect, test } = require('./support/fixtures');
const { buildFeeFile } = require('./support/grow');
const { waitUntilStored } = require('./support/storage');

const FEE_SEARCH_LABEL = 'Procedure, code or everyday name';

async function openGrowSection(app, accounts, section) {
    await app.launch(await accounts.createUser());
    await app.openSection('Grow', section);
}

async function openAdminScreen(app, accounts, name) {
    await app.launch(await accounts.signIn('admin'));
    await app.openScreen(name);
}

test('acceptance 7: a quiz taken today reopens on its results with no retake', async ({
    app,
    accounts,
}) => {
    await openGrowSection(app, accounts, 'quiz');
    for (const number of [1, 2, 3, 4, 5]) {
        await app.expectText(`Question ${number} of 5`);
        await app.pressControl(/./, 'radio');
        await app.pressControl('Check');
        await app.pressControl(number < 5 ? 'Next question' : 'See results');
    }
    const score = await app.getText(/^\d of 5 correct$/).textContent();

    await app.restart();
    await app.openSection('Grow', 'quiz');

    await app.expectText(score);
    await app.expectText('1-day streak');
    await expect(app.page.getByRole('radio').or(app.getControl('Check'))).toHaveCount(0);
});

test('fee search by initial consonants works after an offline restart', async ({
    app,
    accounts,
}) => {
    await openGrowSection(app, accounts, 'fees');
    await waitUntilStored(app, 'Scaling (full mouth)');
    await app.setControls({ network: 'offline' });
    await app.restart();
    await app.openSection('Grow', 'fees');

    await app.fillField(FEE_SEARCH_LABEL, 'ㅊㅅㅈㄱ');

    await app.expectText(/You're offline/);
    await app.expectText('Scaling (per sextant)');
    await expect(app.getControl(/^Scaling \(full mouth\)/)).toContainText(/2026 rates.*₩43,950/);
});

test("an admin's import shows up for a learner", async ({ app, secondApp, accounts }) => {
    await openAdminScreen(app, accounts, 'AdminFees');
    await app.pressControl(/^Import a file/);
    await app.pickFiles('Choose a file', buildFeeFile('U2240,치근활택술,의원,"21,110원",2026.7.1'));
    await app.pressControl('Import 1 row');
    await app.expectText('Imported: 1 new, 0 changed.');

    await openGrowSection(secondApp, accounts, 'fees');
    await secondApp.fillField(FEE_SEARCH_LABEL, '루트플래닝');

    await secondApp.expectText('₩21,110');
});

test('an admin adds, corrects and deletes a fee row', async ({ app, accounts }) => {
    await openAdminScreen(app, accounts, 'AdminFees');
    await app.pressControl('Add a fee');
    await app.fillField('Code', 'U9901');
    await app.fillField('Korean name', '시험 행위');
    await app.fillField('Amount in won', '1,200');
    await app.pickDateTime('Effective date', '2026-01-01');
    await app.pressControl('Save');
    await app.fillField(FEE_SEARCH_LABEL, 'U9901');
    await app.pressControl(/^시험 행위/);
    await app.pressControl(/₩1,200/);
    await app.fillField('Amount in won', '1300');
    await app.pressControl('Save');
    await app.pressControl(/₩1,300/);

    await app.pressControl('Delete');
    await app.expectText('Delete this fee?');
    await app.pressControl('Delete');

    await app.expectText('No match in this table');
});

test('a published policy note shows up for a learner', async ({ app, secondApp, accounts }) => {
    await openAdminScreen(app, accounts, 'AdminPolicies');
    await app.pressControl('New note');
    await app.fillField('Title', 'Test notice');
    await app.fillField('Body', '| Item | Rate |\n| --- | --- |\n| <b>Sealant</b> | 10% |');
    await app.fillField('Source', 'Test source');
    await app.pressControl('Publish');
    await app.expectText('The note is published.');

    await openGrowSection(secondApp, accounts, 'fees');
    await secondApp.pressControl(/^Test notice/);

    await secondApp.expectText('<b>Sealant</b>');
});

test('an admin schedules five questions for a date', async ({ app, accounts }) => {
    await openAdminScreen(app, accounts, 'AdminQuizSchedule');
    await app.pressControl(/Automatic/);
    for (const index of [0, 1, 2, 3, 4]) {
        await app.page.getByRole('checkbox').nth(index).click();
    }

    await app.pressControl('Schedule quiz');

    await expect(app.getControl(/Scheduled/)).toHaveCount(2);
});
