import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';

/** Asks before an action. It closes when onConfirm resolves and stays open if onConfirm rejects. */
export function ConfirmSheet({
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onClose,
    ...sheetProps
}) {
    const { t } = useTranslation();

    async function confirmAndClose() {
        await onConfirm();
        onClose();
    }

    const footer = (
        <>
            <ActionButton
                label={confirmLabel}
                tone={isDestructive ? 'critical' : 'brand'}
                onPress={confirmAndClose}
            />
            <ActionButton
                label={cancelLabel ?? t('actions.cancel')}
                variant="tinted"
                tone="neutral"
                onPress={onClose}
            />
        </>
    );
    return <BottomSheet footer={footer} onClose={onClose} {...sheetProps} />;
}
