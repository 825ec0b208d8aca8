import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_VARIANTS = { large: 'title', medium: 'body', small: 'secondary' };

function getColorNames(variant, tone) {
    return {
        filled: { fill: tone, border: tone, content: 'onBrand' },
        tinted: { fill: `${tone}Tint`, border: `${tone}Tint`, content: tone },
        outlined: {
            fill: 'cardBackground',
            border: 'chipBorder',
            content: tone === 'brand' ? 'foreground' : tone,
        },
        disabled: {
            fill: 'mutedBackground',
            border: 'mutedBackground',
            content: 'foregroundSecondary',
        },
    }[variant];
}

/**
 * variant is filled, tinted or outlined; size is large, medium or small.
 * If onPress returns a promise, the button is busy until it settles and shows a rejection as a toast.
 */
export function ActionButton({
    label,
    icon,
    variant = 'filled',
    tone = 'brand',
    size = 'large',
    isDisabled = false,
    accessibilityLabel = label,
    onPress,
    style,
}) {
    const { colors } = useTheme();
    const styles = useStyles();
    const [runAction, isBusy] = useAsyncAction(onPress);
    const { fill, border, content } = getColorNames(isDisabled ? 'disabled' : variant, tone);
    const colorStyle = { backgroundColor: colors[fill], borderColor: colors[border] };
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={isDisabled}
            hitSlop={size === 'small' ? spacing.xs : 0}
            onPress={() => runAction()}
            style={[styles.button, styles[size], colorStyle, style]}
        >
            {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
            {icon && !isBusy && (
                <AppIcon name={icon} size={size === 'small' ? 16 : 20} color={content} />
            )}
            <AppText
                variant={LABEL_VARIANTS[size]}
                weight="semiBold"
                color={content}
                align="center"
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingVertical: spacing.xs,
        borderWidth: 1,
    },
    large: { minHeight: 52, paddingHorizontal: spacing.lg, borderRadius: radii.button },
    medium: { minHeight: 44, paddingHorizontal: spacing.md, borderRadius: radii.input },
    small: { minHeight: 36, paddingHorizontal: spacing.md, borderRadius: radii.input },
    label: { flexShrink: 1 },
}));
