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

const listChunkKeys = (storageKey, length) =>
    Array.from({ length: countChunks(length) }, (_, index) => getChunkKey(storageKey, index));

/** Returns those of entries, a list of [storageKey, length] from oldest to newest, that fit. */
function evictEntries(entries, isEssential) {
    const totalLength = entries.reduce((sum, [, length]) => sum + length, 0);
    if (totalLength <= MAX_TOTAL_LENGTH) {
        return entries;
    }
    const evictedEntry =
        entries.find(([storageKey]) => !isEssential(storageKey.slice(KEY_PREFIX.length))) ??
        entries[0];
    return evictEntries(
        entries.filter(entry => entry !== evictedEntry),
        isEssential,
    );
}

/** A value whose key satisfies isEssential(key) is evicted only after all the others. */
export function createDiskCache(storage, isEssential = () => false) {
    // Updates that arrive during a write form the next batch. A null text deletes its key.
    let pendingTextsByKey = new Map();
    let latestWrite = Promise.resolve();
    let storedEntries = null;

    async function readChunks(storageKey, index = 0) {
        const chunk = await storage.getItem(getChunkKey(storageKey, index));
        const hasNextChunk = chunk?.length === CHUNK_LENGTH;
        return hasNextChunk ? chunk + (await readChunks(storageKey, index + 1)) : chunk;
    }

    async function writePendingTexts() {
        storedEntries ??= JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
        const textsByKey = pendingTextsByKey;
        if (textsByKey.size === 0) {
            return;
        }
        pendingTextsByKey = new Map();

        const texts = [...textsByKey].filter(([, text]) => text && text.length <= MAX_VALUE_LENGTH);
        const newEntries = texts.map(([key, text]) => [key, text.length]);
        const unchangedEntries = storedEntries.filter(([key]) => !textsByKey.has(key));
        const entries = evictEntries([...unchangedEntries, ...newEntries], isEssential);
        const retainedKeys = new Set(entries.flatMap(entry => listChunkKeys(...entry)));
        const obsoleteKeys = storedEntries
            .flatMap(entry => listChunkKeys(...entry))
            .filter(chunkKey => !retainedKeys.has(chunkKey));
        const chunks = texts
            .flatMap(([key, text]) =>
                listChunkKeys(key, text.length).map((chunkKey, index) => [
                    chunkKey,
                    text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
                ]),
            )
            .filter(([chunkKey]) => retainedKeys.has(chunkKey));

        // setMany is one transaction, so an interrupted write keeps the previous values.
        await storage.setMany({
            ...Object.fromEntries(chunks),
            [INDEX_KEY]: JSON.stringify(entries),
        });
        storedEntries = entries;
        if (obsoleteKeys.length > 0) {
            await storage.removeMany(obsoleteKeys);
        }
    }

    // The server holds the original, so a storage failure is only logged.
    function enqueueUpdate(key, text) {
        pendingTextsByKey.set(KEY_PREFIX + key, text);
        latestWrite = latestWrite
            .then(writePendingTexts)
            .catch(error => logError('Writing the disk cache failed', error));
        return latestWrite;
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
