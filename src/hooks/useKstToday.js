import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getKstDate } from '../utils/kstDate';

const CHECK_INTERVAL_MS = 30000;

function subscribeToClock(listener) {
    const interval = setInterval(listener, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', listener);
    return () => {
        clearInterval(interval);
        appStateSubscription.remove();
    };
}

/** Returns today's KST date and renders again when it changes. */
export function useKstToday() {
    return useSyncExternalStore(subscribeToClock, getKstDate);
}
