// The entries and goals that screens show. services/journal/ stores them and is the only writer.
import { createSlice } from '@reduxjs/toolkit';
import { getMonth } from '../utils/calendarMonth';

/**
 * @typedef {object} JournalRecord
 * @property {string} id
 * @property {import('../services/generated/types').JournalRecordResponse['content']} content
 * @property {string} [mutationId] The latest mutation that the server has not acknowledged.
 * @property {string} [errorCode] The reason why that mutation was rejected.
 */

export const PROJECTS_PARTITION_KEY = 'projects';

/** Records are partitioned by month, so that a save copies one month instead of the history. */
function getPartitionKey(content) {
    return content.kind === 'project' ? PROJECTS_PARTITION_KEY : getMonth(content.date);
}

export const journalSlice = createSlice({
    name: 'journal',
    initialState: {
        /** @type {Record<string, Record<string, JournalRecord>>} */
        partitions: {},
        pendingCount: 0,
        status: { isLoaded: false, isRestored: false, loadErrorCode: null, syncErrorCode: null },
    },
    reducers: {
        replaceJournalRecords(state, { payload: { previousRecords, records, pendingCount } }) {
            for (const { id, content } of previousRecords) {
                delete state.partitions[getPartitionKey(content)][id];
            }
            for (const record of records) {
                const partitionKey = getPartitionKey(record.content);
                state.partitions[partitionKey] ??= {};
                state.partitions[partitionKey][record.id] = record;
            }
            state.pendingCount = pendingCount;
        },
        updateJournalStatus(state, { payload }) {
            Object.assign(state.status, payload);
        },
    },
    selectors: {
        selectJournalPartitions: state => state.partitions,
        selectJournalStatus: state => state.status,
        selectPendingJournalCount: state => state.pendingCount,
    },
});

export const { replaceJournalRecords, updateJournalStatus } = journalSlice.actions;
export const { selectJournalPartitions, selectJournalStatus, selectPendingJournalCount } =
    journalSlice.selectors;
