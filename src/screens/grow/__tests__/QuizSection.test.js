import { screen } from '@testing-library/react-native';
import { buildDailyQuiz } from '../../../__tests__/support/growData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { QuizSection } from '../quiz/QuizSection';

const ANSWERS_PATH = '/quizzes/quiz-1/answers';

/** Serves a quiz whose stored answers start as initialAnswers and grow with each POST. */
function mockQuiz(initialAnswers = []) {
    const answers = [...initialAnswers];
    mockApi.onGet('/quizzes/today').reply(() => [200, buildDailyQuiz([...answers])]);
    mockApi.onPost(ANSWERS_PATH).reply(({ data }) => {
        answers.push(JSON.parse(data).selectedIndex);
        return [200, buildDailyQuiz([...answers])];
    });
}

async function checkOption(name) {
    await pressControl(name, 'radio');
    await pressControl('Check');
}

test('shows the key and the explanation after an incorrect answer', async () => {
    mockQuiz();
    await renderScreen(QuizSection);

    await checkOption('Gracey 11/12');

    expect(await screen.findByText('11/12 reaches mesial surfaces.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Gracey 11/12, Incorrect answer' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Gracey 13/14, Correct answer' })).toBeDisabled();
});

test('plays a haptic tap for a correct answer', async () => {
    mockQuiz();
    const { adapters } = await renderScreen(QuizSection);

    await checkOption('Gracey 13/14');

    await screen.findByText("That's right!");
    expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('resumes a partial attempt at its first unanswered question', async () => {
    mockQuiz([3, 0]);

    await renderScreen(QuizSection);

    expect(await screen.findByText('Question 3 of 5')).toBeOnTheScreen();
});

test('shows the results after the feedback of the last question', async () => {
    mockQuiz([3, 3, 0, 3]);
    await renderScreen(QuizSection);
    await checkOption('Gracey 13/14');

    await pressControl('See results');

    expect(await screen.findByText('4 of 5 correct')).toBeOnTheScreen();
});

test('keeps the chosen option when the answer fails offline', async () => {
    mockQuiz();
    mockApi.onPost(ANSWERS_PATH).networkError();
    await renderScreen(QuizSection);

    await checkOption('Gracey 7/8');

    await screen.findAllByText(/You're offline/);
    expect(screen.getByRole('radio', { name: 'Gracey 7/8' })).toBeChecked();
});

test("does not present an earlier day's cached results as today's", async () => {
    mockApi
        .onGet('/quizzes/today')
        .reply(200, buildDailyQuiz([3, 3, 3, 3, 3], { date: '2025-01-01' }));
    const { adapters } = await renderScreen(QuizSection);
    await screen.findByText('5 of 5 correct');
    screen.unmount();
    mockApi.onGet('/quizzes/today').networkError();

    await renderScreen(QuizSection, { adapters: { storage: adapters.storage } });

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByText('5 of 5 correct')).not.toBeOnTheScreen();
});
