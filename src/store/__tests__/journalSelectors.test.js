import { buildDailyGoal, buildEntry, buildProject } from '../../__tests__/support/journalData';
import {
    selectAchievements,
    selectFeedPages,
    selectUnfinishedTitles,
    selectWritingStreak,
} from '../journalSelectors';
import { journalSlice, replaceJournalRecords } from '../journalSlice';

// A Saturday, in the week from 28 December to 3 January.
const TODAY = '2027-01-02';

function buildState(contents) {
    const records = contents.map((content, index) => ({ id: `record-${index}`, content }));
    const action = replaceJournalRecords({ previousRecords: [], records, pendingCount: 0 });
    return { journal: journalSlice.reducer(undefined, action) };
}

test('a week counts its goals from both months that it spans', () => {
    const state = buildState([
        buildDailyGoal({ date: '2026-12-27' }),
        buildDailyGoal({ date: '2026-12-28', status: 'done' }),
        buildDailyGoal({ date: '2027-01-03' }),
    ]);

    expect(selectAchievements(state, TODAY).week).toEqual({ level: 3, percentage: 50 });
});

test('a project is due on its deadline', () => {
    const state = buildState([
        buildProject({ deadline: '2027-01-03', status: 'done' }),
        buildProject({ deadline: '2027-01-04' }),
    ]);

    expect(selectAchievements(state, TODAY)).toEqual({
        week: { level: 5, percentage: 100 },
        month: { level: 3, percentage: 50 },
    });
});

test('the feed orders entries by creation, regardless of edits', () => {
    const state = buildState([
        buildEntry({ createdAt: '2027-01-01T01:00:00Z', updatedAt: '2027-01-02T09:00:00Z' }),
        buildEntry({ createdAt: '2026-12-31T01:00:00Z' }),
        buildEntry({ createdAt: '2027-01-01T02:00:00Z' }),
    ]);

    expect(selectFeedPages(state, TODAY).map(page => page.id)).toEqual([
        'record-2',
        'record-0',
        'record-1',
    ]);
});

test('the feed has a page for a day with only goals', () => {
    const state = buildState([buildDailyGoal({ date: TODAY })]);

    expect(selectFeedPages(state, TODAY).map(page => page.date)).toEqual([TODAY]);
});

test('a project with a future deadline has pages only for its touches', () => {
    const state = buildState([buildProject({ touches: ['2026-11-30'] })]);

    expect(selectFeedPages(state, TODAY).map(page => page.date)).toEqual(['2026-11-30']);
});

test('unfinished goals exclude those that are done or already copied', () => {
    const state = buildState([
        buildDailyGoal({ date: '2026-12-31', title: 'open' }),
        buildDailyGoal({ date: '2026-12-31', title: 'done', status: 'done' }),
        buildDailyGoal({ date: '2026-12-31', title: 'copied' }),
        buildDailyGoal({ date: TODAY, title: 'copied' }),
    ]);

    expect(selectUnfinishedTitles(state, TODAY)).toEqual(['open']);
});

test("yesterday's writing streak stands until today ends", () => {
    const state = buildState(
        ['2027-01-01', '2026-12-31', '2026-12-29'].map(date => buildEntry({ date })),
    );

    expect(selectWritingStreak(state, TODAY)).toBe(2);
});
