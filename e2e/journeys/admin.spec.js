const { execFileSync } = require('node:child_process');
const { randomInt } = require('node:crypto');
const { findItem } = require('../support/accounts');
const { createPost, reportAsNewUsers } = require('../support/community');
const { expect, test } = require('../support/fixtures');
const { buildFeeFile } = require('../support/grow');
const { createRecruiterWithClinic, createRecruiterWithPosting } = require('../support/recruiting');
const { expectSystemRequest } = require('../support/systemRequests');
const { buildUniqueName } = require('../support/uniqueNames');
const { deleteAccount, readUserId, signUp } = require('./accountSteps');
const { defineJourney } = require('./defineJourney');

const BOOK_URL = 'https://books.example/probing';

function grantAdminRole(userId) {
    const commandArguments = ['-m', 'dev', '--isolate', 'journeys', 'grant-admin', userId];
    execFileSync('.venv/bin/python', commandArguments, { cwd: 'server' });
}

/** destination is a key of `destinations` in admin.json. */
function openTool(app, destination) {
    return app.pressRow(app.t(`admin:destinations.${destination}.description`));
}

defineJourney(
    'an admin works through the queues and publishes content',
    async ({ app, accounts }) => {
        const { t } = app;
        const member = await accounts.createUser();
        const clinicName = buildUniqueName('새봄치과');
        const bookTitle = buildUniqueName('치주 탐침 가이드');
        const questionText = buildUniqueName('영구치는 모두 몇 개일까요?');
        const policyTitle = buildUniqueName('실란트 급여 확대');
        const feeCode = `Z${randomInt(1000, 10000)}`;

        await test.step('signs up with Apple and receives the role from the operator', async () => {
            await signUp(app, { provider: 'apple', role: 'seeker' });
            await app.pressControl(t('settings'));
            grantAdminRole(await readUserId(app));
            await app.returnToForeground();
            await app.pressControl(t('settings:admin'));
        });

        await test.step('approves a clinic and revokes it', async () => {
            await createRecruiterWithClinic(accounts, [], { name: clinicName });
            await openTool(app, 'clinics');
            await app.fillField(t('recruiter:review.search'), clinicName);
            await app.pressRow(clinicName);
            await app.pressControl(t('recruiter:certificate.open'));
            await expect(app.getControl(t('me:photos.photo', { number: 1 }), 'img')).toBeAttached();
            await app.pressControl(t('actions.close'));
            await app.pressControl(t('recruiter:review.decisions.approved.button'));
            await app.submitSheet(t('recruiter:review.decisions.approved.confirm'));
            await app.expectText(t('recruiter:review.noResults.title'));
            await app.pressControl(t('recruiter:ClinicStatus.approved'), 'radio');
            await app.pressRow(clinicName);
            await app.pressControl(t('recruiter:review.decisions.revoked.button'));
            await app.fillField(t('recruiter:review.reason'), '폐업한 치과예요.');
            await app.submitSheet(t('recruiter:review.decisions.revoked.confirm'));
            await app.expectText(t('recruiter:review.noResults.title'));
            await app.goBack();
        });

        await test.step('reads a reported posting and removes it', async () => {
            const { posting } = await createRecruiterWithPosting(accounts, {
                title: buildUniqueName('고수익 보장'),
            });
            await member.callApi('PUT', `/postings/${posting.id}/report`, { reason: 'scam' });
            const reportCard = app.getControl(posting.title, 'group');
            await openTool(app, 'postingReports');
            await app.pressRow(posting.title);
            await app.expectText(posting.description);
            await app.goBack();
            await reportCard.locator(app.getControl(t('recruiter:reports.uphold.button'))).click();
            await app.submitSheet(t('recruiter:reports.uphold.confirm'));
            await app.expectNoRow(posting.title);
            await app.goBack();
        });

        await test.step('suspends a reported author, removes the post and lifts the suspension', async () => {
            const post = await createPost(member, { title: buildUniqueName('미백 할인 광고') });
            const reportCard = app.page.getByRole('article').filter({ hasText: post.title });
            await openTool(app, 'communityReports');
            await reportAsNewUsers(accounts, post, 3);
            await reportCard
                .locator(app.getControl(t('together:moderation.suspend.label')))
                .click();
            await app.submitSheet(t('together:moderation.suspend.confirm'));
            await reportCard.locator(app.getControl(t('together:moderation.uphold.label'))).click();
            await app.submitSheet(t('together:moderation.uphold.confirm'));
            await app.expectNoRow(post.title);
            await app.pressControl(t('together:moderation.sections.suspended.label'), 'tab');
            await app.pressRow(member.user.nickname);
            await app.expectNoRow(member.user.nickname);
            await app.pressControl(t('together:moderation.sections.history.label'), 'tab');
            await app.expectText(new RegExp(member.user.nickname));
            await app.goBack();
        });

        await test.step('drafts, previews and publishes an e-book pick', async () => {
            await openTool(app, 'ebooks');
            await app.pressControl(t('admin:editor.new'));
            await app.fillField(t('admin:editor.fields.title'), bookTitle);
            await app.fillField(t('admin:editor.fields.author'), '김민지');
            await app.fillField(t('admin:editor.fields.publisher'), '어금니출판');
            await app.fillField(t('admin:editor.fields.url'), BOOK_URL);
            await app.fillField(
                t('admin:editor.fields.summary'),
                '진료실에서 바로 쓰는 안내서예요.',
            );
            await app.pressControl(t('StudyTopic.periodontics'), 'radio');
            await app.pressControl(t('actions.preview'));
            await app.pressControl(t('admin:editor.testLink'));
            await expectSystemRequest(app, BOOK_URL);
            await app.goBack();
            await app.pressControl(t('admin:editor.actions.saveDraft'));
            await app.expectRow(bookTitle, t('admin:EbookStatus.draft'));
            await app.pressRow(bookTitle);
            await app.pressControl(t('admin:editor.actions.publish'));
            await app.expectRow(bookTitle, t('admin:EbookStatus.published'));
            await app.goBack();
        });

        await test.step("resolves a reader's report of a broken link", async () => {
            const ebook = await findItem(member, '/ebooks', bookTitle);
            await member.callApi('PUT', `/ebooks/${ebook.id}/link-report`);
            await openTool(app, 'brokenLinks');
            await app.pressRow(bookTitle);
            await app.pressControl(t('admin:editor.resolveReports'));
            await app.expectNoRow(t('admin:editor.resolveReports'));
            await app.goBack();
            await app.expectNoRow(bookTitle);
            await app.goBack();
        });

        await test.step('creates, moves and deletes a collection', async () => {
            const title = buildUniqueName('진료실 필독서');
            await openTool(app, 'curation');
            await app.pressControl(t('admin:collection.new'));
            await app.fillField(t('admin:collection.fields.title'), title);
            await app.pressControl(t('admin:collection.chooseBooks'));
            await app.pressRow(bookTitle, 'checkbox');
            await app.submitSheet(t('actions.done'));
            await app.pressControl(t('actions.save'));
            await app.pressControl(t('admin:curation.moveUp', { title }));
            await expect(app.getControl(t('admin:curation.moveDown', { title }))).toBeEnabled();
            await app.pressRow(title);
            await app.pressControl(t('actions.delete'));
            await app.submitSheet(t('actions.delete'));
            await app.expectText(t('admin:curation.collectionsHint'));
            await app.expectNoRow(title);
            await app.goBack();
        });

        await test.step('writes a question', async () => {
            await openTool(app, 'questions');
            await app.pressControl(t('quiz:editor.new'));
            await app.fillField(t('quiz:editor.text'), questionText);
            for (const [index, option] of ['20개', '24개', '28개', '32개'].entries()) {
                await app.fillField(t('quiz:editor.option', { number: index + 1 }), option);
            }
            await app.pressControl('32개', 'radio');
            await app.fillField(t('quiz:editor.explanation'), '사랑니를 포함하면 32개예요.');
            await app.pressControl(t('StudyTopic.anatomy'), 'radio');
            await app.pressControl(t('actions.save'));
            await app.expectRow(questionText, t('quiz:bank.unused'));
        });

        await test.step('schedules a quiz that includes it', async () => {
            await app.pressControl(t('quiz:schedule.title'));
            await app.pressRow(t('quiz:schedule.automatic'));
            await app.pressRow(questionText, 'checkbox');
            for (const remainingCount of [4, 3, 2, 1]) {
                await app.expectText(t('quiz:schedule.remaining', { remainingCount }));
                await app.page.getByRole('checkbox', { checked: false }).first().click();
            }
            await app.pressControl(t('quiz:schedule.chosen', { chosenCount: 5, total: 5 }), 'tab');
            await app.pressControl(t('quiz:schedule.save'));
            await app.expectText(t('quiz:schedule.days'));
            await app.goBack();
            await expect(app.getRow(questionText)).not.toContainText(t('quiz:bank.unused'));
            await app.goBack();
        });

        await test.step('imports a fee and corrects its amount', async () => {
            await openTool(app, 'fees');
            await app.pressRow(t('fees:import.title'));
            await app.pickFiles(
                t('fees:import.choose'),
                buildFeeFile(`${feeCode},시험 행위,의원,1200,2026-01-01`),
            );
            await app.pressControl(t('fees:import.apply', { count: 1 }));
            await app.fillField(t('fees:search'), feeCode);
            await app.pressRow(feeCode);
            await app.pressRow('1,200');
            await app.fillField(t('fees:fields.amountKrw'), '1,300');
            await app.pressControl(t('actions.save'));
            await app.expectRow('1,300');
            await app.pressControl(t('actions.edit'));
            await app.pressControl(t('fees:FeeCategory.preventive'), 'radio');
            await app.pressControl(t('actions.save'));
            await app.expectRow('1,300');
            await app.goBack();
            await app.expectRow(feeCode, t('fees:FeeCategory.preventive'));
            await app.goBack();
        });

        await test.step('previews and publishes a policy note', async () => {
            await openTool(app, 'policies');
            await app.pressControl(t('policies:editor.new'));
            await app.fillField(t('policies:fields.title'), policyTitle);
            await app.fillField(t('policies:fields.body'), '## 바뀌는 점\n\n대상 연령이 넓어져요.');
            await app.fillField(t('policies:fields.sourceName'), '시험 자료');
            await app.pressControl(t('actions.preview'));
            await app.expectText('바뀌는 점');
            await app.submitSheet(t('discard.cancel'));
            await app.pressControl(t('policies:editor.publish'));
            await app.expectRow(policyTitle, t('policies:admin.published'));
            await app.goBack();
        });

        await test.step('finds the fee, the note and the book as a learner', async () => {
            await app.goBack();
            await app.goBack();
            await app.pressControl(t('tabs.Grow'), 'tab');
            await app.pressControl(t('quiz:sections.fees'), 'tab');
            await app.fillField(t('fees:search'), feeCode);
            await app.expectRow(feeCode, '1,300');
            await app.pressControl(t('actions.seeAll'));
            await app.expectRow(policyTitle);
            await app.goBack();
            await app.pressControl(t('quiz:sections.ebooks'), 'tab');
            await app.fillField(t('ebooks:library.search'), bookTitle);
            await app.expectRow(bookTitle);
        });

        await test.step('deletes the account', async () => {
            await app.pressControl(t('settings'));
            await deleteAccount(app);
        });
    },
);
