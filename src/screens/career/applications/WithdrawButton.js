import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmSheet } from '../../../components/ui';
import { useWithdrawApplicationMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';

export function WithdrawButton({ application, size }) {
    const { t } = useTranslation('career');
    const [withdrawApplication] = useWithdrawApplicationMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    async function confirmWithdrawal() {
        await withdrawApplication({ applicationId: application.id }).unwrap();
        showToast(t('withdraw.done'));
    }

    return (
        <>
            <ActionButton
                label={t('withdraw.button')}
                variant="outlined"
                size={size}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('withdraw.title')}
                description={t('withdraw.description', {
                    clinicName: application.posting.clinicName,
                })}
                confirmLabel={t('withdraw.confirm')}
                cancelLabel={t('withdraw.cancel')}
                isDestructive
                onConfirm={confirmWithdrawal}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
