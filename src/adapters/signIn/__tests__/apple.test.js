import { Platform } from 'react-native';
import { createAppleAdapter } from '../apple';

jest.mock('@invertase/react-native-apple-authentication', () => ({}));

const wrapper = jest.requireMock('@invertase/react-native-apple-authentication');
const nonce = 'nonce-1';
const keys = { servicesId: 'services-id', redirectUri: 'https://example.com/apple' };
const expectedTokens = { idToken: 'id-token', authorizationCode: 'code', nonce };
const requestAuthorization = jest.fn();

const signIn = () => createAppleAdapter(keys).signIn({ nonce });

describe('on iOS', () => {
    const response = { identityToken: 'id-token', authorizationCode: 'code' };

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        wrapper.appleAuthAndroid = {};
        wrapper.appleAuth = {
            performRequest: requestAuthorization,
            Error: { CANCELED: '1001' },
            Operation: { LOGIN: 1 },
            Scope: { EMAIL: 0, FULL_NAME: 1 },
        };
    });

    test.each([
        [{ givenName: 'Seoyun', familyName: 'Han' }, { fullName: 'Seoyun Han' }],
        [{ givenName: '서윤', familyName: '한' }, { fullName: '한서윤' }],
        [{ givenName: null, familyName: null }, {}],
    ])('converts the name %j to %j', async (fullName, expectedName) => {
        requestAuthorization.mockResolvedValue({ ...response, fullName });

        expect(await signIn()).toStrictEqual({ ...expectedTokens, ...expectedName });
    });

    test('passes the raw nonce', async () => {
        requestAuthorization.mockResolvedValue(response);

        await signIn();

        expect(requestAuthorization).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
    });

    test('treats code=1001 as a cancellation', async () => {
        requestAuthorization.mockRejectedValue({ code: '1001' });

        expect(await signIn()).toBeNull();
    });

    test("rethrows another error without reading Android's constants", async () => {
        requestAuthorization.mockRejectedValue({ code: '1000' });

        await expect(signIn()).rejects.toEqual({ code: '1000' });
    });

    test('fails on a null token', async () => {
        requestAuthorization.mockResolvedValue({ ...response, identityToken: null });

        await expect(signIn()).rejects.toThrow('no idToken');
    });
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        wrapper.appleAuthAndroid = {
            configure: jest.fn(),
            signIn: requestAuthorization,
            Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
            Scope: { ALL: 'ALL' },
        };
        const user = { name: { firstName: 'Seoyun', lastName: 'Han' } };
        requestAuthorization.mockResolvedValue({ id_token: 'id-token', code: 'code', user });
    });

    test('returns the tokens and the name', async () => {
        expect(await signIn()).toEqual({ ...expectedTokens, fullName: 'Seoyun Han' });
    });

    test('configures the attempt with the Services ID and the raw nonce', async () => {
        await signIn();

        expect(wrapper.appleAuthAndroid.configure).toHaveBeenCalledWith({
            clientId: keys.servicesId,
            redirectUri: keys.redirectUri,
            scope: 'ALL',
            nonce,
        });
    });

    test('recognises a cancellation by its message', async () => {
        requestAuthorization.mockRejectedValue({
            code: 'EUNSPECIFIED',
            message: 'E_SIGNIN_CANCELLED_ERROR',
        });

        expect(await signIn()).toBeNull();
    });

    test('rethrows another error with the same code', async () => {
        const error = { code: 'EUNSPECIFIED', message: 'E_NOT_CONFIGURED_ERROR' };
        requestAuthorization.mockRejectedValue(error);

        await expect(signIn()).rejects.toBe(error);
    });
});
