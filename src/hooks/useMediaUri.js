import { useEffect, useState } from 'react';
import { CONNECTED_EVENT } from '../services/realtime.service';
import { useServices } from './useServices';

/** Returns {uri, error} from imageSource.getImageUri(mediaKey, size), and retries on reconnect. */
export function useImageUri(imageSource, mediaKey, size) {
    const { realtime } = useServices();
    const [result, setResult] = useState({});

    useEffect(() => {
        if (!mediaKey) {
            return undefined;
        }
        let isCurrent = true;
        const loadImage = () =>
            imageSource.getImageUri(mediaKey, size).then(
                uri => isCurrent && setResult({ mediaKey, uri }),
                error => isCurrent && setResult({ mediaKey, error }),
            );
        loadImage();
        const unsubscribe = realtime.subscribe(CONNECTED_EVENT, loadImage);
        return () => {
            isCurrent = false;
            unsubscribe();
        };
    }, [imageSource, mediaKey, realtime, size]);

    // A recycled list row must not show the previous key's image.
    return result.mediaKey === mediaKey ? result : {};
}

/** Returns {uri, error} for an uploaded image, which downloads once. */
export function useMediaUri(mediaKey, size = 'original') {
    return useImageUri(useServices().media, mediaKey, size);
}
