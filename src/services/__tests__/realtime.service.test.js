import { createTestAdapters } from '../../__tests__/support/testAdapters';
import { createRealtimeService } from '../realtime.service';

function connectService() {
    const adapters = createTestAdapters();
    const abortController = new AbortController();
    const session = {
        getUserId: () => 'user-1',
        getToken: () => 'token',
        refresh: jest.fn(async () => {}),
    };
    createRealtimeService({
        adapters,
        session,
        userId: 'user-1',
        signal: abortController.signal,
    }).connect();
    return { sockets: adapters.sockets, session, abortController };
}

/** Closes the latest socket and returns the time until the next one opens. */
function measureReconnectDelay(sockets) {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
}

beforeEach(() => jest.useFakeTimers());

test('doubles the reconnect delay from 1 s up to 30 s', () => {
    const { sockets } = connectService();

    const delays = Array.from({ length: 7 }, () => measureReconnectDelay(sockets));

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

test('resets the delay after a stable connection', () => {
    const { sockets } = connectService();
    measureReconnectDelay(sockets);

    sockets.at(-1).onopen();
    jest.advanceTimersByTime(60000);

    expect(measureReconnectDelay(sockets)).toBe(1000);
});

test('refreshes the token after close code 4401', () => {
    const { sockets, session } = connectService();

    sockets[0].onclose({ code: 4401 });

    expect(session.refresh).toHaveBeenCalledWith('token');
});

test('stops reconnecting once the account is disposed', () => {
    const { sockets, abortController } = connectService();

    abortController.abort();
    sockets[0].onclose({ code: 1000 });
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
});
