// Thunks that write a post's changed fields into cached queries. Other posts keep their identity,
// so their rows do not render again.
import { getInfiniteEndpoint } from '../../hooks/usePaginatedQuery';
import { generatedApi } from '../../services/generated/endpoints';

const { selectCachedArgsForQuery, updateQueryData } = generatedApi.util;

export const patchListedPost = (postId, changes) => (dispatch, getState) => {
    const endpointName = getInfiniteEndpoint(generatedApi.endpoints.listPosts).name;
    const patchPages = ({ pages }) =>
        pages
            .flatMap(page => page.items)
            .filter(post => post.id === postId)
            .forEach(post => Object.assign(post, changes));
    for (const queryArguments of selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(updateQueryData(endpointName, queryArguments, patchPages));
    }
};

export const patchPostDetail = (postId, changes) =>
    updateQueryData('getPost', { postId }, post => ({ ...post, ...changes }));
