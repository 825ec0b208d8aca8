import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildQuestion } from '../../../../__tests__/support/growData';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { QuestionEditorScreen } from '../QuestionEditorScreen';

const QUESTION_PATH = '/admin/questions/question-1';

async function renderAnsweredQuestion() {
    const question = buildQuestion(1, {
        answerIndex: 0,
        explanation: 'Distal surfaces.',
        isPublished: true,
        answerCount: 7,
        lastQuizDate: '2027-01-01',
    });
    mockApi.onAny(QUESTION_PATH).reply(200, question);
    await renderScreen(QuestionEditorScreen, { params: { questionId: question.id } });
    await screen.findByText(/has 7 answers/);
}

test('offers no text field for the wording of an answered question', async () => {
    await renderAnsweredQuestion();

    expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
});

test('saves a corrected key through a button that announces the rescoring', async () => {
    await renderAnsweredQuestion();

    await userEvent.press(screen.getByRole('radio', { name: 'Gracey 13/14' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save and rescore' }));

    await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
    expect(JSON.parse(mockApi.history.put[0].data)).toMatchObject({
        text: 'Question text 1',
        answerIndex: 3,
    });
});

test('marks every empty field of a new question', async () => {
    await renderScreen(QuestionEditorScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findAllByText('This is required.')).toHaveLength(8);
});
