// Results are memoised per partition, so a change recomputes only its own month.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getMonth } from '../utils/calendarMonth';
import { calculateAchievement, getDueDate, isGoalDone } from '../utils/goals';
import { listWeekDates, shiftDate } from '../utils/kstDate';
import { PROJECTS_PARTITION_KEY, selectJournalPartitions } from './journalSlice';

const CARRY_OVER_DAY_COUNT = 7;
const EMPTY_PARTITION = {};
const EMPTY_DAY = { entries: [], goals: [] };

const selectArgument = (_, argument) => argument;

const listOldestFirst = weakMapMemoize((partition = EMPTY_PARTITION) =>
    Object.values(partition).sort(
        (first, second) =>
            Date.parse(first.content.createdAt) - Date.parse(second.content.createdAt) ||
            (first.id < second.id ? -1 : 1),
    ),
);

/** Returns {entries, goals} by date. Entries are newest first and goals oldest first. */
const groupByDate = weakMapMemoize(partition => {
    const days = {};
    for (const record of listOldestFirst(partition)) {
        const { date, kind } = record.content;
        days[date] ??= { entries: [], goals: [] };
        if (kind === 'entry') {
            days[date].entries.unshift(record);
        } else {
            days[date].goals.push(record);
        }
    }
    return days;
});

const getDay = (partitions, date) => groupByDate(partitions[getMonth(date)])[date] ?? EMPTY_DAY;
const sortUniqueDescending = values => [...new Set(values)].sort().reverse();

/** Returns the dates on which the feed mentions project. */
function listProjectDates({ content: { touches, deadline } }, today) {
    return deadline <= today ? [...touches, deadline] : touches;
}

const buildMonthPages = weakMapMemoize((partition, projects, month, today) => {
    const days = groupByDate(partition);
    const projectDates = projects
        .flatMap(project => listProjectDates(project, today))
        .filter(date => getMonth(date) === month);
    return sortUniqueDescending([...Object.keys(days), ...projectDates]).flatMap(date => {
        const { entries, goals } = days[date] ?? EMPTY_DAY;
        const dayProjects = projects.filter(each => listProjectDates(each, today).includes(date));
        const day = { date, goals, projects: dayProjects };
        return entries.length > 0
            ? entries.map(entry => ({ ...day, id: entry.id, entry }))
            : [{ ...day, id: date, entry: null }];
    });
});

export const selectDay = (state, date) => getDay(selectJournalPartitions(state), date);

/** Sorted by deadline. */
export const selectProjects = createSelector(
    [state => selectJournalPartitions(state)[PROJECTS_PARTITION_KEY]],
    partition =>
        [...listOldestFirst(partition)].sort(
            (first, second) => Date.parse(getDueDate(first)) - Date.parse(getDueDate(second)),
        ),
);

/** One page per entry, and one per day that has only goals, newest first. */
export const selectFeedPages = createSelector(
    [selectJournalPartitions, selectProjects, selectArgument],
    (partitions, projects, today) => {
        const months = sortUniqueDescending([
            ...Object.keys(partitions).filter(key => key !== PROJECTS_PARTITION_KEY),
            ...projects.flatMap(project => listProjectDates(project, today)).map(getMonth),
        ]);
        // concat copies each month in bulk, whereas flatMap visits every page.
        return [].concat(
            ...months.map(month => buildMonthPages(partitions[month], projects, month, today)),
        );
    },
);

/** The achievement of the week and of the month that contain the date argument. */
export const selectAchievements = createSelector(
    [selectJournalPartitions, selectProjects, selectArgument],
    (partitions, projects, date) => {
        const weekDates = listWeekDates(date);
        const goals = [...new Set(weekDates.map(getMonth))]
            .flatMap(month => listOldestFirst(partitions[month]))
            .filter(record => record.content.kind === 'daily')
            .concat(projects);
        return {
            week: calculateAchievement(goals.filter(goal => weekDates.includes(getDueDate(goal)))),
            month: calculateAchievement(
                goals.filter(goal => getMonth(getDueDate(goal)) === getMonth(date)),
            ),
        };
    },
);

/** The titles left unfinished on the latest recent day with goals, unless today already has them. */
export const selectUnfinishedTitles = createSelector(
    [selectJournalPartitions, selectArgument],
    (partitions, today) => {
        const previousGoals = Array.from(
            { length: CARRY_OVER_DAY_COUNT },
            (_, index) => getDay(partitions, shiftDate(today, -1 - index)).goals,
        ).find(goals => goals.length > 0);
        const openGoals = previousGoals?.filter(goal => !isGoalDone(goal)) ?? [];
        const titles = new Set(openGoals.map(goal => goal.content.title));
        getDay(partitions, today).goals.forEach(goal => titles.delete(goal.content.title));
        return [...titles];
    },
);

/** The number of consecutive days with an entry. Yesterday's streak stands until today ends. */
export const selectWritingStreak = createSelector(
    [selectJournalPartitions, selectArgument],
    (partitions, today) => {
        const hasEntry = date => getDay(partitions, date).entries.length > 0;
        let dayCount = hasEntry(today) ? 1 : 0;
        for (let date = shiftDate(today, -1); hasEntry(date); date = shiftDate(date, -1)) {
            dayCount += 1;
        }
        return dayCount;
    },
);
