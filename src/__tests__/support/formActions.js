import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from './testAdapters';

export async function fillField(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the app has sent requestCount requests with method, and returns their bodies. */
export async function waitForRequestBodies(method, requestCount = 1) {
    await waitFor(() => expect(mockApi.history[method]).toHaveLength(requestCount));
    return mockApi.history[method].map(request => JSON.parse(request.data));
}
