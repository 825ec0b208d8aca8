// Keeps one secret in the iOS Keychain or the Android Keystore.
import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.hayani.app.session';

export const secureStorage = {
    async readSecret() {
        const credentials = await Keychain.getGenericPassword({ service: SERVICE });
        return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
        const isStored = await Keychain.setGenericPassword('session', secret, {
            service: SERVICE,
            accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
        if (!isStored) {
            throw new Error(`setGenericPassword returned false for service=${SERVICE}`);
        }
    },
    deleteSecret: () => Keychain.resetGenericPassword({ service: SERVICE }),
};
