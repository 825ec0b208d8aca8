import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';
import { DateTimePicker } from '../DateTimePicker';
import { createMapAdapter } from '../map';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: class extends require('react').Component {
        animateToRegion = jest.fn();
        render = () => null;
    },
}));

afterEach(() => jest.clearAllMocks());

describe('DateTimePicker', () => {
    const { OS: defaultPlatform } = Platform;
    const buildPicker = props => (
        <DateTimePicker
            mode="date"
            value="2027-03-14"
            onChange={jest.fn()}
            onClose={jest.fn()}
            {...props}
        />
    );

    function renderPicker(platform, props) {
        Platform.OS = platform;
        render(buildPicker(props));
        const nativePicker = platform === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
        return nativePicker.mock.lastCall[0];
    }

    afterEach(() => {
        Platform.OS = defaultPlatform;
    });

    test.each(['ios', 'android'])('starts on the local calendar date on %s', platform => {
        expect(renderPicker(platform).value).toEqual(new Date(2027, 2, 14));
    });

    test.each(['ios', 'android'])('reports a time as HH:mm on %s', platform => {
        const onChange = jest.fn();
        const { onValueChange } = renderPicker(platform, {
            mode: 'time',
            value: '09:00',
            onChange,
        });

        onValueChange({}, new Date(2000, 0, 1, 18, 30));

        expect(onChange).toHaveBeenCalledWith('18:30');
    });

    test.each([
        ['ios', 0],
        ['android', 1],
    ])('a selection on %s calls onClose %i times', (platform, expectedCallCount) => {
        const onClose = jest.fn();

        renderPicker(platform, { onClose }).onValueChange({}, new Date(2027, 2, 15));

        expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
    });

    test('does not reopen the Android dialog when its parent renders', () => {
        renderPicker('android');

        screen.rerender(buildPicker());

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
});

describe('map', () => {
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
});
