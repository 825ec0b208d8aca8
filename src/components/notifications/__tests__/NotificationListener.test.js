import { act, screen, waitFor } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { NotificationListener } from '../NotificationListener';

async function renderListener({ push = true } = {}) {
    mockApi.onGet('/notification-toggles').reply(200, { push });
    const { adapters, onNavigate } = await renderScreen(NotificationListener);
    const { pushGateway } = adapters;
    await waitFor(() => expect(pushGateway.setEnabled).toHaveBeenCalledWith(push));
    const emitMessage = message => act(async () => pushGateway.onMessage.mock.lastCall[0](message));
    return { pushGateway, emitMessage, onNavigate };
}

const notification = { id: 'notification-1', kind: 'new_comment', targetId: 'post-1' };

test.each([
    [true, 1],
    [false, 0],
])('push=%s registers the device %i times', async (push, registrationCount) => {
    const { pushGateway } = await renderListener({ push });

    expect(pushGateway.register).toHaveBeenCalledTimes(registrationCount);
});

test('disables push when the account is closed', async () => {
    const { pushGateway } = await renderListener();

    screen.unmount();

    expect(pushGateway.setEnabled).toHaveBeenLastCalledWith(false);
});

test('a tapped message opens the screen of its notification', async () => {
    const { emitMessage, onNavigate } = await renderListener();

    await emitMessage({ isTapped: true, notification });

    expect(onNavigate).toHaveBeenCalledWith('PostDetail', { postId: 'post-1' });
});

test('a foreground message shows a neutral toast and opens nothing', async () => {
    const { emitMessage, onNavigate } = await renderListener();

    await emitMessage({ isTapped: false, notification });

    expect(await screen.findByText('You have a new notification')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
});
