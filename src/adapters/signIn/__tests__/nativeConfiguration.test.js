// A missing entry in these files shows only on a device, usually as a sign-in that never returns.
import { readFileSync } from 'node:fs';
import packageJson from '../../../../package.json';
import { NAVER_URL_SCHEME } from '../naver';

jest.mock('@react-native-seoul/naver-login', () => ({}));

const NAVER_VERSION = packageJson.dependencies['@react-native-seoul/naver-login'];

const EXPECTED_ENTRIES_BY_PATH = {
    'ios/Hayani/Info.plist': [
        '<string>kakao$(KAKAO_NATIVE_APP_KEY)</string>',
        `<string>${NAVER_URL_SCHEME}</string>`,
        '<string>$(GOOGLE_IOS_URL_SCHEME)</string>',
        '<string>kakaokompassauth</string>',
        '<string>naversearchapp</string>',
        '<string>naversearchthirdlogin</string>',
    ],
    'ios/Hayani/AppDelegate.swift': ['forBundleRoot: "dev/index"'],
    'ios/Hayani/SceneDelegate.swift': [
        'RNCKakaoUserUtil.handleOpen(url)',
        `url.scheme == "${NAVER_URL_SCHEME}"`,
        'GIDSignIn.sharedInstance.handle(url)',
    ],
    'ios/Hayani/Hayani.entitlements': ['com.apple.developer.applesignin'],
    'ios/Hayani.xcodeproj/project.pbxproj': ['CODE_SIGN_ENTITLEMENTS = Hayani/Hayani.entitlements'],
    'android/app/build.gradle': ['dotenv.gradle', '"kakaoNativeAppKey"', 'com.kakao.sdk'],
    'android/app/proguard-rules.pro': ['com.kakao.sdk.**.model.*', 'com.navercorp.nid.**'],
    'android/app/src/main/AndroidManifest.xml': [
        'com.kakao.sdk.auth.AuthCodeHandlerActivity',
        'android:scheme="kakao${kakaoNativeAppKey}" android:host="oauth"',
    ],
    'android/app/src/main/java/com/hayani/app/MainApplication.kt': [
        'jsMainModulePath = "dev/index"',
    ],
    [`patches/@react-native-seoul+naver-login+${NAVER_VERSION}.patch`]: [
        'NaverIdLoginSDK.logout()',
    ],
};

test.each(Object.entries(EXPECTED_ENTRIES_BY_PATH))('%s configures sign-in', (path, entries) => {
    const content = readFileSync(path, 'utf8');

    expect(entries.filter(entry => !content.includes(entry))).toEqual([]);
});
