import { StackActions } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useCreatePostingMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { buildPostingRequest } from './postingFormValues';

/** Adds the key with which the server recognises a retry of the same publication. */
export function addIdempotencyKey(values) {
    return { ...values, idempotencyKey: nanoid() };
}

/** publishPosting(values) publishes the values of form and opens the new posting. */
export function usePublishPosting(form) {
    const { t } = useTranslation('recruiter');
    const [isPublished, exitScreen] = useScreenExit();
    const { haptics } = useAdapters();
    const [createPosting] = useCreatePostingMutation();

    async function publishPosting(values) {
        const newPostingRequest = buildPostingRequest(values);
        const { data: posting, error } = await createPosting({ newPostingRequest });
        // An earlier request succeeded but its response was lost. The next one is a new posting.
        if (error?.code === 'draft_already_published') {
            form.setValue('idempotencyKey', nanoid());
        }
        if (error) {
            throw error;
        }
        haptics.playSuccess();
        showToast(t('editor.published'));
        exitScreen(StackActions.popTo('ClinicPosting', { postingId: posting.id }));
    }

    return { publishPosting, isPublished };
}
