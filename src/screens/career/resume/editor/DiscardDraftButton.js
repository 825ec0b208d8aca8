import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionButton, ConfirmSheet } from '../../../../components/ui';
import { discardDraft } from '../../../../store/resumeDraft';
import { useResumeDraft } from '../useResumeDraft';

export function DiscardDraftButton() {
    const { t } = useTranslation('resume');
    const dispatch = useDispatch();
    const { hasChanges } = useResumeDraft();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            {hasChanges && (
                <ActionButton
                    label={t('editor.discard')}
                    size="medium"
                    variant="outlined"
                    tone="critical"
                    onPress={() => setIsConfirming(true)}
                />
            )}
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('discard.title')}
                description={t('editor.discardDescription')}
                confirmLabel={t('actions.discard')}
                cancelLabel={t('discard.cancel')}
                isDestructive
                onConfirm={() => dispatch(discardDraft())}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
