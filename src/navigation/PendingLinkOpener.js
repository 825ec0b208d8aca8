import { StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toast.service';
import { navigationRef } from './navigationRef';
import { PendingLinkContext } from './PendingLinkProvider';

/** Opens the pending link above the current screen, if routes includes its screen. */
export function PendingLinkOpener({ routes }) {
    const { t } = useTranslation();
    const [pendingRoute, setPendingRoute] = useContext(PendingLinkContext);
    useEffect(() => {
        if (!pendingRoute) {
            return;
        }
        setPendingRoute(null);
        if (routes.some(route => route.name === pendingRoute.name)) {
            navigationRef.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
        } else {
            showToast(t('linkUnavailable'), 'info');
        }
    }, [pendingRoute, routes, setPendingRoute, t]);
    return null;
}
