import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import { createMapAdapter } from '../map';

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: class extends require('react').Component {
        animateToRegion = jest.fn();
        render = () => null;
    },
}));

const { MapView } = createMapAdapter({ googleMapsKey: 'key' });
const viewport = { lat: 37.5, lng: 127, latSpan: 0.1, lngSpan: 0.2 };
const coordinate = { latitude: 37.5, longitude: 127 };
const region = { ...coordinate, latitudeDelta: 0.1, longitudeDelta: 0.2 };

function renderMap(props) {
    render(<MapView viewport={viewport} {...props} />);
    return screen.UNSAFE_getByType(NativeMapView);
}

test('is unavailable without a key', () => {
    expect(createMapAdapter({ googleMapsKey: '' }).isAvailable).toBe(false);
});

test('moves the camera only once the native map is ready', () => {
    const nativeMap = renderMap();
    expect(nativeMap.instance.animateToRegion).not.toHaveBeenCalled();

    fireEvent(nativeMap, 'mapReady');

    expect(nativeMap.instance.animateToRegion).toHaveBeenCalledWith(region, expect.any(Number));
});

test('reports the visible region as a viewport', () => {
    const onViewportChange = jest.fn();

    fireEvent(renderMap({ onViewportChange }), 'regionChangeComplete', region);

    expect(onViewportChange).toHaveBeenCalledWith(viewport);
});

test.each([
    ['press', [[{ lat: 37.5, lng: 127 }]]],
    ['marker-press', []],
])('reports the action %s as the onPress calls %j', (action, expectedCalls) => {
    const onPress = jest.fn();

    fireEvent(renderMap({ onPress }), 'press', { nativeEvent: { action, coordinate } });

    expect(onPress.mock.calls).toEqual(expectedCalls);
});
