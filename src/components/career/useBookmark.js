import { useDispatch, useSelector } from 'react-redux';
import { generatedApi } from '../../services/generated/endpoints';
import { sendOptimisticMutation } from '../../store/optimisticMutation';
import { toggleItem } from '../../utils/collections';

const { getSavedPostingIds, savePosting, unsavePosting } = generatedApi.endpoints;
const selectSavedIdsQuery = getSavedPostingIds.select();

/** Returns [isSaved, toggleSaved]. The enclosing screen calls useGetSavedPostingIdsQuery. */
export function useBookmark(postingId) {
    const dispatch = useDispatch();
    const isSaved = useSelector(
        state => selectSavedIdsQuery(state).data?.postingIds.includes(postingId) ?? false,
    );

    function toggleSaved() {
        dispatch(
            sendOptimisticMutation({
                query: getSavedPostingIds,
                updateData: ({ postingIds }) => ({ postingIds: toggleItem(postingIds, postingId) }),
                mutation: isSaved ? unsavePosting : savePosting,
                mutationArguments: { postingId },
            }),
        );
    }

    return [isSaved, toggleSaved];
}
