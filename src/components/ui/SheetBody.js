import { useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '../../theme';
import { ScrollToViewContext } from './ScrollBody';

const ignoreScrollRequest = () => {};

// The sheet library's own ScrollView passes simultaneousHandlers, which Gesture Handler 3 reads
// only on LegacyScrollView. Without it, the sheet's pan gesture cancels scrolling.
export function SheetBody({ children }) {
    const styles = useStyles();
    const scrollHandlers = useScrollHandlers();
    const scrollViewRef = scrollHandlers.ref;
    const contentRef = useRef(null);

    // The keyboard shortens the body, which can move the focused field out of view.
    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
            TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) =>
                scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
            ),
        );
        return () => subscription.remove();
    }, [scrollViewRef]);

    return (
        <LegacyScrollView {...scrollHandlers} bounces={false} keyboardShouldPersistTaps="handled">
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <ScrollToViewContext value={ignoreScrollRequest}>{children}</ScrollToViewContext>
            </View>
        </LegacyScrollView>
    );
}

const useStyles = createStyles(() => ({
    content: {
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
}));
