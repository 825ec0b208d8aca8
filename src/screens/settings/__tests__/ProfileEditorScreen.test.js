import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { ProfileEditorScreen } from '../ProfileEditorScreen';

async function renderWithNickname(nickname) {
    const { adapters } = await renderScreen(ProfileEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
    return adapters;
}

test('refuses a one-character nickname without a request', async () => {
    await renderWithNickname('a');

    await pressControl('Save');

    expect(await screen.findByText('Enter at least 2 characters.')).toBeOnTheScreen();
    expect(mockApi.history.patch).toHaveLength(0);
});

test('asks before discarding an edit', async () => {
    await renderWithNickname('pearlyfloss');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('combines an edit with a newer value from another device', async () => {
    const { sockets } = await renderWithNickname('pearlyfloss');
    mockApi.onGet('/users/me').reply(200, buildUser({ region: '41130' }));
    act(() => sockets.at(-1).onopen());
    await screen.findByText(/Seongnam-si/);

    await pressControl('Save');

    const [body] = await waitForRequestBodies('patch');
    expect(body).toMatchObject({
        nickname: 'pearlyfloss',
        region: '41130',
    });
});
