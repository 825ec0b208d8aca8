import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildEbook, buildEntry } from '../../../../__tests__/support/ebookData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { EbookDetailScreen } from '../detail/EbookDetailScreen';

const ebook = buildEbook();
const params = { ebookId: ebook.id };

function renderDetail(entries = []) {
    mockApi.onGet(`/ebooks/${ebook.id}`).reply(200, { ebook, relatedEbooks: [] });
    mockApi.onGet('/reading-list').reply(200, { items: entries });
    mockApi.onPut().reply(204, '');
    return renderScreen(EbookDetailScreen, { params });
}

function emitAppState(appState) {
    return act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
    );
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a pick without a recommender names only its publisher', async () => {
    await renderDetail();

    expect(await screen.findByText('Published by')).toBeOnTheScreen();
    expect(screen.queryByText('Recommended by')).toBeNull();
});

test('opens the link in the system browser', async () => {
    const { adapters } = await renderDetail();

    await pressControl('Start reading');

    expect(adapters.links.openUrl).toHaveBeenCalledWith(ebook.url);
});

test('asks for progress on return from the browser', async () => {
    await renderDetail([buildEntry()]);
    await pressControl('Continue reading');

    await emitAppState('active');
    await pressControl('5% more');
    await pressControl('Save progress');

    expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ progressPercent: 45 });
});

test('reverts a status that the server did not store', async () => {
    await renderDetail([buildEntry()]);
    await screen.findByText('My progress');
    mockApi.onPut().networkError();

    await pressControl('Finished', 'radio');

    await screen.findByText("You're offline.");
    expect(screen.getByRole('radio', { name: 'Reading' })).toBeChecked();
});

test('sends the rating of a finished book', async () => {
    await renderDetail([buildEntry({ status: 'finished', finishedAt: '2027-01-05T00:00:00Z' })]);

    await pressControl('4 stars', 'radio');

    expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ rating: 4 });
});

test('"Make it a goal" starts a project named after the book', async () => {
    const { onNavigate } = await renderDetail([buildEntry()]);

    await pressControl('Make it a goal');

    expect(onNavigate).toHaveBeenCalledWith('ProjectEditor', { title: 'Read Periodontal Care' });
});

test('an unpublished book has no link', async () => {
    await renderDetail([buildEntry({ ebook: buildEbook({ isPublished: false }) })]);

    await screen.findByText(/This book has left the library/);
    expect(screen.queryByRole('button', { name: 'Continue reading' })).toBeNull();
});
