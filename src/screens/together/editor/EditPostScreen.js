import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormLoader } from '../../../components/ui';
import { useGetPostQuery, useUpdatePostMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { PostForm } from './PostForm';

function EditPostForm({ post: { id: postId, category, title, body }, onSaved }) {
    const { t } = useTranslation('together');
    const [updatePost] = useUpdatePostMutation();
    const form = useForm({ defaultValues: { category, title, body } });
    const { isDirty, isSubmitting } = form.formState;

    async function savePost(postContent) {
        await updatePost({ postId, postContent }).unwrap();
        showToast(t('editor.saved'));
        onSaved();
    }

    return (
        <PostForm
            form={form}
            title={t('editor.editTitle')}
            submitLabel={t('actions.save')}
            onSubmit={savePost}
        >
            <DiscardGuard hasChanges={isDirty && !isSubmitting} />
        </PostForm>
    );
}

export function EditPostScreen({ navigation, route }) {
    const { t } = useTranslation('together');
    const postQuery = useGetPostQuery({ postId: route.params.postId });
    return (
        <FormLoader title={t('editor.editTitle')} query={postQuery}>
            {post => <EditPostForm post={post} onSaved={navigation.goBack} />}
        </FormLoader>
    );
}
