import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { OFFLINE_CODE } from '../../services/apiError';
import { selectJournalStatus } from '../../store/journalSlice';
import { InlineBanner } from '../ui';

/** Appears while the latest sync has failed. */
export function SyncBanner() {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    const { isRestored, syncErrorCode } = useSelector(selectJournalStatus);
    if (!syncErrorCode) {
        return null;
    }
    const message = t(isRestored ? 'sync.savedLocally' : 'sync.notRestored');
    if (syncErrorCode === OFFLINE_CODE) {
        return (
            <InlineBanner
                tone="inverse"
                icon="wifi-off"
                title={t('errors.offline')}
                message={message}
            />
        );
    }
    return (
        <InlineBanner
            tone="caution"
            icon="alert-circle-outline"
            title={t('sync.failed')}
            message={message}
            actionLabel={t('actions.retry')}
            onAction={journal.syncRecords}
        />
    );
}
