import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPost } from '../../../__tests__/support/communityData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { EditPostScreen } from '../editor/EditPostScreen';
import { NewPostScreen } from '../editor/NewPostScreen';

const post = buildPost({ isOwn: true });

async function enterText(label, text) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
}

async function restartComposer({ storage }) {
    screen.unmount();
    await renderScreen(NewPostScreen, { adapters: { storage } });
}

test('an empty post marks its three fields and sends nothing', async () => {
    await renderScreen(NewPostScreen);

    await pressControl('Publish');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
    expect(mockApi.history.post).toHaveLength(0);
});

test('posting offline says so and keeps the draft', async () => {
    mockApi.onPost('/posts').networkError();
    const { adapters } = await renderScreen(NewPostScreen, { params: { category: 'lounge' } });
    await enterText('Title', post.title);
    await enterText('Text', post.body);

    await pressControl('Publish');
    await screen.findByText("You're offline.");
    await restartComposer(adapters);

    expect(screen.getByDisplayValue(post.body)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lounge' })).toBeChecked();
});

test('a discarded draft does not return', async () => {
    const { adapters } = await renderScreen(NewPostScreen);
    await enterText('Title', post.title);

    await pressControl('Discard draft');
    await pressControl('Discard');
    await restartComposer(adapters);

    expect(screen.queryByDisplayValue(post.title)).toBeNull();
});

test('an edit sends the changed text with the unchanged fields', async () => {
    mockApi.onGet(`/posts/${post.id}`).reply(200, post);
    mockApi.onPut(`/posts/${post.id}`).reply(200, post);
    await renderScreen(EditPostScreen, { params: { postId: post.id } });

    await enterText('Text', 'Solved.');
    await pressControl('Save');

    expect(JSON.parse(mockApi.history.put[0].data)).toEqual({
        category: post.category,
        title: post.title,
        body: 'Solved.',
    });
});
