import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { baseApi } from '../services/api.service';
import { showErrorToast } from '../services/toast.service';
import { logError } from '../utils/logger';
import { journalSlice } from './journalSlice';
import { preferencesSlice } from './preferencesSlice';
import { reduceApiState } from './queryPersistence';
import { speechSlice } from './speechSlice';
import { storedValuesSlice } from './storedValuesSlice';

function reportWriteFailure(error) {
    logError('Persisting the store failed', error);
    showErrorToast({ code: 'storage_failed' });
}

function persistSlice(slice, storage) {
    // With a non-zero timeout, a slow read makes redux-persist overwrite the stored state.
    const config = {
        key: slice.name,
        version: 1,
        storage,
        timeout: 0,
        writeFailHandler: reportWriteFailure,
    };
    return persistReducer(config, slice.reducer);
}

export function createAppStore({ http, deviceStorage, accountStorage }) {
    const store = configureStore({
        reducer: {
            [baseApi.reducerPath]: reduceApiState,
            journal: journalSlice.reducer,
            speech: speechSlice.reducer,
            preferences: persistSlice(preferencesSlice, deviceStorage),
            storedValues: persistSlice(storedValuesSlice, accountStorage),
        },
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument: { http } },
                // Both checks traverse the whole query cache on every action.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(baseApi.middleware),
    });
    return { store, persistor: persistStore(store) };
}
