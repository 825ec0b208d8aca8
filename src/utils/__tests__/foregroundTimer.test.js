import { AppState } from 'react-native';
import { startForegroundTimer } from '../foregroundTimer';

const onTimeout = jest.fn();
let cancelTimer;

function advanceInAppState(appState, durationMs) {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(appState);
    jest.advanceTimersByTime(durationMs);
}

beforeEach(() => {
    jest.useFakeTimers();
    onTimeout.mockClear();
    AppState.currentState = 'active';
    cancelTimer = startForegroundTimer(onTimeout, 1000);
});

afterEach(() => jest.useRealTimers());

test('counts only the time in which the app is active', () => {
    jest.advanceTimersByTime(600);
    advanceInAppState('inactive', 5000);
    advanceInAppState('background', 5000);
    advanceInAppState('active', 399);
    expect(onTimeout).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);

    expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('does not fire after cancellation', () => {
    cancelTimer();

    jest.advanceTimersByTime(1000);

    expect(onTimeout).not.toHaveBeenCalled();
});
