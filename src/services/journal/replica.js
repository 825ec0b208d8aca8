// The device's copy of the journal: the server's records overlaid with the outbox.
// Each operation writes to storage first and then publishes the result to the Redux store.
import { nanoid } from 'nanoid';
import { replaceJournalRecords, updateJournalStatus } from '../../store/journalSlice';
import { StorageError } from './journalStorage';
import { createOutbox } from './outbox';

const PROGRESS_KEY = 'progress';

export function createReplica({ tables, dispatch }) {
    const outbox = createOutbox(tables.outbox);
    const serverContents = new Map();
    const publishedRecords = new Map();
    let revision = 0;
    let isLoaded = false;
    let latestOperation = Promise.resolve();

    function enqueueOperation(operation) {
        const result = latestOperation.then(operation);
        // The caller receives the rejection; the next operation still runs.
        latestOperation = result.catch(() => {});
        return result;
    }

    function requireLoaded() {
        if (!isLoaded) {
            throw new StorageError('The journal has not been read from storage');
        }
    }

    /** @returns {import('../../store/journalSlice').JournalRecord} */
    function buildRecord(id) {
        const mutation = outbox.getLatestMutation(id);
        if (!mutation) {
            return { id, content: serverContents.get(id) ?? null };
        }
        const { content, mutationId, errorCode } = mutation;
        return { id, content, mutationId, errorCode };
    }

    function publishRecords(changedIds) {
        const ids = [...new Set(changedIds)];
        const previousRecords = ids.map(id => publishedRecords.get(id)).filter(Boolean);
        const records = ids.map(buildRecord).filter(record => record.content);
        ids.forEach(id => publishedRecords.delete(id));
        records.forEach(record => publishedRecords.set(record.id, record));
        const pendingCount = outbox.countRecords();
        dispatch(replaceJournalRecords({ previousRecords, records, pendingCount }));
    }

    async function loadRecords() {
        if (isLoaded) {
            return;
        }
        const progress = await tables.metadata.readValue(PROGRESS_KEY);
        const records = await tables.records.readAllValues();
        await outbox.loadMutations();
        records.forEach(({ id, content }) => serverContents.set(id, content));
        revision = progress?.revision ?? 0;
        isLoaded = true;
        publishRecords([...serverContents.keys(), ...outbox.getRecordIds()]);
        const isRestored = progress?.isRestored ?? false;
        dispatch(updateJournalStatus({ isLoaded, isRestored, loadErrorCode: null }));
    }

    async function appendMutation(baseRecord, content) {
        requireLoaded();
        await outbox.appendMutation({
            mutationId: nanoid(),
            recordId: baseRecord.id,
            previousMutationId: baseRecord.mutationId,
            base: baseRecord.content,
            content,
        });
        publishRecords([baseRecord.id]);
    }

    async function updateRecord(id, updateContent) {
        const record = buildRecord(id);
        if (record.content) {
            await appendMutation(record, updateContent(record.content));
        }
    }

    async function applyServerChanges({ records, progress, acknowledgedMutations }) {
        // If the process ends between these writes, the same changes are exchanged again.
        await tables.records.writeValues(
            records.filter(record => record.content).map(record => [record.id, record]),
        );
        await tables.records.deleteValues(
            records.filter(record => !record.content).map(record => record.id),
        );
        await outbox.deleteMutations(acknowledgedMutations);
        records.forEach(({ id, content }) => serverContents.set(id, content));
        publishRecords([
            ...records.map(record => record.id),
            ...acknowledgedMutations.map(mutation => mutation.recordId),
        ]);

        await tables.metadata.writeValues([[PROGRESS_KEY, progress]]);
        revision = progress.revision;
        dispatch(updateJournalStatus({ isRestored: progress.isRestored }));
    }

    async function rejectMutation(mutation, errorCode) {
        await outbox.rejectMutation(mutation, errorCode);
        publishRecords([mutation.recordId]);
    }

    return {
        getRevision: () => revision,
        iterateOutgoingMutations: outbox.iterateOutgoingMutations,
        loadRecords: () => enqueueOperation(loadRecords),
        appendMutation: (record, content) =>
            enqueueOperation(() => appendMutation(record, content)),
        updateRecord: (id, update) => enqueueOperation(() => updateRecord(id, update)),
        applyServerChanges: changes => enqueueOperation(() => applyServerChanges(changes)),
        rejectMutation: (mutation, code) => enqueueOperation(() => rejectMutation(mutation, code)),
    };
}
