import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { patchListedPost, patchPostDetail } from '../../../components/together/postCache';
import { generatedApi } from '../../../services/generated/endpoints';
import { showErrorToast } from '../../../services/toast.service';

const { likePost, unlikePost } = generatedApi.endpoints;

/**
 * Returns a function that toggles the like at once and restores the last confirmed state on failure.
 * One request is pending at a time, so quick taps cannot reach the server out of order.
 */
export function useLike({ id: postId, isLiked, likeCount }) {
    const dispatch = useDispatch();
    // The isLiked value of the latest tap, or null while no request is pending.
    const requestedValueRef = useRef(null);

    function showLikeState(likeState) {
        dispatch(patchPostDetail(postId, likeState));
        dispatch(patchListedPost(postId, likeState));
    }

    async function sendRequestedValue() {
        let confirmedState = { isLiked, likeCount };
        try {
            while (confirmedState.isLiked !== requestedValueRef.current) {
                const endpoint = requestedValueRef.current ? likePost : unlikePost;
                const request = dispatch(endpoint.initiate({ postId }, { track: false }));
                confirmedState = await request.unwrap();
            }
        } catch (error) {
            showErrorToast(error);
        }
        requestedValueRef.current = null;
        showLikeState(confirmedState);
    }

    return function toggleLike() {
        const isRequestPending = requestedValueRef.current !== null;
        requestedValueRef.current = !isLiked;
        showLikeState({ isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) });
        if (!isRequestPending) {
            sendRequestedValue();
        }
    };
}
