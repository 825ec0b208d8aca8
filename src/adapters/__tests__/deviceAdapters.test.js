import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import Share from 'react-native-share';
import { connectivity } from '../connectivity';
import { haptics } from '../haptics';
import { links } from '../links';
import { location } from '../location';
import { share } from '../share';

jest.mock('@react-native-community/geolocation', () => ({
    getCurrentPosition: jest.fn(),
    setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('location', () => {
    test('accepts a grant of the approximate location only', async () => {
        requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

        expect(await location.requestPermission()).toBe(true);
    });

    test.each(['denied', 'blocked', 'unavailable'])(
        'has no permission when it is %s',
        async status => {
            checkMultiple.mockResolvedValue({ fine: status, coarse: status });

            expect(await location.hasPermission()).toBe(false);
        },
    );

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
});

describe('share', () => {
    test('shares a text and treats cancellation as success', () => {
        share.shareText('Implant team');

        expect(Share.open).toHaveBeenLastCalledWith({
            message: 'Implant team',
            failOnCancel: false,
        });
    });

    test('shares a file by its URI and type', () => {
        share.shareFile({ uri: 'file:///resume.pdf', type: 'application/pdf' });

        expect(Share.open).toHaveBeenLastCalledWith({
            url: 'file:///resume.pdf',
            type: 'application/pdf',
            failOnCancel: false,
        });
    });
});

describe('links', () => {
    test('dials a number without its separators', () => {
        links.dialNumber('+82 (2) 0123-4567');

        expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+82201234567');
    });

    test.each([
        ['hayani://posts/1', [['hayani://posts/1']]],
        [null, []],
    ])('reports the launch URL %s as the calls %j', async (launchUrl, expectedCalls) => {
        Linking.getInitialURL.mockResolvedValue(launchUrl);
        const listener = jest.fn();

        links.subscribeToUrls(listener);
        await Linking.getInitialURL();

        expect(listener.mock.calls).toEqual(expectedCalls);
    });

    test('reports a URL that opens the running app', () => {
        Linking.getInitialURL.mockResolvedValue(null);
        const listener = jest.fn();
        links.subscribeToUrls(listener);
        const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

        emitUrlEvent({ url: 'hayani://posts/2' });

        expect(listener).toHaveBeenCalledWith('hayani://posts/2');
    });
});

describe('connectivity', () => {
    test.each([
        [true, 1],
        [false, 0],
        [null, 0],
    ])('isConnected=%s prompts %i retries', (isConnected, expectedCallCount) => {
        const listener = jest.fn();
        connectivity.subscribeToReconnect(listener);
        const [emitState] = NetInfo.addEventListener.mock.lastCall;

        emitState({ isConnected });

        expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    });

    test("disables the library's reachability requests", () => {
        const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

        expect(reachabilityShouldRun()).toBe(false);
    });
});

describe('haptics', () => {
    test.each([
        ['playSuccess', 'notificationSuccess'],
        ['playTap', 'impactLight'],
    ])('%s triggers %s', (methodName, expectedType) => {
        haptics[methodName]();

        expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
    });
});
