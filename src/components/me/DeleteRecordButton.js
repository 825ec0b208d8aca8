import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { DeleteRecordSheet } from './DeleteRecordSheet';

export function DeleteRecordButton({ record, onDeleted }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label={t('actions.delete')}
                onPress={() => setIsOpen(true)}
            />
            <DeleteRecordSheet
                record={record}
                isOpen={isOpen}
                onDeleted={onDeleted}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
