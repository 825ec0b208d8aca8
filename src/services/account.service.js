// Builds the store and services of one account. Nothing is shared with the next account, so a
// late response or a queued write cannot cross from one user to another.
import { createAppStore } from '../store/createAppStore';
import { startQueryPersistence } from '../store/queryPersistence';
import { baseApi } from './api.service';
import { createHttpService } from './http.service';
import { createJournalService } from './journal.service';
import {
    createAccountStorage,
    eraseAccountData,
    watchDeletedAccounts,
} from './localAccounts.service';
import { createMediaService } from './media.service';
import { createRealtimeService } from './realtime.service';
import { startRefetching } from './refetch.service';
import { createScopedStorage } from './storage.service';

/** userId is null while nobody is signed in. */
export function createAccountServices({ adapters, session, userId }) {
    const abortController = new AbortController();
    const context = { adapters, session, userId, signal: abortController.signal };
    const deviceStorage = createScopedStorage(adapters.storage, 'device');
    const accountStorage = createAccountStorage(adapters, userId);
    const http = createHttpService(context);
    const media = createMediaService({ ...context, http });
    const realtime = createRealtimeService(context);
    const { store, persistor } = createAppStore({ http, deviceStorage, accountStorage });
    const journal = createJournalService({
        ...context,
        http,
        media,
        storage: accountStorage,
        dispatch: store.dispatch,
    });
    const stopQueryPersistence = startQueryPersistence(store, accountStorage);
    const stopRefetching = startRefetching({ adapters, realtime, store });
    const stopDeletionWatch = watchDeletedAccounts({ adapters, signedInUserId: userId });
    realtime.connect();
    journal.loadRecords();

    function dispose() {
        stopDeletionWatch();
        stopRefetching();
        stopQueryPersistence();
        abortController.abort();
        store.dispatch(baseApi.util.resetApiState());
        persistor.flush();
    }

    return {
        userId,
        session,
        http,
        media,
        realtime,
        journal,
        store,
        persistor,
        eraseLocalData: () => eraseAccountData({ adapters, userId, accountStorage }),
        dispose,
    };
}
