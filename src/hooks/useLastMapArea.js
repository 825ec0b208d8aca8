import { useStoredValue } from './useStoredValue';

/** Returns [area, setArea] for the {lat, lng, radiusKm} that the map last loaded. */
export function useLastMapArea() {
    return useStoredValue('lastMapArea');
}
