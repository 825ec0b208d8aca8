import { configureStore } from '@reduxjs/toolkit';
import { createJournalService } from '../../services/journal.service';
import { createScopedStorage } from '../../services/storage.service';
import { journalSlice } from '../../store/journalSlice';
import { createMemoryStorage } from './memoryStorage';

/** A files adapter in which a file's content is the URI that it was copied from. */
function createMemoryFiles() {
    const contentsByPath = new Map();
    const files = {
        rootUri: 'file:///container/',
        contentsByPath,
        readContent: uri => contentsByPath.get(uri.replace(files.rootUri, '')),
        getFileSize: async () => 1000,
        copyFile: async (sourceUri, path) => contentsByPath.set(path, sourceUri),
        deletePath: async path => contentsByPath.delete(path),
        findFileUri: async path => (contentsByPath.has(path) ? files.rootUri + path : null),
    };
    return files;
}

/** Runs the real journal service without screens. restart keeps only storage and files. */
export async function startJournalDevice({
    http,
    media,
    storage = createMemoryStorage(),
    userId = 'user',
}) {
    const files = createMemoryFiles();
    let abortController;
    const device = {
        files,
        getState: () => device.store.getState().journal,
        listRecords: () => Object.values(device.getState().partitions).flatMap(Object.values),
        listTexts: () =>
            device
                .listRecords()
                .map(record => record.content.text)
                .sort(),
        signOut: () => abortController.abort(),
        async restart() {
            abortController = new AbortController();
            device.store = configureStore({
                reducer: { journal: journalSlice.reducer },
                middleware: () => [],
            });
            device.journal = createJournalService({
                adapters: { files },
                storage: createScopedStorage(storage, `account/${userId}`),
                http,
                media,
                userId,
                signal: abortController.signal,
                dispatch: device.store.dispatch,
            });
            await device.journal.loadRecords();
        },
    };
    await device.restart();
    return device;
}
