import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { DeleteRecordButton } from '../../../components/me/RecordDeletion';
import {
    ActionButton,
    ConfirmSheet,
    DiscardGuard,
    HStack,
    IconButton,
    ScreenLayout,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useKstToday } from '../../../hooks/useKstToday';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { showSpeech } from '../../../store/speechSlice';
import { createStyles, spacing } from '../../../theme';
import { findEntryViolation, MAX_PHOTO_COUNT } from '../../../utils/entryValidation';
import { formatDate } from '../../../utils/formatting';
import { EntryTextField } from './EntryTextField';
import { MoodPicker } from './MoodPicker';
import { PhotoStrip } from './PhotoStrip';
import { StickerTray } from './StickerTray';
import { useEntryDraft } from './useEntryDraft';
import { usePhotoPicking } from './usePhotoPicking';
import { useStickerInput } from './useStickerInput';

/** The route parameter `entry` is the record to edit, as its card showed it. */
export function EntryEditorScreen({ route }) {
    const entry = route.params?.entry;
    const { t } = useTranslation('me');
    const styles = useStyles();
    const dispatch = useDispatch();
    const today = useKstToday();
    const { haptics, links } = useAdapters();
    const editor = useEntryDraft(entry);
    const { draft, body, changeDraft } = editor;
    const input = useStickerInput(draft.editorText, editorText => changeDraft({ editorText }));
    const remainingPhotoCount = MAX_PHOTO_COUNT - draft.photoKeys.length;
    const picker = usePhotoPicking({ limit: remainingPhotoCount, onAdd: editor.addPhoto });
    const [hasFailedValidation, setHasFailedValidation] = useState(false);
    const [isClosing, closeEditor] = useScreenExit();
    const violation = findEntryViolation(body);

    function startNextEntry() {
        editor.resetDraft();
        input.startNextEntry();
    }

    // Both save buttons share one action, so that pressing both saves once.
    const [saveEntry] = useAsyncAction(async onSaved => {
        setHasFailedValidation(Boolean(violation));
        if (!violation && !isClosing) {
            await editor.saveDraft();
            dispatch(showSpeech('entrySaved'));
            haptics.playTap();
            onSaved();
        }
    });

    function handleDeleted() {
        editor.discardDraft();
        closeEditor();
    }

    const headerProps = entry
        ? { actions: <DeleteRecordButton record={entry} onDeleted={handleDeleted} /> }
        : {
              actionLabel: t('actions.save'),
              onAction: picker.isPicking ? undefined : () => saveEntry(closeEditor),
          };

    const footer = (
        <HStack gap="xs">
            <IconButton
                icon={input.isTrayOpen ? 'keyboard-outline' : 'sticker-emoji'}
                label={t(input.isTrayOpen ? 'editor.keyboard' : 'editor.stickers')}
                onPress={input.toggleTray}
            />
            <IconButton
                icon="camera-outline"
                label={t('photos.take')}
                isDisabled={remainingPhotoCount === 0}
                onPress={() => picker.pickPhotos('camera')}
            />
            <ActionButton
                label={t(entry ? 'actions.save' : 'editor.saveAndNext')}
                isDisabled={picker.isPicking}
                onPress={() => saveEntry(entry ? closeEditor : startNextEntry)}
                style={styles.saveButton}
            />
        </HStack>
    );

    return (
        <ScreenLayout
            title={formatDate(entry?.content.date ?? today, 'weekdayMonthDay')}
            dismissType="close"
            isScrollable={false}
            hasCardBackground
            footer={footer}
            {...headerProps}
        >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <MoodPicker value={draft.mood} onChange={mood => changeDraft({ mood })} />
                <EntryTextField
                    inputKey={input.inputKey}
                    inputProps={input.inputProps}
                    text={body.text}
                    violation={hasFailedValidation || body.text.trim() !== '' ? violation : null}
                />
                <PhotoStrip
                    photoKeys={draft.photoKeys}
                    isPicking={picker.isPicking}
                    onAdd={() => picker.pickPhotos('library')}
                    onRemove={editor.removePhoto}
                />
            </ScrollView>
            {input.isTrayOpen && <StickerTray onSelect={input.insertSticker} />}
            <ConfirmSheet
                isOpen={picker.isDenied}
                title={t('photos.permissionTitle')}
                description={t('photos.permissionDescription')}
                confirmLabel={t('actions.openSettings')}
                onConfirm={links.openAppSettings}
                onClose={picker.dismissDenial}
            />
            <DiscardGuard
                hasChanges={editor.hasChanges && !isClosing}
                onDiscard={editor.discardDraft}
            />
        </ScreenLayout>
    );
}

const useStyles = createStyles(() => ({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    saveButton: { flex: 1, marginLeft: spacing.xs },
}));
