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

    async function getAllKeys() {
        const keys = await storage.getAllKeys();
        return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    }

    return {
        getAllKeys,
        async getItem(key) {
            try {
                const value = await storage.getItem(prefix + key);
                unreadableKeys.delete(key);
                return value;
            } catch (error) {
                unreadableKeys.add(key);
                throw error;
            }
        },
        async setItem(key, value) {
            if (unreadableKeys.has(key)) {
                throw new Error(`Refusing to overwrite key=${key} after a failed read`);
            }
            if (!isErased) {
                await storage.setItem(prefix + key, value);
            }
        },
        removeItem: key => storage.removeItem(prefix + key),
        /** Deletes every key of the scope and ignores all later writes. */
        async erase() {
            isErased = true;
            const keys = await getAllKeys();
            await Promise.all(keys.map(key => storage.removeItem(prefix + key)));
        },
    };
}
