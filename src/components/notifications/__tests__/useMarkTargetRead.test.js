import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderApp } from '../../../__tests__/support/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

function mockUnreadItemAbout(targetId) {
    let unreadCount = 1;
    mockApi.onGet('/notifications/unread-count').reply(() => [200, { unreadCount }]);
    mockApi.onPost(`/notifications/targets/${targetId}/read`).reply(() => {
        unreadCount = 0;
        return [204, ''];
    });
}

test.each([
    ['ApplicationDetail', 'seeker', 'applicationId'],
    ['ApplicantDetail', 'recruiter', 'applicationId'],
    ['PostDetail', 'seeker', 'postId'],
])('opening %s clears the unread badge of its item', async (routeName, role, paramName) => {
    mockUnreadItemAbout('target-1');
    await renderApp({ user: buildUser({ role }) });
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });

    await act(async () => navigationRef.navigate(routeName, { [paramName]: 'target-1' }));
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
