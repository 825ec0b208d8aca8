import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, ConfirmSheet, InlineBanner, ListSection } from '../../../components/ui';
import { useClosePostingMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';

/**
 * With purpose="close", closes posting and offers to reject its waiting applicants.
 * With purpose="notify", rejects the waiting applicants of a closed posting.
 * @param {{posting: import('../../../services/generated/types').ClinicPosting}} props
 */
export function ClosePostingSheet({ purpose, posting, isOpen, onClose }) {
    const { t } = useTranslation('recruiter');
    const [closePosting] = useClosePostingMutation();
    const [isRejectionChosen, setIsRejectionChosen] = useState(purpose === 'notify');
    const { waitingCount, applicantCounts } = posting;
    const rejectsWaitingApplicants = isRejectionChosen && waitingCount > 0;

    async function confirmClosing() {
        const closePostingRequest = { rejectsWaitingApplicants };
        await closePosting({ postingId: posting.id, closePostingRequest }).unwrap();
        showToast(t(`closing.${purpose}.done`));
    }

    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={t(`closing.${purpose}.title`, { count: waitingCount })}
            description={t(`closing.${purpose}.description`)}
            confirmLabel={t(`closing.${purpose}.confirm`)}
            isDestructive
            onConfirm={confirmClosing}
            onClose={onClose}
        >
            {purpose === 'close' && waitingCount > 0 && (
                <ListSection title={t('closing.waiting', { count: waitingCount })}>
                    <ChoiceRow
                        title={t('closing.keep.title')}
                        description={t('closing.keep.description')}
                        isChecked={!isRejectionChosen}
                        onPress={() => setIsRejectionChosen(false)}
                    />
                    <ChoiceRow
                        title={t('closing.reject.title')}
                        description={t('closing.reject.description')}
                        isChecked={isRejectionChosen}
                        onPress={() => setIsRejectionChosen(true)}
                    />
                </ListSection>
            )}
            {rejectsWaitingApplicants && applicantCounts.interview > 0 && (
                <InlineBanner
                    tone="caution"
                    icon="alert-circle-outline"
                    message={t('closing.includesInterviews', { count: applicantCounts.interview })}
                />
            )}
        </ConfirmSheet>
    );
}
