// Exchanges the replica's changes with the server.
import { InvalidPhotoError } from './photos';

const MAX_BATCH_COUNT = 200;
// A UTF-16 unit takes up to 3 bytes, and the server accepts a body of 1 MB.
const MAX_BATCH_LENGTH = 300000;

/** Returns a function that runs until both sides are up to date. Calls must not overlap. */
export function createSynchronizer({ replica, photos, http, signal }) {
    async function buildRequestMutation(mutation) {
        const { mutationId, recordId, previousMutationId } = mutation;
        const base = await photos.replaceLocalKeys(mutation.base);
        const content = await photos.replaceLocalKeys(mutation.content);
        return { mutationId, recordId, previousMutationId, base, content };
    }

    async function collectBatch() {
        const batch = [];
        let batchLength = 0;
        for (const mutation of replica.iterateOutgoingMutations()) {
            if (await photos.hasPendingUploads(mutation.content)) {
                continue;
            }
            batchLength += JSON.stringify([mutation.base, mutation.content]).length;
            const isFull = batch.length === MAX_BATCH_COUNT || batchLength > MAX_BATCH_LENGTH;
            if (isFull && batch.length > 0) {
                break;
            }
            batch.push(mutation);
        }
        return batch;
    }

    /** @param {import('../generated/types').JournalSyncResponse} response */
    async function applyResponse(batch, { results, records, revision, hasMore }) {
        const acknowledgedMutations = [];
        const recordsById = new Map();
        for (const { mutationId, record, error } of results) {
            const mutation = batch.find(each => each.mutationId === mutationId);
            if (error) {
                await photos.resetUploads(mutation.content);
                await replica.rejectMutation(mutation, error.code);
            } else {
                acknowledgedMutations.push(...mutation.lineage);
                recordsById.set(record.id, record);
            }
        }
        records.forEach(record => recordsById.set(record.id, record));

        await photos.deletePhotoFiles(
            acknowledgedMutations.flatMap(({ content }) => content?.photoKeys ?? []),
        );
        await replica.applyServerChanges({
            records: [...recordsById.values()],
            progress: { revision, isRestored: !hasMore },
            acknowledgedMutations,
        });
    }

    /** Sends every mutation that needs no upload, and receives every change. */
    async function exchangeChanges() {
        let batch = await collectBatch();
        let response;
        do {
            const data = {
                sinceRevision: replica.getRevision(),
                mutations: await Promise.all(batch.map(buildRequestMutation)),
            };
            response = await http.sendRequest({ method: 'POST', url: '/journal/sync', data });
            if (signal.aborted) {
                return;
            }
            await applyResponse(batch, response);
            batch = await collectBatch();
        } while (response.hasMore || batch.length > 0);
    }

    async function findMutationWithUploads(skippedIds) {
        for (const mutation of replica.iterateOutgoingMutations()) {
            const { mutationId, content } = mutation;
            if (!skippedIds.has(mutationId) && (await photos.hasPendingUploads(content))) {
                return mutation;
            }
        }
        return null;
    }

    /** A failed upload delays only its own record. The last such failure is thrown at the end. */
    async function sendMutationsWithUploads() {
        const attemptedIds = new Set();
        let transientError = null;
        let mutation = await findMutationWithUploads(attemptedIds);
        while (mutation && !signal.aborted) {
            attemptedIds.add(mutation.mutationId);
            try {
                await photos.uploadPhotos(mutation.content);
            } catch (error) {
                if (error instanceof InvalidPhotoError) {
                    await replica.rejectMutation(mutation, error.code);
                } else {
                    transientError = error;
                }
            }
            await exchangeChanges();
            mutation = await findMutationWithUploads(attemptedIds);
        }
        if (transientError) {
            throw transientError;
        }
    }

    return async function synchronizeReplica() {
        await exchangeChanges();
        await sendMutationsWithUploads();
    };
}
