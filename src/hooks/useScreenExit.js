import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns [isExiting, exitScreen] for leaving after a request. exitScreen(action) goes back by
 * default. The action waits for the render that lifts DiscardGuard, and for this screen to be
 * focused, because the navigator applies it to whichever screen is on top.
 */
export function useScreenExit() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [exitAction, setExitAction] = useState(null);
    useEffect(() => {
        if (exitAction && isFocused) {
            navigation.dispatch(exitAction);
        }
    }, [exitAction, isFocused, navigation]);
    return [exitAction !== null, (action = CommonActions.goBack()) => setExitAction(action)];
}
