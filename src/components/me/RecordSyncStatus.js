import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectJournalStatus } from '../../store/journalSlice';
import { getErrorMessage } from '../../utils/errorMessages';
import { Badge, InlineBanner } from '../ui';

/** Marks an unsynced record. A goal changes with each tap, so it is marked only if sync fails. */
export function PendingBadge({ record }) {
    const { t } = useTranslation('me');
    const { syncErrorCode } = useSelector(selectJournalStatus);
    const isPending = Boolean(record.mutationId) && !record.errorCode;
    if (!isPending || (record.content.kind !== 'entry' && !syncErrorCode)) {
        return null;
    }
    return <Badge tone="caution" icon="cloud-upload-outline" label={t('sync.pending')} />;
}

/** Says why the server rejected record, which stays on the device. */
export function RejectionBanner({ record }) {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    if (!record.errorCode) {
        return null;
    }
    return (
        <InlineBanner
            tone="critical"
            icon="cloud-alert-outline"
            title={t('sync.rejected')}
            message={getErrorMessage({ code: record.errorCode })}
            actionLabel={t('actions.retry')}
            onAction={() => journal.saveRecord(record, record.content)}
        />
    );
}
