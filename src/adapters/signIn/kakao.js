import { initializeKakaoSDK } from '@react-native-kakao/core';
import { isKakaoTalkLoginAvailable, login, logout, me } from '@react-native-kakao/user';
import { logError } from '../../utils/logger';
import { requireTokens } from './requireTokens';

const CANCELLATION_CODES = ['Cancelled', 'AccessDenied'];

const isCancellation = error => CANCELLATION_CODES.includes(error.code);

// Login through KakaoTalk fails while that app is installed but signed out.
async function loginWithAccountFallback(nonce) {
    try {
        return await login({ nonce });
    } catch (error) {
        if (isCancellation(error) || !(await isKakaoTalkLoginAvailable())) {
            throw error;
        }
        return login({ nonce, useKakaoAccountLogin: true });
    }
}

export function createKakaoAdapter({ nativeAppKey }) {
    initializeKakaoSDK(nativeAppKey);
    return {
        async signIn({ nonce }) {
            try {
                const { idToken } = await loginWithAccountFallback(nonce);
                // Kakao can unlink a user whose profile is not requested within 24 hours.
                me().catch(error => logError('Requesting the Kakao profile failed', error));
                return requireTokens({ idToken, nonce });
            } catch (error) {
                if (isCancellation(error)) {
                    return null;
                }
                throw error;
            }
        },
        signOut: logout,
    };
}
