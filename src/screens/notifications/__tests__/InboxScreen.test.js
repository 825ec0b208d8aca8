import { screen, userEvent } from '@testing-library/react-native';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { describeNotification } from '../../../components/notifications/notificationKinds';
import { notifications as messages } from '../../../i18n/locales/en';
import { ROUTES_BY_ROLE } from '../../../navigation/MainNavigator';
import { ENUMS } from '../../../services/generated/schemas';
import { InboxScreen } from '../InboxScreen';

const notification = {
    id: 'notification-1',
    kind: 'application_status',
    targetId: 'application-1',
    parameters: { status: 'interview', clinicName: 'Onyu Dental', postingTitle: 'Hygienist' },
    isRead: false,
    createdAt: '2027-01-09T01:00:00Z',
};

test.each(ENUMS.NotificationKind)('%s has a title', kind => {
    expect(messages.titles).toHaveProperty(kind);
});

test.each(ENUMS.NotificationKind)('%s opens a registered screen', kind => {
    const [routeName] = describeNotification({ ...notification, kind }).route;
    const routeNames = Object.values(ROUTES_BY_ROLE)
        .flat()
        .map(route => route.name);

    expect(routeNames.filter(name => name !== 'Inbox')).toContain(routeName);
});

test('a pressed item opens its screen', async () => {
    mockApi.onGet('/notifications').reply(200, buildPage([notification]));
    const { onNavigate } = await renderScreen(InboxScreen);

    await userEvent.press(await screen.findByText("You're invited to an interview"));

    expect(onNavigate).toHaveBeenCalledWith('ApplicationDetail', {
        applicationId: 'application-1',
    });
});

test('a pressed item is marked as read', async () => {
    mockApi.onGet('/notifications').reply(200, buildPage([notification]));
    await renderScreen(InboxScreen);

    await userEvent.press(await screen.findByText("You're invited to an interview"));

    expect(mockApi.history.post[0].url).toBe('/notifications/notification-1/read');
});

test('an unknown kind has a neutral title', async () => {
    mockApi.onGet('/notifications').reply(200, buildPage([{ ...notification, kind: 'newer' }]));

    await renderScreen(InboxScreen);

    expect(await screen.findByText('You have a new notification')).toBeOnTheScreen();
});

test('notification.new updates the badge', async () => {
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 1 });
    const { emitEvent } = await renderScreen(InboxButton);
    await screen.findByText('1');
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 2 });

    emitEvent({ type: 'notification.new', notificationId: notification.id });

    expect(await screen.findByText('2')).toBeOnTheScreen();
});

test('the badge stops at 99+', async () => {
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 100 });

    await renderScreen(InboxButton);

    expect(await screen.findByText('99+')).toBeOnTheScreen();
});
