import { act, screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderApp, renderScreen } from '../../../__tests__/support/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';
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

test('counts the queues again when the admin returns from one', async () => {
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await act(async () => navigationRef.navigate('AdminHome'));
    await screen.findByText('6 items are waiting for review');
    await userEvent.press(screen.getByText('Posting reports'));
    mockApi.onGet('/admin/review-queues').reply(200, { clinics: 9 });

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('9 items are waiting for review')).toBeOnTheScreen();
});
