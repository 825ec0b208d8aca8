// Restores the session, then provides a new store and new services whenever the account changes.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useAdapters } from '../../hooks/useAdapters';
import { ServicesContext } from '../../hooks/useServices';
import { i18n } from '../../i18n';
import { createAccountServices } from '../../services/account.service';
import { createSessionService } from '../../services/session.service';
import { showToast } from '../../services/toast.service';

// A toast at the bottom would cover the sign-in buttons.
const announceSignOut = () => showToast(i18n.t('auth:signedOut'), 'info', 'top');

export function ServicesProvider({ children }) {
    const adapters = useAdapters();
    const [session] = useState(() =>
        createSessionService(adapters, { onRevoked: announceSignOut }),
    );
    const [isRestored, setIsRestored] = useState(false);
    const [services, setServices] = useState(null);
    const userId = useSyncExternalStore(session.subscribe, session.getUserId);

    useEffect(() => {
        session.restore().then(() => setIsRestored(true));
    }, [session]);

    useEffect(() => {
        if (!isRestored) {
            return undefined;
        }
        const accountServices = createAccountServices({ adapters, session, userId });
        setServices(accountServices);
        return accountServices.dispose;
    }, [adapters, isRestored, session, userId]);

    if (!services || services.userId !== userId) {
        return null;
    }
    return (
        <ServicesContext value={services}>
            <Provider store={services.store}>
                <PersistGate persistor={services.persistor}>{children}</PersistGate>
            </Provider>
        </ServicesContext>
    );
}
