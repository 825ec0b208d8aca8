import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import {
    buildPage,
    mockApi,
    renderApp,
    renderScreen,
} from '../../../../__tests__/support/renderApp';
import { JobsSection } from '../JobsSection';

const posting = buildPosting();

beforeEach(() => {
    mockApi.onGet('/saved-postings/ids').reply(200, { postingIds: [] });
    mockApi.onGet('/postings').reply(200, buildPage([posting]));
});

test('opens the detail of a pressed posting', async () => {
    const { onNavigate } = await renderScreen(JobsSection);

    await userEvent.press(await screen.findByText(posting.title));

    expect(onNavigate).toHaveBeenCalledWith('JobDetail', { postingId: posting.id });
});

test('loads postings when the user retries a failed request', async () => {
    mockApi.onGet('/postings').networkError();
    await renderScreen(JobsSection);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockApi.onGet('/postings').reply(200, buildPage([posting]));

    await userEvent.press(retryButton);

    expect(await screen.findByText(posting.title)).toBeOnTheScreen();
});

test('sends the chosen job type as a filter', async () => {
    await renderScreen(JobsSection);

    await pressControl('Job type');
    await pressControl('Part-time', 'radio');

    await waitFor(() =>
        expect(mockApi.history.get.at(-1).params).toMatchObject({ jobType: 'parttime' }),
    );
});

test('shows cached postings under a banner after an offline restart', async () => {
    const { adapters } = await renderScreen(JobsSection);
    await screen.findByText(posting.title);
    screen.unmount();
    mockApi.onGet('/postings').networkError();

    await renderScreen(JobsSection, { adapters: { storage: adapters.storage } });

    expect(await screen.findByText(/You're offline. Showing what was saved/)).toBeOnTheScreen();
    expect(screen.getByText(posting.title)).toBeOnTheScreen();
});

test('reverts a bookmark that the server did not store', async () => {
    await renderScreen(JobsSection);
    const bookmarkButton = await screen.findByRole('button', { name: 'Save posting' });
    mockApi.onPut(`/saved-postings/${posting.id}`).networkError();

    await userEvent.press(bookmarkButton);

    await screen.findByText("You're offline.");
    expect(bookmarkButton).toHaveAccessibleName('Save posting');
});

test('shows a changed posting when its notification arrives', async () => {
    const { emitEvent } = await renderScreen(JobsSection);
    await screen.findByText(posting.title);
    mockApi.onGet('/postings').reply(200, buildPage([{ ...posting, title: 'Evening shift' }]));

    emitEvent({ type: 'notification.new', notificationId: 'notification-1' });

    expect(await screen.findByText('Evening shift')).toBeOnTheScreen();
});

test('removes a posting once its detail screen finds it closed', async () => {
    mockApi.onGet(`/postings/${posting.id}`).reply(200, { ...posting, status: 'closed' });
    await renderApp();
    const row = await screen.findByText(posting.title);
    mockApi.onGet('/postings').reply(200, buildPage([]));
    await userEvent.press(row);
    await screen.findByText('This posting has closed');

    await pressControl('Back');

    expect(await screen.findByText('No open postings yet')).toBeOnTheScreen();
});

test('marks a posting that the user has applied to', async () => {
    mockApi.onGet('/applications/posting-ids').reply(200, { postingIds: [posting.id] });

    await renderApp();

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
});

test('keeps the filters while another section is open', async () => {
    mockApi.onGet('/applications').reply(200, buildPage([]));
    await renderApp();
    await pressControl('Job type');
    await pressControl('Part-time', 'radio');

    await userEvent.press(screen.getByText('Applications'));
    await userEvent.press(screen.getByText('Jobs'));

    expect(await screen.findByRole('button', { name: /Part-time/ })).toBeOnTheScreen();
});
