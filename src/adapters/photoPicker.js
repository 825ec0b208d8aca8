import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const IMAGE_OPTIONS = {
    mediaType: 'photo',
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
    maxWidth: 1920,
    maxHeight: 1920,
    quality: 0.8,
};

export const photoPicker = {
    /**
     * source is 'library' or 'camera'. Resolves to {status, photos}: status is 'picked',
     * 'cancelled', 'denied' or 'failed', and a photo is {uri, name, type}.
     */
    async pickPhotos({ source, limit }) {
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
        const photos = response.assets.map(({ uri, fileName, type }) => ({
            uri,
            name: fileName,
            type,
        }));
        return { status: 'picked', photos };
    },
};
