import {
    buildEntry,
    buildEntryHistory,
    buildProject,
} from '../../../__tests__/support/journalData';
import { startJournalDevice } from '../../../__tests__/support/journalDevice';
import { createJournalServer } from '../../../__tests__/support/journalServer';
import { createMemoryStorage } from '../../../__tests__/support/memoryStorage';
import { addTouch } from '../../../utils/goals';

jest.mock('../../../utils/logger');

let storage;
let device;

const readStoredValues = async () => storage.getMany(await storage.getAllKeys());

beforeEach(async () => {
    storage = createMemoryStorage();
    device = await startJournalDevice({ storage });
    await device.journal.createRecord(buildEntry({ text: 'stored' }));
});

test('10,000 entries survive a restart, in values far below the 2 MB read limit', async () => {
    const { http } = createJournalServer(buildEntryHistory(9999));
    const syncedDevice = await startJournalDevice({ storage, http });
    await syncedDevice.journal.syncRecords();

    await syncedDevice.restart();

    expect(syncedDevice.listRecords()).toHaveLength(10000);
    expect(Object.values(await readStoredValues()).filter(text => text.length > 1000)).toEqual([]);
});

test('a failed read blocks writes and leaves the stored values unchanged', async () => {
    const expectedValues = await readStoredValues();
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    await device.restart();

    await expect(device.journal.createRecord(buildEntry())).rejects.toMatchObject({
        code: 'storage_failed',
    });
    expect(await readStoredValues()).toEqual(expectedValues);
});

test('a retry after a failed read loads the entries', async () => {
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    await device.restart();

    await device.journal.loadRecords();

    expect(device.listTexts()).toEqual(['stored']);
});

test('a failed write rejects the save and shows no entry', async () => {
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

    await expect(device.journal.createRecord(buildEntry())).rejects.toMatchObject({
        code: 'storage_failed',
    });
    expect(device.listTexts()).toEqual(['stored']);
});

test.each([
    [1, null],
    [2, 'journal_unreadable'],
])('a value with version=%i loads with loadErrorCode=%s', async (version, expectedCode) => {
    const value = { id: 'first', content: buildEntry() };
    await storage.setItem('account/user/journal/records/first', JSON.stringify({ version, value }));

    await device.restart();

    expect(device.getState().status.loadErrorCode).toBe(expectedCode);
});

test('simultaneous updates of one record both take effect', async () => {
    await device.journal.saveRecord({ id: 'project', content: null }, buildProject());
    const dates = ['2027-01-08', '2027-01-09'];

    await Promise.all(
        dates.map(date =>
            device.journal.updateRecord('project', content => addTouch(content, date)),
        ),
    );

    expect(device.getState().partitions.projects.project.content.touches).toEqual(dates);
});
