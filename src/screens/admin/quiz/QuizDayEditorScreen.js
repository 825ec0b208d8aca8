// Chooses the five questions of route.params.date.
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../hooks/useEditorExit';
import {
    ActionButton,
    Badge,
    ChoiceRow,
    DeleteAction,
    DiscardGuard,
    FormLoader,
    IconButton,
    InlineBanner,
    ListRow,
    ListSection,
    ScreenLayout,
    ScrollBody,
    SectionTabs,
    SkeletonRows,
} from '../../../components/ui';
import {
    useGetQuizScheduleQuery,
    useScheduleQuizMutation,
    useUnscheduleQuizMutation,
} from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { showToast } from '../../../services/toast.service';
import { formatDate } from '../../../utils/formatting';
import { describeQuestion, QuestionBankList } from './QuestionBankList';

const QUESTION_COUNT = CONSTRAINTS.QuizScheduleRequest.questionIds.maxItems;

function ChosenQuestions({ questions, onRemove, onAdd }) {
    const { t } = useTranslation('quiz');
    return (
        <ListSection>
            {questions.map((question, index) => (
                <ListRow
                    key={question.id}
                    title={question.text}
                    description={t(`StudyTopic.${question.topic}`)}
                    leading={<Badge tone="brand" label={String(index + 1)} />}
                    trailing={
                        onRemove && (
                            <IconButton
                                icon="close"
                                size={20}
                                label={t('schedule.remove', { number: index + 1 })}
                                onPress={() => onRemove(question)}
                            />
                        )
                    }
                />
            ))}
            {onAdd && questions.length < QUESTION_COUNT && (
                <ListRow icon="plus" tone="brand" title={t('schedule.choose')} onPress={onAdd} />
            )}
        </ListSection>
    );
}

function QuizDayForm({ title, day }) {
    const { t } = useTranslation('quiz');
    const isScheduled = day.questions.length > 0;
    const [tab, setTab] = useState(isScheduled ? 'chosen' : 'bank');
    const form = useForm({ defaultValues: { questions: day.questions } });
    const { value: questions, onChange: setQuestions } = useController({
        control: form.control,
        name: 'questions',
    }).field;
    const { hasChanges, exitEditor } = useEditorExit(form);
    const [scheduleQuiz] = useScheduleQuizMutation();
    const [unscheduleQuiz] = useUnscheduleQuizMutation();
    const questionIds = questions.map(({ id }) => id);
    const remainingCount = QUESTION_COUNT - questions.length;

    function toggleQuestion(question) {
        if (questionIds.includes(question.id)) {
            setQuestions(questions.filter(({ id }) => id !== question.id));
        } else if (remainingCount > 0) {
            setQuestions([...questions, question]);
        } else {
            showToast(t('schedule.full'), 'info');
        }
    }

    async function saveSchedule() {
        await scheduleQuiz({ quizDate: day.date, quizScheduleRequest: { questionIds } }).unwrap();
        exitEditor(t('schedule.saved'));
    }

    async function clearSchedule() {
        await unscheduleQuiz({ quizDate: day.date }).unwrap();
        exitEditor(t('schedule.cleared'));
    }

    const renderQuestion = ({ item: question }) => (
        <ChoiceRow
            role="checkbox"
            title={question.text}
            description={describeQuestion(question)}
            isChecked={questionIds.includes(question.id)}
            onPress={() => toggleQuestion(question)}
        />
    );
    const tabs = [
        {
            value: 'chosen',
            label: t('schedule.chosen', { chosenCount: questions.length, total: QUESTION_COUNT }),
        },
        { value: 'bank', label: t('bank.title') },
    ];

    return (
        <ScreenLayout
            title={title}
            isScrollable={false}
            actions={
                isScheduled && (
                    <DeleteAction
                        title={t('schedule.clearTitle')}
                        description={t('schedule.clearDescription')}
                        onDelete={clearSchedule}
                    />
                )
            }
            footer={
                <ActionButton
                    label={
                        remainingCount > 0
                            ? t('schedule.remaining', { remainingCount })
                            : t('schedule.save')
                    }
                    isDisabled={remainingCount > 0}
                    onPress={saveSchedule}
                />
            }
        >
            <SectionTabs options={tabs} value={tab} onChange={setTab} />
            {tab === 'bank' ? (
                <QuestionBankList isPublished renderItem={renderQuestion} />
            ) : (
                <ScrollBody>
                    <ChosenQuestions
                        questions={questions}
                        onRemove={toggleQuestion}
                        onAdd={() => setTab('bank')}
                    />
                </ScrollBody>
            )}
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function QuizDayEditorScreen({ route }) {
    const { t } = useTranslation('quiz');
    const title = formatDate(route.params.date, 'longWeekdayMonthDay');

    function renderDay({ days }) {
        // The schedule no longer contains a date that has passed since the list was loaded.
        const day = days.find(({ date }) => date === route.params.date);
        if (day && !day.isLocked) {
            return <QuizDayForm title={title} day={day} />;
        }
        return (
            <ScreenLayout title={title}>
                <InlineBanner icon="lock-outline" message={t('errors.quiz_locked')} />
                {day && <ChosenQuestions questions={day.questions} />}
            </ScreenLayout>
        );
    }

    return (
        <FormLoader title={title} query={useGetQuizScheduleQuery()} skeleton={<SkeletonRows />}>
            {renderDay}
        </FormLoader>
    );
}
