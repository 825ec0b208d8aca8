import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { profileRenders } from '../../../../__tests__/support/profileRenders';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import * as bookmarkModule from '../../../../components/career/BookmarkButton';
import { JobsSection } from '../JobsSection';

/** Renders two rows and returns the Map that counts their later renders by posting ID. */
async function renderProfiledRows() {
    const renderCounts = profileRenders(bookmarkModule, 'BookmarkButton', props => props.postingId);
    mockApi.onGet('/saved-postings/ids').reply(200, { postingIds: ['posting-2'] });
    mockApi
        .onGet('/postings')
        .reply(200, buildPage([buildPosting(), buildPosting({ id: 'posting-2' })]));
    await renderScreen(JobsSection);
    await screen.findByRole('button', { name: 'Save posting' });
    expect(renderCounts.size).toBe(2);
    renderCounts.clear();
    return renderCounts;
}

test('a bookmark renders only the row of its posting', async () => {
    const renderCounts = await renderProfiledRows();
    mockApi.onPut('/saved-postings/posting-1').reply(204, '');
    mockApi.onGet('/saved-postings/ids').reply(200, { postingIds: ['posting-2', 'posting-1'] });

    // userEvent.press would add the two renders of the pressed state.
    fireEvent.press(screen.getByRole('button', { name: 'Save posting' }));

    await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
    expect(Object.fromEntries(renderCounts)).toEqual({ 'posting-1': 1 });
});

test('a keystroke in the search field renders no row', async () => {
    const renderCounts = await renderProfiledRows();
    mockApi.onGet('/postings').reply(() => new Promise(() => {}));

    await userEvent.type(screen.getByRole('searchbox'), '교정');

    await waitFor(() => expect(mockApi.history.get.at(-1).params.search).toBe('교정'));
    expect(Object.fromEntries(renderCounts)).toEqual({});
});
