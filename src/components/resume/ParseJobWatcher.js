// Polls the active parse job from above all screens and merges its result into the draft.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useSkills } from '../../hooks/useSkills';
import { isGoneError } from '../../services/apiError';
import { useGetParseJobQuery, useGetResumeQuery } from '../../services/generated/endpoints';
import { showToast } from '../../services/toast.service';
import {
    completeFill,
    eraseParseJob,
    failFill,
    markFillSlow,
    selectActiveJobId,
    selectFill,
} from '../../store/resumeFill';

const POLLING_INTERVALS_MS = { parsing: 2000, slow: 30000 };
const SLOW_THRESHOLD_MS = 60000;

function ParseJobPoller({ fill: { jobId, source, status, startedAt } }) {
    const { t } = useTranslation('resume');
    const dispatch = useDispatch();
    const { persistor, store } = useServices();
    const { skills: vocabulary } = useSkills();
    const { currentData: job, error } = useGetParseJobQuery(
        { jobId },
        { pollingInterval: POLLING_INTERVALS_MS[status] },
    );
    const resumeQuery = useGetResumeQuery();
    const isDraftReady = Boolean(resumeQuery.currentData) && !resumeQuery.isFetching;
    const errorCode = isGoneError(error) ? 'parse_unavailable' : job?.error;

    useEffect(() => {
        const delayMs = Math.max(0, startedAt + SLOW_THRESHOLD_MS - Date.now());
        const timer = setTimeout(() => dispatch(markFillSlow()), delayMs);
        return () => clearTimeout(timer);
    }, [dispatch, startedAt]);

    useEffect(() => {
        if (selectActiveJobId(store.getState()) !== jobId) {
            return;
        }
        if (errorCode) {
            dispatch(failFill(source, errorCode));
        } else if (job?.status === 'done' && isDraftReady) {
            const count = dispatch(completeFill(job, vocabulary));
            showToast(count > 0 ? t('fill.done', { count }) : t('fill.nothingNew'), 'info');
            persistor.flush().then(() => dispatch(eraseParseJob(jobId)));
        }
    }, [dispatch, errorCode, isDraftReady, job, jobId, persistor, source, store, t, vocabulary]);

    return null;
}

export function ParseJobWatcher() {
    const fill = useSelector(selectFill);
    return fill?.jobId ? <ParseJobPoller key={fill.jobId} fill={fill} /> : null;
}
