import { useTranslation } from 'react-i18next';
import { useRegions } from '../../hooks/useRegions';
import { calculateDistanceKm } from '../../utils/geography';
import { formatDistance } from '../../utils/postingFormatting';

/** Describes position relative to the centre of regionCode, so it can be checked without a map. */
export function usePinDescription(position, regionCode) {
    const { t } = useTranslation('recruiter');
    const { regions, getRegionName } = useRegions();
    if (!position) {
        return null;
    }
    const distanceKm = calculateDistanceKm(regions[regionCode], position);
    return t(distanceKm === 0 ? 'pin.atCentre' : 'pin.fromCentre', {
        region: getRegionName(regionCode),
        distance: formatDistance(distanceKm),
    });
}
