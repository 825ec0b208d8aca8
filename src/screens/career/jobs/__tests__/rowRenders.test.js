import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { BookmarkButton } from '../../../../components/career/BookmarkButton';
import { JobsSection } from '../JobsSection';

jest.mock('../../../../components/career/BookmarkButton', () => ({ BookmarkButton: jest.fn() }));
const { BookmarkButton: ActualBookmarkButton } = jest.requireActual(
    '../../../../components/career/BookmarkButton',
);

/**
 * Renders two rows and returns the set that collects the ID of each row rendered afterwards.
 * The Profiler wraps a row's bookmark, because one around the row would bypass its memo.
 */
async function renderProfiledRows() {
    const renderedIds = new Set();
    BookmarkButton.mockImplementation(props => (
        <Profiler id={props.postingId} onRender={id => renderedIds.add(id)}>
            <ActualBookmarkButton {...props} />
        </Profiler>
    ));
    mockApi.onGet('/saved-postings/ids').reply(200, { postingIds: ['posting-2'] });
    mockApi
        .onGet('/postings')
        .reply(200, buildPage([buildPosting(), buildPosting({ id: 'posting-2' })]));
    await renderScreen(JobsSection);
    await screen.findByRole('button', { name: 'Save posting' });
    renderedIds.clear();
    return renderedIds;
}

test('a bookmark renders only the row of its posting', async () => {
    const renderedIds = await renderProfiledRows();
    mockApi.onPut('/saved-postings/posting-1').reply(204, '');
    mockApi.onGet('/saved-postings/ids').reply(200, { postingIds: ['posting-2', 'posting-1'] });

    await userEvent.press(screen.getByRole('button', { name: 'Save posting' }));

    await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
    expect([...renderedIds]).toEqual(['posting-1']);
});

test('a keystroke in the search field renders no row', async () => {
    const renderedIds = await renderProfiledRows();
    mockApi.onGet('/postings').reply(() => new Promise(() => {}));

    await userEvent.type(screen.getByRole('searchbox'), '교정');

    await waitFor(() => expect(mockApi.history.get.at(-1).params.search).toBe('교정'));
    expect([...renderedIds]).toEqual([]);
});
