import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildApplication, buildPosting } from '../../../../__tests__/support/careerData';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { JobDetailScreen } from '../JobDetailScreen';

const SUCCESS_MESSAGE = 'Sent to Onyu Dental. Good luck!';

async function renderJobDetail(postingOverrides) {
    const posting = buildPosting(postingOverrides);
    mockApi.onGet(`/postings/${posting.id}`).reply(200, posting);
    const result = await renderScreen(JobDetailScreen, { params: { postingId: posting.id } });
    await screen.findByText(posting.title);
    return result;
}

const getApplyButton = () => screen.getByRole('button', { name: 'Apply' });

beforeEach(() => mockApi.onPost('/applications').reply(201, buildApplication()));

test('sends one request for a double tap', async () => {
    await renderJobDetail();

    fireEvent.press(getApplyButton());
    fireEvent.press(getApplyButton());

    await screen.findByText(SUCCESS_MESSAGE);
    expect(mockApi.history.post).toHaveLength(1);
});

test('disables Apply and names what the résumé lacks', async () => {
    await renderJobDetail({ missingRequirements: ['phone', 'experience'] });

    expect(getApplyButton()).toBeDisabled();
    expect(screen.getByText(/Your résumé needs: phone, experience/)).toBeOnTheScreen();
});

test('shows the offline message when the request times out', async () => {
    mockApi.onPost('/applications').timeout();
    await renderJobDetail();

    await userEvent.press(getApplyButton());

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('treats a duplicate application as success', async () => {
    mockApi.onPost('/applications').reply(409, { code: 'duplicate_application' });
    await renderJobDetail();

    await userEvent.press(getApplyButton());

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test("shows the message for the server's refusal code", async () => {
    mockApi.onPost('/applications').reply(409, { code: 'posting_closed' });
    await renderJobDetail();

    await userEvent.press(getApplyButton());

    expect(await screen.findByText('This posting has closed.')).toBeOnTheScreen();
});

test('asks before applying to the current employer', async () => {
    await renderJobDetail({ isCurrentEmployer: true });

    await userEvent.press(getApplyButton());

    await screen.findByText('Is this where you work now?');
    expect(mockApi.history.post).toHaveLength(0);
});

test('compares the pay with the district median', async () => {
    await renderJobDetail({ payComparison: { medianMonthlyPay: 3200000, postingCount: 24 } });

    expect(screen.getByText('6% above the Mapo-gu median of 24 postings')).toBeOnTheScreen();
});

test('does not claim that a posting with a score of 0 fits', async () => {
    await renderJobDetail({ score: 0 });

    expect(screen.getByRole('heading', { name: 'How well it fits you' })).toBeOnTheScreen();
});

test('tells a seeker without experience about the "New graduate" option', async () => {
    await renderJobDetail({ missingRequirements: ['experience'] });

    expect(screen.getByText(/needs: experience or “New graduate”/)).toBeOnTheScreen();
});

test('says that the application was withdrawn', async () => {
    await renderJobDetail({ applicationId: 'application-1', isWithdrawn: true });

    expect(screen.getByRole('button', { name: 'Application withdrawn' })).toBeDisabled();
});
