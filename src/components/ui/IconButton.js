import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** label is the accessible name. An asynchronous onPress behaves as in ActionButton. */
export function IconButton({
    icon,
    label,
    size = 24,
    color = 'foreground',
    isDisabled,
    onPress,
    style,
    children,
}) {
    const { colors } = useTheme();
    const styles = useStyles();
    const [runAction, isBusy] = useAsyncAction(onPress);
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={() => runAction()}
            style={[styles.button, style]}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[color]} />
            ) : (
                <AppIcon name={icon} size={size} color={isDisabled ? 'inputBorder' : color} />
            )}
            {children}
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
