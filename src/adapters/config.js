// Build settings from the .env file in the project root.
import { Platform } from 'react-native';
import Config from 'react-native-config';

function getDeviceName() {
    if (Platform.OS === 'ios') {
        return `${Platform.isPad ? 'iPad' : 'iPhone'} (iOS ${Platform.Version})`;
    }
    return `${Platform.constants.Model} (Android ${Platform.constants.Release})`;
}

/** Returns keys, or null if any of them is empty. */
function selectIfComplete(keys) {
    return Object.values(keys).every(Boolean) ? keys : null;
}

function readSignInKeys() {
    return {
        kakao: selectIfComplete({ nativeAppKey: Config.KAKAO_NATIVE_APP_KEY }),
        naver: selectIfComplete({
            clientId: Config.NAVER_CLIENT_ID,
            clientSecret: Config.NAVER_CLIENT_SECRET,
        }),
        google: selectIfComplete({
            webClientId: Config.GOOGLE_WEB_CLIENT_ID,
            ...Platform.select({ ios: { iosClientId: Config.GOOGLE_IOS_CLIENT_ID } }),
        }),
        apple: selectIfComplete({
            servicesId: Config.APPLE_SERVICES_ID,
            redirectUri: Config.APPLE_REDIRECT_URI,
        }),
    };
}

export function createConfig() {
    const isIos = Platform.OS === 'ios';
    return {
        apiUrl: Config.API_URL,
        deviceName: getDeviceName(),
        googleMapsKey: isIos ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY,
        signInKeys: readSignInKeys(),
    };
}
