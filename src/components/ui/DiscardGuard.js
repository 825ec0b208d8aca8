import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the screen is left while hasChanges is true, including by gesture or back button.
 * A form that leaves after saving takes hasChanges from useEditorExit.
 */
export function DiscardGuard({ hasChanges, onDiscard }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);
    usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

    function discardChanges() {
        onDiscard?.();
        navigation.dispatch(blockedAction);
    }

    return (
        <ConfirmSheet
            isOpen={hasChanges && blockedAction !== null}
            title={t('discard.title')}
            description={t('discard.description')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            isDestructive
            onConfirm={discardChanges}
            onClose={() => setBlockedAction(null)}
        />
    );
}
