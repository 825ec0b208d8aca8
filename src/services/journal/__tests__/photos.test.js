import { buildEntry } from '../../../__tests__/support/journalData';
import { startJournalDevice } from '../../../__tests__/support/journalDevice';
import { createJournalServer } from '../../../__tests__/support/journalServer';
import { ApiError } from '../../apiError';

let server;
let device;
let uploadedNames;
let errorsByName;

const cacheImage = jest.fn(async () => {});

async function uploadMedia({ uri }) {
    const name = device.files.readContent(uri);
    if (errorsByName[name]) {
        throw errorsByName[name];
    }
    uploadedNames.push(name);
    return `key-${name}`;
}

async function createEntryWithPhotos(...names) {
    const photoKeys = await Promise.all(names.map(device.journal.photos.importPhoto));
    await device.journal.createRecord(buildEntry({ photoKeys }));
}

const listSentPhotoKeys = () => server.mutations.map(mutation => mutation.content.photoKeys);

beforeEach(async () => {
    uploadedNames = [];
    errorsByName = {};
    server = createJournalServer();
    device = await startJournalDevice({ http: server.http, media: { uploadMedia, cacheImage } });
});

test('uploads a photo after the documents directory has moved', async () => {
    await createEntryWithPhotos('a');
    device.files.rootUri = 'file:///updated-container/';
    await device.restart();

    await device.journal.syncRecords();

    expect(listSentPhotoKeys()).toEqual([['key-a']]);
});

test('does not upload the first photo again after the second fails', async () => {
    await createEntryWithPhotos('a', 'b', 'c', 'd');
    errorsByName = { b: new ApiError({ code: 'offline' }) };
    await expect(device.journal.syncRecords()).rejects.toThrow();
    errorsByName = {};

    await device.restart();
    await device.journal.syncRecords();

    expect(uploadedNames).toEqual(['a', 'b', 'c', 'd']);
});

test('keeps only the photos of unacknowledged entries', async () => {
    await createEntryWithPhotos('uploaded', 'failing');
    await createEntryWithPhotos('acknowledged');
    errorsByName = { failing: new ApiError({ status: 500, code: 'internal_error' }) };

    await expect(device.journal.syncRecords()).rejects.toThrow();

    expect([...device.files.contentsByPath.values()]).toEqual(['uploaded', 'failing']);
});

test('a photo that the server cannot decode rejects only its own entry', async () => {
    await createEntryWithPhotos('heic');
    await createEntryWithPhotos('jpeg');
    errorsByName = { heic: new ApiError({ status: 422, code: 'unreadable_image' }) };

    await device.journal.syncRecords();

    expect(listSentPhotoKeys()).toEqual([['key-jpeg']]);
    expect(device.listRecords().map(record => record.errorCode)).toContain('unreadable_image');
});

test('an editor opened before the upload still saves the photo', async () => {
    await createEntryWithPhotos('a');
    const [openedEntry] = device.listRecords();
    await device.journal.syncRecords();

    await device.journal.saveRecord(openedEntry, { ...openedEntry.content, text: 'edited' });
    await device.journal.syncRecords();

    expect(listSentPhotoKeys()).toEqual([['key-a'], ['key-a']]);
});

test('refuses to import a photo above 2 MB', async () => {
    device.files.getFileSize = async () => 2097153;

    await expect(device.journal.photos.importPhoto('large')).rejects.toMatchObject({
        code: 'photo_not_compressible',
    });
});

test('caches an uploaded photo, so that it stays visible offline', async () => {
    await createEntryWithPhotos('cached');

    await device.journal.syncRecords();

    expect(cacheImage).toHaveBeenLastCalledWith('key-cached', expect.stringContaining('/journal/'));
});
