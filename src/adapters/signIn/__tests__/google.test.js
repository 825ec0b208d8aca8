import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleAdapter } from '../google';

jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {
        configure: jest.fn(),
        hasPlayServices: jest.fn(),
        revokeAccess: jest.fn(),
        signIn: jest.fn(),
        signInSilently: jest.fn(),
        signOut: jest.fn(),
    },
}));

const adapter = createGoogleAdapter({ webClientId: 'web', iosClientId: 'ios' });

beforeEach(() => {
    jest.clearAllMocks();
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
});

test('returns the ID token', async () => {
    expect(await adapter.signIn()).toEqual({ idToken: 'id-token' });
});

test('discards the cached account before it signs in', async () => {
    await adapter.signIn();

    const [signInCallIndex] = GoogleSignin.signIn.mock.invocationCallOrder;
    expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(signInCallIndex);
});

test('treats type=cancelled as a cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await adapter.signIn()).toBeNull();
});

test('fails on a null token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(adapter.signIn()).rejects.toThrow('no idToken');
});

test.each([
    ['success', 1],
    ['noSavedCredentialFound', 0],
])('after a silent sign-in with type=%s, revokes %i times', async (type, expectedCallCount) => {
    GoogleSignin.signInSilently.mockResolvedValue({ type });

    await adapter.revokeAccess();

    expect(GoogleSignin.revokeAccess).toHaveBeenCalledTimes(expectedCallCount);
});
