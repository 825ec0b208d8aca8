import { useGetExperienceLengthQuery } from '../../../services/generated/endpoints';

/** Returns the server's month count for experiences, or undefined while it is unknown. */
export function useExperienceMonthCount(experiences) {
    const periods = experiences
        .filter(row => row.start && (row.end || row.isCurrent))
        .map(row => `${row.start}/${row.end ?? 'now'}`);
    const query = useGetExperienceLengthQuery({ periods }, { skip: periods.length === 0 });
    return query.currentData?.monthCount;
}
