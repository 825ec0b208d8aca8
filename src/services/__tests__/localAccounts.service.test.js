import { waitFor } from '@testing-library/react-native';
import { createTestAdapters, mockApi } from '../../__tests__/support/testAdapters';
import { eraseDeletedAccounts, watchDeletedAccounts } from '../localAccounts.service';

const SIGNED_OUT_KEY = 'account/signed-out/journal';
const OTHER_KEYS = ['account/signed-in/journal', 'account/null/values', 'device/preferences'];

let adapters, options;

const mockStatusRequest = () => mockApi.onGet('/users/signed-out/deletion');

beforeEach(async () => {
    adapters = createTestAdapters({ connectivity: { subscribeToReconnect: jest.fn() } });
    options = { adapters, signedInUserId: 'signed-in' };
    for (const key of [SIGNED_OUT_KEY, ...OTHER_KEYS]) {
        await adapters.storage.setItem(key, '{}');
    }
    mockStatusRequest().reply(200, { isDeleted: true });
});

test("erases only the deleted account's keys", async () => {
    await eraseDeletedAccounts(options);

    expect(await adapters.storage.getAllKeys()).toEqual(OTHER_KEYS);
});

test("erases the deleted account's photos and downloads", async () => {
    await eraseDeletedAccounts(options);

    expect(adapters.files.deletePath.mock.calls).toEqual([
        ['documents/signed-out'],
        ['cache/signed-out'],
    ]);
});

test('keeps the data of an account that is only signed out', async () => {
    mockStatusRequest().reply(200, { isDeleted: false });

    await eraseDeletedAccounts(options);

    expect(await adapters.storage.getAllKeys()).toContain(SIGNED_OUT_KEY);
    expect(adapters.files.deletePath).not.toHaveBeenCalled();
});

test('resumes an interrupted erasure', async () => {
    adapters.files.deletePath.mockRejectedValueOnce(new Error('The file is locked'));
    await expect(eraseDeletedAccounts(options)).rejects.toThrow('The file is locked');

    await eraseDeletedAccounts(options);

    expect(adapters.files.deletePath).toHaveBeenLastCalledWith('cache/signed-out');
});

test('an offline phone erases the account when it reconnects', async () => {
    mockStatusRequest().networkError();
    watchDeletedAccounts(options);
    await waitFor(() => expect(mockApi.history.get).toHaveLength(1));
    mockStatusRequest().reply(200, { isDeleted: true });
    const [emitReconnect] = adapters.connectivity.subscribeToReconnect.mock.lastCall;

    emitReconnect();

    await waitFor(async () => expect(await adapters.storage.getAllKeys()).toEqual(OTHER_KEYS));
});
