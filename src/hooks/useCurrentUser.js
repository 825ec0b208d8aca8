import { useSelector } from 'react-redux';
import { generatedApi } from '../services/generated/endpoints';

const selectUserQuery = generatedApi.endpoints.getCurrentUser.select();

/**
 * Returns the signed-in user, whom AccountGate has loaded.
 * @returns {import('../services/generated/types').UserResponse}
 */
export function useCurrentUser() {
    return useSelector(state => selectUserQuery(state).data);
}
