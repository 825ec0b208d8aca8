import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRegions } from '../../../hooks/useRegions';
import { useRequestPosition } from '../../../hooks/useRequestPosition';
import { roundPosition } from '../../../utils/geography';

/**
 * Returns the map's centre: the device's position if the user has consented and permitted it, and
 * the centre of the profile region otherwise. Call locateDevice only if hasLocationConsent.
 */
export function useMapCentre() {
    const { location } = useAdapters();
    const user = useCurrentUser();
    const region = useRegions().regions[user.region];
    const requestPosition = useRequestPosition();
    const [devicePosition, setDevicePosition] = useState(null);
    const hasLocationConsent = user.lat !== null;

    useEffect(() => {
        async function locateWithoutPrompt() {
            const position = (await location.hasPermission()) && (await location.getPosition());
            setDevicePosition(position ? roundPosition(position) : null);
        }
        if (hasLocationConsent) {
            locateWithoutPrompt();
        } else {
            setDevicePosition(null);
        }
    }, [hasLocationConsent, location]);

    const centre = useMemo(() => {
        const { lat, lng } = devicePosition ?? region;
        return { lat, lng, isRegionCentre: devicePosition === null };
    }, [devicePosition, region]);

    return {
        centre,
        hasLocationConsent,
        locateDevice: async () => setDevicePosition(await requestPosition()),
    };
}
