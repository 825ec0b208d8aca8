import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    AppIcon,
    AppText,
    Card,
    CharacterView,
    HStack,
    ListRow,
    ListSection,
    VStack,
} from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { AnswerReview } from './AnswerReview';
import { OutcomeIcon } from './OutcomeIcon';
import { StreakCard } from './StreakCard';

function getScoreBand(score, total) {
    if (score === total) {
        return 'perfect';
    }
    return score > total / 2 ? 'high' : 'low';
}

function ScoreCard({ score, total }) {
    const { t } = useTranslation('quiz');
    const styles = useStyles();
    const band = getScoreBand(score, total);
    return (
        <Card style={styles.scoreCard}>
            <HStack gap="sm">
                <VStack gap="xs" isFlexible>
                    <AppText variant="secondary" weight="semiBold" color="brand">
                        {t('results.title')}
                    </AppText>
                    <AppText variant="heading" role="heading">
                        {t('results.score', { score, total })}
                    </AppText>
                    <AppText variant="secondary">{t(`results.${band}`)}</AppText>
                </VStack>
                <CharacterView
                    size={96}
                    expression={band === 'low' ? 'idle' : 'happy'}
                    tool="mirror"
                />
            </HStack>
        </Card>
    );
}

function ResultRow({ question }) {
    const { t } = useTranslation('quiz');
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const { isCorrect } = question.result;
    return (
        <View>
            <ListRow
                title={question.text}
                description={t(`StudyTopic.${question.topic}`)}
                leading={<OutcomeIcon isCorrect={isCorrect} />}
                trailing={
                    <AppIcon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        color="foregroundTertiary"
                    />
                }
                hasChevron={false}
                aria-label={`${t(isCorrect ? 'outcome.correct' : 'outcome.incorrect')}, ${
                    question.text
                }`}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.review}>
                    <AnswerReview question={question} />
                </View>
            )}
        </View>
    );
}

/** @param {{dailyQuiz: import('../../../services/generated/types').DailyQuiz}} props */
export function QuizResults({ dailyQuiz: { date, quiz, streak, missedCount } }) {
    const { t } = useTranslation('quiz');
    const navigation = useNavigation();
    return (
        <>
            <VStack gap="md">
                <ScoreCard score={quiz.attempt.score} total={quiz.questions.length} />
                <StreakCard streak={streak} today={date} />
                {missedCount > 0 && (
                    <ListSection>
                        <ListRow
                            icon="notebook-edit-outline"
                            title={t('missed.title')}
                            value={String(missedCount)}
                            onPress={() => navigation.navigate('MissedQuestions')}
                        />
                        <ListRow
                            icon="book-open-page-variant-outline"
                            title={t('results.ebooks')}
                            onPress={() => navigation.setParams({ section: 'ebooks' })}
                        />
                    </ListSection>
                )}
            </VStack>
            <ListSection title={t('results.answers')}>
                {quiz.questions.map(question => (
                    <ResultRow key={question.id} question={question} />
                ))}
            </ListSection>
        </>
    );
}

const useStyles = createStyles(colors => ({
    scoreCard: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
    review: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
