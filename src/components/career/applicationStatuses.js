// The statuses of an application that is neither rejected nor withdrawn, in order of progress.
export const ACTIVE_STAGES = ['submitted', 'viewed', 'interview', 'offered'];
