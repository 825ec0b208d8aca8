import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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
