import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../services/toast.service';

/**
 * Returns hasChanges for the DiscardGuard of form, and exitEditor(message), which lifts the guard
 * and goes back after a save or a deletion.
 */
export function useEditorExit(form) {
    const navigation = useNavigation();
    const [isExiting, setIsExiting] = useState(false);
    useEffect(() => {
        if (isExiting) {
            navigation.goBack();
        }
    }, [isExiting, navigation]);

    function exitEditor(message) {
        showToast(message);
        setIsExiting(true);
    }

    return { hasChanges: form.formState.isDirty && !isExiting, exitEditor };
}
