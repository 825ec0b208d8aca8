import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../services/toast.service';
import { ConfirmSheet } from '../ui';

export function DeleteRecordSheet({ record, isOpen, onDeleted, onClose }) {
    const { t } = useTranslation('me');
    const { journal } = useServices();

    async function deleteRecord() {
        await journal.deleteRecord(record);
        showToast(t('deletion.done'));
        onDeleted?.();
    }

    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={t(`deletion.${record.content.kind}`)}
            description={t('deletion.description')}
            confirmLabel={t('actions.delete')}
            isDestructive
            onConfirm={deleteRecord}
            onClose={onClose}
        />
    );
}
