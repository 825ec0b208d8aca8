import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { requireTokens } from './requireTokens';

export function createGoogleAdapter({ webClientId, iosClientId }) {
    GoogleSignin.configure({ webClientId, iosClientId });
    return {
        async signIn() {
            await GoogleSignin.hasPlayServices();
            // Android would otherwise repeat a cached, possibly expired token.
            await GoogleSignin.signOut();
            const { type, data } = await GoogleSignin.signIn();
            return type === 'cancelled' ? null : requireTokens({ idToken: data.idToken });
        },
        signOut: () => GoogleSignin.signOut(),
        async revokeAccess() {
            const { type } = await GoogleSignin.signInSilently();
            if (type === 'success') {
                await GoogleSignin.revokeAccess();
            }
        },
    };
}
