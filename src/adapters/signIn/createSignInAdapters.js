import { GoogleSignin } from '@react-native-google-signin/google-signin';

/** signIn resolves to the body of POST /auth/{provider}, or to null on cancellation. */
export function createSignInAdapters(config) {
    return {
        google: {
            async signIn() {
                GoogleSignin.configure({
                    webClientId: config.googleWebClientId,
                    iosClientId: config.googleIosClientId,
                });
                await GoogleSignin.hasPlayServices();
                // Android would otherwise repeat a cached, possibly expired token.
                await GoogleSignin.signOut();
                const { type, data } = await GoogleSignin.signIn();
                return type === 'cancelled' ? null : { idToken: data.idToken };
            },
        },
    };
}
