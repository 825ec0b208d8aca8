import { useDispatch, useSelector } from 'react-redux';
import { generatedApi } from '../../services/generated/endpoints';
import { showErrorToast } from '../../services/toast.service';
import { toggleItem } from '../../utils/collections';

const { getSavedPostingIds, savePosting, unsavePosting } = generatedApi.endpoints;
const selectSavedIdsQuery = getSavedPostingIds.select();

/** Returns [isSaved, toggleSaved]. The enclosing screen calls useGetSavedPostingIdsQuery. */
export function useBookmark(postingId) {
    const dispatch = useDispatch();
    const isSaved = useSelector(
        state => selectSavedIdsQuery(state).data?.postingIds.includes(postingId) ?? false,
    );

    async function toggleSaved() {
        const optimisticUpdate = dispatch(
            generatedApi.util.updateQueryData(getSavedPostingIds.name, undefined, saved => {
                saved.postingIds = toggleItem(saved.postingIds, postingId);
            }),
        );
        const endpoint = isSaved ? unsavePosting : savePosting;
        const { error } = await dispatch(endpoint.initiate({ postingId }, { track: false }));
        if (error) {
            optimisticUpdate.undo();
            showErrorToast(error);
        }
    }

    return [isSaved, toggleSaved];
}
