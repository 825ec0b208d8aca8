/* eslint-disable no-alert -- Browser dialogs represent the phone's system screens. */
import { createEmitter } from '../../../src/utils/emitter';

const incomingUrls = createEmitter();

export const links = {
    openUrl: async url => window.open(url, '_blank', 'noopener'),
    dialNumber: async phoneNumber => window.alert(`The phone dials ${phoneNumber}.`),
    openAppSettings: async () => window.alert("The phone opens the app's system settings."),
    /** Reports the page's `link` query parameter as the URL that launched the app. */
    subscribeToUrls(listener) {
        new URLSearchParams(window.location.search).getAll('link').forEach(url => listener(url));
        return incomingUrls.subscribe(listener);
    },
    /** Delivers a URL to the running app, as a tap on a link in another app does. */
    emitUrl: incomingUrls.emit,
};

export const share = {
    shareText: async message => window.alert(message),
    shareFile: ({ uri }) => links.openUrl(uri),
};
