// Owns the session tokens, which are kept in secure storage and never enter the Redux store.
import { createEmitter } from '../utils/emitter';
import { logError } from '../utils/logger';
import { ApiError } from './apiError';
import { createRequestSender } from './http.service';

/** onRevoked is called when the server's refusal ends the session. */
export function createSessionService(adapters, { onRevoked } = {}) {
    const { secureStorage } = adapters;
    const sendRequest = createRequestSender(adapters);
    const changes = createEmitter();
    /** @type {{userId: string, token: string, refreshToken: string} | null} */
    let credentials = null;
    let pendingRefresh = null;

    async function restore() {
        try {
            credentials = JSON.parse(await secureStorage.readSecret());
        } catch (error) {
            logError('Reading the stored session failed', error);
        }
        changes.emit();
    }

    /** @param {import('./generated/types').SessionResponse} response */
    async function storeCredentials({ user, token, refreshToken }) {
        const storedCredentials = { userId: user.id, token, refreshToken };
        await secureStorage.writeSecret(JSON.stringify(storedCredentials));
        return storedCredentials;
    }

    async function start(response) {
        credentials = await storeCredentials(response);
        changes.emit();
    }

    async function end() {
        credentials = null;
        changes.emit();
        await secureStorage.deleteSecret();
    }

    /** Throws unless userId is signed in, so one account's work never runs as another's. */
    function getToken(userId) {
        if (credentials?.userId !== userId) {
            throw new ApiError({ status: 401, code: 'session_ended' });
        }
        return credentials.token;
    }

    async function rotateTokens() {
        const { refreshToken } = credentials;
        const isSameSession = () => credentials?.refreshToken === refreshToken;
        try {
            const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
            const response = await sendRequest(request);
            if (!isSameSession()) {
                return;
            }
            const rotatedCredentials = await storeCredentials(response);
            // The user can also sign out during the write.
            if (isSameSession()) {
                credentials = rotatedCredentials;
            }
        } catch (error) {
            // Only a refusal ends the session; a network error never does.
            if (error.status === 401 && isSameSession()) {
                onRevoked?.();
                await end();
            }
            throw error;
        }
    }

    /** Replaces rejectedToken. Concurrent callers share one request. */
    async function refresh(rejectedToken) {
        if (credentials?.token !== rejectedToken) {
            return;
        }
        pendingRefresh ??= rotateTokens().finally(() => {
            pendingRefresh = null;
        });
        await pendingRefresh;
    }

    /** Calls operation(headers), and once more with a new token if the first has expired. */
    async function runAuthorized(userId, operation) {
        const token = getToken(userId);
        try {
            return await operation({ Authorization: `Bearer ${token}` });
        } catch (error) {
            if (error.code !== 'unauthenticated') {
                throw error;
            }
            await refresh(token);
            return operation({ Authorization: `Bearer ${getToken(userId)}` });
        }
    }

    return {
        restore,
        start,
        end,
        refresh,
        getToken,
        runAuthorized,
        getUserId: () => credentials?.userId ?? null,
        subscribe: changes.subscribe,
    };
}
