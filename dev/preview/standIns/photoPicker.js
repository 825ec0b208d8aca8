import { controls } from '../../controls';
import { chooseFiles, describeFile } from './fileChooser';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Behaves like the native picker: a PNG stays a PNG, and an undecodable file is left unchanged. */
async function compressImage(file) {
    const bitmap = await createImageBitmap(file).catch(() => null);
    if (!bitmap) {
        return file;
    }
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
        Math.ceil(bitmap.width * scale),
        Math.ceil(bitmap.height * scale),
    );
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
    const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
    return new File([blob], file.name, { type });
}

export const photoPicker = {
    async pickPhotos({ source, limit }) {
        if (controls.getValues().photoPermission === 'denied') {
            return { status: 'denied', photos: [] };
        }
        const multiple = source === 'library' && limit > 1;
        const chosenFiles = await chooseFiles({ accept: 'image/*', multiple });
        const images = await Promise.all(chosenFiles.slice(0, limit).map(compressImage));
        return {
            status: images.length > 0 ? 'picked' : 'cancelled',
            photos: images.map(describeFile),
        };
    },
};
