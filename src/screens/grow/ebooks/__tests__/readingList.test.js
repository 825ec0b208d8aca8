import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildEbook, buildEntry } from '../../../../__tests__/support/ebookData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { buildKstInstant, getKstDate } from '../../../../utils/kstDate';
import { EbookDetailScreen } from '../detail/EbookDetailScreen';
import { ReadingListScreen } from '../readingList/ReadingListScreen';
import { ReadingNoteEditorScreen } from '../readingList/ReadingNoteEditorScreen';
import { ReadingNotesScreen } from '../readingList/ReadingNotesScreen';

const ebook = buildEbook();
const params = { ebookId: ebook.id };
const note = { id: 'note-1', text: 'Walk the probe.', page: 12, createdAt: '2027-01-05T00:00:00Z' };

test('counts the books finished since midnight KST on 1 January', async () => {
    const year = Number(getKstDate().slice(0, 4));
    const finishTimes = [
        buildKstInstant(`${year}-01-01`, '00:00'),
        buildKstInstant(`${year - 1}-12-31`, '23:59'),
    ];
    const items = finishTimes.map(time =>
        buildEntry({
            ebook: buildEbook({ id: time }),
            status: 'finished',
            finishedAt: new Date(time).toISOString(),
        }),
    );
    mockApi.onGet('/reading-list').reply(200, { items });

    await renderScreen(ReadingListScreen);

    await screen.findByText('Finished this year');
    const [finishedThisYearValue] = screen.getAllByText(/^\d$/);
    expect(finishedThisYearValue).toHaveTextContent('1');
});

test.each([
    ['detail', EbookDetailScreen, ebook.summary],
    ['notes', ReadingNotesScreen, note.text],
])(
    'the unvisited %s screen of a saved book opens after an offline restart',
    async (_, Screen, expectedText) => {
        mockApi.onGet('/reading-list').reply(200, { items: [buildEntry({ noteCount: 1 })] });
        mockApi.onGet(`/reading-list/${ebook.id}/notes`).reply(200, { items: [note] });
        const { storage } = (await renderScreen(ReadingListScreen)).adapters;
        await waitFor(async () =>
            expect(String(await storage.getAllKeys())).toContain('listReadingNotes'),
        );
        screen.unmount();
        mockApi.reset();
        mockApi.onGet(/ebooks|reading-list/).networkError();

        await renderScreen(Screen, { params, adapters: { storage } });

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);

test('a retry after a failed save sends the same note under the same id', async () => {
    mockApi.onPut().networkError();
    await renderScreen(ReadingNoteEditorScreen, { params });
    await userEvent.paste(screen.getByLabelText('Note'), note.text);
    await pressControl('Save');
    await screen.findByText("You're offline.");

    await pressControl('Save');

    const [firstRequest, retry] = mockApi.history.put;
    expect([retry.url, JSON.parse(retry.data)]).toEqual([
        firstRequest.url,
        { text: note.text, page: null },
    ]);
});
