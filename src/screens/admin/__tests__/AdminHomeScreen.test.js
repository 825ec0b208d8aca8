import { screen, userEvent } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { AdminHomeScreen } from '../AdminHomeScreen';

beforeEach(() => {
    mockApi
        .onGet('/admin/review-queues')
        .reply(200, { clinics: 2, postingReports: 0, communityReports: 3, brokenLinks: 1 });
});

test('totals the review queues', async () => {
    await renderScreen(AdminHomeScreen);

    expect(await screen.findByText('6 items are waiting for review')).toBeOnTheScreen();
});

test('opens a queue although its size failed to load', async () => {
    mockApi.onGet('/admin/review-queues').networkError();
    const { onNavigate } = await renderScreen(AdminHomeScreen);
    await screen.findByText("Couldn't check the queues");

    await userEvent.press(screen.getByText('Broken links'));

    expect(onNavigate).toHaveBeenCalledWith('AdminEbooks', { filter: 'reported' });
});
