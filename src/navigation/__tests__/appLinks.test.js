import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPosting } from '../../__tests__/support/careerData';
import { pressControl } from '../../__tests__/support/pressControl';
import { buildUser } from '../../__tests__/support/referenceData';
import { mockApi, renderApp } from '../../__tests__/support/renderApp';
import { parseAppLink } from '../appLinks';
import { navigationRef } from '../navigationRef';

const ID = '0194a1b2-c3d4-7e5f-8a6b-7c8d9e0f1a2b';
const POSTING_URL = `hayani://postings/${ID}`;

const listRouteNames = () => navigationRef.getRootState().routes.map(route => route.name);
const waitForRouteNames = names => waitFor(() => expect(listRouteNames()).toEqual(names));

function emitUrl({ links }, url) {
    const [listener] = links.subscribeToUrls.mock.lastCall;
    return act(async () => listener(url));
}

async function signIn(adapters) {
    const user = buildUser();
    adapters.signIn.google.signIn.mockResolvedValue({ idToken: 'id-token' });
    mockApi.onPost('/auth/nonce').reply(200, { nonce: 'nonce-1' });
    mockApi.onPost('/auth/google').reply(200, { user, token: 'token', refreshToken: 'refresh' });
    mockApi.onGet('/users/me').reply(200, user);
    await pressControl(/Google/);
}

test.each([
    [POSTING_URL, { name: 'JobDetail', params: { postingId: ID } }],
    [`hayani://posts/${ID}`, { name: 'PostDetail', params: { postId: ID } }],
    [`hayani://ebooks/${ID}?initialEbook=x`, { name: 'EbookDetail', params: { ebookId: ID } }],
    [`hayani://users/${ID}`, null],
    [`hayani://posts/${ID}/../../users/me`, null],
    ['hayani://posts/latest', null],
    [`hayaninaver://posts/${ID}`, null],
])('parseAppLink maps %s to %j', (url, expectedRoute) => {
    expect(parseAppLink(url)).toEqual(expectedRoute);
});

test('opens the link that launched the app above the tabs', async () => {
    await renderApp({
        adapters: { links: { subscribeToUrls: listener => listener(POSTING_URL) } },
    });

    await waitForRouteNames(['Tabs', 'JobDetail']);
});

test('opens a link above the current screen', async () => {
    const { adapters } = await renderApp();
    await act(async () => navigationRef.navigate('Settings'));

    await emitUrl(adapters, POSTING_URL);

    expect(listRouteNames()).toEqual(['Tabs', 'Settings', 'JobDetail']);
});

test("keeps a link through sign-in and the provider's callback URL", async () => {
    const { adapters } = await renderApp({ user: null });
    await emitUrl(adapters, POSTING_URL);
    await emitUrl(adapters, 'hayaninaver://thirdPartyLoginResult');

    await signIn(adapters);

    await screen.findByRole('button', { name: 'Back' });
    expect(listRouteNames()).toEqual(['Tabs', 'JobDetail']);
});

test('offers no retry for a link to a deleted posting', async () => {
    mockApi.onGet(`/postings/${ID}`).reply(404, { code: 'not_found' });
    const { adapters } = await renderApp();

    await emitUrl(adapters, POSTING_URL);

    await screen.findByText('This is no longer available.');
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('opens a posting read-only for a recruiter', async () => {
    const posting = buildPosting({ isOwn: false });
    mockApi.onGet(`/clinic/shared-postings/${ID}`).reply(200, posting);
    const { adapters } = await renderApp({ user: buildUser({ role: 'recruiter' }) });

    await emitUrl(adapters, POSTING_URL);

    await screen.findByText(posting.description);
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});

test("offers to manage the recruiter's own posting", async () => {
    mockApi.onGet(`/clinic/shared-postings/${ID}`).reply(200, buildPosting({ isOwn: true }));
    const { adapters } = await renderApp({ user: buildUser({ role: 'recruiter' }) });
    await emitUrl(adapters, POSTING_URL);

    await pressControl('Manage this posting');

    expect(listRouteNames()).toEqual(['Tabs', 'ClinicPosting']);
});
