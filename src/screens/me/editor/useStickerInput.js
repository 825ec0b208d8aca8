import { useRef, useState } from 'react';
import { encodeSticker } from '../../../utils/stickerText';

/**
 * Connects the sticker tray, which takes the keyboard's place, to an UncontrolledInput.
 * The native field owns its text, so an insertion remounts it through inputKey while it is blurred.
 */
export function useStickerInput(editorText, onChangeText) {
    const inputRef = useRef(null);
    const selectionRef = useRef(null);
    const [isTrayOpen, setIsTrayOpen] = useState(false);
    const [inputKey, setInputKey] = useState(0);
    // Restores the cursor after a remount. It is released as soon as the field reports a change.
    const [initialSelection, setInitialSelection] = useState(undefined);

    function insertSticker(stickerId) {
        const { start = editorText.length, end = start } = selectionRef.current ?? {};
        const prefix = editorText.slice(0, start) + encodeSticker(stickerId);
        selectionRef.current = { start: prefix.length, end: prefix.length };
        setInitialSelection(selectionRef.current);
        setInputKey(inputKey + 1);
        onChangeText(prefix + editorText.slice(end));
    }

    function toggleTray() {
        if (isTrayOpen) {
            inputRef.current.focus();
        } else {
            inputRef.current.blur();
        }
        setIsTrayOpen(!isTrayOpen);
    }

    function startNextEntry() {
        selectionRef.current = null;
        setInitialSelection(undefined);
        inputRef.current.focus();
    }

    const inputProps = {
        ref: inputRef,
        value: editorText,
        selection: initialSelection,
        autoFocus: inputKey === 0 && editorText === '',
        onFocus: () => setIsTrayOpen(false),
        onChangeText(text) {
            setInitialSelection(undefined);
            onChangeText(text);
        },
        onSelectionChange({ nativeEvent }) {
            setInitialSelection(undefined);
            selectionRef.current = nativeEvent.selection;
        },
    };

    return { inputKey, inputProps, isTrayOpen, toggleTray, insertSticker, startNextEntry };
}
