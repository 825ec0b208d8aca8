import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { OFFLINE_CODE } from '../../services/apiError';
import { selectJournalStatus } from '../../store/journalSlice';
import { FailureBanner } from '../ui';

/** Appears while the latest sync has failed. */
export function SyncBanner() {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    const { isRestored, syncErrorCode } = useSelector(selectJournalStatus);
    if (!syncErrorCode) {
        return null;
    }
    return (
        <FailureBanner
            isOffline={syncErrorCode === OFFLINE_CODE}
            title={t('sync.failed')}
            message={t(isRestored ? 'sync.savedLocally' : 'sync.notRestored')}
            onRetry={journal.syncRecords}
        />
    );
}
