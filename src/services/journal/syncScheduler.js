import { AppState } from 'react-native';
import { logError } from '../../utils/logger';
import { CONNECTED_EVENT } from '../realtime.service';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

/** Syncs now, after each change, and whenever a retry may succeed. Returns the function that stops. */
export function startSyncScheduler({ journal, realtime, connectivity }) {
    let retryTimer = null;
    let retryDelay = INITIAL_RETRY_DELAY_MS;
    let isStopped = false;

    function retrySync() {
        retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
        requestSync();
    }

    async function requestSync() {
        try {
            await journal.syncRecords();
            clearTimeout(retryTimer);
            retryDelay = INITIAL_RETRY_DELAY_MS;
        } catch (error) {
            if (!error.code) {
                logError('Journal sync failed', error);
            }
            clearTimeout(retryTimer);
            if (!isStopped) {
                retryTimer = setTimeout(retrySync, retryDelay);
            }
        }
    }

    const appStateSubscription = AppState.addEventListener(
        'change',
        appState => appState === 'active' && requestSync(),
    );
    const unsubscribeFunctions = [
        journal.subscribeToLocalChanges(requestSync),
        realtime.subscribe(CONNECTED_EVENT, requestSync),
        connectivity.subscribeToReconnect(requestSync),
    ];
    requestSync();

    return function stopScheduler() {
        isStopped = true;
        clearTimeout(retryTimer);
        appStateSubscription.remove();
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
}
