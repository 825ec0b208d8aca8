const { expect, test } = require('./support/fixtures');
const { waitUntilStored } = require('./support/storage');
const { buildUniqueName } = require('./support/uniqueNames');

const BOOK_URL = 'https://books.example/probing';

async function publishEbook(accounts) {
    const admin = await accounts.signIn('admin');
    const body = {
        title: buildUniqueName('Probing'),
        author: 'Kim Minji',
        publisher: 'Molar Press',
        summary: 'A chairside guide.',
        url: BOOK_URL,
        topic: 'periodontics',
        level: 'advanced',
        language: 'en',
        isFree: true,
        isPublished: true,
    };
    const { ebook } = await admin.callApi('POST', '/admin/ebooks', body);
    const unpublishEbook = () =>
        admin.callApi('PUT', `/admin/ebooks/${ebook.id}`, { ...body, isPublished: false });
    return { ebook, unpublishEbook };
}

async function openNewPickForm(app, accounts) {
    await app.launch(await accounts.signIn('admin'));
    await app.openScreen('AdminHome');
    await app.pressControl(/^E-book picks/);
    await app.pressControl('New pick');
}

async function publishPickInApp(app, accounts, title) {
    await openNewPickForm(app, accounts);
    const buffer = await app.page.screenshot();
    await app.pickFiles('Choose image', { name: 'cover.png', mimeType: 'image/png', buffer });
    await app.fillField('Title', title);
    await app.fillField('Author', 'Kim Minji');
    await app.fillField('Publisher', 'Molar Press');
    await app.fillField('Link', BOOK_URL);
    await app.fillField('Summary', 'A chairside guide.');
    await app.pressControl('Periodontics', 'radio');
    await app.fillField('Recommender', 'Lee Sumin, hygienist');
    await app.fillField('Reason', 'The charts are ready to use.');
    await app.pressControl('Publish');
    await app.expectText('Published to the library.');
}

/** Follows the book's link, which the test answers itself, and resolves to the opened address. */
async function openLinkAndReturn(app) {
    const context = app.page.context();
    await context.route('https://books.example/**', route => route.fulfill({ body: 'Book' }));
    const [browserPage] = await Promise.all([
        context.waitForEvent('page'),
        app.pressControl('Start reading'),
    ]);
    await browserPage.getByText('Book').waitFor();
    const openedUrl = browserPage.url();
    await browserPage.close();
    await app.returnToForeground();
    return openedUrl;
}

/** The app writes its disk cache in the background, so a restart must wait for it. */
async function waitUntilNoteIsCached(app, noteText) {
    await waitUntilStored(app, noteText);
    await waitUntilStored(app, '"noteCount":1');
}

async function openSavedBookOffline(app, title) {
    await app.setControls({ network: 'offline' });
    await app.restart();
    await app.openSection('Grow', 'ebooks');
    await app.pressControl(/^My shelf 1/);
    await app.pressControl(new RegExp(`^${title}`));
}

test('a seeker finds, opens, saves and annotates a new pick, and sees it offline', async ({
    app,
    secondApp,
    accounts,
}) => {
    test.slow();
    const title = buildUniqueName('Probing');
    await publishPickInApp(secondApp, accounts, title);

    await app.launch(await accounts.createUser());
    await app.openSection('Grow', 'ebooks');
    await app.fillField('Title, author or topic', title);
    await expect(app.getText('All books')).toBeHidden();
    await app.pressControl(new RegExp(`^${title}`));
    await app.expectText('Opens books.example in your browser');
    expect(await openLinkAndReturn(app)).toBe(BOOK_URL);
    await app.pressControl('25%', 'radio');
    await app.pressControl('Save progress');
    await app.pressControl('Notes');
    await app.pressControl('Add a note');
    await app.fillField('Note', 'Walk the probe in 1 mm steps.');
    await app.fillField('Page (optional)', '12');
    await app.pressControl('Save');
    await waitUntilNoteIsCached(app, 'Walk the probe in 1 mm steps.');

    await openSavedBookOffline(app, title);

    await app.expectText('The charts are ready to use.');
    await expect(app.page.getByTestId('cover-image').last()).toBeVisible();
    await app.pressControl('Notes 1');
    await app.expectText('Walk the probe in 1 mm steps.');
});

test('a note from another phone is readable offline without having been opened', async ({
    app,
    accounts,
}) => {
    const { ebook } = await publishEbook(accounts);
    const reader = await accounts.createUser();
    await reader.callApi('PUT', `/reading-list/${ebook.id}/notes/a`, { text: 'From my tablet' });
    await app.launch(reader);
    await app.openSection('Grow', 'ebooks');
    await waitUntilNoteIsCached(app, 'From my tablet');

    await openSavedBookOffline(app, ebook.title);

    await app.expectText(ebook.summary);
    await app.pressControl('Notes 1');
    await app.expectText('From my tablet');
});

test('an unpublished book keeps its notes', async ({ app, accounts }) => {
    const { ebook, unpublishEbook } = await publishEbook(accounts);
    const reader = await accounts.createUser();
    await reader.callApi('PUT', `/reading-list/${ebook.id}/notes/a`, { text: 'Keep this' });
    await unpublishEbook();

    await app.launch(reader);
    await app.openScreen('EbookDetail', { ebookId: ebook.id });
    await app.pressControl('Notes 1');

    await app.expectText('Keep this');
});

const REFUSED_COVERS = [
    ['is no image', Buffer.from('plain text'), "Couldn't read this image. Choose a JPEG or PNG."],
    ['is too large', Buffer.alloc(3 * 1024 * 1024), 'Images can be up to 2 MB and 25 megapixels.'],
];
for (const [problem, buffer, expectedMessage] of REFUSED_COVERS) {
    test(`a cover that ${problem} is refused and the form keeps its text`, async ({
        app,
        accounts,
    }) => {
        await openNewPickForm(app, accounts);
        await app.fillField('Title', 'Typed title');

        await app.pickFiles('Choose image', { name: 'cover.jpg', mimeType: 'image/jpeg', buffer });

        await app.expectText(expectedMessage);
        await expect(app.getControl('Title', 'textbox')).toHaveValue('Typed title');
    });
}

test('a collection that an admin creates reaches readers', async ({ app, accounts }) => {
    const { ebook } = await publishEbook(accounts);
    await app.launch(await accounts.signIn('admin'));
    await app.openScreen('AdminEbookCuration');

    await app.pressControl('New collection');
    await app.fillField('Title', 'Chairside classics');
    await app.pressControl('Add or remove books');
    await app.pressControl(new RegExp(`^${ebook.title}`), 'checkbox');
    await app.pressControl('Done');
    await app.pressControl('Save');
    await app.expectText('Collection saved.');

    const { collections } = await (await accounts.createUser()).callApi('GET', '/ebook-library');
    expect(collections.at(-1)).toMatchObject({
        title: 'Chairside classics',
        ebooks: [{ id: ebook.id }],
    });
});
