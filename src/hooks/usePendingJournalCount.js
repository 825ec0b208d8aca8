import { useSelector } from 'react-redux';
import { selectPendingJournalCount } from '../store/journalSlice';

/** Returns the number of entries and goals whose latest change exists only on this device. */
export function usePendingJournalCount() {
    return useSelector(selectPendingJournalCount);
}
