import { screen } from '@testing-library/react-native';
import { buildEbook } from '../../../../__tests__/support/ebookData';
import { fillField } from '../../../../__tests__/support/formActions';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { CollectionEditorScreen } from '../CollectionEditorScreen';
import { CurationScreen } from '../CurationScreen';
import { EbookEditorScreen } from '../EbookEditorScreen';

const ebook = buildEbook({ status: 'published', skills: [], keywords: '' });
const pick = { ebook, openCount: 0, saveCount: 0, reportCount: 1 };
const ebooks = [ebook, buildEbook({ id: 'ebook-2', title: 'Microbiology' })];
const collections = ['A', 'B'].map(id => ({ id, title: id, description: '', ebooks }));

const getSentBody = () => JSON.parse(mockApi.history.put[0].data);
const renderEbookEditor = () => renderScreen(EbookEditorScreen, { params: { ebookId: ebook.id } });

beforeEach(() => {
    mockApi.onGet(`/admin/ebooks/${ebook.id}`).reply(200, pick);
    mockApi.onGet('/admin/ebook-curation').reply(200, { featuredEbook: null, collections });
    mockApi.onPut().reply(204, '');
    mockApi.onDelete().reply(204, '');
});

test('Unpublish saves the pick as not published', async () => {
    await renderEbookEditor();

    await pressControl('Unpublish');

    expect(getSentBody()).toMatchObject({ title: ebook.title, year: 2024, isPublished: false });
});

test('sends each non-empty line as a learning point', async () => {
    await renderEbookEditor();
    await fillField('What readers will learn (optional)', 'Probing \n\nCharting');

    await pressControl('Save');

    expect(getSentBody().learningPoints).toEqual(['Probing', 'Charting']);
});

test('refuses a link that is not http or https before sending it', async () => {
    await renderEbookEditor();
    await fillField('Link', 'ftp://books.example');

    await pressControl('Save');

    expect(await screen.findByText(/starts with http/)).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
});

test('dismissing the link reports keeps typed text', async () => {
    await renderEbookEditor();
    await fillField('Title', 'Typed title');
    mockApi
        .onGet(`/admin/ebooks/${ebook.id}`)
        .reply(200, { ...pick, openCount: 77, reportCount: 0 });
    await pressControl('It works');
    await screen.findByText('77');

    await pressControl('Save');

    expect(getSentBody().title).toBe('Typed title');
});

test('moving a collection down saves the new order', async () => {
    await renderScreen(CurationScreen);

    await pressControl('Move A down');

    expect(getSentBody()).toEqual({ collectionIds: ['B', 'A'] });
});

test("saves a collection's books in their edited order", async () => {
    await renderScreen(CollectionEditorScreen, { params: { collectionId: 'A' } });
    await pressControl('Move Microbiology up');

    await pressControl('Save');

    expect(getSentBody()).toEqual({ title: 'A', description: '', ebookIds: ['ebook-2', ebook.id] });
});
