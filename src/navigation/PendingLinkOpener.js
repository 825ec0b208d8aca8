import { StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { navigationRef } from './navigationRef';
import { PendingLinkContext } from './PendingLinkProvider';

/** Opens the pending link above the current screen. */
export function PendingLinkOpener() {
    const [pendingRoute, setPendingRoute] = useContext(PendingLinkContext);
    useEffect(() => {
        if (pendingRoute) {
            setPendingRoute(null);
            navigationRef.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
        }
    }, [pendingRoute, setPendingRoute]);
    return null;
}
