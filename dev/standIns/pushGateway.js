// A PushGateway that stores the toggle and emits messages on demand.
import { createEmitter } from '../../src/utils/emitter';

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
