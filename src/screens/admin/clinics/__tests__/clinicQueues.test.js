import { screen } from '@testing-library/react-native';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { waitForRequestBodies } from '../../../../__tests__/support/formActions';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { buildClinic } from '../../../../__tests__/support/recruiterData';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { AdminClinicReviewScreen } from '../AdminClinicReviewScreen';
import { AdminPostingReportsScreen } from '../AdminPostingReportsScreen';

function renderReview(clinic) {
    mockApi.onGet(`/admin/clinics/${clinic.id}`).reply(200, clinic);
    mockApi.onPut(`/admin/clinics/${clinic.id}/status`).reply(200, clinic);
    return renderScreen(AdminClinicReviewScreen, { params: { clinicId: clinic.id } });
}

test('approves the submission that the admin saw', async () => {
    const clinic = buildClinic();
    await renderReview(clinic);

    await pressControl('Approve');
    await pressControl('Approve clinic');

    expect(await waitForRequestBodies('put')).toEqual([
        { status: 'approved', reason: '', submittedAt: clinic.submittedAt },
    ]);
});

test('requires a reason for a rejection', async () => {
    await renderReview(buildClinic());

    await pressControl('Reject');
    await pressControl('Reject request');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('warns about a registration number that another account has', async () => {
    await renderReview(buildClinic({ duplicateStatuses: ['revoked'] }));

    expect(await screen.findByText(/same registration number \(Revoked\)/)).toBeOnTheScreen();
});

test.each([
    ['dismiss', 'Dismiss', 'Dismiss report'],
    ['uphold', 'Remove posting', 'Yes, remove it'],
])('removes a report from the queue after %s', async (decision, buttonLabel, confirmLabel) => {
    const posting = buildPosting();
    let reports = [{ id: 'report-1', reason: 'scam', createdAt: posting.postedAt, posting }];
    mockApi.onGet('/admin/posting-reports').reply(() => [200, buildPage(reports)]);
    mockApi.onPost(`/admin/posting-reports/report-1/${decision}`).reply(() => {
        reports = [];
        return [204, ''];
    });
    await renderScreen(AdminPostingReportsScreen);

    await pressControl(buttonLabel);
    await pressControl(confirmLabel);

    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('opens the certificate in the zoom viewer', async () => {
    const { onNavigate } = await renderReview(buildClinic({ certificateKey: 'certificate-1' }));

    await pressControl('Enlarge the certificate');

    expect(onNavigate).toHaveBeenCalledWith('PhotoViewer', {
        photoKeys: ['certificate-1'],
        index: 0,
    });
});
