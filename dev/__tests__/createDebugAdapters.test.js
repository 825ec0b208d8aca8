import axios from 'axios';
import { TurboModuleRegistry } from 'react-native';
import { createConfig } from '../../src/adapters/config';
import { createSignInAdapters } from '../../src/adapters/signIn/createSignInAdapters';
import { createDebugAdapters } from '../createDebugAdapters';

// Kakao has its key, Naver lacks its secret, and the others have nothing.
jest.mock('react-native-config', () => ({ KAKAO_NATIVE_APP_KEY: 'key', NAVER_CLIENT_ID: 'id' }));
jest.mock('@react-native-kakao/core', () => ({ initializeKakaoSDK: jest.fn() }));
jest.mock('@react-native-kakao/user', () => ({}));
jest.mock('@react-native-seoul/naver-login', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@invertase/react-native-apple-authentication', () => ({}));

const config = createConfig();
const releaseAdapters = { config, signIn: createSignInAdapters(config) };

beforeEach(() => {
    const scriptURL = 'http://metro.test:8081/dev/index.bundle?platform=android';
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
        getConstants: () => ({ scriptURL }),
    });
    jest.spyOn(axios, 'post').mockResolvedValue({ data: {} });
});

afterEach(() => jest.restoreAllMocks());

test('a release build refuses a provider with incomplete keys', async () => {
    await expect(releaseAdapters.signIn.naver.signIn({})).rejects.toThrow('provider=naver');
});

test('a debug build keeps the real adapter of a provider with keys', () => {
    expect(createDebugAdapters(releaseAdapters).signIn.kakao).toBe(releaseAdapters.signIn.kakao);
});

test("a debug build sends the other providers to the mocks on Metro's host", async () => {
    await createDebugAdapters(releaseAdapters).signIn.naver.signIn({ nonce: 'nonce-1' });

    expect(axios.post).toHaveBeenCalledWith('http://metro.test:8001/naver/authorize', {
        subject: 'new-user',
        nonce: 'nonce-1',
    });
});

test.each([
    ['', 'http://metro.test:8000'],
    ['https://api.test', 'https://api.test'],
])('a debug build with API_URL=%j calls %s', (apiUrl, expectedUrl) => {
    const adapters = createDebugAdapters({ ...releaseAdapters, config: { ...config, apiUrl } });

    expect(adapters.config.apiUrl).toBe(expectedUrl);
});
