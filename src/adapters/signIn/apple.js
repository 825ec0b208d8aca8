// Both wrappers hash the nonce before they send it to Apple.
import {
    appleAuth,
    appleAuthAndroid,
    AppleButton,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { requireTokens } from './requireTokens';

const HANGUL_PATTERN = /[가-힣]/;

/** Returns {fullName}, or {} after the first authorization, when Apple omits the name. */
function buildNameField(givenName, familyName) {
    const nameParts = [givenName, familyName].filter(Boolean);
    if (nameParts.length === 0) {
        return {};
    }
    const isKoreanName = nameParts.every(part => HANGUL_PATTERN.test(part));
    return { fullName: isKoreanName ? nameParts.reverse().join('') : nameParts.join(' ') };
}

async function signInOnIos({ nonce }) {
    try {
        const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
            requestedOperation: appleAuth.Operation.LOGIN,
            requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
            nonce,
        });
        return {
            ...requireTokens({ idToken: identityToken, authorizationCode, nonce }),
            ...buildNameField(fullName?.givenName, fullName?.familyName),
        };
    } catch (error) {
        if (error.code === appleAuth.Error.CANCELED) {
            return null;
        }
        throw error;
    }
}

async function signInOnAndroid({ servicesId, redirectUri, nonce }) {
    const scope = appleAuthAndroid.Scope.ALL;
    appleAuthAndroid.configure({ clientId: servicesId, redirectUri, scope, nonce });
    try {
        const { id_token: idToken, code, user } = await appleAuthAndroid.signIn();
        return {
            ...requireTokens({ idToken, authorizationCode: code, nonce }),
            ...buildNameField(user?.name?.firstName, user?.name?.lastName),
        };
    } catch (error) {
        // The code of a cancellation is EUNSPECIFIED; only the message identifies it.
        if (error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
            return null;
        }
        throw error;
    }
}

function NativeButton({ isDark, ...buttonProps }) {
    const buttonStyle = isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK;
    return <AppleButton buttonStyle={buttonStyle} {...buttonProps} />;
}

export function createAppleAdapter(keys) {
    if (Platform.OS === 'ios') {
        return { signIn: signInOnIos, NativeButton };
    }
    return { signIn: ({ nonce }) => signInOnAndroid({ ...keys, nonce }) };
}
