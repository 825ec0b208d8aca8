import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import {
    useBlockAuthorMutation,
    useDeleteCommentMutation,
    useDeletePostMutation,
    useHideCommentMutation,
} from '../../../services/generated/endpoints';

/**
 * Returns the actions that the user has on a post or comment. name selects the texts under `menu`.
 * An action with onPress runs at once; the others open a sheet.
 */
export function useContentActions(contentReference, content) {
    const navigation = useNavigation();
    const isAdmin = useCurrentUser().role === 'admin';
    const [deletePost] = useDeletePostMutation();
    const [deleteComment] = useDeleteCommentMutation();
    const [hideComment] = useHideCommentMutation();
    const [blockAuthor] = useBlockAuthorMutation();
    const isPost = contentReference.targetType === 'post';
    const { id, isOwn } = content;

    return [
        {
            name: 'edit',
            icon: 'pencil-outline',
            isAvailable: isOwn && isPost && !content.hidden,
            onPress: () => navigation.navigate('EditPost', { postId: id }),
        },
        {
            name: isPost ? 'deletePost' : 'deleteComment',
            icon: 'trash-can-outline',
            isAvailable: isOwn,
            sendRequest: () =>
                isPost ? deletePost({ postId: id }) : deleteComment({ commentId: id }),
        },
        { name: 'report', icon: 'flag-outline', isAvailable: !isOwn && !content.hidden },
        {
            name: 'block',
            icon: 'cancel',
            isAvailable: !isOwn && content.author !== null,
            sendRequest: () => blockAuthor({ contentReference }),
        },
        {
            name: 'hideComment',
            icon: 'eye-off-outline',
            isAvailable: isAdmin && !isOwn && !isPost,
            sendRequest: () => hideComment({ commentId: id }),
        },
    ].filter(action => action.isAvailable);
}
