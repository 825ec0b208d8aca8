import { useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { getKstDate } from '../../../utils/kstDate';
import {
    decodeEditorText,
    encodeEditorText,
    listEditorStickerIds,
} from '../../../utils/stickerText';

const BLANK_CONTENT = { text: '', stickers: [], mood: '😊', photoKeys: [] };

/** entry is the record being edited, or null for a new one. */
function createDraft(entry) {
    const content = entry?.content ?? BLANK_CONTENT;
    const stickerIds = listEditorStickerIds(content.stickers);
    const editorText = encodeEditorText(content, stickerIds);
    return { entry, stickerIds, editorText, mood: content.mood, photoKeys: content.photoKeys };
}

/** Holds the editor's input. It is also stored, because the system can end the app at any time. */
export function useEntryDraft(entry = null) {
    const { journal } = useServices();
    const [storedDraft, setStoredDraft] = useStoredValue(`entryDraft/${entry?.id ?? 'new'}`);
    const [draft, setDraft] = useState(() => storedDraft ?? createDraft(entry));
    // A picker resolves after later renders, so changes apply to the latest draft.
    const latestDraftRef = useRef(draft);
    const unchangedDraft = createDraft(draft.entry);
    const body = decodeEditorText(draft.editorText, draft.stickerIds);

    function changeDraft(changes) {
        latestDraftRef.current = { ...latestDraftRef.current, ...changes };
        setDraft(latestDraftRef.current);
        setStoredDraft(isChanged(latestDraftRef.current) ? latestDraftRef.current : undefined);
    }

    function isChanged(candidate) {
        return JSON.stringify(candidate) !== JSON.stringify(unchangedDraft);
    }

    function deleteUnsavedPhotos(photoKeys) {
        const unsavedKeys = photoKeys.filter(key => !unchangedDraft.photoKeys.includes(key));
        return journal.photos.deletePhotoFiles(unsavedKeys);
    }

    async function saveDraft() {
        const now = new Date().toISOString();
        const fields = { ...body, mood: draft.mood, photoKeys: draft.photoKeys, updatedAt: now };
        if (!draft.entry) {
            await journal.createRecord({
                kind: 'entry',
                date: getKstDate(now),
                createdAt: now,
                ...fields,
            });
        } else if (isChanged(draft)) {
            await journal.saveRecord(draft.entry, { ...draft.entry.content, ...fields });
        }
        setStoredDraft(undefined);
    }

    return {
        draft,
        body,
        hasChanges: isChanged(draft),
        changeDraft,
        saveDraft,
        resetDraft: () => changeDraft(unchangedDraft),
        addPhoto: key => changeDraft({ photoKeys: [...latestDraftRef.current.photoKeys, key] }),
        removePhoto(key) {
            changeDraft({
                photoKeys: latestDraftRef.current.photoKeys.filter(each => each !== key),
            });
            deleteUnsavedPhotos([key]);
        },
        discardDraft() {
            setStoredDraft(undefined);
            deleteUnsavedPhotos(draft.photoKeys);
        },
    };
}
