import { useSelector } from 'react-redux';
import { generatedApi } from '../../services/generated/endpoints';

const selectAppliedIdsQuery = generatedApi.endpoints.getAppliedPostingIds.select();

/** Returns whether the user has applied to the open posting postingId. CareerScreen loads the ids. */
export function useHasApplied(postingId) {
    return useSelector(
        state => selectAppliedIdsQuery(state).data?.postingIds.includes(postingId) ?? false,
    );
}
