import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const IMAGE_OPTIONS = {
    mediaType: 'photo',
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
    // The library resizes a PNG but keeps it lossless. At this size most screenshots fit in 2 MB.
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
};

// The library opens a black viewfinder on iOS when access is denied. The system photo pickers and
// Android's camera intent need no permission.
async function isCameraDenied() {
    if (Platform.OS !== 'ios') {
        return false;
    }
    return [RESULTS.BLOCKED, RESULTS.DENIED].includes(await request(PERMISSIONS.IOS.CAMERA));
}

export const photoPicker = {
    /**
     * source is 'library' or 'camera'. Resolves to {status, photos}: status is 'picked',
     * 'cancelled', 'denied' or 'failed', and a photo is {uri, name, type}.
     */
    async pickPhotos({ source, limit }) {
        if (source === 'camera' && (await isCameraDenied())) {
            return { status: 'denied', photos: [] };
        }
        const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
        const response = await launchPicker({ ...IMAGE_OPTIONS, selectionLimit: limit });
        if (response.didCancel) {
            return { status: 'cancelled', photos: [] };
        }
        if (response.errorCode) {
            return {
                status: response.errorCode === 'permission' ? 'denied' : 'failed',
                photos: [],
            };
        }
        // Android's document picker, used where there is no photo picker, ignores selectionLimit.
        const photos = response.assets
            .slice(0, limit)
            .map(({ uri, fileName, type }) => ({ uri, name: fileName, type }));
        return { status: 'picked', photos };
    },
};
