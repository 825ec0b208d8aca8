import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildApplicant } from '../../../__tests__/support/recruiterData';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { ApplicantDetailScreen } from '../applicants/ApplicantDetailScreen';
import { ApplicantList } from '../applicants/ApplicantList';

const STATUS_PATH = '/applicants/application-1/status';

function renderList() {
    mockApi.onGet('/applicants/counts').reply(200, { submitted: 7, viewed: 1 });
    mockApi.onGet('/applicants').reply(200, buildPage([buildApplicant()]));
    return renderScreen(ApplicantList);
}

function renderDetail(overrides) {
    mockApi.onGet('/applicants/application-1').reply(200, buildApplicant(overrides));
    return renderScreen(ApplicantDetailScreen, { params: { applicationId: 'application-1' } });
}

async function openStatusSheet(overrides) {
    await renderDetail(overrides);
    await pressControl('Change status');
}

async function pickDateTime(label, value) {
    await pressControl(`${label}, Select`);
    fireEvent(screen.getByTestId('system-picker'), 'change', value);
    fireEvent(screen.getByTestId('system-picker'), 'close');
}

beforeEach(() => {
    mockApi.onPut(STATUS_PATH).reply(200, {});
});

test('lists an applicant with occupation and experience', async () => {
    await renderList();

    expect(await screen.findByText('Hygienist · 4 years 10 months')).toBeOnTheScreen();
});

test('lists matched skills before other skills', async () => {
    await renderList();

    const badges = await screen.findAllByText(/^(Scaling|DentWeb|Sealant|Reception)$/);

    expect(badges.map(badge => badge.props.children)).toEqual(['Scaling', 'DentWeb', 'Sealant']);
});

test('dials the phone number on the résumé', async () => {
    const { adapters } = await renderDetail();

    await pressControl('Call');

    expect(adapters.links.dialNumber).toHaveBeenCalledWith('010-0123-4567');
});

test('offers no action on a withdrawn application', async () => {
    await renderDetail({
        status: 'withdrawn',
        name: null,
        resumeSnapshot: null,
        allowedStatuses: [],
    });

    await screen.findByText('The résumé was erased on withdrawal.');

    expect(screen.queryByRole('button', { name: /Call|Change status/ })).toBeNull();
});

test('sends the interview time in KST with the note', async () => {
    await openStatusSheet();

    await pickDateTime('Date', '2099-01-12');
    await pickDateTime('Time', '18:40');
    await fillField('Note', 'Third floor');
    await pressControl('Invite to interview');

    expect(await waitForRequestBodies('put')).toEqual([
        {
            status: 'interview',
            interviewAt: '2099-01-12T18:40:00+09:00',
            interviewNote: 'Third floor',
        },
    ]);
});

test('requires an interview time once a date is chosen', async () => {
    await openStatusSheet();

    await pickDateTime('Date', '2099-01-12');
    await pressControl('Invite to interview');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('sends no interview time after the schedule is cleared', async () => {
    await openStatusSheet();
    await pickDateTime('Date', '2099-01-12');

    await pressControl('Arrange the time later');
    await pressControl('Invite to interview');

    expect(await waitForRequestBodies('put')).toMatchObject([{ interviewAt: null }]);
});

test("shows the server's error for a past interview time", async () => {
    const fields = { interviewAt: { code: 'time_in_past' } };
    mockApi.onPut(STATUS_PATH).reply(422, { code: 'validation_failed', fields });
    await openStatusSheet({ status: 'interview', interviewAt: '2020-01-01T00:00:00Z' });

    await pressControl('Interview', 'radio');
    await pressControl('Update invitation');

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('ignores an incomplete interview schedule when rejecting', async () => {
    await openStatusSheet();
    await pickDateTime('Date', '2099-01-12');

    await pressControl('Not selected', 'radio');
    await pressControl('Yes, not selected');

    expect(await waitForRequestBodies('put')).toEqual([{ status: 'rejected' }]);
});
