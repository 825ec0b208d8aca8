// Refetches queries when their data may have changed on the server.
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { baseApi } from './api.service';
import { CONNECTED_EVENT } from './realtime.service';

const TAGS_BY_EVENT_TYPE = {
    'application.status': ['applications', 'applicants'],
    'application.new': ['applications', 'applicants'],
    // A notification also announces a change to its subject: a posting, the clinic or a post.
    'notification.new': ['notifications', 'applications', 'postings', 'clinic', 'posts'],
};

/** Starts the listeners and returns the function that stops them. */
export function startRefetching({ adapters, realtime, store }) {
    return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
        const appStateSubscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                realtime.connect();
                dispatch(onFocus());
            }
        });
        const unsubscribeFunctions = [
            () => appStateSubscription.remove(),
            adapters.connectivity.subscribeToReconnect(realtime.connect),
            realtime.subscribe(CONNECTED_EVENT, () => dispatch(onOnline())),
            ...Object.entries(TAGS_BY_EVENT_TYPE).map(([type, tags]) =>
                realtime.subscribe(type, () => dispatch(baseApi.util.invalidateTags(tags))),
            ),
        ];
        return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    });
}
