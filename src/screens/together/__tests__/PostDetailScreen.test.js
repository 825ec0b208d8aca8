import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildComment, buildPost } from '../../../__tests__/support/communityData';
import { waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildUser } from '../../../__tests__/support/referenceData';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { PostDetailScreen } from '../postDetail/PostDetailScreen';

const post = buildPost();
const comment = buildComment();
const POST_PATH = `/posts/${post.id}`;

async function renderPost(options) {
    const result = await renderScreen(PostDetailScreen, {
        params: { postId: post.id },
        ...options,
    });
    await screen.findByText(comment.body);
    return result;
}

const enterComment = text => fireEvent.changeText(screen.getByLabelText('Add a comment'), text);

/** Keeps the like request pending until the returned function is called with its response. */
function deferLikeResponse() {
    let resolveResponse;
    const response = new Promise(resolve => (resolveResponse = resolve));
    mockApi.onPut(`${POST_PATH}/like`).reply(() => response);
    return (...reply) => act(async () => resolveResponse(reply));
}

beforeEach(() => {
    mockApi.onGet(POST_PATH).reply(200, post);
    mockApi.onGet(`${POST_PATH}/comments`).reply(200, buildPage([comment]));
});
afterEach(() => jest.restoreAllMocks());

test('a like shows before the response', async () => {
    deferLikeResponse();
    await renderPost();

    await pressControl('Like, 4 likes');

    expect(await screen.findByRole('button', { name: 'Remove like, 5 likes' })).toBeOnTheScreen();
});

test('a like rolls back on failure', async () => {
    const sendResponse = deferLikeResponse();
    await renderPost();

    await pressControl('Like, 4 likes');
    await screen.findByRole('button', { name: 'Remove like, 5 likes' });
    await sendResponse(503, { code: 'service_unavailable' });

    expect(await screen.findByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
});

test('a second tap is sent only after the first request has settled', async () => {
    const sendResponse = deferLikeResponse();
    mockApi.onDelete(`${POST_PATH}/like`).reply(200, { isLiked: false, likeCount: 7 });
    await renderPost();

    await pressControl('Like, 4 likes');
    await pressControl('Remove like, 5 likes');
    expect(mockApi.history.delete).toHaveLength(0);
    await sendResponse(200, { isLiked: true, likeCount: 8 });

    expect(await screen.findByRole('button', { name: 'Like, 7 likes' })).toBeOnTheScreen();
});

test('shows a comment that comment.new announces', async () => {
    const { emitEvent } = await renderPost();
    const newComment = buildComment({ id: 'comment-2', body: 'Sharp instruments.' });
    mockApi.onGet(`${POST_PATH}/comments`).reply(200, buildPage([comment, newComment]));

    emitEvent({ type: 'comment.new', postId: post.id, commentId: newComment.id });

    expect(await screen.findByText(newComment.body)).toBeOnTheScreen();
});

test('replaces a post that is hidden while it is open', async () => {
    const { emitEvent } = await renderPost();
    mockApi.onGet(POST_PATH).reply(404, { code: 'not_found' });

    emitEvent({ type: 'post.hidden', postId: post.id });

    expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
});

test.each([
    ['the same', 'Hello', 1],
    ['a new', 'Hello again', 2],
])('a comment sent again has %s clientId when its text is "%s"', async (_, text, keyCount) => {
    mockApi.onPost(`${POST_PATH}/comments`).networkError();
    await renderPost();
    enterComment('Hello');
    await pressControl('Send comment');
    await screen.findByRole('button', { name: 'Send comment', busy: false });

    enterComment(text);
    await pressControl('Send comment');

    const clientIds = mockApi.history.post.map(request => JSON.parse(request.data).clientId);
    expect([clientIds.length, new Set(clientIds).size]).toEqual([2, keyCount]);
});

test('a comment above the limit names the limit and cannot be sent', async () => {
    await renderPost();

    enterComment('가'.repeat(1001));

    expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('reports a comment with the chosen reason', async () => {
    mockApi.onPost('/reports').reply(204, '');
    await renderPost();

    await pressControl("Options for mintfloss's comment");
    await pressControl('Report');
    await pressControl('Insults or harassment', 'radio');
    await pressControl('Send report');

    const [body] = await waitForRequestBodies('post');
    expect(body).toEqual({
        targetType: 'comment',
        targetId: comment.id,
        reason: 'abuse',
        note: '',
    });
});

test('shares the title and a link to the post', async () => {
    const { adapters } = await renderPost();

    await pressControl('Share');

    expect(adapters.share.shareText).toHaveBeenCalledWith(
        `${post.title}\nhttp://api.test/open/posts/${post.id}`,
    );
});

test('tells a suspended user why there is no comment box', async () => {
    await renderPost({ user: buildUser({ isSuspended: true }) });

    expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a comment')).toBeNull();
});

test('has no menu button for a post on which no action is available', async () => {
    mockApi.onGet(POST_PATH).reply(200, { ...post, author: null, hidden: true, status: 'removed' });

    await renderPost({ user: buildUser({ role: 'admin' }) });

    expect(screen.queryByRole('button', { name: 'More' })).not.toBeOnTheScreen();
});
