import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectJournalPartitions, selectJournalStatus } from '../../store/journalSlice';
import { createStyles, spacing } from '../../theme';
import { ErrorPlaceholder, VStack } from '../ui';

const selectIsEmpty = state => Object.keys(selectJournalPartitions(state)).length === 0;

/** Renders children once the journal is read and, on a new phone, its first sync has responded. */
export function JournalGate({ skeleton, children }) {
    const styles = useStyles();
    const { journal } = useServices();
    const { isLoaded, isRestored, loadErrorCode, syncErrorCode } = useSelector(selectJournalStatus);
    const isEmpty = useSelector(selectIsEmpty);
    if (loadErrorCode) {
        return <ErrorPlaceholder error={{ code: loadErrorCode }} onRetry={journal.loadRecords} />;
    }
    if (!isLoaded || (isEmpty && !isRestored && !syncErrorCode)) {
        return <VStack style={styles.skeleton}>{skeleton}</VStack>;
    }
    return children;
}

const useStyles = createStyles(() => ({
    skeleton: { padding: spacing.lg },
}));
