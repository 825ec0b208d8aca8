import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, QueryContent, ScreenLayout } from '../../../components/ui';
import { useGetPostQuery, useUpdatePostMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { PostForm } from './PostForm';

function EditPostForm({ post: { id: postId, category, title, body }, onSaved }) {
    const { t } = useTranslation('together');
    const [updatePost] = useUpdatePostMutation();
    // A refetch replaces cached values, but never a field that the user has changed.
    const form = useForm({
        values: { category, title, body },
        resetOptions: { keepDirtyValues: true },
    });
    const { dirtyFields, isSubmitting } = form.formState;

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
            <DiscardGuard hasChanges={Object.values(dirtyFields).includes(true) && !isSubmitting} />
        </PostForm>
    );
}

export function EditPostScreen({ navigation, route }) {
    const { t } = useTranslation('together');
    const postQuery = useGetPostQuery({ postId: route.params.postId });
    if (postQuery.currentData) {
        return <EditPostForm post={postQuery.currentData} onSaved={navigation.goBack} />;
    }
    return (
        <ScreenLayout title={t('editor.editTitle')} dismissType="close">
            <QueryContent query={postQuery} />
        </ScreenLayout>
    );
}
