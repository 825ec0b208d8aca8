import { screen, userEvent } from '@testing-library/react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { SignInMethodsScreen } from '../SignInMethodsScreen';

jest.mock('../../../utils/logger');

async function renderWithProviders(providers) {
    mockApi.onGet('/users/me/identities').reply(
        200,
        providers.map(provider => ({ provider })),
    );
    const { adapters } = await renderScreen(SignInMethodsScreen);
    await screen.findAllByText('Linked');
    return adapters;
}

test('offers no way to unlink the last provider', async () => {
    await renderWithProviders(['kakao']);

    expect(screen.queryByRole('button', { name: /^Unlink/ })).toBeNull();
});

test('unlinking Google revokes access in its SDK', async () => {
    mockApi.onDelete('/users/me/identities/google').reply(200, {});
    const { signIn } = await renderWithProviders(['kakao', 'google']);

    await pressControl('Unlink Google');
    await screen.findByText('Unlink Google?');
    await userEvent.press(screen.getByLabelText('Unlink'));

    await screen.findByText('Google was unlinked.');
    expect(signIn.google.revokeAccess).toHaveBeenCalled();
});

test("another user's account is refused and cleared from the SDK", async () => {
    mockApi.onPost('/auth/nonce').reply(200, { nonce: 'nonce-1' });
    mockApi.onPut('/users/me/identities/google').reply(409, { code: 'identity_in_use' });
    const { signIn } = await renderWithProviders(['kakao']);
    signIn.google.signIn.mockResolvedValue({ idToken: 'id-token' });

    await pressControl('Link Google');

    await screen.findByText(/belongs to another Hayani account/);
    expect(signIn.google.signOut).toHaveBeenCalled();
});
