import { waitFor } from '@testing-library/react-native';
import { createTestAdapters, mockApi } from '../../__tests__/support/testAdapters';
import { selectStoredValue, setStoredValue } from '../../store/storedValuesSlice';
import { createAccountServices } from '../account.service';
import { generatedApi } from '../generated/endpoints';
import { createSessionService } from '../session.service';

let adapters;
let session;
let services;

async function switchAccount(userId) {
    services?.dispose();
    await session.start({
        user: { id: userId },
        token: `token-${userId}`,
        refreshToken: 'refresh',
    });
    services = createAccountServices({ adapters, session, userId });
    await waitFor(() => expect(services.persistor.getState().bootstrapped).toBe(true));
    return services;
}

beforeEach(() => {
    adapters = createTestAdapters();
    session = createSessionService(adapters);
    services = null;
});

afterEach(() => services.dispose());

test('a stored value is visible only to the account that stored it', async () => {
    (await switchAccount('a')).store.dispatch(setStoredValue({ key: 'draft', value: 'text' }));

    const stateOfB = (await switchAccount('b')).store.getState();
    const stateOfA = (await switchAccount('a')).store.getState();

    expect([stateOfB, stateOfA].map(state => selectStoredValue(state, 'draft'))).toEqual([
        undefined,
        'text',
    ]);
});

test("a previous account's client sends no request with the next account's token", async () => {
    const { http } = await switchAccount('a');
    await switchAccount('b');

    await expect(http.sendRequest({ method: 'PUT', url: '/resume' })).rejects.toMatchObject({
        code: 'session_ended',
    });
    expect(mockApi.history.put).toHaveLength(0);
});

test("applicants' data is not written to the disk cache", async () => {
    mockApi.onGet().reply(200, { name: 'Han Seoyun' });
    const { store } = await switchAccount('a');
    const listStoredKeys = async () => (await adapters.storage.getAllKeys()).join();

    await store.dispatch(generatedApi.endpoints.getApplicant.initiate({ applicationId: '1' }));
    await store.dispatch(generatedApi.endpoints.getResume.initiate());

    await waitFor(async () => expect(await listStoredKeys()).toContain('getResume'));
    expect(await listStoredKeys()).not.toContain('getApplicant');
});
