import { pressControl } from '../../../../__tests__/support/pressControl';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { AdminReportsScreen } from '../AdminReportsScreen';

const reportedPost = {
    id: 'post-1',
    targetType: 'post',
    postId: 'post-1',
    postTitle: 'Whitening kits',
    body: 'Half price today.',
    hidden: true,
    author: { id: 'user-2', nickname: 'sunnypearl', occupation: 'student', suspendedAt: null },
    reportCount: 3,
    reasons: [{ reason: 'spam', count: 3 }],
    notes: [],
    firstReportedAt: '2027-01-09T01:00:00Z',
};

async function pressButtons(names) {
    for (const name of names) {
        await pressControl(name);
    }
}

beforeEach(() => mockApi.onGet('/admin/reports').reply(200, buildPage([reportedPost])));

test.each([
    ['dismiss', ['Dismiss']],
    ['uphold', ['Uphold', 'Remove post']],
])('sends the decision to %s', async (action, buttonNames) => {
    mockApi.onPost('/admin/reports/decisions').reply(204, '');
    await renderScreen(AdminReportsScreen);

    await pressButtons(buttonNames);

    expect(mockApi.history.post.map(request => JSON.parse(request.data))).toEqual([
        { targetType: 'post', targetId: 'post-1', action },
    ]);
});

test('suspends the author after a confirmation', async () => {
    mockApi.onPut('/admin/suspensions/user-2').reply(204, '');
    await renderScreen(AdminReportsScreen);

    await pressButtons(['Suspend', 'Suspend user']);

    expect(mockApi.history.put.map(request => request.url)).toEqual(['/admin/suspensions/user-2']);
});
