import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, InlineBanner } from '../../../components/ui';
import { useFormChange } from '../../../hooks/useFormChange';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { PostingFormLayout } from './PostingFormLayout';
import { buildDefaultValues, POSTING_DRAFT_KEY } from './postingFormValues';
import { addIdempotencyKey, usePublishPosting } from './usePublishPosting';

/** Creates a posting. Every change is stored as a draft, which survives closing the app. */
export function NewPostingScreen() {
    const { t } = useTranslation('recruiter');
    const [draft, setDraft] = useStoredValue(POSTING_DRAFT_KEY);
    const [isDraftRestored, setIsDraftRestored] = useState(Boolean(draft));
    const [isConfirmingReset, setIsConfirmingReset] = useState(false);
    const form = useForm({ defaultValues: draft ?? addIdempotencyKey(buildDefaultValues()) });
    const { publishPosting } = usePublishPosting(form);

    // The store freezes its state, so it receives a copy of the form's values.
    useFormChange(form, values => setDraft(JSON.parse(JSON.stringify(values))));

    async function publishDraft(values) {
        await publishPosting(values);
        setDraft(undefined);
    }

    function discardDraft() {
        form.reset(addIdempotencyKey(buildDefaultValues()));
        setDraft(undefined);
        setIsDraftRestored(false);
    }

    return (
        <PostingFormLayout
            title={t('postings.create')}
            form={form}
            submitLabel={t('editor.publish')}
            onSubmit={publishDraft}
        >
            {isDraftRestored && (
                <InlineBanner
                    icon="history"
                    message={t('draft.restored')}
                    actionLabel={t('draft.reset')}
                    onAction={() => setIsConfirmingReset(true)}
                />
            )}
            <ConfirmSheet
                isOpen={isConfirmingReset}
                title={t('draft.resetTitle')}
                description={t('draft.resetDescription')}
                confirmLabel={t('actions.discard')}
                isDestructive
                onConfirm={discardDraft}
                onClose={() => setIsConfirmingReset(false)}
            />
        </PostingFormLayout>
    );
}
