import { generatedApi } from '../services/generated/endpoints';
import { showErrorToast } from '../services/toast.service';

/**
 * Applies updateData to the cached result of the argument-free endpoint query, then sends the
 * endpoint mutation. A failure undoes the update and is shown as a toast.
 */
export const sendOptimisticMutation =
    ({ query, updateData, mutation, mutationArguments }) =>
    async dispatch => {
        const { undo } = dispatch(
            generatedApi.util.updateQueryData(query.name, undefined, updateData),
        );
        const { error } = await dispatch(mutation.initiate(mutationArguments, { track: false }));
        if (error) {
            undo();
            showErrorToast(error);
        }
    };
