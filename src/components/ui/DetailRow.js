import { createStyles, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

/** A labelled fact in a ListSection, such as pay or hours. */
export function DetailRow({ icon, label, value, note }) {
    const styles = useStyles();
    return (
        <HStack gap="md" style={styles.row} accessible>
            <AppIcon name={icon} />
            <HStack isFlexible isWrapping style={styles.texts}>
                <AppText variant="secondary" style={styles.label}>
                    {label}
                </AppText>
                <VStack style={styles.value}>
                    <AppText weight="medium">{value}</AppText>
                    {note ? <AppText variant="caption">{note}</AppText> : null}
                </VStack>
            </HStack>
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    row: { minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    texts: { columnGap: spacing.md },
    label: { minWidth: 68 },
    // On a narrow phone, the value wraps under its label.
    value: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
