import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from '../../hooks/useAdapters';
import { i18n } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import { ToastHost } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { ServicesProvider } from './ServicesProvider';

export function AppProviders({ adapters, children }) {
    const { isDark } = useTheme();
    const styles = useStyles();
    return (
        <AdaptersContext value={adapters}>
            <I18nextProvider i18n={i18n}>
                <GestureHandlerRootView style={styles.root}>
                    <SafeAreaProvider>
                        <KeyboardProvider>
                            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                            <ErrorBoundary>
                                <ServicesProvider>{children}</ServicesProvider>
                            </ErrorBoundary>
                            <ToastHost />
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </I18nextProvider>
        </AdaptersContext>
    );
}

const useStyles = createStyles(colors => ({
    root: { flex: 1, backgroundColor: colors.screenBackground },
}));
