import { AppState } from 'react-native';

/** Calls onTimeout once the app has been active for durationMs. Returns the function that cancels. */
export function startForegroundTimer(onTimeout, durationMs) {
    let remainingMs = durationMs;
    let resumedAt = null;
    let timer = null;

    function handleAppState(appState) {
        clearTimeout(timer);
        if (resumedAt !== null) {
            remainingMs -= Date.now() - resumedAt;
            resumedAt = null;
        }
        if (appState === 'active') {
            resumedAt = Date.now();
            timer = setTimeout(() => {
                cancelTimer();
                onTimeout();
            }, remainingMs);
        }
    }

    function cancelTimer() {
        clearTimeout(timer);
        subscription.remove();
    }

    const subscription = AppState.addEventListener('change', handleAppState);
    handleAppState(AppState.currentState);
    return cancelTimer;
}
