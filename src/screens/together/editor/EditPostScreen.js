import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormLoader } from '../../../components/ui';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useGetPostQuery, useUpdatePostMutation } from '../../../services/generated/endpoints';
import { PostForm } from './PostForm';

function EditPostForm({ post: { id: postId, category, title, body } }) {
    const { t } = useTranslation('together');
    const [updatePost] = useUpdatePostMutation();
    const form = useForm({ defaultValues: { category, title, body } });
    const { hasChanges, exitEditor } = useEditorExit(form);

    async function savePost(postContent) {
        await updatePost({ postId, postContent }).unwrap();
        exitEditor(t('editor.saved'));
    }

    return (
        <PostForm
            form={form}
            title={t('editor.editTitle')}
            submitLabel={t('actions.save')}
            onSubmit={savePost}
        >
            <DiscardGuard hasChanges={hasChanges} />
        </PostForm>
    );
}

export function EditPostScreen({ route }) {
    const { t } = useTranslation('together');
    const postQuery = useGetPostQuery({ postId: route.params.postId });
    return (
        <FormLoader
            title={t('editor.editTitle')}
            query={postQuery}
            dismissType="close"
            hasCardBackground
        >
            {post => <EditPostForm post={post} />}
        </FormLoader>
    );
}
