import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    Badge,
    HStack,
    ProgressMeter,
    ScrollBody,
    VStack,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { createStyles, spacing } from '../../../theme';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOption } from './AnswerOption';
import { useSubmitAnswer } from './useDailyQuiz';

function QuizProgress({ dailyQuiz: { quiz, streak }, question }) {
    const { t } = useTranslation('quiz');
    const total = quiz.questions.length;
    const label = t('progress', { number: quiz.questions.indexOf(question) + 1, total });
    const answerCount = quiz.attempt?.answers.length ?? 0;
    return (
        <VStack gap="sm">
            <HStack gap="sm" justify="space-between" isWrapping>
                <AppText variant="secondary">{label}</AppText>
                <Badge
                    icon="fire"
                    tone={streak.dayCount > 0 ? 'caution' : 'neutral'}
                    label={
                        streak.dayCount > 0
                            ? t('streak.days', { dayCount: streak.dayCount })
                            : t('streak.start')
                    }
                />
            </HStack>
            <ProgressMeter progress={answerCount / total} label={label} />
        </VStack>
    );
}

/**
 * One question: choose an option, check it, read the feedback.
 * @param {{dailyQuiz: import('../../../services/generated/types').DailyQuiz}} props
 */
export function QuestionStep({ dailyQuiz, question, banner, onCheck, onContinue }) {
    const { t } = useTranslation('quiz');
    const { haptics } = useAdapters();
    const styles = useStyles();
    const submitAnswer = useSubmitAnswer(dailyQuiz.quiz.id);
    const [draftIndex, setDraftIndex] = useState(null);
    const { result } = question;
    const selectedIndex = result?.selectedIndex ?? draftIndex;
    const isLastQuestion = question === dailyQuiz.quiz.questions.at(-1);

    async function checkAnswer() {
        onCheck();
        const { isCorrect } = await submitAnswer(question.id, draftIndex);
        if (isCorrect) {
            haptics.playSuccess();
        }
    }

    return (
        <>
            <ScrollBody>
                {banner}
                <QuizProgress dailyQuiz={dailyQuiz} question={question} />
                <AppText variant="subheading" role="heading">
                    {question.text}
                </AppText>
                <VStack gap="sm" role="radiogroup">
                    {question.options.map((option, index) => (
                        <AnswerOption
                            key={option}
                            label={option}
                            isSelected={index === selectedIndex}
                            isCorrect={index === result?.answerIndex}
                            isLocked={Boolean(result)}
                            onPress={() => setDraftIndex(index)}
                        />
                    ))}
                </VStack>
                {result && <AnswerFeedback result={result} />}
            </ScrollBody>
            <VStack style={styles.footer}>
                {result ? (
                    <ActionButton
                        label={t(isLastQuestion ? 'seeResults' : 'nextQuestion')}
                        onPress={onContinue}
                    />
                ) : (
                    <ActionButton
                        label={t('check')}
                        isDisabled={draftIndex === null}
                        onPress={checkAnswer}
                    />
                )}
            </VStack>
        </>
    );
}

const useStyles = createStyles(() => ({
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
