import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { EmailConfirmationScreen } from '../EmailConfirmationScreen';
import { NotificationSettingsScreen } from '../NotificationSettingsScreen';

test('a toggle that the server did not store returns to its value', async () => {
    const toggles = { push: true, applicationUpdates: true, comments: true, email: true };
    mockApi.onGet('/notification-toggles').reply(200, toggles);
    await renderScreen(NotificationSettingsScreen);
    const toggle = await screen.findByRole('switch', { name: 'Comments' });
    mockApi.resetHandlers();
    mockApi.onAny().networkError();

    fireEvent(toggle, 'valueChange', false);

    await screen.findByText(/Showing what was saved/);
    expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ comments: false });
    expect(
        await screen.findByRole('switch', { name: 'Comments', checked: true }),
    ).toBeOnTheScreen();
});

test('an incorrect code is explained under its field', async () => {
    mockApi.onPost('/users/me/email/code').reply(204, '');
    mockApi
        .onPost('/users/me/email/confirmation')
        .reply(422, { code: 'validation_failed', fields: { code: { code: 'code_incorrect' } } });
    await renderScreen(EmailConfirmationScreen);
    await userEvent.paste(screen.getByLabelText('Email address'), 'chaewon@example.com');
    await pressControl('Send code');

    await userEvent.paste(await screen.findByLabelText('Six-digit code'), '123456');
    await pressControl('Confirm');

    expect(await screen.findByText(/That code doesn't match/)).toBeOnTheScreen();
});
