// One account's entries and goals. A change resolves once it is stored on the device.
import { nanoid } from 'nanoid';
import { updateJournalStatus } from '../store/journalSlice';
import { createEmitter } from '../utils/emitter';
import { createJournalTables } from './journal/journalStorage';
import { createPhotoStore } from './journal/photos';
import { createReplica } from './journal/replica';
import { createSynchronizer } from './journal/synchronizer';

export function createJournalService({ adapters, storage, http, media, userId, signal, dispatch }) {
    const { files } = adapters;
    const tables = createJournalTables(storage);
    const replica = createReplica({ tables, dispatch });
    const photos = createPhotoStore({ files, media, uploadTable: tables.uploads, userId });
    const synchronizeReplica = createSynchronizer({ replica, photos, http, signal });
    const localChanges = createEmitter();
    let runningSync = null;
    let isSyncRequested = false;

    async function loadRecords() {
        try {
            await replica.loadRecords();
        } catch (error) {
            dispatch(updateJournalStatus({ loadErrorCode: 'journal_unreadable' }));
        }
    }

    async function runRequestedSyncs() {
        try {
            await replica.loadRecords();
            while (isSyncRequested) {
                isSyncRequested = false;
                await synchronizeReplica();
            }
            dispatch(updateJournalStatus({ syncErrorCode: null }));
        } catch (error) {
            dispatch(updateJournalStatus({ syncErrorCode: error.code ?? 'unknown' }));
            throw error;
        } finally {
            runningSync = null;
        }
    }

    /** A call during a sync makes that sync run once more, so it covers every earlier change. */
    function syncRecords() {
        isSyncRequested = true;
        runningSync ??= runRequestedSyncs();
        return runningSync;
    }

    /** record is the state that the user saw, against which the server detects a conflict. */
    async function saveRecord(record, content) {
        await replica.appendMutation(record, content);
        localChanges.emit();
    }

    return {
        photos,
        loadRecords,
        syncRecords,
        saveRecord,
        createRecord: content => saveRecord({ id: nanoid(), content: null }, content),
        deleteRecord: record => saveRecord(record, null),
        /** Saves updateContent(latestContent), so that quick successive taps all take effect. */
        async updateRecord(id, updateContent) {
            await replica.updateRecord(id, updateContent);
            localChanges.emit();
        },
        subscribeToLocalChanges: localChanges.subscribe,
    };
}
