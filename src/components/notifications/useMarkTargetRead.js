import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
    generatedApi,
    useMarkTargetNotificationsReadMutation,
} from '../../services/generated/endpoints';

/**
 * Marks the inbox items about targetId as read while the screen is focused, including items that
 * arrive meanwhile. It follows the unread count that InboxButton loads.
 */
export function useMarkTargetRead(targetId) {
    const isFocused = useIsFocused();
    const unreadCount =
        generatedApi.endpoints.countUnreadNotifications.useQueryState().data?.unreadCount;
    const [markTargetRead] = useMarkTargetNotificationsReadMutation();
    useEffect(() => {
        if (isFocused && unreadCount > 0) {
            markTargetRead({ targetId });
        }
    }, [isFocused, markTargetRead, targetId, unreadCount]);
}
