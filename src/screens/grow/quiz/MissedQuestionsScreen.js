import { useTranslation } from 'react-i18next';
import {
    AppText,
    Badge,
    Card,
    HStack,
    QueryList,
    ScreenLayout,
    SkeletonCards,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi } from '../../../services/generated/endpoints';
import { formatDate } from '../../../utils/formatting';
import { AnswerReview } from './AnswerReview';

function MissedQuestionCard({ question }) {
    const { t } = useTranslation();
    return (
        <Card gap="md">
            <HStack gap="sm" justify="space-between" isWrapping>
                <Badge label={t(`StudyTopic.${question.topic}`)} />
                <AppText variant="caption">{formatDate(question.date)}</AppText>
            </HStack>
            <AppText variant="title">{question.text}</AppText>
            <AnswerReview question={question} />
        </Card>
    );
}

const renderQuestion = ({ item }) => <MissedQuestionCard question={item} />;

export function MissedQuestionsScreen() {
    const { t } = useTranslation('quiz');
    const query = usePaginatedQuery(generatedApi.endpoints.listMissedQuestions);
    return (
        <ScreenLayout title={t('missed.title')} isScrollable={false}>
            <QueryList
                query={query}
                layout="separate"
                renderItem={renderQuestion}
                skeleton={<SkeletonCards blockHeights={[36, 36, 60]} />}
                empty={
                    <StatePlaceholder
                        expression="happy"
                        title={t('missed.empty.title')}
                        description={t('missed.empty.description')}
                        actionLabel={t('missed.empty.action')}
                        onAction={() => openTabSection('Grow', 'quiz')}
                    />
                }
            />
        </ScreenLayout>
    );
}
