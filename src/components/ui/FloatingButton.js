import { createStyles, radii, shadows, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { useBottomInset } from './useBottomInset';

// The bottom padding that keeps a list's last row clear of the button.
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(buttonProps) {
    const styles = useStyles();
    const bottom = useBottomInset() + spacing.lg;
    return <ActionButton style={[styles.button, { bottom }]} {...buttonProps} />;
}

const useStyles = createStyles(() => ({
    button: {
        position: 'absolute',
        right: spacing.lg,
        paddingHorizontal: 20,
        borderRadius: radii.pill,
        boxShadow: shadows.floating,
    },
}));
