const { findItem } = require('../support/accounts');
const { createComment, createPost } = require('../support/community');
const { expect, test } = require('../support/fixtures');
const {
    createRecruiterWithPosting,
    updatePosting,
    viewApplicant,
} = require('../support/recruiting');
const { getFilePath, submitNotes, uploadResume, waitForReview } = require('../support/resume');
const { expectSystemRequest } = require('../support/systemRequests');
const { buildUniqueName } = require('../support/uniqueNames');
const { deleteAccount, signUp } = require('./accountSteps');
const { defineJourney } = require('./defineJourney');

const NOTE_TEXT = '프로빙은 1mm씩 옮긴다';
const COMMENT_TEXT = '저희는 주 2회예요';

defineJourney(
    'an experienced hygienist changes jobs, reads and posts',
    async ({ app, accounts }) => {
        const { t } = app;
        const postTitle = buildUniqueName('야간 진료 몇 번 하세요?');
        const peer = await accounts.createUser();
        const { recruiter, posting } = await createRecruiterWithPosting(
            accounts,
            { title: buildUniqueName('예방팀 치과위생사') },
            { name: '하늘치과' },
        );

        await test.step('signs up with Naver', async () => {
            await signUp(app, { provider: 'naver', role: 'seeker' });
        });

        await test.step('fills the résumé from a PDF, after a protected one is refused', async () => {
            await uploadResume(app, getFilePath('protected-resume.pdf'));
            await app.expectText(t('resume:errors.unreadable'));
            await app.pickFiles(t('resume:fill.retry.pdf'), getFilePath('resume.pdf'));
            await app.pressControl(t('resume:review.nextLabel'));
            for (const field of ['name', 'phone', 'licenceNo']) {
                await app.pressControl(
                    t('resume:review.confirmItem', { item: t(`resume:fields.${field}`) }),
                );
            }
            await app.pressControl(
                t('resume:review.removeItem', { item: t('resume:fields.email') }),
            );
            for (const item of [
                'Whitewing Family Dentistry',
                'Shingu College',
                t('resume:sections.skills'),
            ]) {
                await app.pressControl(t('resume:review.confirmItem', { item }));
            }
        });

        await test.step("drafts the current job's duties from skills", async () => {
            await app.pressControl(t('resume:review.editItem', { item: 'Seoul Onyu Dental' }));
            await app.fillField(t('resume:fields.duties'), '');
            await app.pressControl(t('resume:duties.draft'));
            await app.submitSheet(t('resume:duties.add'));
            await app.pressControl(t('actions.done'));
            await app.expectRow('Seoul Onyu Dental', t('resume:duties.phrases.infection_control'));
            await app.pressControl(t('actions.save'));
            await app.expectText(t('resume:status.complete.label'));
        });

        await test.step('tries AI fill from notes and discards its result', async () => {
            await submitNotes(app, t('resume:notes.example'));
            await waitForReview(app);
            await app.pressControl(t('resume:view'));
            await app.expectText(t('resume:review.unusedTitle'));
            await app.submitSheet(t('actions.ok'));
            await app.pressControl(t('resume:editor.discard'));
            await app.submitSheet(t('actions.discard'));
            await app.goBack();
            await app.expectText(t('resume:status.complete.label'));
        });

        await test.step('shares the résumé as a PDF', async () => {
            await app.pressControl(t('actions.preview'));
            await app.pressControl(t('resume:preview.share'));
            await expectSystemRequest(app, 'blob:');
            await app.goBack();
        });

        await test.step('browses the map', async () => {
            await app.pressControl(t('career:sections.map'), 'tab');
            await app.pressControl(t('career:map.locate'));
            await app.pressControl(t('career:map.consentAction'));
            await app.expectText(t('career:map.fromDevice'));
            await app.pressControl(t('career:distance', { distance: 5 }), 'radio');
            await app.pressControl(t('career:map.showList'));
            await app.pressRow(t('career:jobs.match', { percent: '' }));
            await app.expectText(t('career:detail.distance'));
            await app.goBack();
            await app.pressControl(t('career:map.showMap'));
        });

        await test.step('filters the job list and clears the filters', async () => {
            await app.pressControl(t('career:sections.jobs'), 'tab');
            await app.fillField(t('career:jobs.search'), posting.title);
            await app.expectRow(posting.title);
            await app.pressControl(t('career:filters.jobType'));
            await app.submitSheet(t('career:JobType.parttime'), 'radio');
            await app.pressControl(t('career:filters.clear'));
            await app.expectText(t('career:filters.jobType'));
            await app.fillField(t('career:jobs.search'), posting.title);
            await app.pressRow(posting.title);
        });

        await test.step('saves, shares and calls about a posting', async () => {
            await app.pressControl(t('career:saved.add'));
            await app.pressControl(t('actions.share'));
            await expectSystemRequest(app, `/open/postings/${posting.id}`);
            await app.pressRow(t('career:detail.call'));
            await expectSystemRequest(app, recruiter.clinic.phone);
            await app.goBack();
            await app.pressControl(t('career:saved.link', { savedCount: 1 }));
            await app.expectRow(posting.title);
            await app.goBack();
        });

        await test.step('hides the clinic and shows it again from Settings', async () => {
            await app.pressRow(posting.title);
            await app.pressRow(t('career:hidden.hideClinic'));
            await app.expectRow(t('career:hidden.unhideClinic'));
            await app.goBack();
            await app.expectText(t('career:jobs.noResults.title'));
            await app.pressControl(t('settings'));
            await app.pressControl(t('career:hidden.title'));
            await app.pressControl(t('career:hidden.unhide'));
            await app.pressControl(t('career:jobs.open'));
        });

        await test.step("applies, and the list follows the clinic's change of pay", async () => {
            await app.pressRow(posting.title);
            await app.pressControl(t('career:apply.button.available'));
            await app.expectText(t('career:apply.viewStatus'));
            await app.goBack();
            await app.expectRow(posting.title, t('career:apply.button.applied'));
            await updatePosting(recruiter, posting, { payMax: 3900000 });
            await app.expectRow(posting.title, /390만원|3\.9M/);
            await app.pressControl(t('career:sections.applications'), 'tab');
            await app.expectText(t('career:applications.termsChanged'));
        });

        await test.step('accepts an interview from the inbox, then declines the offer', async () => {
            const statusPath = `/applicants/${(await viewApplicant(recruiter)).id}/status`;
            await recruiter.callApi('PUT', statusPath, { status: 'interview' });
            await app.pressRow(t('notifications:inbox.title'));
            await app.pressRow(t('notifications:titles.application_status.interview'));
            await app.pressControl(t('career:reply.interview.accept'));
            await app.expectText(t('career:reply.interview.accepted'));
            await recruiter.callApi('PUT', statusPath, { status: 'offered' });
            await app.pressControl(t('career:reply.decline'));
            await app.submitSheet(t('career:reply.confirmDecline'));
            await app.expectText(t('career:reply.offered.declined'));
            await app.goBack();
            await app.expectText(t('notifications:inbox.recent'));
            await app.goBack();
            await app.expectText(t('career:reply.offered.declined'));
        });

        await test.step('looks up a fee and keeps it as a favourite', async () => {
            await app.pressControl(t('tabs.Grow'), 'tab');
            await app.pressControl(t('quiz:sections.fees'), 'tab');
            await app.fillField(t('fees:search'), '루트플래닝');
            await app.pressRow('U2240');
            await app.pressControl(t('fees:favorites.add'));
            await app.goBack();
            await app.pressControl(t('actions.clearSearch'));
            await app.expectText(t('fees:favorites.frequent'));
            await app.expectRow('U2240');
        });

        await test.step('reads a policy note', async () => {
            await app.pressControl(t('actions.seeAll'));
            await app.pressRow(t('policies:readingTime', { minuteCount: '' }));
            await app.expectText(t('policies:disclaimer'));
            await app.goBack();
            await app.goBack();
        });

        await test.step('opens a recommended e-book and records the progress', async () => {
            await app.pressControl(t('quiz:sections.ebooks'), 'tab');
            await app.pressRow(t('ebooks:library.recommendation'));
            await app.pressControl(t('ebooks:detail.open.want_to_read'));
            await expectSystemRequest(app, 'https://');
            await app.returnToForeground();
            await app.pressControl('25%', 'radio');
            await app.pressControl(t('ebooks:progress.increase', { step: 5 }));
            await app.submitSheet(t('ebooks:progress.save'));
            await app.expectText('30%');
        });

        await test.step('writes a note and makes the book a goal', async () => {
            await app.pressControl(t('ebooks:notes.title'));
            await app.pressControl(t('ebooks:notes.add'));
            await app.fillField(t('ebooks:notes.text'), NOTE_TEXT);
            await app.fillField(t('ebooks:notes.page'), '12');
            await app.pressControl(t('actions.save'));
            await app.expectRow(NOTE_TEXT);
            await app.goBack();
            await app.pressControl(t('ebooks:detail.makeGoal'));
            await app.pressControl(t('me:projects.inDays', { dayCount: 7 }), 'radio');
            await app.pressControl(t('actions.save'));
        });

        await test.step('finishes and rates the book, and finds it on the shelf', async () => {
            await app.pressControl(t('ebooks:ReadingStatus.finished'), 'radio');
            await app.pressControl(t('ebooks:rating.stars', { count: 4 }), 'radio');
            await app.expectText(t('ebooks:rating.mine'));
            await app.goBack();
            await app.pressRow(t('ebooks:readingList.title'));
            await app.expectRow(
                t('ebooks:notes.count', { count: 1 }),
                t('ebooks:ReadingStatus.finished'),
            );
            await app.goBack();
        });

        await test.step('publishes and edits a post', async () => {
            await app.pressControl(t('tabs.Together'), 'tab');
            await app.pressControl(t('together:board.post'));
            await app.pressControl(t('together:PostCategory.lounge'), 'radio');
            await app.fillField(t('together:editor.title'), postTitle);
            await app.fillField(t('together:editor.body'), '궁금해요.');
            await app.pressControl(t('together:editor.publish'));
            await app.pressControl(t('actions.more'));
            await app.submitSheet(t('together:menu.edit.label'));
            await app.fillField(t('together:editor.body'), '이직을 앞두고 궁금해요.');
            await app.pressControl(t('actions.save'));
            await app.expectRow(t('together:detail.like'));
            await app.goBack();
            await app.expectRow(postTitle, '이직을 앞두고');
        });

        await test.step("sees a peer's comment arrive and answers it", async () => {
            const post = await findItem(peer, '/posts', postTitle);
            await createComment(peer, post, COMMENT_TEXT);
            await expect(
                app.getRow(postTitle).getByLabel(t('together:commentCount', { count: 1 })),
            ).toBeVisible();
            await app.pressRow(postTitle);
            await app.expectText(COMMENT_TEXT);
            await app.fillField(t('together:comments.placeholder'), '고마워요!');
            await app.pressControl(t('together:comments.send'));
            await app.expectText(t('together:commentCount', { count: 2 }));
            await app.goBack();
        });

        await test.step("likes and reports a peer's post, then blocks and unblocks its author", async () => {
            const { title } = await createPost(peer);
            await app.fillField(t('together:board.search'), title);
            await app.pressRow(title);
            await app.pressRow(t('together:detail.like'));
            await app.expectRow(t('together:detail.unlike'));
            await app.pressControl(t('actions.more'));
            await app.submitSheet(t('together:menu.report.label'));
            await app.pressControl(t('together:ContentReportReason.spam'), 'radio');
            await app.submitSheet(t('report.send'));
            await app.pressControl(t('actions.more'));
            await app.submitSheet(t('together:menu.block.label'));
            await app.submitSheet(t('together:menu.block.confirm'));
            await app.expectText(t('together:board.noResults.title'));
            await app.pressControl(t('settings'));
            await app.pressControl(t('settings:blockedUsers'));
            await app.pressRow(t('together:block.unblock'));
            await app.pressControl(t('together:board.open'));
            await app.expectRow(title);
        });

        await test.step('changes the nickname, which the post then shows', async () => {
            await app.pressControl(t('actions.clearSearch'));
            await app.pressControl(t('together:BoardFeed.mine'), 'radio');
            await app.pressControl(t('settings'));
            await app.pressRow(t('settings:profile.title'));
            await app.fillField(t('settings:profile.nickname'), '반짝치실');
            await app.pressControl(t('actions.save'));
            await app.expectRow('반짝치실');
            await app.goBack();
            await app.expectRow(postTitle, '반짝치실');
        });

        await test.step('deletes the account with its posts', async () => {
            await app.pressControl(t('settings'));
            await deleteAccount(app, { deleteContent: true });
        });
    },
);
