import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestAdapters } from '../../../__tests__/support/testAdapters';
import { AppProviders } from '../AppProviders';

test('"Try again" remounts a tree that threw while rendering', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    const Content = jest.fn(() => {
        throw new Error('Rendering failed');
    });
    render(
        <AppProviders adapters={createTestAdapters()}>
            <Content />
        </AppProviders>,
    );
    const retryButton = await screen.findByRole(
        'button',
        { name: 'Try again' },
        { timeout: 20000 },
    );
    Content.mockImplementation(() => <Text>Recovered</Text>);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
