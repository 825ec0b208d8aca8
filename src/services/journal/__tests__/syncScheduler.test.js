import { AppState } from 'react-native';
import { createEmitter } from '../../../utils/emitter';
import { startSyncScheduler } from '../syncScheduler';

jest.useFakeTimers();

function startOfflineScheduler() {
    const events = { change: createEmitter(), socket: createEmitter(), network: createEmitter() };
    const syncRecords = jest.fn().mockRejectedValue({ code: 'offline' });
    const stopScheduler = startSyncScheduler({
        journal: { syncRecords, subscribeToLocalChanges: events.change.subscribe },
        realtime: { subscribe: (_, listener) => events.socket.subscribe(listener) },
        connectivity: { subscribeToReconnect: events.network.subscribe },
    });
    events.foreground = { emit: () => AppState.addEventListener.mock.lastCall[1]('active') };
    syncRecords.mockClear();
    return { events, syncRecords, stopScheduler };
}

test.each(['change', 'socket', 'network', 'foreground'])('syncs on a %s event', eventName => {
    const { events, syncRecords } = startOfflineScheduler();

    events[eventName].emit();

    expect(syncRecords).toHaveBeenCalledTimes(1);
});

test('retries after 2, 4 and 8 seconds without any connectivity event', async () => {
    const { syncRecords } = startOfflineScheduler();

    await jest.advanceTimersByTimeAsync(14000);

    expect(syncRecords).toHaveBeenCalledTimes(3);
});

test('does not retry after it is stopped', async () => {
    const { syncRecords, stopScheduler } = startOfflineScheduler();

    stopScheduler();
    await jest.advanceTimersByTimeAsync(60000);

    expect(syncRecords).not.toHaveBeenCalled();
});
