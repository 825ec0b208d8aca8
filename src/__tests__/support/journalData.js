import { getKstDate } from '../../utils/kstDate';

/** @returns {import('../../services/generated/types').EntryContent} */
export function buildEntry(overrides = {}) {
    const createdAt = overrides.createdAt ?? new Date().toISOString();
    return {
        kind: 'entry',
        date: getKstDate(createdAt),
        text: 'A calm day',
        mood: '😊',
        photoKeys: [],
        stickers: [],
        createdAt,
        updatedAt: createdAt,
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').DailyGoalContent} */
export function buildDailyGoal(overrides = {}) {
    const createdAt = new Date().toISOString();
    return {
        kind: 'daily',
        title: 'Floss',
        date: getKstDate(),
        status: 'open',
        createdAt,
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').ProjectContent} */
export function buildProject(overrides = {}) {
    return {
        kind: 'project',
        title: 'Claims exam',
        deadline: '2099-01-01',
        checkpoints: [],
        touches: [],
        status: 'open',
        createdAt: new Date().toISOString(),
        ...overrides,
    };
}

/** Returns entryCount entries, newest first, at three a day. */
export function buildEntryHistory(entryCount) {
    const intervalMs = 8 * 60 * 60 * 1000;
    return Array.from({ length: entryCount }, (_, index) =>
        buildEntry({
            text: `기록 ${index}: ${'오늘도 수고했다. '.repeat(8)}`,
            createdAt: new Date(Date.now() - index * intervalMs).toISOString(),
        }),
    );
}
