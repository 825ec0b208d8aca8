import { createStyles, radii, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** role is "radio" or "checkbox" for a choice, and "button" for a chip that performs an action. */
export function ToggleChip({
    label,
    icon,
    trailingIcon,
    role = 'button',
    isSelected = false,
    accessibilityLabel,
    onPress,
}) {
    const styles = useStyles();
    const color = isSelected ? 'cardBackground' : 'foreground';
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={role === 'button' ? undefined : isSelected}
            hitSlop={spacing.xs}
            onPress={() => onPress()}
            style={[styles.chip, isSelected && styles.selected]}
        >
            {icon && <AppIcon name={icon} size={16} color={color} />}
            <AppText
                variant="secondary"
                weight="medium"
                color={color}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </AppText>
            {trailingIcon && <AppIcon name={trailingIcon} size={16} color={color} />}
        </Touchable>
    );
}

const useStyles = createStyles(colors => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        maxWidth: '100%',
        minHeight: 36,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        borderRadius: radii.pill,
        backgroundColor: colors.cardBackground,
    },
    selected: { borderColor: colors.foreground, backgroundColor: colors.foreground },
    label: { flexShrink: 1 },
}));
