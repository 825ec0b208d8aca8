// goBack, replace and popTo act on the focused screen, whichever screen calls them.
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../__tests__/support/communityData';
import { deferResponse } from '../../__tests__/support/deferResponse';
import { fillField } from '../../__tests__/support/formActions';
import { pressControl } from '../../__tests__/support/pressControl';
import { buildUser } from '../../__tests__/support/referenceData';
import { mockApi, renderApp } from '../../__tests__/support/renderApp';
import { i18n } from '../../i18n';
import { navigationRef } from '../navigationRef';

const listRouteNames = () => navigationRef.getRootState().routes.map(route => route.name);
const openScreen = (name, params) => act(async () => navigationRef.navigate(name, params));

/** Presses Save in the profile editor, and returns the function that completes the request. */
async function startProfileSave({ nickname } = {}) {
    const sendResponse = deferResponse(mockApi.onPatch('/users/me'));
    await renderApp();
    await openScreen('Settings');
    await openScreen('ProfileEditor');
    if (nickname) {
        await fillField('Nickname', nickname);
    }
    await pressControl('Save');
    return async function completeSave() {
        await sendResponse(200, buildUser());
        await screen.findByText(i18n.t('settings:profile.saved'));
    };
}

test('a post published after its editor was closed does not replace the tabs', async () => {
    const sendResponse = deferResponse(mockApi.onPost('/posts'));
    await renderApp();
    await openScreen('NewPost', { category: 'lounge' });
    await fillField('Title', 'First week');
    await fillField('Text', 'Everyone was kind.');
    await pressControl('Publish');
    await pressControl('Close');

    await sendResponse(201, buildPost());

    await screen.findByText(i18n.t('together:editor.published'));
    expect(listRouteNames()).toEqual(['Tabs']);
});

test('a save that ends after the user went back closes no other screen', async () => {
    const completeSave = await startProfileSave();
    await pressControl('Back');

    await completeSave();

    expect(listRouteNames()).toEqual(['Tabs', 'Settings']);
});

test('a save does not close a screen that opened above its editor', async () => {
    const completeSave = await startProfileSave();
    await openScreen('Inbox');

    await completeSave();

    expect(listRouteNames().at(-1)).toBe('Inbox');
});

test('an editor that saved while covered closes when the user returns to it', async () => {
    const completeSave = await startProfileSave();
    await openScreen('Inbox');
    await completeSave();

    await pressControl('Back');

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'Settings']));
});

test('leaving an edited form asks first while its save can still fail', async () => {
    const completeSave = await startProfileSave({ nickname: 'pearlyfloss' });

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    await completeSave();
});
