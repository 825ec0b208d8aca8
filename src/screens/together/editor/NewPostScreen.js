import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../components/together/useDraft';
import { AppIcon, AppText, ConfirmSheet, HStack, TextButton, VStack } from '../../../components/ui';
import { useFormChange } from '../../../hooks/useFormChange';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useCreatePostMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { PostForm } from './PostForm';

function DraftStatus({ onDiscard }) {
    const { t } = useTranslation('together');
    return (
        <HStack gap="xs">
            <AppIcon name="check" size={16} color="foregroundTertiary" />
            <VStack isFlexible>
                <AppText variant="caption">{t('editor.draftSaved')}</AppText>
            </VStack>
            <TextButton
                variant="secondary"
                color="foregroundSecondary"
                label={t('editor.discardDraft')}
                onPress={onDiscard}
            />
        </HStack>
    );
}

export function NewPostScreen({ route }) {
    const { t } = useTranslation('together');
    const [createPost] = useCreatePostMutation();
    const [, exitScreen] = useScreenExit();
    const [isDiscarding, setIsDiscarding] = useState(false);
    const { draft, saveDraft, deleteSentDraft } = useDraft('postDraft');
    const hasDraftText = Boolean(draft?.values.title || draft?.values.body);
    const emptyValues = { category: route.params?.category ?? '', title: '', body: '' };
    const form = useForm({ defaultValues: hasDraftText ? draft.values : emptyValues });
    useFormChange(form, saveDraft);

    async function publishPost(values) {
        const newPostRequest = { ...values, clientId: draft.clientId };
        const post = await createPost({ newPostRequest }).unwrap();
        deleteSentDraft();
        showToast(t('editor.published'));
        exitScreen(StackActions.replace('PostDetail', { postId: post.id }));
    }

    return (
        <PostForm
            form={form}
            title={t('editor.newTitle')}
            submitLabel={t('editor.publish')}
            onSubmit={publishPost}
        >
            {hasDraftText && <DraftStatus onDiscard={() => setIsDiscarding(true)} />}
            <ConfirmSheet
                isOpen={isDiscarding}
                title={t('editor.discardTitle')}
                confirmLabel={t('actions.discard')}
                cancelLabel={t('discard.cancel')}
                isDestructive
                onConfirm={() => form.reset(emptyValues)}
                onClose={() => setIsDiscarding(false)}
            />
        </PostForm>
    );
}
