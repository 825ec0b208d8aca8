// The journal's on-device format. Each value has its own key, so a write never grows with the
// history and no value approaches Android's read limit of about 2 MB.
import { logError } from '../../utils/logger';

// Stored with every value. A release that changes a shape converts older ones in decodeValue.
const FORMAT_VERSION = 1;
// SQLite limits the number of parameters of one statement.
const READ_BATCH_SIZE = 500;

export class StorageError extends Error {
    name = 'StorageError';
    code = 'storage_failed';
}

function decodeValue(text) {
    const { version, value } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
        throw new Error(`Stored version=${version}; expected ${FORMAT_VERSION}`);
    }
    return value;
}

export async function convertStorageErrors(operation) {
    try {
        return await operation();
    } catch (error) {
        logError('Journal storage failed', error);
        throw new StorageError(error.message);
    }
}

function createTable(storage, tableName) {
    const prefix = `journal/${tableName}/`;

    async function readValue(id) {
        const text = await storage.getItem(prefix + id);
        return text === null ? null : decodeValue(text);
    }

    async function readAllValues() {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
        const values = [];
        for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
            const texts = await storage.getMany(keys.slice(index, index + READ_BATCH_SIZE));
            values.push(...Object.values(texts).map(decodeValue));
        }
        return values;
    }

    async function writeValues(entries) {
        const texts = entries.map(([id, value]) => [
            prefix + id,
            JSON.stringify({ version: FORMAT_VERSION, value }),
        ]);
        if (texts.length > 0) {
            await storage.setMany(Object.fromEntries(texts));
        }
    }

    async function deleteValues(ids) {
        if (ids.length > 0) {
            await storage.removeMany(ids.map(id => prefix + id));
        }
    }

    return {
        readValue: id => convertStorageErrors(() => readValue(id)),
        readAllValues: () => convertStorageErrors(readAllValues),
        /** entries is a list of [id, value]. */
        writeValues: entries => convertStorageErrors(() => writeValues(entries)),
        deleteValues: ids => convertStorageErrors(() => deleteValues(ids)),
    };
}

export function createJournalTables(storage) {
    return {
        // The server's records, by record id.
        records: createTable(storage, 'records'),
        // Unacknowledged mutations, by mutation id.
        outbox: createTable(storage, 'outbox'),
        // Media keys, by local photo key.
        uploads: createTable(storage, 'uploads'),
        metadata: createTable(storage, 'metadata'),
    };
}
