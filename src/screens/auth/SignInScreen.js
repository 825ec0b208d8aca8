import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { useProviderAuthorization } from '../../components/auth/useProviderAuthorization';
import { AppText, HStack, Touchable, VStack } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { usePublicPages } from '../../hooks/usePublicPages';
import { useServices } from '../../hooks/useServices';
import { useSignInMutation } from '../../services/generated/endpoints';
import { ENUMS } from '../../services/generated/schemas';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { ProviderButton } from './ProviderButton';
import { SignInHero } from './SignInHero';

function GradientBackground() {
    const { colors } = useTheme();
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient id="signInGradient" x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={colors.brandTint} />
                    <Stop offset="0.62" stopColor={colors.cardBackground} />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#signInGradient)" />
        </Svg>
    );
}

function LegalLink({ pageName }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { openLegalPage } = usePublicPages();
    return (
        <Touchable role="link" onPress={() => openLegalPage(pageName)} style={styles.link}>
            <AppText variant="caption" style={styles.linkText}>
                {t(`legal.${pageName}`)}
            </AppText>
        </Touchable>
    );
}

function useStartSession() {
    const dispatch = useDispatch();
    const { config } = useAdapters();
    const { session, persistor } = useServices();
    const [signIn] = useSignInMutation();
    return async function startSession(provider, credential) {
        const signInRequest = { ...credential, deviceName: config.deviceName };
        const response = await signIn({ provider, signInRequest }).unwrap();
        // A new account can be a tap on the wrong provider, so onboarding records that one.
        if (response.user.isOnboarded) {
            dispatch(updatePreferences({ lastSignInProvider: provider }));
            // Starting the session replaces the store, which reads the preferences from disk.
            await persistor.flush();
        }
        await session.start(response);
    };
}

export function SignInScreen() {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { lastSignInProvider } = useSelector(selectPreferences);
    const startSession = useStartSession();
    // A toast at the bottom would cover the buttons.
    const { authorizeProvider, busyProvider } = useProviderAuthorization(startSession, {
        toastPosition: 'top',
    });
    return (
        <View style={styles.screen}>
            <GradientBackground />
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
            >
                <SignInHero />
                <VStack style={styles.buttons}>
                    {ENUMS.Provider.map(provider => (
                        <ProviderButton
                            key={provider}
                            provider={provider}
                            isLastUsed={provider === lastSignInProvider}
                            isBusy={provider === busyProvider}
                            isDisabled={busyProvider !== null}
                            onPress={() => authorizeProvider(provider)}
                        />
                    ))}
                </VStack>
                <HStack justify="center" isWrapping>
                    <LegalLink pageName="terms" />
                    <LegalLink pageName="privacy" />
                </HStack>
            </ScrollView>
        </View>
    );
}

const useStyles = createStyles(colors => ({
    screen: { flex: 1, backgroundColor: colors.cardBackground },
    content: { flexGrow: 1, paddingHorizontal: spacing.xl },
    buttons: { gap: 10, paddingTop: spacing.lg, paddingBottom: spacing.xs },
    link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
    linkText: { textDecorationLine: 'underline' },
}));
