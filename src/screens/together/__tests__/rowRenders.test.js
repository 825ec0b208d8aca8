import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildComment, buildPost } from '../../../__tests__/support/communityData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { profileRenders } from '../../../__tests__/support/profileRenders';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import * as avatarModule from '../../../components/together/AuthorAvatar';
import * as badgesModule from '../../../components/together/PostBadges';
import { BoardSection } from '../board/BoardSection';
import { LikeButton } from '../postDetail/LikeButton';
import { PostDetailScreen } from '../postDetail/PostDetailScreen';

const post = buildPost();
const otherPost = buildPost({ id: 'post-2', title: 'First week', likeCount: 9 });
const comment = buildComment({ author: { nickname: 'commenter', occupation: 'student' } });

function BoardWithLikeButton() {
    return (
        <>
            <BoardSection feed="latest" />
            <LikeButton post={post} />
        </>
    );
}

/** Renders two rows and returns the Map that counts their later renders by post ID. */
async function renderProfiledBoard() {
    const renderCounts = profileRenders(badgesModule, 'PostBadges', props => props.post.id);
    mockApi.onGet('/posts').reply(200, buildPage([post, otherPost]));
    await renderScreen(BoardWithLikeButton);
    await waitFor(() => expect(renderCounts.size).toBe(2));
    renderCounts.clear();
    return renderCounts;
}

/** Renders a post and a comment, and returns the Map that counts their later renders by nickname. */
async function renderProfiledThread() {
    const renderCounts = profileRenders(
        avatarModule,
        'AuthorAvatar',
        props => props.author.nickname,
    );
    mockApi.onGet(`/posts/${post.id}`).reply(200, post);
    mockApi.onGet(`/posts/${post.id}/comments`).reply(200, buildPage([comment]));
    await renderScreen(PostDetailScreen, { params: { postId: post.id } });
    await waitFor(() => expect(renderCounts.size).toBe(2));
    renderCounts.clear();
    return renderCounts;
}

test('a like renders only the row of its post', async () => {
    const renderCounts = await renderProfiledBoard();
    mockApi.onPut(`/posts/${post.id}/like`).reply(200, { isLiked: true, likeCount: 5 });

    await pressControl('Like, 4 likes');

    await screen.findByLabelText('5 likes');
    expect(Object.fromEntries(renderCounts)).toEqual({ [post.id]: 1 });
});

test('a keystroke in the search field renders no row', async () => {
    const renderCounts = await renderProfiledBoard();
    mockApi.onGet('/posts').reply(() => new Promise(() => {}));

    await userEvent.type(screen.getByLabelText('Search posts'), '손목');

    await waitFor(() => expect(mockApi.history.get.at(-1).params.search).toBe('손목'));
    expect(Object.fromEntries(renderCounts)).toEqual({});
});

test('a keystroke in the comment box renders neither the post nor a comment', async () => {
    const renderCounts = await renderProfiledThread();

    await userEvent.type(screen.getByLabelText('Add a comment'), '힘내요');

    await screen.findByRole('button', { name: 'Send comment', disabled: false });
    expect(Object.fromEntries(renderCounts)).toEqual({});
});
