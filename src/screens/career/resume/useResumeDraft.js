import { useDispatch, useSelector } from 'react-redux';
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
