import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
    [true, 1],
    [false, 0],
    [null, 0],
])('isConnected=%s prompts %i retries', (isConnected, expectedCallCount) => {
    const listener = jest.fn();
    connectivity.subscribeToReconnect(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test("disables the library's reachability requests", () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
});
