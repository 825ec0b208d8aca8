import { ScrollView } from 'react-native';
import { createStyles, spacing } from '../../theme';

/** A row that scrolls to the screen's edges, through the gutter of its parent. */
export function HorizontalScroller({ gap = 'sm', children }) {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
        >
            {children}
        </ScrollView>
    );
}

const useStyles = createStyles(() => ({
    scroller: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.lg,
        marginVertical: -spacing.xs,
    },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
