// The RTK Query API into which generated/endpoints.js injects its endpoints.
import { createApi } from '@reduxjs/toolkit/query/react';

async function sendEndpointRequest({ url, method, body, params }, { extra }) {
    try {
        return { data: await extra.http.sendRequest({ url, method, params, data: body }) };
    } catch ({ status, code, fields }) {
        return { error: { status, code, fields } };
    }
}

export const baseApi = createApi({
    baseQuery: sendEndpointRequest,
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    endpoints: () => ({}),
});
