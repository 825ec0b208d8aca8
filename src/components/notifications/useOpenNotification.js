import { navigationRef } from '../../navigation/navigationRef';
import { useMarkNotificationReadMutation } from '../../services/generated/endpoints';
import { describeNotification } from './notificationKinds';

/** Returns a function that opens a notification's screen. Offline, the item stays unread. */
export function useOpenNotification() {
    const [markNotificationRead] = useMarkNotificationReadMutation();
    return function openNotification(notification) {
        if (!notification.isRead) {
            markNotificationRead({ notificationId: notification.id });
        }
        navigationRef.navigate(...describeNotification(notification).route);
    };
}
