import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { location } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
    getCurrentPosition: jest.fn(),
    setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('accepts a grant of the approximate location only', async () => {
    requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

    expect(await location.requestPermission()).toBe(true);
});

test.each(['denied', 'blocked', 'unavailable'])('has no permission when it is %s', async status => {
    checkMultiple.mockResolvedValue({ fine: status, coarse: status });

    expect(await location.hasPermission()).toBe(false);
});

test('resolves to the coordinates of the device', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
        onSuccess({ coords: { latitude: 37.5, longitude: 127 } }),
    );

    expect(await location.getPosition()).toEqual({ lat: 37.5, lng: 127 });
});

test('resolves to null after a timeout', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code: 3 }));

    expect(await location.getPosition()).toBeNull();
});
