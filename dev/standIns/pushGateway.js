// A PushGateway that stores the toggle and emits messages on demand.
import { createEmitter } from '../../src/utils/emitter';

/** The messages that the preview's panel and the phone's developer menu offer, by label. */
export const SAMPLE_PUSH_MESSAGES = {
    'Receive a push message': { isTapped: false },
    'Tap a push message': { isTapped: true },
};

const messages = createEmitter();
let isEnabled = false;

export const pushGateway = {
    register: async () => 'development-push-token',
    onMessage: messages.subscribe,
    setEnabled(value) {
        isEnabled = value;
    },
    /** Delivers a PushMessage if push is enabled, and returns whether it did. */
    emitMessage(message) {
        if (isEnabled) {
            messages.emit(message);
        }
        return isEnabled;
    },
};
