import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

// Android users can grant the approximate location only, which is sufficient.
const LOCATION_PERMISSIONS = Platform.select({
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    android: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
});
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 10000, maximumAge: 60000 };

function isAnyGranted(statuses) {
    return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const location = {
    hasPermission: async () => isAnyGranted(await checkMultiple(LOCATION_PERMISSIONS)),
    requestPermission: async () => isAnyGranted(await requestMultiple(LOCATION_PERMISSIONS)),
    /** Resolves to {lat, lng}, or to null if the device has no position. */
    getPosition: () =>
        new Promise(resolve => {
            Geolocation.setRNConfiguration({ skipPermissionRequests: true });
            Geolocation.getCurrentPosition(
                ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
                () => resolve(null),
                POSITION_OPTIONS,
            );
        }),
};
