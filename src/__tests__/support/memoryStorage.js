export function createMemoryStorage() {
    const values = new Map();
    return {
        getItem: async key => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        removeItem: async key => values.delete(key),
        getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
        removeMany: async keys => keys.forEach(key => values.delete(key)),
        getAllKeys: async () => [...values.keys()],
    };
}
