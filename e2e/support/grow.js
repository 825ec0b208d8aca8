/** Answers the first answerCount questions of today's quiz with their first option. */
async function answerQuestions(account, answerCount) {
    const { quiz } = await account.callApi('GET', '/quizzes/today');
    for (const { id: questionId } of quiz.questions.slice(0, answerCount)) {
        await account.callApi('POST', `/quizzes/${quiz.id}/answers`, {
            questionId,
            selectedIndex: 0,
        });
    }
}

/** Returns a Playwright file payload with the template's Korean header and the given lines. */
function buildFeeFile(...lines) {
    const text = ['코드,명칭,종별,금액,적용일', ...lines].join('\r\n');
    return { name: 'dental-fees.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

module.exports = { answerQuestions, buildFeeFile };
