import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Extends a line of text to a 44 pt target.
const HIT_SLOP = 14;

/** A text-only action. An asynchronous onPress behaves as in ActionButton. */
export function TextButton({
    label,
    variant = 'body',
    color = 'brand',
    isDisabled,
    accessibilityLabel,
    onPress,
}) {
    const [runAction, isBusy] = useAsyncAction(onPress);
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={isDisabled}
            hitSlop={HIT_SLOP}
            onPress={() => runAction()}
        >
            <AppText
                variant={variant}
                weight="semiBold"
                color={isDisabled || isBusy ? 'foregroundTertiary' : color}
            >
                {label}
            </AppText>
        </Touchable>
    );
}
