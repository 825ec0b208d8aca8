import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

/** A header button that calls onDelete once the user has confirmed the question in title. */
export function DeleteAction({ title, description, onDelete }) {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label={t('actions.delete')}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={title}
                description={description}
                confirmLabel={t('actions.delete')}
                isDestructive
                onConfirm={onDelete}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
