import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { documentPicker } from '../documentPicker';
import { files } from '../files';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    types: {},
}));
jest.mock('../files', () => ({ files: { deletePath: jest.fn() } }));

const { pickedUri, cacheUri, documentType } = Platform.select({
    android: {
        pickedUri: 'content://com.google.android.apps.docs.storage/document/acc%3D1',
        cacheUri: 'file:///data/user/0/com.hayani.app/cache',
        documentType: 'application/*',
    },
    ios: {
        pickedUri: 'file:///private/var/tmp/Inbox/%EC%9D%B4%EB%A0%A5%EC%84%9C.pdf',
        cacheUri: 'file:///var/mobile/Containers/Data/Application/A1/Library/Caches',
        documentType: 'public.data',
    },
});
const localUri = `${cacheUri}/5F1C/copy`;

beforeEach(() => {
    pick.mockResolvedValue([{ uri: pickedUri, name: '이력서.pdf', type: 'application/pdf' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', sourceUri: pickedUri, localUri }]);
});

test('returns the local copy with the original name', async () => {
    expect(await documentPicker.pickDocument('resume')).toEqual({
        uri: localUri,
        name: '이력서.pdf',
        type: 'application/pdf',
    });
});

test('lets the user pick any document as a résumé', async () => {
    await documentPicker.pickDocument('resume');

    expect(pick).toHaveBeenLastCalledWith({ type: [documentType] });
});

test('copies the file under an ASCII name', async () => {
    await documentPicker.pickDocument('resume');

    expect(keepLocalCopy.mock.lastCall[0].files).toEqual([
        { uri: pickedUri, fileName: expect.stringMatching(/^[\w-]+$/) },
    ]);
});

test('supplies the name and type that a multipart upload requires', async () => {
    pick.mockResolvedValue([{ uri: pickedUri, name: null, type: null, size: null }]);

    expect(await documentPicker.pickDocument('table')).toMatchObject({
        name: 'document',
        type: 'application/octet-stream',
    });
});

test('returns null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument('resume')).toBeNull();
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([
        { status: 'error', sourceUri: pickedUri, copyError: 'ENOSPC' },
    ]);

    await expect(documentPicker.pickDocument('resume')).rejects.toMatchObject({
        code: 'file_unavailable',
    });
});

test("deletes the copy's own directory", async () => {
    await documentPicker.deleteCopy({ uri: localUri });

    expect(files.deletePath).toHaveBeenCalledWith('cache/5F1C');
});
