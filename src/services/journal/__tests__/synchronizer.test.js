import { buildEntry, buildEntryHistory } from '../../../__tests__/support/journalData';
import { startJournalDevice } from '../../../__tests__/support/journalDevice';
import { createJournalServer } from '../../../__tests__/support/journalServer';
import { createMemoryStorage } from '../../../__tests__/support/memoryStorage';
import { ApiError } from '../../apiError';

let server;
let storage;
let device;

const createEntry = text => device.journal.createRecord(buildEntry({ text }));
const editEntry = text => device.journal.updateRecord('record-0', entry => ({ ...entry, text }));
const listSentTexts = () => server.mutations.map(mutation => mutation.content.text);

/** Runs action after the server has handled the next request and before its response arrives. */
function interruptNextRequest(action) {
    server.http.sendRequest.mockImplementationOnce(async ({ data }) => {
        const response = server.handleSync(data);
        await action();
        return response;
    });
}

beforeEach(async () => {
    server = createJournalServer([buildEntry({ text: 'original' })]);
    storage = createMemoryStorage();
    device = await startJournalDevice({ http: server.http, storage });
    await device.journal.syncRecords();
});

test('sends only the change, with the stored revision', async () => {
    await createEntry('new');
    await device.restart();
    server.http.sendRequest.mockClear();

    await device.journal.syncRecords();

    expect(server.http.sendRequest.mock.calls).toMatchObject([
        [{ data: { sinceRevision: 1, mutations: [{ content: { text: 'new' } }] } }],
    ]);
});

test('repeats the same mutation after a lost response', async () => {
    await createEntry('new');
    interruptNextRequest(() => Promise.reject(new ApiError({ code: 'offline' })));
    await expect(device.journal.syncRecords()).rejects.toThrow();

    await device.journal.syncRecords();

    expect(server.mutations[1]).toEqual(server.mutations[0]);
});

test('an acknowledgement does not clear an edit made during the upload', async () => {
    await editEntry('first');
    interruptNextRequest(() => editEntry('second'));

    await device.journal.syncRecords();

    expect(listSentTexts()).toEqual(['first', 'second']);
    expect(device.listTexts()).toEqual(['second']);
});

test('a rejected record stays on the device and does not block the next', async () => {
    server.rejectedTexts.push('invalid');
    await editEntry('invalid');
    await createEntry('valid');

    await device.journal.syncRecords();
    await device.restart();

    expect(device.listRecords().filter(record => record.mutationId)).toMatchObject([
        { content: { text: 'invalid' }, errorCode: 'validation_failed' },
    ]);
});

test("a correction of a rejected edit starts from the server's content", async () => {
    server.rejectedTexts.push('invalid');
    await editEntry('invalid');
    await editEntry('corrected');

    await device.journal.syncRecords();

    expect(server.mutations.at(-1)).toMatchObject({
        base: { text: 'original' },
        content: { text: 'corrected' },
    });
    expect(device.getState().pendingCount).toBe(0);
});

test('a long outbox is sent in batches of 200', async () => {
    await Promise.all(buildEntryHistory(250).map(device.journal.createRecord));
    server.http.sendRequest.mockClear();

    await device.journal.syncRecords();

    expect(server.http.sendRequest.mock.calls.map(([{ data }]) => data.mutations.length)).toEqual([
        200, 50,
    ]);
});

test('no request exceeds the body limit of 1 MB', async () => {
    await Promise.all(Array.from({ length: 200 }, () => createEntry('한'.repeat(4000))));

    await device.journal.syncRecords();

    const byteCounts = server.http.sendRequest.mock.calls.map(([{ data }]) =>
        Buffer.byteLength(JSON.stringify(data)),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1000000);
});

test('a 401 response keeps the outbox', async () => {
    await createEntry('new');
    server.http.sendRequest.mockRejectedValueOnce(
        new ApiError({ status: 401, code: 'session_ended' }),
    );
    await expect(device.journal.syncRecords()).rejects.toThrow();

    await device.restart();
    await device.journal.syncRecords();

    expect(listSentTexts()).toEqual(['new']);
});

test('another account on the device neither sees nor uploads pending entries', async () => {
    await createEntry('private');
    const otherServer = createJournalServer();
    const otherAccount = await startJournalDevice({
        http: otherServer.http,
        storage,
        userId: 'other',
    });

    await otherAccount.journal.syncRecords();

    expect(otherAccount.listRecords()).toEqual([]);
    expect(otherServer.mutations).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
    await createEntry('new');
    interruptNextRequest(device.signOut);

    await device.journal.syncRecords();

    expect(device.getState().pendingCount).toBe(1);
});
