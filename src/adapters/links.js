import { Linking } from 'react-native';

export const links = {
    openUrl: url => Linking.openURL(url),
    dialNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber.replace(/[^+0-9]/g, '')}`),
    openAppSettings: () => Linking.openSettings(),
};
