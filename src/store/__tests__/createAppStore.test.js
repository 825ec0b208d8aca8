import { waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../__tests__/support/memoryStorage';
import { createScopedStorage } from '../../services/storage.service';
import { showErrorToast } from '../../services/toast.service';
import { createAppStore } from '../createAppStore';
import { setStoredValue } from '../storedValuesSlice';

jest.mock('../../services/toast.service');
jest.mock('../../utils/logger');
// redux-persist logs each failed write.
jest.spyOn(console, 'error').mockImplementation(() => {});

const STORAGE_KEY = 'account/persist:storedValues';

beforeEach(() => showErrorToast.mockClear());

async function storeDraft(storage, value) {
    const { store, persistor } = createAppStore({
        deviceStorage: createMemoryStorage(),
        accountStorage: createScopedStorage(storage, 'account'),
    });
    await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
    store.dispatch(setStoredValue({ key: 'draft', value }));
    await persistor.flush();
}

test('a failed read leaves the persisted state unchanged', async () => {
    const storage = createMemoryStorage();
    await storeDraft(storage, 'original');
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

    await storeDraft(storage, 'replacement');

    expect(await storage.getItem(STORAGE_KEY)).toContain('original');
});

test('a failed write is shown', async () => {
    const storage = createMemoryStorage();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await storeDraft(storage, 'draft');

    expect(showErrorToast).toHaveBeenCalledWith({ code: 'storage_failed' });
});
