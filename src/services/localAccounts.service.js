// The data that each account leaves on this device: storage keys, photos and downloads.
import { logError } from '../utils/logger';
import { ApiError } from './apiError';
import { createRequestSender } from './http.service';
import { createScopedStorage } from './storage.service';

const ACCOUNT_KEY_PATTERN = /^account\/([^/]+)\//;

export function createAccountStorage(adapters, userId) {
    return createScopedStorage(adapters.storage, `account/${userId}`);
}

/** The keys go last, because eraseDeletedAccounts finds an interrupted erasure by them. */
export async function eraseAccountData({ adapters, userId, accountStorage }) {
    await adapters.files.deletePath(`documents/${userId}`);
    await adapters.files.deletePath(`cache/${userId}`);
    await accountStorage.erase();
}

async function listStoredUserIds(storage) {
    const keys = await storage.getAllKeys();
    const userIds = keys.map(key => ACCOUNT_KEY_PATTERN.exec(key)?.[1]);
    // The signed-out store uses the scope of userId=null.
    return [...new Set(userIds)].filter(userId => userId && userId !== 'null');
}

/** Erases each signed-out account that the server reports as deleted. */
export async function eraseDeletedAccounts({ adapters, signedInUserId }) {
    const sendRequest = createRequestSender(adapters);
    const storedUserIds = await listStoredUserIds(adapters.storage);
    for (const userId of storedUserIds.filter(id => id !== signedInUserId)) {
        const { isDeleted } = await sendRequest({ url: `/users/${userId}/deletion` });
        if (isDeleted) {
            const accountStorage = createAccountStorage(adapters, userId);
            await eraseAccountData({ adapters, userId, accountStorage });
        }
    }
}

/** Runs eraseDeletedAccounts now and on each reconnect. Returns the function that stops. */
export function watchDeletedAccounts(options) {
    function checkAccounts() {
        eraseDeletedAccounts(options).catch(error => {
            // A failed request is repeated at the next reconnect or launch.
            if (!(error instanceof ApiError)) {
                logError('Erasing a deleted account failed', error);
            }
        });
    }
    checkAccounts();
    return options.adapters.connectivity.subscribeToReconnect(checkAccounts);
}
