import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Badge,
    FilterChip,
    FloatingButton,
    IconButton,
    ListRow,
    ScreenLayout,
} from '../../../components/ui';
import { describeQuestion, QuestionBankList } from './QuestionBankList';

export function AdminQuestionsScreen({ navigation }) {
    const { t } = useTranslation('quiz');
    const [isPublished, setIsPublished] = useState();
    const statusOptions = [
        { value: true, label: t('bank.published') },
        { value: false, label: t('bank.draft') },
    ];

    const renderQuestion = ({ item: question }) => (
        <ListRow
            title={question.text}
            description={describeQuestion(question)}
            trailing={!question.isPublished && <Badge tone="caution" label={t('bank.draft')} />}
            onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}
        />
    );

    return (
        <ScreenLayout
            title={t('bank.title')}
            isScrollable={false}
            actions={
                <IconButton
                    icon="calendar-month-outline"
                    label={t('schedule.title')}
                    onPress={() => navigation.navigate('AdminQuizSchedule')}
                />
            }
        >
            <QuestionBankList
                isPublished={isPublished}
                filterChip={
                    <FilterChip
                        label={t('bank.status')}
                        options={statusOptions}
                        value={isPublished}
                        onChange={setIsPublished}
                    />
                }
                renderItem={renderQuestion}
                hasFloatingButton
            />
            <FloatingButton
                icon="plus"
                label={t('editor.new')}
                onPress={() => navigation.navigate('QuestionEditor')}
            />
        </ScreenLayout>
    );
}
