import { Linking } from 'react-native';

export const links = {
    openUrl: url => Linking.openURL(url),
    dialNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber.replace(/[^+0-9]/g, '')}`),
    openAppSettings: () => Linking.openSettings(),
    /**
     * Calls listener with the URL that launched the app, and with each URL that opens it later.
     * Returns the function that unsubscribes.
     */
    subscribeToUrls(listener) {
        Linking.getInitialURL().then(url => url && listener(url));
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
