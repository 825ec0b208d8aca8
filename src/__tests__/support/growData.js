import { getKstDate } from '../../utils/kstDate';

export function buildQuestion(number, overrides = {}) {
    return {
        id: `question-${number}`,
        text: `Question text ${number}`,
        topic: 'periodontics',
        options: ['Gracey 1/2', 'Gracey 7/8', 'Gracey 11/12', 'Gracey 13/14'],
        ...overrides,
    };
}

function buildAnswerResult(selectedIndex) {
    return {
        selectedIndex,
        answerIndex: 3,
        isCorrect: selectedIndex === 3,
        explanation: '11/12 reaches mesial surfaces.',
    };
}

/** answers are the selected indexes of the first questions; index 3 is correct. */
export function buildDailyQuiz(answers = [], overrides = {}) {
    const results = answers.map(buildAnswerResult);
    const score = results.filter(result => result.isCorrect).length;
    return {
        date: getKstDate(),
        quiz: {
            id: 'quiz-1',
            questions: [1, 2, 3, 4, 5].map((number, index) =>
                buildQuestion(number, { result: results[index] ?? null }),
            ),
            attempt: answers.length > 0 ? { answers, score } : null,
        },
        streak: { dayCount: 12, weekDates: [] },
        missedCount: answers.length - score,
        ...overrides,
    };
}

export function buildRate(year, amountKrw, overrides = {}) {
    return {
        code: 'U2233',
        tier: 'clinic',
        amountKrw,
        effectiveFrom: `${year}-01-01`,
        effectiveTo: `${year}-12-31`,
        ...overrides,
    };
}

export function buildProcedure(overrides = {}) {
    return {
        code: 'U2233',
        name: '치석제거[전악]',
        nameEn: 'Scaling (full mouth)',
        category: 'periodontal',
        aliases: ['스케일링'],
        rates: [buildRate(2025, 43950)],
        ...overrides,
    };
}

export function buildPolicyNote(overrides = {}) {
    return {
        id: 'note-1',
        title: 'Dental fees rise',
        body: 'Fees rise by **2.6%**.',
        effectiveFrom: '2025-01-01',
        isMonthOnly: false,
        isAnnouncedOnly: false,
        publishedAt: '2025-01-01T00:00:00Z',
        readingMinutes: 1,
        sourceName: 'Ministry release',
        sourceUrl: 'https://example.com/release',
        ...overrides,
    };
}
