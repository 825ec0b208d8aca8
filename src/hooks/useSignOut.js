import { useSignOutMutation } from '../services/generated/endpoints';
import { signOutOfSdk } from '../services/providerSdk.service';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

/** Returns a function that signs out locally, whether or not the server is reachable. */
export function useSignOut() {
    const { signIn } = useAdapters();
    const { session } = useServices();
    const [revokeSession] = useSignOutMutation();
    return async function signOut() {
        await revokeSession();
        Object.values(signIn).forEach(signOutOfSdk);
        await session.end();
    };
}
