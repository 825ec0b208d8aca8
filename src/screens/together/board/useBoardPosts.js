import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { generatedApi } from '../../../services/generated/endpoints';

/** Pages listPosts, and refetches when a listed post is hidden or deleted. */
export function useBoardPosts(queryArguments) {
    const dispatch = useDispatch();
    const query = usePaginatedQuery(generatedApi.endpoints.listPosts, queryArguments);
    // A post that loses popularity between two page requests is in both pages.
    const items = useMemo(
        () => query.items && [...new Map(query.items.map(post => [post.id, post])).values()],
        [query.items],
    );

    useRealtimeEvent('post.hidden', ({ postId }) => {
        if (query.isFetching || items?.some(post => post.id === postId)) {
            dispatch(generatedApi.util.invalidateTags(['posts']));
        }
    });
    return { ...query, items };
}
