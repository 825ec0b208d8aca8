import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from '../../../components/ui';

/** Holds null or {path}. Each new object scrolls the ScrollTarget with that path into view. */
export const ScrollRequestContext = createContext(null);

export function ScrollTarget({ path, children }) {
    const viewRef = useRef(null);
    const scrollToView = useContext(ScrollToViewContext);
    const scrollRequest = useContext(ScrollRequestContext);
    const [hasLayout, setHasLayout] = useState(false);
    useEffect(() => {
        if (hasLayout && scrollRequest?.path === path) {
            scrollToView(viewRef.current);
        }
    }, [hasLayout, path, scrollRequest, scrollToView]);
    return (
        <View ref={viewRef} collapsable={false} onLayout={() => setHasLayout(true)}>
            {children}
        </View>
    );
}
