import { createTestAdapters, mockApi } from '../../__tests__/support/testAdapters';
import { createHttpService } from '../http.service';
import { createSessionService } from '../session.service';

const INITIAL_CREDENTIALS = { userId: 'user-1', token: 'expired', refreshToken: 'refresh-1' };
const REFRESH_RESPONSE = { user: { id: 'user-1' }, token: 'valid', refreshToken: 'refresh-2' };

let secureStorage, session, fetchResume;

const readStoredCredentials = async () => JSON.parse(await secureStorage.readSecret());

beforeEach(async () => {
    const adapters = createTestAdapters({ credentials: INITIAL_CREDENTIALS });
    secureStorage = adapters.secureStorage;
    session = createSessionService(adapters);
    await session.restore();
    const http = createHttpService({ adapters, session, userId: 'user-1' });
    fetchResume = () => http.sendRequest({ url: '/resume' });
    mockApi.onPost('/auth/refresh').reply(200, REFRESH_RESPONSE);
    mockApi
        .onGet('/resume')
        .reply(({ headers }) =>
            headers.Authorization === 'Bearer valid'
                ? [200, 'resume']
                : [401, { code: 'unauthenticated' }],
        );
});

test('concurrent 401 responses share one refresh', async () => {
    expect(await Promise.all([fetchResume(), fetchResume()])).toEqual(['resume', 'resume']);
    expect(mockApi.history.post).toHaveLength(1);
});

test('rotated tokens are written to secure storage', async () => {
    await fetchResume();

    expect(await readStoredCredentials()).toMatchObject({
        token: 'valid',
        refreshToken: 'refresh-2',
    });
});

test.each([
    ['a lost response', handler => handler.networkError()],
    ['a server outage', handler => handler.reply(503)],
])('the session survives %s during refresh', async (_, failRefresh) => {
    failRefresh(mockApi.onPost('/auth/refresh'));
    await expect(fetchResume()).rejects.toThrow();
    mockApi.onPost('/auth/refresh').reply(200, REFRESH_RESPONSE);

    expect(await fetchResume()).toBe('resume');
});

test('a failed write keeps the previous refresh token in use', async () => {
    jest.spyOn(secureStorage, 'writeSecret').mockRejectedValueOnce(new Error('Keystore is locked'));
    await expect(fetchResume()).rejects.toThrow('Keystore is locked');

    await fetchResume();

    expect(JSON.parse(mockApi.history.post[1].data)).toEqual({ refreshToken: 'refresh-1' });
});

test('a refused refresh ends the session', async () => {
    mockApi.onPost('/auth/refresh').reply(401, { code: 'unauthenticated' });

    await expect(fetchResume()).rejects.toMatchObject({ status: 401 });

    expect(session.getUserId()).toBeNull();
    expect(await readStoredCredentials()).toBeNull();
});

test("a provider's 401 starts no refresh", async () => {
    mockApi.onGet('/resume').reply(401, { code: 'invalid_provider_token' });

    await expect(fetchResume()).rejects.toMatchObject({ code: 'invalid_provider_token' });
    expect(mockApi.history.post).toHaveLength(0);
});

test('a refresh response that arrives after sign-out is not stored', async () => {
    mockApi.onPost('/auth/refresh').reply(() => session.end().then(() => [200, REFRESH_RESPONSE]));

    await expect(fetchResume()).rejects.toMatchObject({ code: 'session_ended' });
    expect(await readStoredCredentials()).toBeNull();
});

test('a sign-out while rotated tokens are being written is final', async () => {
    jest.spyOn(secureStorage, 'writeSecret').mockImplementation(session.end);

    await expect(fetchResume()).rejects.toMatchObject({ code: 'session_ended' });
});

test("one account's client never sends the next account's token", async () => {
    await session.start({ ...REFRESH_RESPONSE, user: { id: 'user-2' } });

    await expect(fetchResume()).rejects.toMatchObject({ code: 'session_ended' });
    expect(mockApi.history.get).toHaveLength(0);
});
