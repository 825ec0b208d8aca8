// The state that the stand-ins read. The preview's panel and the Playwright tests change it.
import { createEmitter } from '../src/utils/emitter';

/** The first option of each control is its default. */
export const CONTROL_OPTIONS = {
    // The provider subject that a sign-in uses. All but the first are seeded.
    testLogin: ['new-user', 'seeker', 'recruiter', 'admin'],
    signInResult: ['success', 'cancel', 'failure', 'pending'],
    network: ['online', 'offline'],
    locationPermission: ['granted', 'denied'],
    photoPermission: ['granted', 'denied'],
    resumeParser: ['worker', 'stand-in'],
    mapsKey: ['present', 'missing'],
    webPage: ['loaded', 'pending', 'failed', 'unsupported'],
};

const changes = createEmitter();
let values = Object.fromEntries(
    Object.entries(CONTROL_OPTIONS).map(([name, options]) => [name, options[0]]),
);

export const controls = {
    getValues: () => values,
    setValues(changedValues) {
        values = { ...values, ...changedValues };
        changes.emit(values);
    },
    subscribe: changes.subscribe,
};
