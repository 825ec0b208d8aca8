import { useEffect, useState } from 'react';
import { CONNECTED_EVENT } from '../services/realtime.service';
import { useServices } from './useServices';

/** Returns {uri, error} for an uploaded image. It downloads once, and retries on reconnect. */
export function useMediaUri(mediaKey, size = 'original') {
    const { media, realtime } = useServices();
    const [result, setResult] = useState({});

    useEffect(() => {
        if (!mediaKey) {
            return undefined;
        }
        let isCurrent = true;
        const loadImage = () =>
            media.getImageUri(mediaKey, size).then(
                uri => isCurrent && setResult({ mediaKey, uri }),
                error => isCurrent && setResult({ mediaKey, error }),
            );
        loadImage();
        const unsubscribe = realtime.subscribe(CONNECTED_EVENT, loadImage);
        return () => {
            isCurrent = false;
            unsubscribe();
        };
    }, [media, mediaKey, realtime, size]);

    // A recycled list row must not show the previous key's image.
    return result.mediaKey === mediaKey ? result : {};
}
