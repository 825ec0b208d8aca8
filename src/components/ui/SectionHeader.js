import { createStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { HStack } from './Stack';
import { TextButton } from './TextButton';

export function SectionHeader({ title, actionLabel, actionAccessibilityLabel, onAction }) {
    const styles = useStyles();
    return (
        <HStack gap="md" style={styles.header}>
            <AppText variant="secondary" weight="semiBold" role="heading" style={styles.title}>
                {title}
            </AppText>
            {onAction && (
                <TextButton
                    variant="secondary"
                    label={actionLabel}
                    accessibilityLabel={actionAccessibilityLabel}
                    onPress={onAction}
                />
            )}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    header: { paddingHorizontal: spacing.xs },
    title: { flex: 1 },
}));
