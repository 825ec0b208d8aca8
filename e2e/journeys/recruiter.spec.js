const { getKstDate, shiftDate } = require('../../src/utils/kstDate');
const { findItem } = require('../support/accounts');
const { expect, test } = require('../support/fixtures');
const {
    CERTIFICATE_PATH,
    createApplicant,
    createRecruiterWithPosting,
    reviewClinic,
} = require('../support/recruiting');
const { expectSystemRequest } = require('../support/systemRequests');
const { buildUniqueName } = require('../support/uniqueNames');
const { deleteAccount, signUp } = require('./accountSteps');
const { defineJourney } = require('./defineJourney');

/** Accepts the pending interview or offer as the seeker. */
async function acceptInvitation({ seeker, application }) {
    const path = `/applications/${application.id}`;
    const { updatedAt } = await seeker.callApi('GET', path);
    await seeker.callApi('POST', `${path}/reply`, { reply: 'accepted', updatedAt });
}

function openPostingLink(app, posting) {
    const url = `hayani://postings/${posting.id}`;
    return app.page.evaluate(value => window.preview.adapters.links.emitUrl(value), url);
}

defineJourney(
    'a recruiter is verified, hires and closes the posting',
    async ({ app, accounts }) => {
        const { t } = app;
        const clinicName = buildUniqueName('온유치과');
        const postingTitle = buildUniqueName('임플란트팀 치과위생사');
        const admin = await accounts.signIn('admin');
        const findClinic = () => findItem(admin, '/admin/clinics', clinicName);
        const findPosting = () => findItem(admin, '/postings', postingTitle);
        let hiredApplicant;

        await test.step('signs up with Google', async () => {
            await signUp(app, { provider: 'google', role: 'recruiter' });
        });

        await test.step('requests verification, after correcting the business number', async () => {
            await app.pressControl(t('recruiter:verification.unsubmitted.action'));
            await app.fillField(t('recruiter:clinic.fields.name'), clinicName);
            await app.fillField(t('recruiter:clinic.fields.businessNumber'), '1234567890');
            await app.pickFiles(t('recruiter:certificate.library'), CERTIFICATE_PATH);
            await app.expectRow(t('recruiter:certificate.open'));
            await app.fillField(t('recruiter:clinic.fields.phone'), '02-0123-4567');
            await app.fillField(t('recruiter:clinic.fields.address'), '양화로 7');
            await app.pressControl(t('recruiter:pin.useDevice'));
            await app.pressControl(t('recruiter:clinic.submit'));
            await app.expectText(t('recruiter:fieldErrors.invalid_business_number'));
            await app.fillField(t('recruiter:clinic.fields.businessNumber'), '1234567891');
            await app.pressControl(t('recruiter:clinic.submit'));
            await app.expectText(t('recruiter:verification.pending.title'));
        });

        await test.step('is rejected, resends the request and is approved', async () => {
            await reviewClinic(admin, await findClinic(), 'rejected');
            await app.pressControl(t('recruiter:verification.rejected.action'));
            await app.fillField(t('recruiter:clinic.fields.address'), '양화로 7, 3층');
            await app.pressControl(t('recruiter:clinic.submit'));
            await app.expectText(t('recruiter:verification.pending.title'));
            await reviewClinic(admin, await findClinic(), 'approved');
            await app.pressRow(t('notifications:inbox.title'));
            await app.pressControl(t('notifications:inbox.markAllRead'));
            await app.expectText(t('notifications:inbox.recent'));
            await app.pressRow(t('notifications:titles.clinic_verification.approved'));
            await app.expectText(t('recruiter:postings.empty.open.title'));
        });

        await test.step('starts a posting and returns to its draft', async () => {
            await app.pressControl(t('recruiter:postings.create'));
            await app.fillField(t('recruiter:editor.fields.title'), postingTitle);
            await app.goBack();
            await app.pressRow(t('recruiter:draft.continue'));
            await app.expectText(t('recruiter:draft.restored'));
        });

        await test.step('corrects pay below the minimum wage, previews and publishes', async () => {
            await app.pressControl(t('Weekday.sat'), 'checkbox');
            await app.pickDateTime(t('recruiter:editor.fields.endTime'), '19:00');
            await app.fillField(t('recruiter:editor.fields.payMin'), '1,500,000');
            await app.fillField(
                t('recruiter:editor.fields.description'),
                '수술 준비와 보조를 맡아요.',
            );
            await app.pressRow(`${t('recruiter:editor.fields.tags')}, `);
            await app.page.getByRole('dialog').getByRole('checkbox').first().click();
            await app.submitSheet(t('actions.done'));
            await app.pressControl(t('recruiter:editor.publish'));
            await app.expectText(t('errors.validation_failed'));
            await app.fillField(t('recruiter:editor.fields.payMin'), '3,200,000');
            await app.pressControl(t('actions.preview'));
            await app.pressControl(t('recruiter:editor.closePreview'));
            await app.pressControl(t('recruiter:editor.publish'));
            await app.pressControl(t('actions.share'));
            await expectSystemRequest(app, '/open/postings/');
            await app.goBack();
            await app.expectRow(postingTitle, t('recruiter:postings.noApplicants'));
            await app.expectNoRow(t('recruiter:draft.continue'));
        });

        await test.step("follows links to another clinic's posting and to its own", async () => {
            await openPostingLink(app, (await createRecruiterWithPosting(accounts)).posting);
            await app.expectText(t('recruiter:shared.readOnlyNotice'));
            await app.goBack();
            await openPostingLink(app, await findPosting());
            await app.pressControl(t('recruiter:shared.manage'));
            await app.pressControl(t('recruiter:postings.viewApplicants'));
            await app.pressControl(t('recruiter:applicants.empty.action'));
        });

        await test.step('receives two applicants and calls one', async () => {
            hiredApplicant = await createApplicant(accounts, await findPosting(), {
                name: '윤채원',
            });
            await createApplicant(accounts, await findPosting(), { name: '박지우' });
            await app.expectRow(postingTitle, `${t('recruiter:stages.submitted')} 2`);
            await app.pressControl(t('recruiter:sections.applicants'), 'tab');
            await app.pressRow('윤채원');
            await app.pressControl(t('recruiter:applicants.call'));
            await expectSystemRequest(app, '010-0555-1234');
            await app.goBack();
            await app.expectRow('윤채원', t('recruiter:stages.viewed'));
        });

        await test.step('invites that applicant, who accepts, and sends an offer', async () => {
            await app.pressRow('윤채원');
            await app.expectText('010-0555-1234');
            await app.pressControl(t('recruiter:status.change'));
            await app.pickDateTime(t('recruiter:status.date'), shiftDate(getKstDate(), 3));
            await app.pickDateTime(t('recruiter:status.time'), '18:40');
            await app.fillField(t('recruiter:status.note'), '3층 데스크로 오세요.');
            await app.submitSheet(t('recruiter:status.submit.interview'));
            await acceptInvitation(hiredApplicant);
            await app.expectText(t('recruiter:replies.interview.accepted'));
            await app.pressControl(t('recruiter:status.change'));
            await app.submitSheet(t('recruiter:status.submit.offered'));
            await app.goBack();
            await acceptInvitation(hiredApplicant);
            await app.expectRow('윤채원', t('recruiter:replies.offered.accepted'));
        });

        await test.step('loses the résumé of an applicant who deletes her account', async () => {
            const { seeker } = await createApplicant(accounts, await findPosting(), {
                name: '최다은',
            });
            await app.pressRow('최다은');
            await app.expectText('010-0555-1234');
            await seeker.callApi('DELETE', '/users/me');
            await app.expectText(t('errors.not_found'));
            await app.goBack();
            await app.expectNoRow('최다은');
            await app.pressControl(t('recruiter:stages.viewed'), 'radio');
            await app.pressControl(t('recruiter:applicants.noResults.action'));
        });

        await test.step('raises the pay, closes the posting and tells the waiting applicant', async () => {
            await app.pressControl(t('recruiter:sections.postings'), 'tab');
            await app.pressRow(postingTitle);
            await app.pressControl(t('actions.edit'));
            await app.fillField(t('recruiter:editor.fields.payMax'), '3,900,000');
            await app.pressControl(t('actions.save'));
            await app.pressControl(t('recruiter:closing.close.open'));
            await app.submitSheet(t('recruiter:closing.close.confirm'));
            await app.pressControl(t('recruiter:closing.notify.open'));
            await app.submitSheet(t('recruiter:closing.notify.confirm'));
            await app.expectNoRow(t('recruiter:closing.notify.open'));
            await app.goBack();
            await app.expectText(t('recruiter:postings.empty.open.title'));
        });

        await test.step('reposts it', async () => {
            await app.pressControl(t('career:PostingStatus.closed'), 'radio');
            await app.pressRow(postingTitle);
            await app.pressControl(t('recruiter:postings.repost'));
            await app.pressControl(t('recruiter:editor.publish'));
            await app.expectText(t('recruiter:closing.close.open'));
            await app.goBack();
            await app.pressControl(t('career:PostingStatus.open'), 'radio');
            await app.expectRow(t('recruiter:postings.noApplicants'), /390만원|3\.9M/);
        });

        await test.step("changes the clinic's phone number", async () => {
            await app.pressRow(clinicName);
            await app.pressControl(t('recruiter:verification.approved.action'));
            await app.fillField(t('recruiter:clinic.fields.phone'), '02-0765-4321');
            await app.pressControl(t('recruiter:pin.useCentre'));
            await app.pressControl(t('actions.save'));
            await app.expectText('02-0765-4321');
            await app.goBack();
        });

        await test.step('turns off push messages', async () => {
            await app.pressControl(t('settings'));
            await app.pressControl(t('settings:notifications'));
            await app.pressControl(t('notifications:toggles.push.title'), 'switch');
            await expect(
                app.getControl(t('notifications:toggles.push.title'), 'switch').first(),
            ).not.toBeChecked();
            await app.goBack();
        });

        await test.step('links Kakao, signs out and signs in with it', async () => {
            await app.pressControl(t('settings:methods.title'));
            await app.pressControl(
                t('settings:methods.linkProvider', { provider: t('auth:Provider.kakao') }),
            );
            await app.expectRow(
                t('settings:methods.unlinkProvider', { provider: t('auth:Provider.kakao') }),
            );
            await app.goBack();
            await app.pressControl(t('settings:signOut.action'));
            await app.submitSheet(t('settings:signOut.action'));
            await app.pressControl(t('auth:buttons.kakao'));
            await app.expectRow(postingTitle);
            await app.pressControl(t('settings'));
            await app.pressControl(t('settings:devices.title'));
            await app.expectText(t('settings:devices.empty.title'));
            await app.goBack();
        });

        await test.step('deletes the account, which closes the posting', async () => {
            await deleteAccount(app);
            expect(await findPosting()).toBeUndefined();
        });
    },
);
