import { useSignOutMutation } from '../services/generated/endpoints';
import { useServices } from './useServices';

/** Returns a function that signs out locally, whether or not the server is reachable. */
export function useSignOut() {
    const { session } = useServices();
    const [revokeSession] = useSignOutMutation();
    return async function signOut() {
        await revokeSession();
        await session.end();
    };
}
