import { buildViewport, calculateDistanceKm } from '../geography';

const SEOUL_CITY_HALL = { lat: 37.5665, lng: 126.978 };
const BUSAN_CITY_HALL = { lat: 35.1796, lng: 129.0756 };

test('Seoul and Busan are 325 km apart', () => {
    expect(calculateDistanceKm(SEOUL_CITY_HALL, BUSAN_CITY_HALL)).toBeCloseTo(325, 0);
});

test("a viewport's east edge is one radius from its centre", () => {
    const { lat, lng, lngSpan } = buildViewport(SEOUL_CITY_HALL, 3);

    expect(calculateDistanceKm(SEOUL_CITY_HALL, { lat, lng: lng + lngSpan / 2 })).toBeCloseTo(3);
});
