import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useGetExperienceLengthQuery } from '../../../services/generated/endpoints';
import {
    selectDraft,
    selectDraftErrors,
    selectDraftStatus,
    updateDraft,
} from '../../../store/resumeDraft';

/** Returns the draft and its field errors. The screen loads the résumé with useGetResumeQuery. */
export function useResumeDraft() {
    const dispatch = useDispatch();
    return {
        draft: useSelector(selectDraft),
        errors: useSelector(selectDraftErrors),
        hasChanges: useSelector(selectDraftStatus) !== null,
        changeDraft(change) {
            dispatch(updateDraft(change));
        },
    };
}

function getStatus({ draft, hasChanges }, savedResume) {
    if (draft.autoFilled.length > 0) {
        return 'review';
    }
    if (hasChanges) {
        return 'unsaved';
    }
    return savedResume.complete ? 'complete' : 'incomplete';
}

/** Returns the next thing that stands between the user and Apply, with its description. */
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

/** Returns the server's month count for experiences, or undefined while it is unknown. */
export function useExperienceMonthCount(experiences) {
    const periods = experiences
        .filter(row => row.start && (row.end || row.isCurrent))
        .map(row => `${row.start}/${row.end ?? 'now'}`);
    const query = useGetExperienceLengthQuery({ periods }, { skip: periods.length === 0 });
    return query.currentData?.monthCount;
}
