import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildEbook } from '../../../../__tests__/support/ebookData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { EbooksSection } from '../EbooksSection';

const ebook = buildEbook();
const MISSED_TOPIC_REASON = { kind: 'missed_topic', topic: 'periodontics', questionCount: 3 };

function renderLibrary(reason = MISSED_TOPIC_REASON) {
    mockApi.onGet('/ebook-library').reply(200, {
        featuredEbook: null,
        recommendations: [{ ebook, reason }],
        collections: [{ id: 'collection-1', title: 'Basics', description: '', ebooks: [ebook] }],
        topics: ['periodontics'],
    });
    mockApi.onGet('/ebooks').reply(200, buildPage([ebook]));
    mockApi.onGet('/reading-list').reply(200, { items: [] });
    return renderScreen(EbooksSection);
}

test.each([
    ['You missed 3 quiz questions on Periodontics in the last 7 days.', MISSED_TOPIC_REASON],
    [
        '4 jobs nearby want a skill your résumé lacks: Sealant.',
        { kind: 'skill_gap', skillId: 'sealant', postingCount: 4 },
    ],
    [
        'Suits hygienists with 3 years of experience.',
        { kind: 'career_stage', occupation: 'hygienist', experienceYears: 3 },
    ],
    [
        'A good starting point for students.',
        { kind: 'career_stage', occupation: 'student', experienceYears: 0 },
    ],
])('states the reason "%s"', async (expectedText, reason) => {
    await renderLibrary(reason);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens a pressed pick with its reason', async () => {
    const { onNavigate } = await renderLibrary();

    await userEvent.press(await screen.findByText('Picked for you'));

    expect(onNavigate).toHaveBeenCalledWith('EbookDetail', {
        ebookId: ebook.id,
        initialEbook: ebook,
        reason: MISSED_TOPIC_REASON,
    });
});

test('combines the topic with another filter', async () => {
    await renderLibrary();

    await pressControl('Periodontics', 'radio');
    await pressControl('Free only', 'checkbox');

    await waitFor(() =>
        expect(mockApi.history.get.at(-1).params).toMatchObject({
            topic: 'periodontics',
            isFree: true,
        }),
    );
});
