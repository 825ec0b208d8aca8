import { act } from '@testing-library/react-native';

/** Keeps the requests of a mockApi handler pending. Returns sendResponse(status, body). */
export function deferResponse(handler) {
    let resolveResponse;
    const response = new Promise(resolve => (resolveResponse = resolve));
    handler.reply(() => response);
    return (status, body) => act(async () => resolveResponse([status, body]));
}
