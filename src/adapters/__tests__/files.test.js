import BlobUtil from 'react-native-blob-util';
import { files } from '../files';

jest.mock('react-native-blob-util', () => ({
    config: jest.fn(),
    fs: {
        dirs: { DocumentDir: '/app data/Documents', CacheDir: '/caches' },
        ...Object.fromEntries(
            ['cp', 'exists', 'isDir', 'mkdir', 'mv', 'stat', 'unlink'].map(name => [
                name,
                jest.fn(),
            ]),
        ),
    },
}));

const { fs } = BlobUtil;
const DOWNLOAD = { url: 'http://api.test/media/a', headers: {}, path: 'cache/user/a.jpg' };

function respondWithStatus(status) {
    BlobUtil.config.mockReturnValue({ fetch: async () => ({ info: () => ({ status }) }) });
}

beforeEach(() => jest.resetAllMocks());

test('resolves a path to an encoded URI in the current container', async () => {
    fs.exists.mockResolvedValue(true);

    expect(await files.findFileUri('documents/a.jpg')).toBe('file:///app%20data/Documents/a.jpg');
});

test('a missing file has no URI', async () => {
    fs.exists.mockResolvedValue(false);

    expect(await files.findFileUri('documents/a.jpg')).toBeNull();
});

test('converts a size that the library reports as a string', async () => {
    fs.stat.mockResolvedValue({ size: '2048' });

    expect(await files.getFileSize('file:///tmp/a.jpg')).toBe(2048);
});

test('copies from a decoded path, although mkdir rejects for an existing directory', async () => {
    fs.mkdir.mockRejectedValue(new Error('EEXIST'));
    fs.isDir.mockResolvedValue(true);

    await files.copyFile(`file:///tmp/${encodeURIComponent('사진 #1.jpg')}`, 'documents/a.jpg');

    expect(fs.cp).toHaveBeenCalledWith('/tmp/사진 #1.jpg', '/app data/Documents/a.jpg');
});

test('moves a complete download to its path', async () => {
    respondWithStatus(200);

    await files.downloadFile(DOWNLOAD);

    expect(fs.mv).toHaveBeenCalledWith('/caches/user/a.jpg.part', '/caches/user/a.jpg');
});

test('does not keep the body of an error response', async () => {
    respondWithStatus(404);

    expect(await files.downloadFile(DOWNLOAD)).toBe(404);
    expect(fs.mv).not.toHaveBeenCalled();
});
