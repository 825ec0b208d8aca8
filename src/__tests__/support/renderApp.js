// Renders screens with the real providers, store and HTTP client against mockApi.
import { act, configure, render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { AccountGate } from '../../components/app/AccountGate';
import { AppProviders } from '../../components/app/AppProviders';
import { navigationRef } from '../../navigation/navigationRef';
import { StackNavigator } from '../../navigation/StackNavigator';
import { buildUser, REGIONS, SKILLS } from './referenceData';
import { createTestAdapters, mockApi } from './testAdapters';

export { mockApi };

// The first render of a test file also loads its modules.
configure({ asyncUtilTimeout: 20000 });

// An unmounted sheet closes on a timer, which crashes Jest if it fires after the file's teardown.
const SHEET_CLOSE_TIMEOUT_MS = 400;
afterAll(() => {
    jest.useRealTimers();
    return new Promise(resolve => setTimeout(resolve, SHEET_CLOSE_TIMEOUT_MS));
});

const PreviousScreen = () => null;

async function renderSignedIn(buildElement, { user = buildUser(), adapters: adapterOverrides }) {
    const credentials = user && { userId: user.id, token: 'token', refreshToken: 'refresh-token' };
    const adapters = createTestAdapters({ credentials, ...adapterOverrides });
    if (user) {
        mockApi.onGet('/users/me').reply(200, user);
    }
    mockApi.onGet('/regions').reply(200, REGIONS);
    mockApi.onGet('/skills').reply(200, SKILLS);
    render(buildElement(adapters));
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    const emitEvent = event =>
        act(() => adapters.sockets.at(-1).onmessage({ data: JSON.stringify(event) }));
    return { adapters, emitEvent };
}

/** Renders the whole app. options are user (null for signed out) and adapters (overrides). */
export function renderApp(options = {}) {
    return renderSignedIn(adapters => <App adapters={adapters} />, options);
}

/**
 * Renders one screen above an empty one. options are those of renderApp, plus route params.
 * The returned onNavigate mock receives (name, params) when the screen opens another.
 */
export async function renderScreen(Screen, { params, ...options } = {}) {
    const onNavigate = jest.fn();
    const routes = [
        { name: 'Previous', component: PreviousScreen },
        { name: 'Subject', component: Screen },
    ];
    const buildElement = adapters => (
        <AppProviders adapters={adapters}>
            <AccountGate>
                <StackNavigator
                    routes={routes}
                    initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
                    onUnhandledAction={({ payload }) => onNavigate(payload.name, payload.params)}
                />
            </AccountGate>
        </AppProviders>
    );
    return { ...(await renderSignedIn(buildElement, options)), onNavigate };
}

export function buildPage(items, nextCursor = null) {
    return { items, nextCursor };
}
