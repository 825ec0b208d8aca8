// Connects the PushGateway to the signed-in account.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters';
import { navigationRef } from '../../navigation/navigationRef';
import { generatedApi, useGetNotificationTogglesQuery } from '../../services/generated/endpoints';
import { showToast } from '../../services/toast.service';
import { logError } from '../../utils/logger';
import { useOpenNotification } from './useOpenNotification';

export function NotificationListener() {
    const { t } = useTranslation('notifications');
    const dispatch = useDispatch();
    const { pushGateway } = useAdapters();
    const openNotification = useOpenNotification();
    const isPushEnabled = useGetNotificationTogglesQuery().data?.push;

    useEffect(() => {
        if (isPushEnabled === undefined) {
            return undefined;
        }
        pushGateway.setEnabled(isPushEnabled);
        if (isPushEnabled) {
            pushGateway.register().catch(error => logError('Push registration failed', error));
        }
        // A signed-out phone must not receive the account's messages.
        return () => pushGateway.setEnabled(false);
    }, [isPushEnabled, pushGateway]);

    const handleMessage = useEffectEvent(({ isTapped, notification }) => {
        dispatch(generatedApi.util.invalidateTags(['notifications']));
        if (!isTapped) {
            showToast(t('neutralMessage'), 'info');
        } else if (notification) {
            openNotification(notification);
        } else {
            navigationRef.navigate('Inbox');
        }
    });
    useEffect(() => pushGateway.onMessage(message => handleMessage(message)), [pushGateway]);

    return null;
}
