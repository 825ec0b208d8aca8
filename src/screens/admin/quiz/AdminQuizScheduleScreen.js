import { useTranslation } from 'react-i18next';
import {
    InlineBanner,
    ListRow,
    MetricStrip,
    QueryList,
    ScreenLayout,
    SectionHeader,
    StatusLabel,
} from '../../../components/ui';
import { useGetQuizScheduleQuery } from '../../../services/generated/endpoints';
import { formatDate } from '../../../utils/formatting';

const LOW_STOCK_DAY_COUNT = 7;
const TONES_BY_STATUS = { live: 'brand', scheduled: 'highlight', automatic: 'neutral' };

const getDayKey = day => day.date;

function getDayStatus(day, isToday) {
    if (day.questions.length === 0) {
        return 'automatic';
    }
    return isToday ? 'live' : 'scheduled';
}

/** @param {{schedule?: import('../../../services/generated/types').QuizSchedule}} props */
function StockSummary({ schedule, onAddQuestion }) {
    const { t } = useTranslation('quiz');
    const metrics = ['stockDayCount', 'unusedCount', 'publishedCount'].map(name => ({
        label: t(`schedule.${name}`),
        value: schedule?.[name] ?? '–',
    }));
    return (
        <>
            <MetricStrip metrics={metrics} />
            {schedule?.stockDayCount < LOW_STOCK_DAY_COUNT && (
                <InlineBanner
                    tone="caution"
                    icon="alert-outline"
                    message={t('schedule.lowStock')}
                    actionLabel={t('actions.add')}
                    onAction={onAddQuestion}
                />
            )}
        </>
    );
}

export function AdminQuizScheduleScreen({ navigation }) {
    const { t } = useTranslation('quiz');
    const query = useGetQuizScheduleQuery();

    function renderDay({ item: day, index }) {
        const status = getDayStatus(day, index === 0);
        const topics = new Set(day.questions.map(({ topic }) => t(`StudyTopic.${topic}`)));
        return (
            <ListRow
                title={formatDate(day.date, 'weekdayMonthDay')}
                description={[...topics].join(', ')}
                trailing={
                    <StatusLabel tone={TONES_BY_STATUS[status]} label={t(`schedule.${status}`)} />
                }
                onPress={() => navigation.navigate('QuizDayEditor', { date: day.date })}
            />
        );
    }

    return (
        <ScreenLayout title={t('schedule.title')} isScrollable={false}>
            <QueryList
                query={query}
                items={query.data?.days}
                keyExtractor={getDayKey}
                renderItem={renderDay}
                header={
                    <>
                        <StockSummary
                            schedule={query.data}
                            onAddQuestion={() => navigation.navigate('QuestionEditor')}
                        />
                        {!query.isError && <SectionHeader title={t('schedule.days')} />}
                    </>
                }
            />
        </ScreenLayout>
    );
}
