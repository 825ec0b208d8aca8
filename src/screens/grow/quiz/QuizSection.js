// Today's quiz: the first unanswered question, or the results once all are answered.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    getVisibleData,
    QueryContent,
    ScrollBody,
    Skeleton,
    SkeletonGroup,
    StaleDataBanner,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { radii } from '../../../theme';
import { QuestionStep } from './QuestionStep';
import { QuizResults } from './QuizResults';
import { useDailyQuizQuery } from './useDailyQuiz';

const QUIZ_SKELETON = (
    <SkeletonGroup>
        <Skeleton width="32%" height={18} />
        <Skeleton height={8} />
        <Skeleton height={22} />
        <Skeleton width="64%" height={22} />
        <VStack gap="sm">
            {[0, 1, 2, 3].map(index => (
                <Skeleton key={index} height={52} radius={radii.button} />
            ))}
        </VStack>
    </SkeletonGroup>
);

export function QuizSection() {
    const { t } = useTranslation('quiz');
    const navigation = useNavigation();
    const query = useDailyQuizQuery();
    // Keeps an answered question on screen until the user has read its feedback.
    const [pinnedQuestionId, setPinnedQuestionId] = useState(null);
    const dailyQuiz = getVisibleData(query);
    const question = dailyQuiz?.quiz?.questions.find(
        ({ id, result }) => id === pinnedQuestionId || !result,
    );

    if (question) {
        return (
            <QuestionStep
                key={`${dailyQuiz.date}/${question.id}`}
                dailyQuiz={dailyQuiz}
                question={question}
                banner={<StaleDataBanner query={query} />}
                onCheck={() => setPinnedQuestionId(question.id)}
                onContinue={() => setPinnedQuestionId(null)}
            />
        );
    }

    const emptyState = (
        <StatePlaceholder
            title={t('empty.title')}
            description={t('empty.description')}
            actionLabel={t('empty.action')}
            onAction={() => navigation.setParams({ section: 'ebooks' })}
        />
    );
    return (
        <ScrollBody onRefresh={query.refetch}>
            <QueryContent query={query} skeleton={QUIZ_SKELETON}>
                {data => (data.quiz ? <QuizResults dailyQuiz={data} /> : emptyState)}
            </QueryContent>
        </ScrollBody>
    );
}
