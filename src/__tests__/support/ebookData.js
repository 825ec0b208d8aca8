/** @returns {import('../../services/generated/types').Ebook} */
export function buildEbook(overrides = {}) {
    return {
        id: 'ebook-1',
        title: 'Periodontal Care: A Chairside Guide',
        author: 'Kim Minji',
        publisher: 'Molar Press',
        year: 2024,
        summary: 'From screening to recall.',
        learningPoints: ['Probing'],
        url: 'https://books.example/perio',
        linkHost: 'books.example',
        coverKey: null,
        topic: 'periodontics',
        level: 'beginner',
        language: 'en',
        isFree: true,
        recommender: '',
        recommendation: '',
        isPublished: true,
        ratingCount: 0,
        averageRating: null,
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').ReadingListItem} */
export function buildEntry(overrides = {}) {
    return {
        ebook: buildEbook(),
        status: 'reading',
        progressPercent: 40,
        rating: null,
        noteCount: 0,
        finishedAt: null,
        updatedAt: '2027-01-05T00:00:00Z',
        ...overrides,
    };
}
