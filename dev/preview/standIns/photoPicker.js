import { controls } from '../../controls';
import { chooseFiles, describeFile } from './fileChooser';

export const photoPicker = {
    async pickPhotos({ limit }) {
        if (controls.getValues().photoPermission === 'denied') {
            return { status: 'denied', photos: [] };
        }
        const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
        const photos = chosenFiles.slice(0, limit).map(describeFile);
        return { status: photos.length > 0 ? 'picked' : 'cancelled', photos };
    },
};
