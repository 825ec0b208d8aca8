import { act, screen } from '@testing-library/react-native';
import { mockApi, renderApp } from '../../../__tests__/support/renderApp';

jest.mock('../../../utils/logger');

test('explains a sign-out that the server caused', async () => {
    const { adapters } = await renderApp();
    mockApi.onPost('/auth/refresh').reply(401, { code: 'unauthenticated' });

    act(() => adapters.sockets.at(-1).onclose({ code: 4401 }));

    expect(await screen.findByText("You've been signed out on this phone.")).toBeOnTheScreen();
});
