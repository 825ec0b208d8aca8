// The container of every stack screen. It applies the safe-area and keyboard insets.
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '../../theme';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { useBottomInset } from './useBottomInset';

/**
 * footer holds the main action and stays above the keyboard. Pass isScrollable={false} when
 * children scroll by themselves, as QueryList does. Other props go to ScreenHeader.
 */
export function ScreenLayout({
    footer,
    isScrollable = true,
    hasCardBackground = false,
    onRefresh,
    contentStyle,
    children,
    ...headerProps
}) {
    const styles = useStyles();
    const bottomInset = useBottomInset();
    const [footerHeight, setFooterHeight] = useState(0);
    const screenStyle = [styles.screen, hasCardBackground && styles.cardBackground];
    const footerView = footer ? (
        <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
            {footer}
        </View>
    ) : null;

    // The keyboard covers the home indicator, so both offsets remove its inset.
    if (!isScrollable) {
        return (
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-bottomInset}
                style={screenStyle}
            >
                <ScreenHeader {...headerProps} />
                <View style={[styles.body, contentStyle]}>{children}</View>
                {footerView}
            </KeyboardAvoidingView>
        );
    }
    return (
        <View style={screenStyle}>
            <ScreenHeader {...headerProps} />
            <ScrollBody
                footerHeight={footer ? footerHeight : 0}
                onRefresh={onRefresh}
                style={contentStyle}
            >
                {children}
            </ScrollBody>
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </View>
    );
}

const useStyles = createStyles(colors => ({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    cardBackground: { backgroundColor: colors.cardBackground },
    body: { flex: 1 },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.separator,
        backgroundColor: colors.cardBackground,
    },
}));
