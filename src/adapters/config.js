// Build settings from the .env file in the project root.
import { Platform } from 'react-native';
import Config from 'react-native-config';

export function createConfig() {
    const isIos = Platform.OS === 'ios';
    return {
        apiUrl: Config.API_URL,
        deviceName: isIos ? `iPhone (iOS ${Platform.Version})` : Platform.constants.Model,
        googleMapsKey: isIos ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY,
    };
}
