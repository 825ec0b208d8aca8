import NaverLogin from '@react-native-seoul/naver-login';
import appConfig from '../../../app.json';
import { requireTokens } from './requireTokens';

// Also declared in Info.plist, SceneDelegate.swift and Naver's console.
export const NAVER_URL_SCHEME = 'hayaninaver';

export function createNaverAdapter({ clientId, clientSecret }) {
    NaverLogin.initialize({
        appName: appConfig.displayName,
        consumerKey: clientId,
        consumerSecret: clientSecret,
        serviceUrlSchemeIOS: NAVER_URL_SCHEME,
    });
    return {
        async signIn() {
            // The SDK would otherwise reuse the previous account without asking.
            await NaverLogin.logout();
            const { isSuccess, successResponse, failureResponse } = await NaverLogin.login();
            if (isSuccess) {
                return requireTokens({ refreshToken: successResponse.refreshToken });
            }
            if (failureResponse.isCancel) {
                return null;
            }
            throw new Error(`NaverLogin.login failed with message=${failureResponse.message}`);
        },
        signOut: () => NaverLogin.logout(),
    };
}
