import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { ENUMS } from '../../services/generated/schemas';
import { createMemoryStorage } from './memoryStorage';

export { createMemoryStorage };

/** Answers the app's HTTP requests. An unregistered request gets 404. */
export const mockApi = new MockAdapter(axios.create());

afterEach(() => mockApi.reset());

function LoadedWebPage({ onProgress }) {
    useEffect(() => onProgress(1), [onProgress]);
    return null;
}

/** Returns adapters that need no device. `sockets` lists the WebSockets that the app has opened. */
export function createTestAdapters({ credentials = null, ...overrides } = {}) {
    const sockets = [];
    let secret = JSON.stringify(credentials);
    return {
        sockets,
        config: { apiUrl: 'http://api.test', deviceName: 'Test phone' },
        connectivity: { subscribeToReconnect: () => () => {} },
        DateTimePicker: props => <View testID="system-picker" {...props} />,
        documentPicker: { pickDocument: jest.fn(), deleteCopy: jest.fn(async () => {}) },
        files: {
            copyFile: jest.fn(async () => {}),
            createFormPart: jest.fn(async file => file.uri),
            deletePath: jest.fn(async () => {}),
            downloadFile: jest.fn(async () => 200),
            findFileUri: jest.fn(async path => `file:///${path}`),
            getFileSize: jest.fn(async () => 1000),
        },
        haptics: { playSuccess: jest.fn(), playTap: jest.fn() },
        links: {
            openUrl: jest.fn(),
            dialNumber: jest.fn(),
            openAppSettings: jest.fn(),
            subscribeToUrls: jest.fn(() => () => {}),
        },
        locale: { getLanguageCode: () => 'en' },
        location: {
            hasPermission: jest.fn(async () => false),
            requestPermission: jest.fn(async () => false),
            getPosition: jest.fn(async () => null),
        },
        map: {
            isAvailable: true,
            MapView: props => <View testID="map" {...props} />,
            MapMarker: ({ label, ...props }) => (
                <Pressable role="button" aria-label={label} {...props} />
            ),
        },
        network: {
            httpAdapter: mockApi.adapter(),
            createWebSocket(url) {
                sockets.push({ url, close: jest.fn() });
                return sockets.at(-1);
            },
        },
        photoPicker: { pickPhotos: jest.fn() },
        pushGateway: {
            register: jest.fn(async () => null),
            onMessage: jest.fn(() => () => {}),
            setEnabled: jest.fn(),
        },
        secureStorage: {
            readSecret: async () => secret,
            writeSecret: async value => (secret = value),
            deleteSecret: async () => (secret = null),
        },
        share: { shareText: jest.fn(), shareFile: jest.fn() },
        signIn: Object.fromEntries(
            ENUMS.Provider.map(provider => [
                provider,
                { signIn: jest.fn(), signOut: jest.fn(), revokeAccess: jest.fn() },
            ]),
        ),
        splashScreen: { hide: jest.fn() },
        storage: createMemoryStorage(),
        WebPageView: LoadedWebPage,
        ...overrides,
    };
}
