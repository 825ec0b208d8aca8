import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MoodDay } from '../../../components/me/MoodDay';
import { HStack, ListRow, ListSection } from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { selectDay, selectProjects, selectWritingStreak } from '../../../store/journalSelectors';
import { createStyles, spacing } from '../../../theme';
import { formatDate, joinDetails } from '../../../utils/formatting';
import { isGoalDone } from '../../../utils/goals';
import { formatDDay, listWeekDates } from '../../../utils/kstDate';

function WeekDay({ date, isToday }) {
    const navigation = useNavigation();
    const [entry] = useSelector(state => selectDay(state, date)).entries;
    const openEditor = isToday ? () => navigation.navigate('EntryEditor') : undefined;
    const openFeed = () => navigation.navigate('JournalFeed', { pageId: entry.id });
    return (
        <MoodDay
            date={date}
            caption={formatDate(date, 'weekdayInitial')}
            mood={entry?.content.mood}
            isToday={isToday}
            onPress={entry ? openFeed : openEditor}
        />
    );
}

export function TodayOverview() {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const navigation = useNavigation();
    const today = useKstToday();
    const { entries, goals } = useSelector(state => selectDay(state, today));
    const dayCount = useSelector(state => selectWritingStreak(state, today));
    const nextProject = useSelector(selectProjects).find(project => !isGoalDone(project));
    const goalCounts = { doneCount: goals.filter(isGoalDone).length, totalCount: goals.length };
    const openGoals = () => navigation.setParams({ section: 'goals' });
    return (
        <>
            <ListSection title={t('today')}>
                <ListRow
                    icon="pencil-outline"
                    title={t(entries.length > 0 ? 'home.writeAnother' : 'home.write')}
                    onPress={() => navigation.navigate('EntryEditor')}
                />
                <ListRow
                    icon="check-circle-outline"
                    title={t(goals.length > 0 ? 'sections.goals' : 'home.setGoal')}
                    value={goals.length > 0 ? t('home.goalProgress', goalCounts) : undefined}
                    onPress={openGoals}
                />
                {nextProject && (
                    <ListRow
                        icon="flag-outline"
                        title={nextProject.content.title}
                        value={formatDDay(nextProject.content.deadline, today)}
                        onPress={openGoals}
                    />
                )}
            </ListSection>
            <ListSection
                title={joinDetails(
                    t('home.thisWeek'),
                    dayCount > 1 && t('home.streak', { dayCount }),
                )}
                actionLabel={t('calendar.title')}
                onAction={() => navigation.navigate('MoodCalendar')}
            >
                <HStack style={styles.week}>
                    {listWeekDates(today).map(date => (
                        <WeekDay key={date} date={date} isToday={date === today} />
                    ))}
                </HStack>
            </ListSection>
        </>
    );
}

const useStyles = createStyles(() => ({
    week: { padding: spacing.sm },
}));
