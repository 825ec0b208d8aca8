import { createStyles, radii, spacing, useTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { HStack } from './Stack';
import { TextButton } from './TextButton';

/** tone is one of TONES, or "inverse" for the dark offline style. */
export function InlineBanner({
    tone = 'information',
    icon = 'information-outline',
    title,
    message,
    actionLabel,
    onAction,
}) {
    const { colors } = useTheme();
    const styles = useStyles();
    const isInverse = tone === 'inverse';
    const color = isInverse ? 'cardBackground' : tone;
    const backgroundColor = colors[isInverse ? 'foreground' : `${tone}Tint`];
    return (
        <HStack gap="sm" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
            <AppIcon name={icon} size={18} color={color} />
            <AppText variant="secondary" color={color} style={styles.message}>
                {title ? (
                    <AppText variant="secondary" weight="bold" color={color}>
                        {title}{' '}
                    </AppText>
                ) : null}
                {message}
            </AppText>
            {onAction && (
                <TextButton
                    variant="secondary"
                    color={color}
                    label={actionLabel}
                    onPress={onAction}
                />
            )}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    banner: { padding: spacing.md, borderRadius: radii.input },
    message: { flex: 1 },
}));
