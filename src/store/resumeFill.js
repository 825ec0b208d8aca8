// The state of AI fill. It is a stored value, so a parse job is collected after a restart too.
import { generatedApi } from '../services/generated/endpoints';
import { fillDraft } from './resumeDraft';
import { selectStoredValue, setStoredValue } from './storedValuesSlice';

const FILL_KEY = 'resumeFill';
// The typed notes, which are kept until a parse job has used them.
export const NOTES_KEY = 'resumeNotes';

const { createParseJob, deleteParseJob } = generatedApi.endpoints;
const storeFill = value => setStoredValue({ key: FILL_KEY, value });

/**
 * Returns undefined or {source, status}. The statuses 'parsing' and 'slow' come with jobId and
 * startedAt, 'failed' comes with errorCode, and 'done' is final.
 */
export const selectFill = state => selectStoredValue(state, FILL_KEY);

export const selectActiveJobId = state => selectFill(state)?.jobId;

export const failFill = (source, errorCode) => storeFill({ source, status: 'failed', errorCode });

export const markFillSlow = () => (dispatch, getState) =>
    dispatch(storeFill({ ...selectFill(getState()), status: 'slow' }));

export const dismissFillFailure = () => (dispatch, getState) => {
    if (selectFill(getState())?.status === 'failed') {
        dispatch(storeFill(undefined));
    }
};

/** The server also expires jobs, so a failure of this request needs no retry. */
export const eraseParseJob = jobId => deleteParseJob.initiate({ jobId }, { track: false });

/** @param {import('../services/generated/types').ParseJobRequest} parseJobRequest */
export const startFill = (parseJobRequest, signal) => async dispatch => {
    const request = createParseJob.initiate({ parseJobRequest }, { track: false });
    const { id: jobId, source } = await dispatch(request).unwrap();
    if (signal?.aborted) {
        dispatch(eraseParseJob(jobId));
    } else {
        dispatch(storeFill({ source, status: 'parsing', jobId, startedAt: Date.now() }));
    }
};

export const cancelFill = () => (dispatch, getState) => {
    const jobId = selectActiveJobId(getState());
    dispatch(storeFill(undefined));
    if (jobId) {
        dispatch(eraseParseJob(jobId));
    }
};

/**
 * Merges the result of job and returns the number of filled items. The draft changes and the job
 * is forgotten in the same stored write, so a result merges once.
 */
export const completeFill = (job, vocabulary) => dispatch => {
    const filledCount = dispatch(fillDraft(job, vocabulary));
    dispatch(storeFill({ source: job.source, status: 'done' }));
    if (job.source === 'text') {
        dispatch(setStoredValue({ key: NOTES_KEY, value: undefined }));
    }
    return filledCount;
};
