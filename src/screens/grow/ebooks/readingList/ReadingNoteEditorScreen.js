// Writes a new note, or edits or deletes the one in route.params.note.
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    DeleteAction,
    DiscardGuard,
    FormField,
    ScreenLayout,
} from '../../../../components/ui';
import { useEditorExit } from '../../../../hooks/useEditorExit';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import {
    useDeleteReadingNoteMutation,
    useSaveReadingNoteMutation,
} from '../../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../../services/generated/schemas';
import { DIGITS_CONSTRAINTS, parseOptionalNumber } from '../../../../utils/numberFields';

export function ReadingNoteEditorScreen({ route }) {
    const { t } = useTranslation('ebooks');
    const { ebookId, note } = route.params;
    const [noteId] = useState(() => note?.id ?? nanoid());
    const [saveNote] = useSaveReadingNoteMutation();
    const [deleteNote] = useDeleteReadingNoteMutation();
    const form = useForm({
        defaultValues: { text: note?.text ?? '', page: String(note?.page ?? '') },
    });
    const { hasChanges, exitEditor } = useEditorExit(form);

    const submitNote = useFormSubmit(form, async ({ text, page }) => {
        const readingNoteRequest = { text, page: parseOptionalNumber(page) };
        await saveNote({ ebookId, noteId, readingNoteRequest }).unwrap();
        exitEditor(t('notes.saved'));
    });

    async function deleteAndExit() {
        await deleteNote({ ebookId, noteId }).unwrap();
        exitEditor(t('notes.deleted'));
    }

    return (
        <ScreenLayout
            title={t(note ? 'notes.edit' : 'notes.new')}
            dismissType="close"
            actions={
                note && <DeleteAction title={t('notes.deleteTitle')} onDelete={deleteAndExit} />
            }
            footer={<ActionButton label={t('actions.save')} onPress={submitNote} />}
        >
            <FormField
                control={form.control}
                name="text"
                label={t('notes.text')}
                placeholder={t('notes.placeholder')}
                hint={t('notes.private')}
                constraints={CONSTRAINTS.ReadingNoteRequest.text}
                multiline
                autoFocus={!note}
            />
            <FormField
                control={form.control}
                name="page"
                label={t('notes.page')}
                constraints={DIGITS_CONSTRAINTS}
                patternMessage={t('digitsOnly')}
                inputMode="numeric"
            />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}
