import { useTranslation } from 'react-i18next';
import { useResumeDraft } from './useResumeDraft';

function getStatus({ draft, hasChanges }, savedResume) {
    if (draft.autoFilled.length > 0) {
        return 'review';
    }
    if (hasChanges) {
        return 'unsaved';
    }
    return savedResume.complete ? 'complete' : 'incomplete';
}

/** Returns status (review, unsaved, incomplete or complete) and its localised description. */
export function useResumeStatus(savedResume) {
    const { t } = useTranslation('resume');
    const draftState = useResumeDraft();
    const status = getStatus(draftState, savedResume);
    const description = t(`status.${status}.description`, {
        count: draftState.draft.autoFilled.length,
        requirements: savedResume.missingRequirements
            .map(name => t(`career:apply.requirements.${name}`))
            .join(', '),
    });
    return { status, description };
}
