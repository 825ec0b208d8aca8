import { useImageUri } from '../../hooks/useMediaUri';
import { useServices } from '../../hooks/useServices';

/** Returns {uri, error} for an entry's photo, whether or not it has been uploaded. */
export function usePhotoUri(photoKey, size = 'original') {
    return useImageUri(useServices().journal.photos, photoKey, size);
}
