import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useLastMapArea } from '../../../hooks/useLastMapArea';
import { isOfflineError } from '../../../services/apiError';
import { useFindNearbyPostingsQuery } from '../../../services/generated/endpoints';
import { calculateDistanceKm } from '../../../utils/geography';

/** Returns the postings within radiusKm of centre, nearest first, and the query that holds them. */
export function useNearbyPostings(centre, radiusKm) {
    const area = useMemo(
        () => ({ lat: centre.lat, lng: centre.lng, radiusKm }),
        [centre, radiusKm],
    );
    const [lastLoadedArea, setLastLoadedArea] = useLastMapArea();
    const areaQuery = useFindNearbyPostingsQuery(area);
    const hasAreaData = areaQuery.currentData !== undefined;

    useEffect(() => {
        if (hasAreaData) {
            setLastLoadedArea(area);
        }
    }, [area, hasAreaData, setLastLoadedArea]);

    // Offline, an area that was never loaded shows the last one that was.
    const needsLastArea = isOfflineError(areaQuery.error) && !hasAreaData && lastLoadedArea;
    const lastAreaQuery = useFindNearbyPostingsQuery(needsLastArea ? lastLoadedArea : skipToken);
    const query = lastAreaQuery.currentData
        ? { ...lastAreaQuery, refetch: areaQuery.refetch }
        : areaQuery;
    const items = query.currentData?.items;

    const postings = useMemo(
        () =>
            items &&
            [...items].sort(
                (first, second) =>
                    calculateDistanceKm(centre, first) - calculateDistanceKm(centre, second),
            ),
        [centre, items],
    );
    return { query, postings, isTruncated: query.currentData?.isTruncated ?? false };
}
