import { EmailConfirmationScreen } from '../../screens/notifications/EmailConfirmationScreen';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';

export const notificationRoutes = [
    { name: 'Inbox', getComponent: () => InboxScreen },
    { name: 'NotificationSettings', getComponent: () => NotificationSettingsScreen },
    { name: 'EmailConfirmation', getComponent: () => EmailConfirmationScreen },
];
