// A size-bounded cache of JSON values that evicts the least recently written ones.
import { logError } from '../utils/logger';

// Increment the version when a cached response changes incompatibly.
const KEY_PREFIX = 'cache/1/';
const INDEX_KEY = 'cache/index';
// Android cannot read a stored item above about 2 MB, so a longer value is stored in chunks.
const CHUNK_LENGTH = 400000;
const MAX_VALUE_LENGTH = 2400000;
const MAX_TOTAL_LENGTH = 3000000;

const getChunkKey = (storageKey, index) => (index === 0 ? storageKey : `${storageKey}#${index}`);

/** The last chunk is always shorter than CHUNK_LENGTH, which marks the end of a value. */
const countChunks = length => Math.floor(length / CHUNK_LENGTH) + 1;

/** Escapes surrogates, because native storage corrupts a pair that a chunk boundary splits. */
function serializeValue(value) {
    const escapeCodeUnit = unit => `\\u${unit.charCodeAt(0).toString(16)}`;
    return JSON.stringify(value).replace(/[\ud800-\udfff]/g, escapeCodeUnit);
}

export function createDiskCache(storage) {
    let lengthsByKey = null;
    let pendingUpdates = Promise.resolve();

    async function removeChunks(storageKey, firstIndex = 0) {
        const chunkCount = countChunks(lengthsByKey.get(storageKey) ?? 0);
        lengthsByKey.delete(storageKey);
        for (let index = firstIndex; index < chunkCount; index++) {
            await storage.removeItem(getChunkKey(storageKey, index));
        }
    }

    // An interrupted write never leaves a mixed value: one chunk replaces the previous value in
    // place, and the first of several chunks is removed first and written last.
    async function writeChunks(storageKey, text) {
        await removeChunks(storageKey, countChunks(text.length) === 1 ? 1 : 0);
        lengthsByKey.set(storageKey, text.length);
        for (let index = countChunks(text.length) - 1; index >= 0; index--) {
            const chunk = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
            await storage.setItem(getChunkKey(storageKey, index), chunk);
        }
    }

    async function readChunks(storageKey, index = 0) {
        const chunk = await storage.getItem(getChunkKey(storageKey, index));
        const hasNextChunk = chunk?.length === CHUNK_LENGTH;
        return hasNextChunk ? chunk + (await readChunks(storageKey, index + 1)) : chunk;
    }

    async function applyUpdate(storageKey, text) {
        lengthsByKey ??= new Map(JSON.parse(await storage.getItem(INDEX_KEY)));
        if (text === null || text.length > MAX_VALUE_LENGTH) {
            await removeChunks(storageKey);
        } else {
            await writeChunks(storageKey, text);
        }

        let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
        for (const [oldestKey, length] of lengthsByKey) {
            if (totalLength <= MAX_TOTAL_LENGTH) {
                break;
            }
            totalLength -= length;
            await removeChunks(oldestKey);
        }
        await storage.setItem(INDEX_KEY, JSON.stringify([...lengthsByKey]));
    }

    // The server holds the original, so a storage failure is only logged.
    function enqueueUpdate(key, text) {
        pendingUpdates = pendingUpdates
            .then(() => applyUpdate(KEY_PREFIX + key, text))
            .catch(error => logError('Writing the disk cache failed', error));
        return pendingUpdates;
    }

    return {
        async readValue(key) {
            try {
                return JSON.parse(await readChunks(KEY_PREFIX + key));
            } catch (error) {
                logError('Reading the disk cache failed', error);
                return null;
            }
        },
        writeValue: (key, value) => enqueueUpdate(key, serializeValue(value)),
        deleteValue: key => enqueueUpdate(key, null),
    };
}
