import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns [isClosing, closeEditor]. Leaving waits for the render that releases DiscardGuard. */
export function useEditorExit() {
    const navigation = useNavigation();
    const [isClosing, setIsClosing] = useState(false);
    useEffect(() => {
        if (isClosing) {
            navigation.goBack();
        }
    }, [isClosing, navigation]);
    return [isClosing, () => setIsClosing(true)];
}
