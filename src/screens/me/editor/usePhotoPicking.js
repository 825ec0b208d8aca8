import { useState } from 'react';
import { Image } from 'react-native';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { InvalidPhotoError } from '../../../services/journal/photos';
import { showErrorToast } from '../../../services/toast.service';

function verifyDecodable(uri) {
    return new Promise((resolve, reject) =>
        Image.getSize(uri, resolve, () => reject(new InvalidPhotoError('unreadable_image'))),
    );
}

/** pickPhotos(source) passes each usable photo's key to onAdd and shows why any other is not. */
export function usePhotoPicking({ limit, onAdd }) {
    const { photoPicker } = useAdapters();
    const { journal } = useServices();
    const [isDenied, setIsDenied] = useState(false);

    const [pickPhotos, isPicking] = useAsyncAction(async source => {
        const { status, photos } = await photoPicker.pickPhotos({ source, limit });
        if (status === 'denied') {
            setIsDenied(true);
        } else if (status === 'failed') {
            showErrorToast({ code: 'photo_picker_failed' });
        }
        for (const { uri } of photos) {
            try {
                await verifyDecodable(uri);
                onAdd(await journal.photos.importPhoto(uri));
            } catch (error) {
                showErrorToast(error);
            }
        }
    });

    return { pickPhotos, isPicking, isDenied, dismissDenial: () => setIsDenied(false) };
}
