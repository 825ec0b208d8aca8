import { isKakaoTalkLoginAvailable, login, me } from '@react-native-kakao/user';
import { createKakaoAdapter } from '../kakao';

jest.mock('@react-native-kakao/core', () => ({ initializeKakaoSDK: jest.fn() }));
jest.mock('@react-native-kakao/user', () => ({
    isKakaoTalkLoginAvailable: jest.fn(),
    login: jest.fn(),
    me: jest.fn(),
}));

const nonce = 'nonce-1';
const signIn = () => createKakaoAdapter({ nativeAppKey: 'key' }).signIn({ nonce });

beforeEach(() => {
    login.mockReset().mockResolvedValue({ idToken: 'id-token', accessToken: 'access-token' });
    me.mockReset().mockResolvedValue({ id: 1 });
    isKakaoTalkLoginAvailable.mockResolvedValue(true);
});

test('returns the ID token and requests no scopes', async () => {
    expect(await signIn()).toEqual({ idToken: 'id-token', nonce });
    expect(login.mock.calls).toEqual([[{ nonce }]]);
});

test('requests the profile without waiting for it', async () => {
    me.mockReturnValue(new Promise(() => {}));

    await signIn();

    expect(me).toHaveBeenCalledTimes(1);
});

test.each(['Cancelled', 'AccessDenied'])('treats code=%s as a final cancellation', async code => {
    login.mockRejectedValue({ code });

    expect(await signIn()).toBeNull();
    expect(login).toHaveBeenCalledTimes(1);
});

test('falls back to account login when KakaoTalk fails', async () => {
    login.mockRejectedValueOnce({ code: 'Unknown' });

    expect(await signIn()).toEqual({ idToken: 'id-token', nonce });
    expect(login).toHaveBeenLastCalledWith({ nonce, useKakaoAccountLogin: true });
});

test.each([
    [true, 2],
    [false, 1],
])('with KakaoTalk installed=%s, fails after %i calls', async (isInstalled, expectedCallCount) => {
    isKakaoTalkLoginAvailable.mockResolvedValue(isInstalled);
    login.mockRejectedValue({ code: 'Misconfigured' });

    await expect(signIn()).rejects.toEqual({ code: 'Misconfigured' });
    expect(login).toHaveBeenCalledTimes(expectedCallCount);
});

test('fails when OpenID Connect is disabled in the console', async () => {
    login.mockResolvedValue({ accessToken: 'access-token' });

    await expect(signIn()).rejects.toThrow('no idToken');
});
