export const OFFLINE_CODE = 'offline';

/** The one error shape of all requests. status is undefined if the server was not reached. */
export class ApiError extends Error {
    name = 'ApiError';

    constructor({ code, status, fields }) {
        super(`Request failed with status=${status} code=${code}`);
        Object.assign(this, { code, status, fields });
    }
}

export function isOfflineError(error) {
    return error?.code === OFFLINE_CODE;
}

/** Returns whether the server says that the caller can no longer see the resource. */
export function isGoneError(error) {
    return error?.status === 403 || error?.status === 404;
}
