import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ProviderMark } from '../../components/auth/ProviderMark';
import { useProviderColors } from '../../components/auth/useProviderColors';
import { AppText, Touchable } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { createStyles, radii, spacing, useTheme } from '../../theme';

// All four buttons must have the same size, so the label scales only as far as that size allows.
const BUTTON_HEIGHT = 52;
const MAX_LABEL_SCALE = 1.3;

function BrandedButton({ provider, isBusy, isDisabled, onPress }) {
    const { t } = useTranslation('auth');
    const styles = useStyles();
    const { fill, border, label: labelColor } = useProviderColors(provider);
    const label = t(`buttons.${provider}`);
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, { backgroundColor: fill, borderColor: border }]}
        >
            <View style={styles.mark} aria-hidden>
                {isBusy ? (
                    <ActivityIndicator size="small" color={labelColor} />
                ) : (
                    <ProviderMark provider={provider} />
                )}
            </View>
            <AppText
                weight="semiBold"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[styles.label, { color: labelColor }]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

export function ProviderButton({ isLastUsed, ...buttonProps }) {
    const { provider, isBusy, isDisabled, onPress } = buttonProps;
    const { t } = useTranslation('auth');
    const { isDark } = useTheme();
    const styles = useStyles();
    const { NativeButton } = useAdapters().signIn[provider];
    // A native button has no busy or disabled state.
    const isNative = Boolean(NativeButton) && !isDisabled;
    return (
        <View style={isDisabled && !isBusy && styles.dimmed}>
            {isNative ? (
                <NativeButton
                    isDark={isDark}
                    cornerRadius={radii.input}
                    onPress={onPress}
                    style={styles.nativeButton}
                />
            ) : (
                <BrandedButton {...buttonProps} />
            )}
            {isLastUsed && (
                <View style={styles.lastUsed}>
                    <AppText
                        variant="caption"
                        weight="semiBold"
                        color="cardBackground"
                        maxFontSizeMultiplier={MAX_LABEL_SCALE}
                        aria-label={t('lastUsedProvider', { provider: t(`Provider.${provider}`) })}
                    >
                        {t('lastUsed')}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const useStyles = createStyles(colors => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        height: BUTTON_HEIGHT,
        paddingHorizontal: spacing.lg,
        borderWidth: 1,
        borderRadius: radii.input,
    },
    nativeButton: { height: BUTTON_HEIGHT },
    mark: { width: spacing.xl, alignItems: 'center' },
    label: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
    dimmed: { opacity: 0.4 },
    lastUsed: {
        position: 'absolute',
        top: -spacing.sm,
        right: spacing.md,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.tag,
        backgroundColor: colors.foreground,
        pointerEvents: 'none',
    },
}));
