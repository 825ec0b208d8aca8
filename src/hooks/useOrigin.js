import { useMemo } from 'react';
import { useCurrentUser } from './useCurrentUser';
import { useRegions } from './useRegions';

/** Returns the position that distances start from: the saved location, or else the region's centre. */
export function useOrigin() {
    const { lat, lng, region } = useCurrentUser();
    const regionCentre = useRegions().regions[region];
    return useMemo(
        () => ({
            lat: lat ?? regionCentre.lat,
            lng: lng ?? regionCentre.lng,
            isRegionCentre: lat === null,
        }),
        [lat, lng, regionCentre],
    );
}
