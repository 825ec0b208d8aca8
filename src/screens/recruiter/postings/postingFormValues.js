// Converts between a posting and the values of its form, in which numbers are text.
import { formatNumber } from '../../../utils/formatting';
import { getKstDate, shiftDate } from '../../../utils/kstDate';
import { parseAmount } from '../../../utils/numberFields';

export const POSTING_DRAFT_KEY = 'postingDraft';

const DEFAULT_OPEN_DAYS = 30;

export function getDefaultDeadline() {
    return shiftDate(getKstDate(), DEFAULT_OPEN_DAYS);
}

export function buildDefaultValues() {
    return {
        title: '',
        occupation: 'hygienist',
        jobType: 'fulltime',
        minExperienceYears: 0,
        workDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
        startTime: '09:30',
        endTime: '18:30',
        weeklyHours: '40',
        payType: 'monthly',
        payMin: '',
        payMax: '',
        description: '',
        tags: [],
        benefits: [],
        closesOn: getDefaultDeadline(),
    };
}

/** @param {import('../../../services/generated/types').PostingResponse} posting */
export function buildFormValues(posting) {
    const fieldNames = Object.keys(buildDefaultValues());
    return {
        ...Object.fromEntries(fieldNames.map(name => [name, posting[name]])),
        startTime: posting.startTime.slice(0, 5),
        endTime: posting.endTime.slice(0, 5),
        weeklyHours: String(posting.weeklyHours),
        payMin: formatNumber(posting.payMin),
        payMax: posting.payMax === posting.payMin ? '' : formatNumber(posting.payMax),
    };
}

/**
 * An empty payMax means fixed pay.
 * @returns {import('../../../services/generated/types').PostingRequest}
 */
export function buildPostingRequest(values) {
    return {
        ...values,
        weeklyHours: Number(values.weeklyHours),
        payMin: parseAmount(values.payMin),
        payMax: parseAmount(values.payMax.trim() || values.payMin),
    };
}
