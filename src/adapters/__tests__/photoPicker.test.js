import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 10 };

test('returns at most limit photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET] });

    expect(await photoPicker.pickPhotos({ source: 'library', limit: 1 })).toEqual({
        status: 'picked',
        photos: [{ uri: ASSET.uri, name: 'a.jpg', type: 'image/jpg' }],
    });
});

test('asks for resized photos in a compatible format', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await photoPicker.pickPhotos({ source: 'library', limit: 3 });

    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
        assetRepresentationMode: 'compatible',
        maxWidth: 1600,
        maxHeight: 1600,
        selectionLimit: 3,
    });
});

test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
])('maps %j to status=%s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await photoPicker.pickPhotos({ source: 'camera', limit: 1 })).toEqual({
        status,
        photos: [],
    });
});

test('only iOS needs the camera permission', async () => {
    request.mockResolvedValue('blocked');
    launchCamera.mockResolvedValue({ assets: [ASSET] });

    const { status } = await photoPicker.pickPhotos({ source: 'camera', limit: 1 });

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
});
