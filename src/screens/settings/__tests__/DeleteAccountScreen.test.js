import { act, screen, waitFor } from '@testing-library/react-native';
import { deferResponse } from '../../../__tests__/support/deferResponse';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderApp } from '../../../__tests__/support/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

jest.mock('../../../utils/logger');

let adapters;

async function listAccountKeys() {
    return (await adapters.storage.getAllKeys()).filter(key => key.includes('user-1'));
}

async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
}

const findSignInButton = () => screen.findByRole('button', { name: 'Login with Kakao' });

beforeEach(async () => {
    ({ adapters } = await renderApp());
    act(() => navigationRef.navigate('DeleteAccount'));
    mockApi.onDelete('/users/me').reply(200, { needsManualAppleRevocation: false });
});

test('keeps posts and comments by default', async () => {
    await confirmDeletion();

    await findSignInButton();
    expect(mockApi.history.delete[0].params).toEqual({ deleteContent: false });
});

test('deletes posts and comments when the option is ticked', async () => {
    await pressControl(/Delete my posts/, 'checkbox');

    await confirmDeletion();

    await findSignInButton();
    expect(mockApi.history.delete[0].params).toEqual({ deleteContent: true });
});

test('erases local data even if the revocation arrives before the response', async () => {
    const sendResponse = deferResponse(mockApi.onDelete('/users/me'));
    mockApi.onPost('/auth/refresh').reply(401, { code: 'unauthenticated' });
    await confirmDeletion();
    act(() => adapters.sockets.at(-1).onclose({ code: 4401 }));
    await findSignInButton();

    await sendResponse(200, {});

    await waitFor(() => expect(adapters.files.deletePath).toHaveBeenCalledWith('documents/user-1'));
    expect(await listAccountKeys()).toEqual([]);
});

test('keeps local data when the server is unreachable', async () => {
    mockApi.onDelete('/users/me').networkError();

    await confirmDeletion();

    await screen.findByText("You're offline.");
    expect(await listAccountKeys()).not.toEqual([]);
});

test("tells the user when Apple's authorization must be removed by hand", async () => {
    mockApi.onDelete('/users/me').reply(200, { needsManualAppleRevocation: true });

    await confirmDeletion();

    expect(await screen.findByText(/remove Hayani in your Apple Account/)).toBeOnTheScreen();
});
