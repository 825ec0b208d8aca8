import { createMemoryStorage } from '../../__tests__/support/testAdapters';
import { createDiskCache } from '../diskCache';

test('evicts the oldest values beyond the total size, across restarts', async () => {
    const storage = createMemoryStorage();
    const value = 'x'.repeat(390000);
    const keys = Array.from({ length: 9 }, (_, index) => `key-${index}`);

    for (const key of keys) {
        await createDiskCache(storage).writeValue(key, value);
    }

    const values = await Promise.all(keys.map(createDiskCache(storage).readValue));
    expect(values.map(Boolean)).toEqual([false, false, ...Array(7).fill(true)]);
});

test('drops the previous value when the new one is too large to store', async () => {
    const cache = createDiskCache(createMemoryStorage());
    await cache.writeValue('key', 'previous');

    await cache.writeValue('key', 'x'.repeat(2500000));

    expect(await cache.readValue('key')).toBeNull();
});

test('stores a long value in well-formed items that Android can read', async () => {
    const storage = createMemoryStorage();
    const value = `${'치'.repeat(399998)}🦷${'아'.repeat(600000)}`;

    await createDiskCache(storage).writeValue('key', value);

    const items = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
    expect(items.every(item => item.length <= 400000 && item.isWellFormed())).toBe(true);
    expect(await createDiskCache(storage).readValue('key')).toBe(value);
});

test('deletes every chunk of a long value', async () => {
    const storage = createMemoryStorage();
    await createDiskCache(storage).writeValue('key', 'x'.repeat(1000000));

    await createDiskCache(storage).deleteValue('key');

    expect(await storage.getAllKeys()).toEqual(['cache/index']);
});

test('keeps the previous value when a write is interrupted', async () => {
    const storage = createMemoryStorage();
    await createDiskCache(storage).writeValue('key', 'previous');

    await new Promise(onWriteStart => {
        const setMany = () => new Promise(() => onWriteStart());
        createDiskCache({ ...storage, setMany }).writeValue('key', 'next');
    });

    expect(await createDiskCache(storage).readValue('key')).toBe('previous');
});
