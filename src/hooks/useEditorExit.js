import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../services/toast.service';

/** Returns [isExiting, exitScreen]. Going back waits for the render that lifts DiscardGuard. */
export function useScreenExit() {
    const navigation = useNavigation();
    const [isExiting, setIsExiting] = useState(false);
    useEffect(() => {
        if (isExiting) {
            navigation.goBack();
        }
    }, [isExiting, navigation]);
    return [isExiting, () => setIsExiting(true)];
}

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
