import axios from 'axios';
import { ApiError, OFFLINE_CODE } from './apiError';

const REQUEST_TIMEOUT_MS = 15000;

// Offline state derives from transport errors only, because NetInfo can be wrong both ways.
function convertAxiosError(error) {
    if (axios.isCancel(error)) {
        return new ApiError({ code: 'cancelled' });
    }
    if (!error.response) {
        return new ApiError({ code: OFFLINE_CODE });
    }
    const { status, data } = error.response;
    return new ApiError({ status, code: data?.code ?? 'unknown', fields: data?.fields });
}

/** Returns sendRequest(axiosConfig), which resolves to the response body or throws ApiError. */
export function createRequestSender({ config, network }) {
    const client = axios.create({
        baseURL: config.apiUrl,
        adapter: network.httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
        // FastAPI reads tags=a&tags=b and ignores the default tags[]=a.
        paramsSerializer: { indexes: null },
    });
    return async function sendRequest(request) {
        try {
            return (await client.request(request)).data;
        } catch (error) {
            throw convertAxiosError(error);
        }
    };
}

/** Returns a client that sends requests as userId only, or anonymously if userId is null. */
export function createHttpService({ adapters, session, userId, signal }) {
    const sendRequest = createRequestSender(adapters);
    return {
        sendRequest(request) {
            if (userId === null) {
                return sendRequest({ signal, ...request });
            }
            return session.runAuthorized(userId, headers =>
                sendRequest({ signal, ...request, headers: { ...request.headers, ...headers } }),
            );
        },
    };
}
