import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { patchListedPost } from '../../../components/together/postCache';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { generatedApi, useGetPostQuery } from '../../../services/generated/endpoints';

const COMMENT_PAGE_SIZE = 100;

/** Loads a post and its comments, keeps both live, and copies the post's counts to the board. */
export function usePostThread(postId) {
    const dispatch = useDispatch();
    const postQuery = useGetPostQuery({ postId });
    const commentsQuery = usePaginatedQuery(generatedApi.endpoints.listComments, {
        postId,
        limit: COMMENT_PAGE_SIZE,
    });

    function refetchThread(event) {
        if (event.postId === postId) {
            // Both queries provide this tag.
            dispatch(generatedApi.util.invalidateTags(['comments']));
        }
    }
    useRealtimeEvent('comment.new', refetchThread);
    useRealtimeEvent('post.hidden', refetchThread);

    const fetchedPost = postQuery.status === 'fulfilled' ? postQuery.currentData : undefined;
    useEffect(() => {
        if (fetchedPost) {
            const { id, isLiked, likeCount, commentCount } = fetchedPost;
            dispatch(patchListedPost(id, { isLiked, likeCount, commentCount }));
        }
    }, [dispatch, fetchedPost]);

    return { postQuery, commentsQuery };
}
