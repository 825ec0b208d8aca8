// Creates a question, or edits the one named by route.params.questionId.
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../hooks/useEditorExit';
import {
    ActionButton,
    DeleteAction,
    DiscardGuard,
    FormLoader,
    InlineBanner,
    ScreenLayout,
} from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useCreateQuestionMutation,
    useDeleteQuestionMutation,
    useGetQuestionQuery,
    useUpdateQuestionMutation,
} from '../../../services/generated/endpoints';
import { AnswerFields, FrozenWording, OPTION_NUMBERS, WordingFields } from './QuestionFields';

const NEW_QUESTION = {
    text: '',
    options: OPTION_NUMBERS.map(() => ''),
    answerIndex: null,
    explanation: '',
    topic: null,
    isPublished: true,
};

function QuestionForm({ question }) {
    const { t } = useTranslation('quiz');
    const { id: questionId, answerCount, lastQuizDate, ...defaultValues } = question;
    const form = useForm({ defaultValues });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const [createQuestion] = useCreateQuestionMutation();
    const [updateQuestion] = useUpdateQuestionMutation();
    const [deleteQuestion] = useDeleteQuestionMutation();
    const answerIndex = useWatch({ control: form.control, name: 'answerIndex' });
    const isFrozen = answerCount > 0;
    const willRescore = isFrozen && answerIndex !== question.answerIndex;

    const submitQuestion = useFormSubmit(form, async questionRequest => {
        const saveQuestion = questionId ? updateQuestion : createQuestion;
        await saveQuestion({ questionId, questionRequest }).unwrap();
        exitEditor(t(willRescore ? 'editor.rescored' : 'editor.saved'));
    });

    async function deleteAndExit() {
        await deleteQuestion({ questionId }).unwrap();
        exitEditor(t('editor.deleted'));
    }

    const deleteAction = (
        <DeleteAction
            title={t('editor.deleteTitle')}
            description={question.text}
            onDelete={deleteAndExit}
        />
    );
    const footer = (
        <>
            {willRescore && (
                <InlineBanner
                    tone="caution"
                    icon="refresh"
                    message={t('editor.rescoreNotice', { count: answerCount })}
                />
            )}
            <ActionButton
                label={t(willRescore ? 'editor.saveAndRescore' : 'actions.save')}
                onPress={submitQuestion}
            />
        </>
    );
    return (
        <ScreenLayout
            title={t(questionId ? 'editor.edit' : 'editor.new')}
            actions={questionId && !lastQuizDate ? deleteAction : null}
            footer={footer}
        >
            {isFrozen ? (
                <FrozenWording question={question} />
            ) : (
                <WordingFields control={form.control} />
            )}
            <AnswerFields control={form.control} />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

function StoredQuestionForm({ questionId }) {
    const { t } = useTranslation('quiz');
    return (
        <FormLoader title={t('editor.edit')} query={useGetQuestionQuery({ questionId })}>
            {question => <QuestionForm question={question} />}
        </FormLoader>
    );
}

export function QuestionEditorScreen({ route }) {
    return route.params?.questionId ? (
        <StoredQuestionForm questionId={route.params.questionId} />
    ) : (
        <QuestionForm question={NEW_QUESTION} />
    );
}
