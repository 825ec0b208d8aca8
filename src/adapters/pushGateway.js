/**
 * @typedef {object} PushMessage
 * @property {boolean} isTapped True if the user tapped it, false if it arrived in the foreground.
 * @property {{id: string, kind: string, targetId: string}} [notification] The inbox item that it
 *     announces. A message without one opens the inbox.
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<string | null>} register Resolves to the device token.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Returns the
 *     function that unsubscribes.
 * @property {(isEnabled: boolean) => void} setEnabled
 */

/**
 * No push vendor is chosen yet, so the release gateway registers nothing and emits nothing.
 * @type {PushGateway}
 */
export const inactivePushGateway = {
    register: async () => null,
    onMessage: () => () => {},
    setEnabled: () => {},
};
