import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPost } from '../../../__tests__/support/communityData';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import * as authorFormatting from '../../../components/together/authorFormatting';
import { BoardSection } from '../board/BoardSection';
import { LikeButton } from '../postDetail/LikeButton';

const post = buildPost();
const orphanedPost = buildPost({ id: 'post-2', title: 'First week', author: null, likeCount: 9 });

const Board = () => <BoardSection feed="latest" />;

function BoardWithLikeButton() {
    return (
        <>
            <Board />
            <LikeButton post={post} />
        </>
    );
}

/** Returns a function that lists the author of each row rendered since this call. */
function recordRowRenders() {
    const spy = jest.spyOn(authorFormatting, 'formatNickname');
    return () => spy.mock.calls.map(([author]) => author);
}

beforeEach(() => mockApi.onGet('/posts').reply(200, buildPage([post, orphanedPost])));
afterEach(() => jest.restoreAllMocks());

test('shows a deleted account as "deleted user"', async () => {
    await renderScreen(Board);

    expect(await screen.findByText(/^deleted user · /)).toBeOnTheScreen();
});

test('removes a post that is hidden while the board is open', async () => {
    const { emitEvent } = await renderScreen(Board);
    await screen.findByText(post.title);
    mockApi.onGet('/posts').reply(200, buildPage([orphanedPost]));

    emitEvent({ type: 'post.hidden', postId: post.id });

    await waitFor(() => expect(screen.queryAllByText(post.title).length).toBe(0));
});

test('a like renders only the row of its post', async () => {
    mockApi.onPut(`/posts/${post.id}/like`).reply(200, { isLiked: true, likeCount: 5 });
    await renderScreen(BoardWithLikeButton);
    await screen.findByText(orphanedPost.title);
    const listRenderedAuthors = recordRowRenders();

    await userEvent.press(screen.getByRole('button', { name: 'Like, 4 likes' }));

    await screen.findByLabelText('5 likes');
    expect(listRenderedAuthors()).toEqual([post.author]);
});

test('a keystroke in the search field renders no row', async () => {
    await renderScreen(Board);
    await screen.findByText(orphanedPost.title);
    mockApi.onGet('/posts').reply(() => new Promise(() => {}));
    const listRenderedAuthors = recordRowRenders();

    await userEvent.type(screen.getByLabelText('Search posts'), '손목');

    await waitFor(() => expect(mockApi.history.get.at(-1).params.search).toBe('손목'));
    expect(listRenderedAuthors()).toEqual([]);
});
