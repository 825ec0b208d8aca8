// The résumé draft and its review notes. Both are stored values, so they survive a restart.
import { createSelector } from '@reduxjs/toolkit';
import { ApiError } from '../services/apiError';
import { generatedApi } from '../services/generated/endpoints';
import { buildDraft, buildResumeRequest, isSameValue, rebaseDraft } from '../utils/resumeDraft';
import { mergeParseResult } from '../utils/resumeMerge';
import { convertServerErrors, findDraftErrors, findSaveErrors } from '../utils/resumeValidation';
import { selectStoredValue, setStoredValue } from './storedValuesSlice';

// {base, values, serverErrors?}. It exists only while there are unsaved changes.
const CHANGES_KEY = 'resumeChanges';
// itemsByPath holds {source, excerpt, previousValue} for each filled item, confirmed or not.
const REVIEW_KEY = 'resumeReview';
const EMPTY_REVIEW = { itemsByPath: {}, unusedValues: [] };

const selectResumeQuery = generatedApi.endpoints.getResume.select();
const selectChanges = state => selectStoredValue(state, CHANGES_KEY);
const storeChanges = value => setStoredValue({ key: CHANGES_KEY, value });
const storeReview = value => setStoredValue({ key: REVIEW_KEY, value });

export const selectReview = state => selectStoredValue(state, REVIEW_KEY) ?? EMPTY_REVIEW;

/** The saved résumé in the draft's format, or undefined until it has loaded. */
export const selectSavedDraft = createSelector(
    state => selectResumeQuery(state).data,
    resume => resume && buildDraft(resume),
);

export const selectDraft = createSelector(
    [selectSavedDraft, selectChanges],
    (saved, changes = { base: saved, values: saved }) =>
        saved && rebaseDraft(changes.base, changes.values, saved),
);

export const selectDraftErrors = createSelector([selectDraft, selectChanges], (draft, changes) => ({
    ...changes?.serverErrors,
    ...(draft && findDraftErrors(draft)),
}));

/**
 * Returns 'review' or 'unsaved' while the draft differs from the saved résumé, and null otherwise.
 * The saved résumé is sent only while this is null, so a clinic gets what the user sees.
 */
export function selectDraftStatus(state) {
    const changes = selectChanges(state);
    if (!changes) {
        return null;
    }
    return changes.values.autoFilled.length > 0 ? 'review' : 'unsaved';
}

/** Replaces the draft with change(draft). */
export const updateDraft = change => (dispatch, getState) => {
    const base = selectSavedDraft(getState());
    const values = change(selectDraft(getState()));
    dispatch(storeChanges(isSameValue(values, base) ? undefined : { base, values }));
};

/** Deletes the review notes if no change is unsaved and no item is marked. */
export const clearFinishedReview = () => (dispatch, getState) => {
    if (!selectChanges(getState()) && selectDraft(getState())?.autoFilled.length === 0) {
        dispatch(storeReview(undefined));
    }
};

export const discardDraft = () => dispatch => {
    dispatch(storeChanges(undefined));
    dispatch(clearFinishedReview());
};

/** Resolves to the saved résumé, or rejects with an ApiError whose fields are keyed by field path. */
export const saveDraft = () => async (dispatch, getState) => {
    const sentChanges = selectChanges(getState());
    const sentDraft = selectDraft(getState());
    const fields = findSaveErrors(sentDraft);
    if (Object.keys(fields).length > 0) {
        throw new ApiError({ code: 'validation_failed', fields });
    }
    const { data: resume, error } = await dispatch(
        generatedApi.endpoints.saveResume.initiate(
            { resumeRequest: buildResumeRequest(sentDraft) },
            { track: false },
        ),
    );
    // An edit or a parse result can have changed the draft during the request.
    const changes = selectChanges(getState());
    if (error) {
        const serverErrors = convertServerErrors(error.fields ?? {}, sentDraft);
        dispatch(storeChanges(changes && { ...changes, serverErrors }));
        throw new ApiError({ ...error, fields: serverErrors });
    }
    dispatch(generatedApi.util.upsertQueryEntries([{ endpointName: 'getResume', value: resume }]));
    const hasLaterChanges = changes && changes !== sentChanges;
    dispatch(
        storeChanges(hasLaterChanges ? { base: sentDraft, values: changes.values } : undefined),
    );
    dispatch(clearFinishedReview());
    return resume;
};

/** Merges the result of a finished parse job and returns the number of filled items. */
export const fillDraft =
    ({ source, result }, vocabulary) =>
    (dispatch, getState) => {
        const previousDraft = selectDraft(getState());
        const { draft, filledItems, unusedValues } = mergeParseResult(
            previousDraft,
            result,
            vocabulary,
        );
        const itemsByPath = { ...selectReview(getState()).itemsByPath };
        for (const { path, excerpt, previousValue } of filledItems) {
            // Remove must restore the user's own value, not an unconfirmed one of an earlier fill.
            const isRefilled = previousDraft.autoFilled.includes(path);
            itemsByPath[path] = {
                source,
                excerpt,
                previousValue: isRefilled ? itemsByPath[path]?.previousValue : previousValue,
            };
        }
        dispatch(updateDraft(() => draft));
        dispatch(storeReview({ itemsByPath, unusedValues }));
        return filledItems.length;
    };
