import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { SheetBody } from './SheetBody';
import { ToastHost } from './ToastHost';

// iOS cannot present a modal while another is closing, so the next sheet waits this long.
const CLOSE_DURATION_MS = 300;
let earliestOpenTime = 0;

function useSheetVisibility(isOpen) {
    const sheetRef = useRef(null);
    const isOpenRef = useRef(isOpen);
    useEffect(() => {
        isOpenRef.current = isOpen;
        if (!isOpen) {
            return undefined;
        }
        Keyboard.dismiss();
        const timer = setTimeout(
            () => sheetRef.current.show(),
            Math.max(0, earliestOpenTime - Date.now()),
        );
        const hideSheet = () => {
            if (sheetRef.current?.isOpen()) {
                earliestOpenTime = Date.now() + CLOSE_DURATION_MS;
                sheetRef.current.hide();
            }
        };
        return () => {
            clearTimeout(timer);
            hideSheet();
        };
    }, [isOpen]);
    return { sheetRef, isOpenRef };
}

// The sheet library's keyboard handler relies on React Native's events, which Android derives from
// the activity's window. The keyboard controller also observes the window of a modal.
function KeyboardSpacer() {
    const { bottom } = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
    return (
        <View testID="keyboard-spacer" style={{ height: Math.max(0, keyboardHeight - bottom) }} />
    );
}

/**
 * A dialog that the parent shows with isOpen. onClose reports a dismissal by the user.
 * children mount on each opening and scroll between header and footer, which stay fixed.
 */
export function BottomSheet({
    isOpen,
    title,
    description,
    header,
    footer,
    isFullHeight = false,
    onClose,
    children,
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { sheetRef, isOpenRef } = useSheetVisibility(isOpen);
    const [hasOpened, setHasOpened] = useState(isOpen);
    if (isOpen && !hasOpened) {
        setHasOpened(true);
    }
    if (!hasOpened) {
        return null;
    }
    return (
        <ActionSheet
            ref={sheetRef}
            gestureEnabled
            keyboardHandlerEnabled={false}
            defaultOverlayOpacity={0.45}
            containerStyle={[styles.sheet, isFullHeight && styles.fullHeight]}
            indicatorStyle={styles.handle}
            backdropProps={{ role: 'button', 'aria-label': t('actions.close') }}
            ExtraOverlayComponent={isOpen && <ToastHost />}
            onClose={() => isOpenRef.current && onClose()}
        >
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText variant="subheading" role="heading">
                        {title}
                    </AppText>
                    {description ? (
                        <AppText color="foregroundSecondary">{description}</AppText>
                    ) : null}
                </View>
                {header}
            </View>
            {children ? <SheetBody>{children}</SheetBody> : null}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
            <KeyboardSpacer />
        </ActionSheet>
    );
}

const useStyles = createStyles(colors => ({
    sheet: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.cardBackground,
    },
    fullHeight: { height: '88%' },
    handle: { width: 36, height: 4, marginTop: spacing.sm, backgroundColor: colors.chipBorder },
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    titles: { gap: spacing.xs },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
}));
