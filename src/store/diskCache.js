// A size-bounded cache of JSON values that evicts the least recently written ones.
import { logError } from '../utils/logger';

// Increment the version when a cached response changes incompatibly.
const KEY_PREFIX = 'cache/1/';
const INDEX_KEY = 'cache/index';
// Android cannot read a stored value above about 2 MB.
const MAX_VALUE_LENGTH = 400000;
const MAX_TOTAL_LENGTH = 3000000;

export function createDiskCache(storage) {
    let lengthsByKey = null;
    let pendingUpdates = Promise.resolve();

    async function applyUpdate(storageKey, text) {
        lengthsByKey ??= new Map(JSON.parse(await storage.getItem(INDEX_KEY)));
        lengthsByKey.delete(storageKey);
        if (text === null || text.length > MAX_VALUE_LENGTH) {
            await storage.removeItem(storageKey);
        } else {
            lengthsByKey.set(storageKey, text.length);
            await storage.setItem(storageKey, text);
        }

        let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
        for (const [oldestKey, length] of lengthsByKey) {
            if (totalLength <= MAX_TOTAL_LENGTH) {
                break;
            }
            totalLength -= length;
            lengthsByKey.delete(oldestKey);
            await storage.removeItem(oldestKey);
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
                return JSON.parse(await storage.getItem(KEY_PREFIX + key));
            } catch (error) {
                logError('Reading the disk cache failed', error);
                return null;
            }
        },
        writeValue: (key, value) => enqueueUpdate(key, JSON.stringify(value)),
        deleteValue: key => enqueueUpdate(key, null),
    };
}
