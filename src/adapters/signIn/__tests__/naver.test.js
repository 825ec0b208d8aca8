import NaverLogin from '@react-native-seoul/naver-login';
import { createNaverAdapter } from '../naver';

jest.mock('@react-native-seoul/naver-login', () => ({
    initialize: jest.fn(),
    login: jest.fn(),
    logout: jest.fn(),
}));

function signInWithResponse(response) {
    jest.clearAllMocks();
    NaverLogin.login.mockResolvedValue(response);
    return createNaverAdapter({ clientId: 'id', clientSecret: 'secret' }).signIn();
}

function buildSuccess(refreshToken) {
    return { isSuccess: true, successResponse: { accessToken: 'access-token', refreshToken } };
}

test('returns the refresh token only', async () => {
    expect(await signInWithResponse(buildSuccess('token'))).toEqual({ refreshToken: 'token' });
});

test('initializes, then clears the previous account, then logs in', async () => {
    await signInWithResponse(buildSuccess('token'));

    const getCallIndex = name => NaverLogin[name].mock.invocationCallOrder[0];
    expect(getCallIndex('initialize')).toBeLessThan(getCallIndex('logout'));
    expect(getCallIndex('logout')).toBeLessThan(getCallIndex('login'));
});

test.each([
    { isCancel: true, message: 'CANCELBYUSER' },
    { isCancel: true, message: 'user_cancel', lastErrorCodeFromNaverSDK: 'user_cancel' },
])('treats the resolved failure $message as a cancellation', async failureResponse => {
    expect(await signInWithResponse({ isSuccess: false, failureResponse })).toBeNull();
});

test('rejects any other resolved failure', async () => {
    const failureResponse = { isCancel: false, message: 'SERVERERROR' };

    await expect(signInWithResponse({ isSuccess: false, failureResponse })).rejects.toThrow(
        'SERVERERROR',
    );
});

test('fails on an empty token', async () => {
    await expect(signInWithResponse(buildSuccess(''))).rejects.toThrow('no refreshToken');
});
