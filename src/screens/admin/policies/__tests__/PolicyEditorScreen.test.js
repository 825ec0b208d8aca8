import { screen, userEvent } from '@testing-library/react-native';
import { waitForRequestBodies } from '../../../../__tests__/support/formActions';
import { buildPolicyNote } from '../../../../__tests__/support/growData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { PolicyEditorScreen } from '../PolicyEditorScreen';

beforeEach(async () => {
    mockApi.onAny('/admin/policy-notes/note-1').reply(200, buildPolicyNote({ publishedAt: null }));
    await renderScreen(PolicyEditorScreen, { params: { noteId: 'note-1' } });
});

test('previews unsaved Markdown', async () => {
    await userEvent.paste(await screen.findByLabelText('Body'), '## Unsaved heading');

    await pressControl('Preview');

    expect(await screen.findByText('Unsaved heading')).toBeOnTheScreen();
});

test.each([
    ['Save draft', false],
    ['Publish', true],
])('%s sends isPublished=%s', async (name, isPublished) => {
    await pressControl(name);

    const [body] = await waitForRequestBodies('put');
    expect(body).toMatchObject({ isPublished });
});
