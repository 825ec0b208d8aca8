import { createContext, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Provides scrollToView(view) to the descendants of a ScrollBody. */
export const ScrollToViewContext = createContext(() => {});

/** Padded scrolling content that keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ footerHeight = 0, onRefresh, style, children }) {
    const styles = useStyles();
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const refreshControl = useRefreshControl(onRefresh);
    const bottomInset = useBottomInset();
    const paddingBottom = spacing.lg + (footerHeight > 0 ? 0 : bottomInset);

    const scrollToView = useCallback(view => {
        view?.measureLayout(contentRef.current, (_, top) =>
            scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }),
        );
    }, []);

    return (
        <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.container}
        >
            <View
                ref={contentRef}
                collapsable={false}
                style={[styles.content, { paddingBottom }, style]}
            >
                <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
        </KeyboardAwareScrollView>
    );
}

const useStyles = createStyles(() => ({
    container: { flexGrow: 1 },
    content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
