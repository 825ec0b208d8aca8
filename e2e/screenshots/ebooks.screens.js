const { pressLabel, runInOrder, scrollToText, scrollToTop } = require('./actions');
const { defineScreen, EMPTY_PAGE, interceptRequests } = require('./defineScreen');

// The seeker is reading the first book, has finished the second and has not saved the third.
const READING_SEARCH = 'periodontal+primary';
const FINISHED_SEARCH = 'summary+infection';
const UNSAVED_SEARCH = 'hand+hygiene';

const openWithEbook =
    (screenName, search) =>
    async ({ app, account }) => {
        const [ebook] = (await account.callApi('GET', `/ebooks?search=${search}`)).items;
        await app.openScreen(screenName, { ebookId: ebook.id });
    };

/** Changes the fields of every book on the reading list that the app receives. */
const overrideSavedEbooks =
    fields =>
    ({ app }) =>
        interceptRequests(app.page, /^\/reading-list$/, async route => {
            const json = await (await route.fetch()).json();
            json.items.forEach(({ ebook }) => Object.assign(ebook, fields));
            await route.fulfill({ json });
        });

defineScreen('ebooks-library', {
    open: ({ app }) => app.openSection('Grow', 'ebooks'),
    requestPath: /^\/(ebooks|ebook-library|reading-list)$/,
    emptyResponse: {
        ...EMPTY_PAGE,
        featuredEbook: null,
        recommendations: [],
        collections: [],
        topics: [],
    },
    states: {
        featured: ({ app }) => app.getControl(/^Featured/).scrollIntoViewIfNeeded(),
        collections: ({ app }) => app.getText('Claims, from the source').evaluate(scrollToTop),
        'all-books': scrollToText('ebooks:library.allBooks'),
        topic: pressLabel('StudyTopic.prevention', 'radio'),
        search: ({ app }) => app.fillField(app.t('ebooks:library.search'), '감염'),
        'no-results': ({ app }) => app.fillField(app.t('ebooks:library.search'), 'astronaut'),
        'level-sheet': pressLabel('ebooks:fields.level'),
        'picked-book': ({ app }) => app.pressControl(/^Picked for you/),
    },
});

defineScreen('ebooks-collection', {
    async open({ app, account }) {
        const { collections } = await account.callApi('GET', '/ebook-library');
        await app.openScreen('EbookCollection', { collectionId: collections[0].id });
    },
    requestPath: /^\/ebook-collections\/.+/,
    emptyResponse: { title: 'For your first year', description: '', ebooks: [] },
});

defineScreen('ebooks-detail', {
    open: openWithEbook('EbookDetail', UNSAVED_SEARCH),
    requestPath: /^\/ebooks\/.+/,
    states: {
        scrolled: scrollToText('ebooks:linkReport.action'),
        'report-sheet': pressLabel('ebooks:linkReport.action'),
    },
});

defineScreen('ebooks-saved-detail', {
    open: openWithEbook('EbookDetail', READING_SEARCH),
    states: {
        'progress-sheet': pressLabel('ebooks:progress.update'),
        'remove-sheet': pressLabel('ebooks:removal.action'),
        finished: openWithEbook('EbookDetail', FINISHED_SEARCH),
        unpublished: { arrange: overrideSavedEbooks({ isPublished: false }) },
        recommended: {
            arrange: overrideSavedEbooks({
                recommender: 'Sample Name, dental hygienist',
                recommendation: 'A chairside path from screening to recall.',
            }),
            act: scrollToText('ebooks:progress.title'),
        },
    },
});

defineScreen('ebooks-shelf', {
    open: ({ app }) => app.openScreen('ReadingList'),
    requestPath: /^\/reading-list$/,
    emptyResponse: { items: [] },
});

defineScreen('ebooks-notes', {
    open: openWithEbook('ReadingNotes', READING_SEARCH),
    requestPath: /\/notes$/,
    emptyResponse: { items: [] },
    states: {
        async 'delete-sheet'({ app }) {
            await app.pressControl(/^p\. 42/);
            await app.pressControl('Delete');
        },
    },
});

defineScreen('ebooks-note-editor', {
    open: openWithEbook('ReadingNoteEditor', READING_SEARCH),
    submit: runInOrder(
        ({ app }) => app.fillField('Note', 'Try it on Monday'),
        pressLabel('actions.save'),
    ),
    states: { invalid: pressLabel('actions.save') },
});

defineScreen('admin-home', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminHome'),
    requestPath: /^\/admin\/review-queues$/,
    emptyResponse: { clinics: 0, postingReports: 0, communityReports: 0, brokenLinks: 0 },
    states: { scrolled: scrollToText('admin:destinations.policies.title') },
});

defineScreen('admin-ebooks', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminEbooks'),
    requestPath: /^\/admin\/ebooks$/,
    emptyResponse: EMPTY_PAGE,
    states: {
        new: pressLabel('admin:editor.new'),
        async invalid({ app }) {
            await app.pressControl('New pick');
            await app.fillField('Link', 'ftp://books.example');
            await app.pressControl('Publish');
        },
    },
});

defineScreen('admin-ebook-editor', {
    account: 'admin',
    open: openWithEbook('AdminEbookEditor', 'prosthodontics'),
    requestPath: /^\/admin\/ebooks\/.+/,
    submit: pressLabel('actions.save'),
    states: {
        classification: scrollToText('admin:editor.classification'),
        'skills-sheet': ({ app }) => app.pressControl(/^Skills it teaches/),
        preview: pressLabel('actions.preview'),
        'photos-denied': {
            controls: { photoPermission: 'denied' },
            act: pressLabel('admin:cover.upload'),
        },
    },
});

defineScreen('admin-ebook-curation', {
    account: 'admin',
    open: ({ app }) => app.openScreen('AdminEbookCuration'),
    requestPath: /^\/admin\/ebook-curation$/,
    emptyResponse: { featuredEbook: null, collections: [] },
    states: { 'picker-sheet': ({ app }) => app.pressControl(/^Delivering Better/) },
});

defineScreen('admin-ebook-collection', {
    account: 'admin',
    async open({ app, account }) {
        const { collections } = await account.callApi('GET', '/admin/ebook-curation');
        await app.openScreen('AdminEbookCuration');
        await app.getText(collections[0].title).click();
    },
    submit: pressLabel('actions.save'),
    states: { 'delete-sheet': pressLabel('actions.delete') },
});
