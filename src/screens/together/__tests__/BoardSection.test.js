import { screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../../__tests__/support/communityData';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { BoardSection } from '../board/BoardSection';

const post = buildPost();
const orphanedPost = buildPost({ id: 'post-2', title: 'First week', author: null, likeCount: 9 });

const Board = () => <BoardSection feed="latest" />;

beforeEach(() => mockApi.onGet('/posts').reply(200, buildPage([post, orphanedPost])));

test('shows a deleted account as "deleted user"', async () => {
    await renderScreen(Board);

    expect(await screen.findByText('deleted user')).toBeOnTheScreen();
});

test('removes a post that is hidden while the board is open', async () => {
    const { emitEvent } = await renderScreen(Board);
    await screen.findByText(post.title);
    mockApi.onGet('/posts').reply(200, buildPage([orphanedPost]));

    emitEvent({ type: 'post.hidden', postId: post.id });

    await waitFor(() => expect(screen.queryAllByText(post.title).length).toBe(0));
});

test("updates a post's comment count when its notification arrives", async () => {
    const { emitEvent } = await renderScreen(Board);
    await screen.findByText(post.title);
    mockApi.onGet('/posts').reply(200, buildPage([{ ...post, commentCount: 7 }]));

    emitEvent({ type: 'notification.new', notificationId: 'notification-1' });

    expect(await screen.findByLabelText('7 comments')).toBeOnTheScreen();
});
