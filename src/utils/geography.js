const EARTH_RADIUS_KM = 6371;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two {lat, lng} positions, by the haversine formula. */
export function calculateDistanceKm(from, to) {
    const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
    const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
    const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + lngScale * lngTerm));
}

/** Rounds to about 100 m. A more precise position never leaves the device. */
export function roundPosition({ lat, lng }) {
    return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Returns the map viewport that contains the circle of radiusKm around a position. */
export function buildViewport({ lat, lng }, radiusKm) {
    const latSpan = (2 * radiusKm) / convertToRadians(EARTH_RADIUS_KM);
    return { lat, lng, latSpan, lngSpan: latSpan / Math.cos(convertToRadians(lat)) };
}
