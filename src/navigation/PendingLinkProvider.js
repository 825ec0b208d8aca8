import { createContext, useEffect, useState } from 'react';
import { parseAppLink } from './appLinks';

/** Provides [pendingRoute, setPendingRoute]. */
export const PendingLinkContext = createContext(null);

/**
 * Keeps the route of the latest link until PendingLinkOpener opens it. Sign-in and onboarding each
 * have their own NavigationContainer, whose `linking` option would discard the link.
 */
export function PendingLinkProvider({ links, children }) {
    const [pendingRoute, setPendingRoute] = useState(null);
    useEffect(
        // A sign-in provider's callback URL also arrives here and must not replace a pending route.
        () => links.subscribeToUrls(url => setPendingRoute(route => parseAppLink(url) ?? route)),
        [links],
    );
    return (
        <PendingLinkContext value={[pendingRoute, setPendingRoute]}>{children}</PendingLinkContext>
    );
}
