import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Switch, Text } from 'react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderApp, renderScreen } from '../../../__tests__/support/renderApp';
import { useLastMapArea } from '../../../hooks/useLastMapArea';
import { usePendingJournalCount } from '../../../hooks/usePendingJournalCount';
import { SettingsScreen } from '../SettingsScreen';

jest.mock('../../../hooks/usePendingJournalCount');

const locatedUser = buildUser({
    lat: 37.555,
    lng: 126.92,
    locationSavedAt: '2027-01-08T16:00:00Z',
});

const setLocationSwitch = value => fireEvent(screen.getByRole('switch'), 'valueChange', value);
const listProfileUpdates = () => mockApi.history.patch.map(({ data }) => JSON.parse(data));

async function openSettingsInApp() {
    const { adapters } = await renderApp();
    await pressControl('Settings');
    return adapters;
}

test.each([
    ['seeker', ['Hidden clinics']],
    ['recruiter', []],
    ['admin', ['Admin tools', 'Hidden clinics']],
])('role=%s sees the restricted rows %j', async (role, expectedTitles) => {
    await renderScreen(SettingsScreen, { user: buildUser({ role }) });

    expect(['Admin tools', 'Hidden clinics'].filter(title => screen.queryByText(title))).toEqual(
        expectedTitles,
    );
});

test('shows the KST date on which the location was saved', async () => {
    await renderScreen(SettingsScreen, { user: locatedUser });

    expect(screen.getByText(/Saved on 9 Jan 2027/)).toBeOnTheScreen();
});

test('withdrawing location consent erases the location', async () => {
    await renderScreen(SettingsScreen, { user: locatedUser });
    mockApi.onDelete('/users/me/location').reply(200, buildUser());
    mockApi.onGet('/users/me').reply(200, buildUser());

    setLocationSwitch(false);

    await screen.findByText(/Never shown to anyone/);
    expect(mockApi.history.delete).toHaveLength(1);
});

function SettingsWithMapArea() {
    const [area, setArea] = useLastMapArea();
    useEffect(() => setArea({ lat: 37.5, lng: 127, radiusKm: 3 }), [setArea]);
    return (
        <>
            {area && <Text>Stored area</Text>}
            <SettingsScreen />
        </>
    );
}

test('withdrawing location consent erases the last map area', async () => {
    await renderScreen(SettingsWithMapArea, { user: locatedUser });
    await screen.findByText('Stored area');
    mockApi.onDelete('/users/me/location').reply(200, buildUser());
    mockApi.onGet('/users/me').reply(200, buildUser());

    setLocationSwitch(false);

    await waitFor(() => expect(screen.queryByText('Stored area')).toBeNull());
});

test('the switch stays on when the withdrawal does not reach the server', async () => {
    mockApi.onDelete('/users/me/location').networkError();
    await renderScreen(SettingsScreen, { user: locatedUser });

    setLocationSwitch(false);

    await screen.findByText("You're offline.");
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});

test('a denied location permission links to the system settings', async () => {
    const { adapters } = await renderScreen(SettingsScreen);

    setLocationSwitch(true);
    await pressControl('Open settings');

    expect(adapters.links.openAppSettings).toHaveBeenCalled();
});

test('sign-out warns about pending journal changes', async () => {
    usePendingJournalCount.mockReturnValue(2);
    await renderScreen(SettingsScreen);

    await pressControl('Sign out');

    expect(await screen.findByText(/2 journal changes haven't uploaded/)).toBeOnTheScreen();
});

describe('signing out offline', () => {
    let adapters;

    beforeEach(async () => {
        mockApi.onPost('/auth/sign-out').networkError();
        adapters = await openSettingsInApp();
        await pressControl('Sign out');
        await screen.findByText('Sign out of Hayani?');

        await userEvent.press(screen.getByLabelText('Sign out'));

        await screen.findByRole('button', { name: 'Login with Kakao' });
    });

    test("deletes the app's tokens", async () => {
        expect(await adapters.secureStorage.readSecret()).toBeNull();
    });

    test("deletes the SDKs' tokens", () => {
        expect(adapters.signIn.naver.signOut).toHaveBeenCalled();
    });

    test("keeps the account's files", () => {
        expect(adapters.files.deletePath).not.toHaveBeenCalled();
    });
});

test('a language chosen offline is sent again after a reconnect', async () => {
    mockApi.onPatch('/users/me').networkError();
    const { sockets } = await openSettingsInApp();
    await pressControl(/^Language/);
    await pressControl('한국어', 'radio');
    await waitFor(() => expect(listProfileUpdates()).toHaveLength(1));

    act(() => sockets.at(-1).onopen());

    await waitFor(() =>
        expect(listProfileUpdates()).toEqual([{ language: 'ko' }, { language: 'ko' }]),
    );
});
