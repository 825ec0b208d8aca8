import { waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../__tests__/support/memoryStorage';
import { generatedApi } from '../../services/generated/endpoints';
import { createAppStore } from '../createAppStore';
import { startQueryPersistence } from '../queryPersistence';

// The store batches its notifications on a timer.
jest.useFakeTimers();

test('browsing does not evict the regions, which an offline launch needs', async () => {
    const storage = createMemoryStorage();
    const http = { sendRequest: async () => 'x'.repeat(900000) };
    const { store } = createAppStore({ http, deviceStorage: storage, accountStorage: storage });
    const listStoredKeys = async () => (await storage.getAllKeys()).join();
    startQueryPersistence(store, storage);

    await store.dispatch(generatedApi.endpoints.getRegions.initiate());
    for (const postId of ['first', 'second', 'third']) {
        await store.dispatch(generatedApi.endpoints.getPost.initiate({ postId }));
    }

    await waitFor(async () => expect(await listStoredKeys()).toContain('third'));
    await waitFor(async () => expect(await listStoredKeys()).not.toContain('first'));
    expect(await listStoredKeys()).toContain('getRegions');
});
