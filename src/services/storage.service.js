/**
 * Returns the part of storage whose keys start with scope.
 *
 * A key whose read failed refuses writes until a read succeeds. Otherwise redux-persist would
 * replace the stored value with its initial state.
 */
export function createScopedStorage(storage, scope) {
    const prefix = `${scope}/`;
    const unreadableKeys = new Set();
    let isErased = false;

    const addPrefix = key => prefix + key;

    async function trackRead(keys, readValues) {
        try {
            const result = await readValues();
            keys.forEach(key => unreadableKeys.delete(key));
            return result;
        } catch (error) {
            keys.forEach(key => unreadableKeys.add(key));
            throw error;
        }
    }

    async function guardWrite(keys, writeValues) {
        const unreadableKey = keys.find(key => unreadableKeys.has(key));
        if (unreadableKey) {
            throw new Error(`Refusing to overwrite key=${unreadableKey} after a failed read`);
        }
        if (!isErased) {
            await writeValues();
        }
    }

    async function getAllKeys() {
        const keys = await storage.getAllKeys();
        return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    }

    const removeMany = keys => storage.removeMany(keys.map(addPrefix));

    return {
        getAllKeys,
        getItem: key => trackRead([key], () => storage.getItem(addPrefix(key))),
        setItem: (key, value) => guardWrite([key], () => storage.setItem(addPrefix(key), value)),
        removeItem: key => storage.removeItem(addPrefix(key)),
        async getMany(keys) {
            const values = await trackRead(keys, () => storage.getMany(keys.map(addPrefix)));
            return Object.fromEntries(keys.map(key => [key, values[addPrefix(key)]]));
        },
        setMany(values) {
            const keys = Object.keys(values);
            const entries = keys.map(key => [addPrefix(key), values[key]]);
            return guardWrite(keys, () => storage.setMany(Object.fromEntries(entries)));
        },
        removeMany,
        /** Deletes every key of the scope and ignores all later writes. */
        async erase() {
            isErased = true;
            await removeMany(await getAllKeys());
        },
    };
}
