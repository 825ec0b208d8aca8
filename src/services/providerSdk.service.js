// Best-effort clean-up in the sign-in SDKs. Callers do not wait, because a call can stay pending.
import { logError } from '../utils/logger';

/** Clears the tokens that the SDK of adapter stores on the device. */
export async function signOutOfSdk(adapter) {
    try {
        await adapter.signOut?.();
    } catch (error) {
        logError('SDK sign-out failed', error);
    }
}

/** Revokes the app's access where only the SDK can, then signs out of it. */
export async function disconnectSdk(adapter) {
    try {
        await adapter.revokeAccess?.();
    } catch (error) {
        logError('SDK revocation failed', error);
    }
    await signOutOfSdk(adapter);
}
