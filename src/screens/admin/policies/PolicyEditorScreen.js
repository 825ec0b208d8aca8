// Creates a policy note, or edits the one named by route.params.noteId.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { PolicyArticle } from '../../../components/policies/PolicyArticle';
import {
    ActionButton,
    BottomSheet,
    DeleteAction,
    DiscardGuard,
    FormLoader,
    HStack,
    IconButton,
    ScreenLayout,
} from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useCreatePolicyNoteMutation,
    useDeletePolicyNoteMutation,
    useGetAdminPolicyNoteQuery,
    useUpdatePolicyNoteMutation,
} from '../../../services/generated/endpoints';
import { createStyles } from '../../../theme';
import { getKstDate } from '../../../utils/kstDate';
import { PolicyFields } from './PolicyFields';

const NEW_NOTE = {
    title: '',
    body: '',
    isMonthOnly: false,
    isAnnouncedOnly: false,
    sourceName: '',
    sourceUrl: '',
};

function PolicyForm({ note }) {
    const { t } = useTranslation('policies');
    const styles = useStyles();
    const { links } = useAdapters();
    const noteId = note.id;
    const wasPublished = Boolean(note.publishedAt);
    const [isPreviewOpen, setIsPreviewOpen] = useState(false);
    const form = useForm({ defaultValues: { effectiveFrom: getKstDate(), ...note } });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const [createNote] = useCreatePolicyNoteMutation();
    const [updateNote] = useUpdatePolicyNoteMutation();
    const [deleteNote] = useDeletePolicyNoteMutation();
    const buttonProps = { isDisabled: form.formState.isSubmitting, style: styles.button };

    async function saveNote(values, { isPublished }) {
        const policyNoteRequest = { ...values, isPublished };
        await (noteId ? updateNote : createNote)({ noteId, policyNoteRequest }).unwrap();
        exitEditor(t(isPublished ? 'editor.published' : 'editor.draftSaved'));
    }
    const saveDraft = useFormSubmit(form, values => saveNote(values, { isPublished: false }));
    const publishNote = useFormSubmit(form, values => saveNote(values, { isPublished: true }));

    async function deleteAndExit() {
        await deleteNote({ noteId }).unwrap();
        exitEditor(t('editor.deleted'));
    }

    return (
        <ScreenLayout
            title={t(noteId ? 'editor.edit' : 'editor.new')}
            actions={
                <>
                    <IconButton
                        icon="eye-outline"
                        label={t('actions.preview')}
                        onPress={() => setIsPreviewOpen(true)}
                    />
                    {noteId ? (
                        <DeleteAction
                            title={t('editor.deleteTitle')}
                            description={note.title}
                            onDelete={deleteAndExit}
                        />
                    ) : null}
                </>
            }
            footer={
                <HStack gap="sm" align="stretch">
                    <ActionButton
                        label={t(wasPublished ? 'editor.unpublish' : 'editor.saveDraft')}
                        variant="outlined"
                        onPress={saveDraft}
                        {...buttonProps}
                    />
                    <ActionButton
                        label={t(wasPublished ? 'actions.save' : 'editor.publish')}
                        onPress={publishNote}
                        {...buttonProps}
                    />
                </HStack>
            }
        >
            <PolicyFields control={form.control} />
            <BottomSheet
                isOpen={isPreviewOpen}
                title={t('actions.preview')}
                isFullHeight
                footer={
                    <ActionButton
                        label={t('discard.cancel')}
                        variant="tinted"
                        onPress={() => setIsPreviewOpen(false)}
                    />
                }
                onClose={() => setIsPreviewOpen(false)}
            >
                {/* A screen would open behind this sheet, so links open in the browser. */}
                <PolicyArticle note={form.getValues()} onOpenLink={links.openUrl} />
            </BottomSheet>
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

function StoredPolicyForm({ noteId }) {
    const { t } = useTranslation('policies');
    return (
        <FormLoader title={t('editor.edit')} query={useGetAdminPolicyNoteQuery({ noteId })}>
            {note => <PolicyForm note={note} />}
        </FormLoader>
    );
}

export function PolicyEditorScreen({ route }) {
    const noteId = route.params?.noteId;
    return noteId ? <StoredPolicyForm noteId={noteId} /> : <PolicyForm note={NEW_NOTE} />;
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
