import { inspect } from 'node:util';
import axios from 'axios';
import { createTestAdapters, mockApi } from '../../__tests__/support/testAdapters';
import { createRequestSender } from '../http.service';

const sendRequest = createRequestSender(createTestAdapters());
const validationError = { code: 'validation_failed', fields: { nickname: { code: 'missing' } } };

test.each([
    ['a network error', handler => handler.networkError(), { code: 'offline' }],
    ['a timeout', handler => handler.timeout(), { code: 'offline' }],
    ["a proxy's page", handler => handler.reply(502, '<html>'), { status: 502, code: 'unknown' }],
    ['an API error', handler => handler.reply(422, validationError), validationError],
])('converts %s', async (_, arrangeFailure, expectedError) => {
    arrangeFailure(mockApi.onGet('/resume'));

    await expect(sendRequest({ url: '/resume' })).rejects.toMatchObject(expectedError);
});

test('reports an aborted request as cancelled, not offline', async () => {
    const request = { url: '/resume', signal: AbortSignal.abort() };

    await expect(sendRequest(request)).rejects.toMatchObject({ code: 'cancelled' });
});

test('an error holds no token', async () => {
    const request = { url: '/resume', headers: { Authorization: 'Bearer secret-token' } };

    const error = await sendRequest(request).catch(caughtError => caughtError);

    expect(error.status).toBe(404);
    expect(inspect(error, { depth: null })).not.toContain('secret-token');
});

test('repeats the name of an array parameter', async () => {
    mockApi.onGet('/postings').reply(200);

    await sendRequest({ url: '/postings', params: { tags: ['a', 'b'] } });

    expect(axios.getUri(mockApi.history.get[0])).toBe('http://api.test/postings?tags=a&tags=b');
});
