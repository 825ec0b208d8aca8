import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../services/toast.service';
import { ConfirmSheet, DeleteAction } from '../ui';

function useDeletionProps(record, onDeleted) {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    return {
        title: t(`deletion.${record.content.kind}`),
        description: t('deletion.description'),
        async onDelete() {
            await journal.deleteRecord(record);
            showToast(t('deletion.done'));
            onDeleted?.();
        },
    };
}

export function DeleteRecordButton({ record, onDeleted }) {
    return <DeleteAction {...useDeletionProps(record, onDeleted)} />;
}

export function DeleteRecordSheet({ record, ...sheetProps }) {
    const { t } = useTranslation();
    const { onDelete, ...texts } = useDeletionProps(record);
    return (
        <ConfirmSheet
            confirmLabel={t('actions.delete')}
            isDestructive
            onConfirm={onDelete}
            {...texts}
            {...sheetProps}
        />
    );
}
