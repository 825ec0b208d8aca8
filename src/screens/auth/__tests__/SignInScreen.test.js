import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderApp } from '../../../__tests__/support/renderApp';
import { createTestAdapters } from '../../../__tests__/support/testAdapters';
import { startForegroundTimer } from '../../../utils/foregroundTimer';

jest.mock('../../../utils/foregroundTimer', () => ({
    startForegroundTimer: jest.fn(() => () => {}),
}));
jest.mock('../../../utils/logger');

const user = buildUser({ isOnboarded: false });
const sessionResponse = { user, token: 'session-token', refreshToken: 'session-refresh-token' };
const credential = { idToken: 'id-token', nonce: 'nonce-1' };

let signIn;

const getButton = providerName => screen.getByRole('button', { name: new RegExp(providerName) });
const pressButton = providerName => userEvent.press(getButton(providerName));
const findOnboardingHeading = () => screen.findByText("Hi, I'm Hayani!");
const renderSignedOut = adapters => renderApp({ user: null, adapters: { signIn, ...adapters } });

function listRequestBodies(url) {
    return mockApi.history.post.filter(each => each.url === url).map(each => JSON.parse(each.data));
}

/** Starts a Naver attempt that exceeds the timeout, and returns the function that settles it. */
async function startTimedOutAttempt() {
    let resolveAttempt;
    signIn.naver.signIn.mockReturnValue(new Promise(resolve => (resolveAttempt = resolve)));
    await pressButton('Naver');
    await waitFor(() => expect(signIn.naver.signIn).toHaveBeenCalled());
    const [onTimeout] = startForegroundTimer.mock.lastCall;
    act(onTimeout);
    return () => act(async () => resolveAttempt({ refreshToken: 'naver-token' }));
}

beforeEach(() => {
    signIn = createTestAdapters().signIn;
    Object.values(signIn).forEach(adapter => adapter.signIn.mockResolvedValue(credential));
    mockApi.onPost('/auth/nonce').reply(200, { nonce: 'nonce-1' });
    Object.keys(signIn).forEach(name =>
        mockApi.onPost(`/auth/${name}`).reply(200, sessionResponse),
    );
    mockApi.onGet('/users/me').reply(200, user);
});

test("passes the server's nonce to the SDK and the SDK's credential to the server", async () => {
    await renderSignedOut();

    await pressButton('Kakao');

    await findOnboardingHeading();
    expect(signIn.kakao.signIn).toHaveBeenCalledWith({ nonce: 'nonce-1' });
    expect(listRequestBodies('/auth/kakao')).toEqual([{ ...credential, deviceName: 'Test phone' }]);
});

test('keeps the tokens in secure storage only', async () => {
    const { secureStorage, storage } = (await renderSignedOut()).adapters;

    await pressButton('Kakao');

    await findOnboardingHeading();
    const storedValues = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
    expect(await secureStorage.readSecret()).toContain('session-refresh-token');
    expect(storedValues.join()).not.toMatch(/-token/);
});

test.each([
    [true, 1],
    [false, 0],
])(
    'after a sign-in with isOnboarded=%s, shows %i last-used marks',
    async (isOnboarded, expectedCount) => {
        mockApi
            .onPost('/auth/naver')
            .reply(200, { ...sessionResponse, user: { ...user, isOnboarded } });
        const { storage } = (await renderSignedOut()).adapters;
        await pressButton('Naver');
        await findOnboardingHeading();
        screen.unmount();

        await renderSignedOut({ storage });

        expect(screen.queryAllByLabelText('Last used: Naver')).toHaveLength(expectedCount);
    },
);

test('allows one attempt at a time', async () => {
    signIn.kakao.signIn.mockReturnValue(new Promise(() => {}));
    await renderSignedOut();

    await pressButton('Kakao');

    expect(getButton('Kakao')).toBeBusy();
    expect(getButton('Google')).toBeDisabled();
});

test('opens no SDK while the server is unreachable', async () => {
    mockApi.onPost('/auth/nonce').networkError();
    await renderSignedOut();

    await pressButton('Google');

    await screen.findByText("You're offline.");
    expect(signIn.google.signIn).not.toHaveBeenCalled();
});

test("reports a provider's outage as a failure, not as offline", async () => {
    mockApi.onPost('/auth/kakao').reply(503, { code: 'provider_unavailable' });
    await renderSignedOut();

    await pressButton('Kakao');

    expect(await screen.findByText(/Couldn't sign in with Kakao/)).toBeOnTheScreen();
});

test('accepts a result that arrives after the timeout', async () => {
    await renderSignedOut();
    const settleAttempt = await startTimedOutAttempt();

    await settleAttempt();

    expect(await findOnboardingHeading()).toBeOnTheScreen();
});

test('ignores the result of a superseded attempt', async () => {
    signIn.kakao.signIn.mockResolvedValueOnce(null);
    await renderSignedOut();
    const settleAttempt = await startTimedOutAttempt();
    await pressButton('Kakao');
    await screen.findByText('Sign-in was cancelled.');

    await settleAttempt();

    expect(getButton('Naver')).not.toBeBusy();
    expect(listRequestBodies('/auth/naver')).toEqual([]);
});

test("repeats Apple's one-time name until the server has acknowledged it", async () => {
    signIn.apple.signIn.mockResolvedValueOnce({ ...credential, fullName: '한서윤' });
    mockApi.onPost('/auth/apple').reply(503);
    await renderSignedOut();
    await pressButton('Apple');
    await screen.findByText(/Couldn't sign in with Apple/);

    await pressButton('Apple');

    await waitFor(() => expect(listRequestBodies('/auth/apple')[1].fullName).toBe('한서윤'));
});

test("uses the adapter's native button", async () => {
    signIn.apple.NativeButton = ({ onPress }) => <Pressable testID="native" onPress={onPress} />;
    await renderSignedOut();

    await userEvent.press(screen.getByTestId('native'));

    expect(await findOnboardingHeading()).toBeOnTheScreen();
});
