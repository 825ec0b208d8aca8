import { showToast } from '../services/toast.service';
import { useScreenExit } from './useScreenExit';

/**
 * Returns hasChanges for the DiscardGuard of form, and exitEditor(message), which lifts the guard
 * and goes back after a save or a deletion.
 */
export function useEditorExit(form) {
    const [isExiting, exitScreen] = useScreenExit();

    function exitEditor(message) {
        showToast(message);
        exitScreen();
    }

    return { hasChanges: form.formState.isDirty && !isExiting, exitEditor };
}
