const { expect, test } = require('../support/fixtures');
const { addTwoPhotos } = require('../support/journal');
const { createRecruiterWithPosting, viewApplicant } = require('../support/recruiting');
const { expectSystemRequest } = require('../support/systemRequests');
const { buildUniqueName } = require('../support/uniqueNames');
const { acceptTerms, chooseMapoDistrict, deleteAccount, installApp } = require('./accountSteps');
const { defineJourney } = require('./defineJourney');

const FIRST_ENTRY = '첫 지원서를 냈다';
const SECOND_ENTRY = '지하철에서 쓰는 한 줄';
const EDITED_ENTRY = '집에 와서 고친 한 줄';
const PROJECT_TITLE = '치과보험청구사 3급';

defineJourney('a new graduate applies, studies and keeps a journal', async ({ app, accounts }) => {
    const { t } = app;
    const { recruiter, posting } = await createRecruiterWithPosting(accounts, {
        title: buildUniqueName('신입 치과위생사'),
    });

    await test.step('reads the terms and signs in with Kakao', async () => {
        await installApp(app);
        await app.pressControl(t('legal.terms'), 'link');
        await expectSystemRequest(app, '/legal/terms');
        await app.pressControl(t('legal.privacy'), 'link');
        await expectSystemRequest(app, '/legal/privacy');
        await app.pressControl(t('auth:buttons.kakao'));
    });

    await test.step('completes onboarding and lands on an empty résumé', async () => {
        await app.pressControl(t('actions.close'));
        await app.submitSheet(t('onboarding:exit.cancel'));
        await app.pressControl(t('Occupation.student'), 'radio');
        await app.pressControl(t('actions.next'));
        await chooseMapoDistrict(app);
        await app.pressControl(t('actions.next'));
        await app.goBack();
        await app.pressControl(t('onboarding:region.useLocation'), 'switch');
        await app.pressControl(t('actions.next'));
        await acceptTerms(app);
        await app.expectText(t('resume:overview.emptyTitle'));
    });

    await test.step('finds a posting, whose disabled Apply leads to the résumé', async () => {
        await app.pressControl(t('career:sections.applications'), 'tab');
        await app.pressControl(t('career:jobs.open'));
        await app.fillField(t('career:jobs.search'), posting.title);
        await app.pressRow(posting.title);
        await expect(app.getControl(t('career:apply.button.available'))).toBeDisabled();
        await app.pressRow(t('career:apply.finishResume'));
    });

    await test.step('writes the résumé by hand', async () => {
        await app.pressRow(t('resume:fields.name'));
        await app.fillField(t('resume:fields.name'), '김하린');
        await app.fillField(t('resume:fields.phone'), '010');
        await app.pressControl(t('actions.done'));
        await app.expectText(t('resume:formats.phone'));
        await app.fillField(t('resume:fields.phone'), '010-0555-1234');
        await app.pressControl(t('actions.done'));
        await app.pressControl(t('resume:fields.newGraduate'), 'switch');
        await app.pressControl(t('resume:editor.add.education'));
        await app.fillField(t('resume:fields.school'), '한빛보건대학교');
        await app.fillField(t('resume:fields.major'), '치위생학과');
        await app.pressRow(`${t('resume:fields.start')}, `);
        await app.pressControl('2023', 'radio');
        await app.submitSheet(t('resume:datePicker.yearOnly'));
        await app.pressControl(t('actions.done'));
        await app.pressControl(t('actions.preview'));
        await app.expectText('김하린');
        await app.pressControl(t('resume:preview.edit'));
        await app.pressControl(t('actions.save'));
    });

    await test.step('applies and reads what was sent', async () => {
        await app.pressRow(t('career:apply.details'));
        await app.submitSheet(t('actions.ok'));
        await app.pressControl(t('career:apply.button.available'));
        await app.pressControl(t('career:apply.viewStatus'));
        await app.pressControl(t('career:applications.sentResume'));
        await app.expectText('010-0555-1234');
        await app.goBack();
        await app.goBack();
        await app.goBack();
    });

    await test.step('adds a licence number and sends the updated résumé', async () => {
        await app.pressControl(t('career:sections.resume'), 'tab');
        await app.pressControl(t('resume:sections.licence'));
        await app.fillField(t('resume:fields.licenceNo'), '81234');
        await app.pressControl(t('actions.done'));
        await app.pressControl(t('actions.save'));
        await app.expectRow(t('resume:sections.licence'), '81234');
        await app.pressControl(t('career:sections.applications'), 'tab');
        await app.pressRow(posting.title);
        await app.pressControl(t('career:applications.sendUpdate'));
        await app.expectNoRow(t('career:applications.sendUpdate'));
        await app.goBack();
    });

    await test.step('sees the clinic open the résumé, then withdraws', async () => {
        await viewApplicant(recruiter);
        await app.expectRow(posting.title, t('career:ApplicationStatus.viewed'));
        await app.pressControl(t('career:withdraw.button'));
        await app.submitSheet(t('career:withdraw.confirm'));
        await app.expectRow(posting.title, t('career:ApplicationStatus.withdrawn'));
    });

    await test.step('takes the daily quiz', async () => {
        await app.pressControl(t('tabs.Grow'), 'tab');
        for (const number of [1, 2, 3, 4, 5]) {
            await app.expectText(t('quiz:progress', { number, total: 5 }));
            await app.pressControl(/./, 'radio');
            await app.pressControl(t('quiz:check'));
            await app.pressControl(t(number < 5 ? 'quiz:nextQuestion' : 'quiz:seeResults'));
        }
        await app.expectText(t('quiz:streak.days', { dayCount: 1 }));
        await app.page.locator('[aria-expanded=false]').first().click();
        await app.expectText(t('quiz:outcome.correct'));
    });

    await test.step('feeds and pets Hayani', async () => {
        await app.pressControl(t('tabs.Me'), 'tab');
        await app.pressControl(t('me:care.feedLabel'));
        await app.expectNoRow(t('me:care.feedLabel'));
        await app.pressControl(t('me:care.pet', { petCount: 10 }));
        await app.expectText(t('me:care.pet', { petCount: 9 }));
        await app.pressControl(t('me:care.petCharacter'));
        await app.expectText(t('me:care.pet', { petCount: 8 }));
    });

    await test.step('writes an entry with a mood, a sticker and photos', async () => {
        await app.pressControl(t('me:home.write'));
        await app.pressControl(t('me:moods.wonderful'), 'radio');
        await app.fillField(t('me:editor.text'), FIRST_ENTRY);
        await app.pressControl(t('me:editor.stickers'));
        await app.pressControl(t('me:stickerPacks.daily'), 'radio');
        await app.pressControl(t('me:stickers.coffee'));
        await app.pressControl(t('me:editor.keyboard'));
        await addTwoPhotos(app);
        await app.pressControl(t('me:editor.saveAndNext'));
        await expect(app.getControl(t('me:editor.text'), 'textbox')).toHaveValue('');
    });

    await test.step('writes a second entry offline, which syncs on reconnecting', async () => {
        await app.setControls({ network: 'offline' });
        await app.fillField(t('me:editor.text'), SECOND_ENTRY);
        await app.pressControl(t('actions.save'));
        await app.pressControl(t('me:sections.feed'), 'tab');
        await app.expectText(t('me:sync.pending'));
        await app.setControls({ network: 'online' });
        await expect(app.getText(t('me:sync.pending'))).toHaveCount(0);
    });

    await test.step('edits and deletes that entry from its card', async () => {
        await app.pressControl(t('me:feed.edit'));
        await app.fillField(t('me:editor.text'), EDITED_ENTRY);
        await app.pressControl(t('actions.save'));
        await expect(app.page.getByRole('article').first()).toContainText(EDITED_ENTRY);
        await app.pressControl(t('me:feed.edit'));
        await app.pressControl(t('actions.delete'));
        await app.submitSheet(t('actions.delete'));
        await expect(app.page.getByRole('article')).toHaveText([new RegExp(FIRST_ENTRY)]);
    });

    await test.step('views the photos and the calendar', async () => {
        await app.pressControl(t('me:photos.open', { number: 1 }));
        await app.pressControl(t('me:photos.next'));
        await app.expectText('2 / 2');
        await app.pressControl(t('me:photos.previous'));
        await app.getControl(t('actions.close')).last().click();
        await app.pressControl(t('me:calendar.title'));
        await app.pressControl(t('me:calendar.previousMonth'));
        await app.expectText(t('me:calendar.empty'));
        await app.pressControl(t('me:calendar.nextMonth'));
        await app.pressRow(FIRST_ENTRY);
        await app.pressControl(t('actions.close'));
    });

    await test.step('sets, renames and checks a daily goal', async () => {
        await app.pressControl(t('me:home.setGoal'));
        await app.pressControl(t('me:goals.add'));
        await app.pressControl(t('me:goals.suggestions.water'));
        await app.submitSheet(t('actions.add'));
        await app.pressControl(t('me:goals.edit', { title: t('me:goals.suggestions.water') }));
        await app.fillField(t('me:goals.titleLabel'), '치실 하기');
        await app.submitSheet(t('actions.save'));
        await app.pressControl('치실 하기', 'checkbox');
        await app.expectText(t('me:speech.allGoalsDone'));
    });

    await test.step('starts a project, which the home screen counts down', async () => {
        await app.pressControl(t('me:projects.start'));
        await app.fillField(t('me:projects.titleLabel'), PROJECT_TITLE);
        await app.pressControl(t('me:projects.inDays', { dayCount: 14 }), 'radio');
        await app.pressControl(t('me:projects.addCheckpoint'));
        await app.fillField(t('me:projects.checkpoint', { number: 1 }), '원서 접수');
        await app.goBack();
        await app.submitSheet(t('discard.cancel'));
        await app.pressControl(t('actions.save'));
        await app.pressControl(t('me:projects.touch'));
        await app.expectText(t('me:projects.touched'));
        await app.pressControl('원서 접수', 'checkbox');
        await app.pressControl(t('me:sections.home'), 'tab');
        await app.expectRow(PROJECT_TITLE, 'D-14');
    });

    await test.step("completes the project and sees the week's level", async () => {
        await app.pressRow(PROJECT_TITLE);
        await app.pressControl(t('me:projects.complete'));
        await app.expectText(t('me:projects.completed'));
        await app.pressControl(t('me:sections.feed'), 'tab');
        await app.expectText(t('me:feed.level', { level: 5 }));
        await app.pressControl(t('actions.close'));
    });

    await test.step('deletes the account', async () => {
        await app.pressControl(t('settings'));
        await deleteAccount(app);
    });
});
