// Keeps one WebSocket open for the account and passes its events to subscribers.
import { createEmitter } from '../utils/emitter';
import { logError } from '../utils/logger';

// Emitted by this service, not the server. Events sent before it are lost, so subscribers refetch.
export const CONNECTED_EVENT = 'connected';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;
// The server accepts a socket before it rejects the token, so opening alone is not a success.
const STABLE_CONNECTION_MS = 5000;

export function createRealtimeService({ adapters, session, userId, signal }) {
    const socketUrl = `${adapters.config.apiUrl.replace(/^http/, 'ws')}/ws`;
    const events = createEmitter();
    let socket = null;
    let reconnectTimer = null;
    let failureCount = 0;

    function scheduleReconnect() {
        const delay = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
        failureCount += 1;
        reconnectTimer = setTimeout(connect, delay);
    }

    /** Opens the socket now, unless it is already open. */
    function connect() {
        clearTimeout(reconnectTimer);
        if (socket || signal.aborted || userId === null || session.getUserId() !== userId) {
            return;
        }
        const token = session.getToken(userId);
        let openedAt = Infinity;
        socket = adapters.network.createWebSocket(`${socketUrl}?token=${token}`);
        socket.onopen = () => {
            openedAt = Date.now();
            events.emit({ type: CONNECTED_EVENT });
        };
        socket.onmessage = message => events.emit(JSON.parse(message.data));
        socket.onclose = ({ code }) => {
            socket = null;
            if (signal.aborted) {
                return;
            }
            if (Date.now() - openedAt >= STABLE_CONNECTION_MS) {
                failureCount = 0;
            }
            if (code === UNAUTHENTICATED_CLOSE_CODE) {
                session.refresh(token).catch(error => logError('Token refresh failed', error));
            }
            scheduleReconnect();
        };
    }

    signal.addEventListener('abort', () => {
        clearTimeout(reconnectTimer);
        socket?.close();
    });

    return {
        connect,
        subscribe: (type, listener) =>
            events.subscribe(event => event.type === type && listener(event)),
    };
}
