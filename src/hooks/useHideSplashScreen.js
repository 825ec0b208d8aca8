import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

export function useHideSplashScreen() {
    const { splashScreen } = useAdapters();
    useEffect(() => {
        splashScreen.hide();
    }, [splashScreen]);
}
