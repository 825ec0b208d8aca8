import { createStyles, radii, spacing, useTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { HStack } from './Stack';

export function Badge({ label, icon, tone = 'neutral' }) {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <HStack gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
            {icon && <AppIcon name={icon} size={13} color={tone} />}
            <AppText
                variant="caption"
                weight="medium"
                color={tone}
                numberOfLines={1}
                isTabular
                style={styles.label}
            >
                {label}
            </AppText>
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    badge: {
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.tag,
    },
    label: { flexShrink: 1 },
}));
