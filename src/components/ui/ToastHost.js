import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { resumeToast } from '../../services/toast.service';
import { createStyles, radii, shadows, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { HStack } from './Stack';

const ICONS_BY_TYPE = { success: 'check-circle', info: 'information', error: 'alert-circle' };
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 116;

function ToastMessage({ type, text1, isVisible }) {
    const styles = useStyles();
    return (
        <HStack gap="sm" role="alert" aria-hidden={!isVisible} style={styles.toast}>
            <AppIcon name={ICONS_BY_TYPE[type]} size={18} color="cardBackground" />
            <AppText weight="medium" color="cardBackground" style={styles.message}>
                {text1}
            </AppText>
        </HStack>
    );
}

const renderToast = toast => <ToastMessage {...toast} />;
const TOAST_RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

/** Shows the messages of toast.service.js. A modal covers the root host, so it mounts its own. */
export function ToastHost() {
    const { top, bottom } = useSafeAreaInsets();
    useEffect(() => resumeToast, []);
    return (
        <Toast
            config={TOAST_RENDERERS}
            position="bottom"
            topOffset={top + spacing.md}
            bottomOffset={bottom + BOTTOM_OFFSET}
        />
    );
}

const useStyles = createStyles(colors => ({
    toast: {
        marginHorizontal: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.button,
        backgroundColor: colors.foreground,
        boxShadow: shadows.floating,
    },
    message: { flexShrink: 1 },
}));
