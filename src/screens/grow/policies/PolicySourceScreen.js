// Shows route.params.url, an HTTPS page that a policy note links to.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';
import {
    IconButton,
    ProgressMeter,
    ScreenLayout,
    useBottomInset,
    VStack,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { createStyles, useTheme } from '../../../theme';
import { formatHostname } from '../../../utils/urls';
import { SourceFailure } from './SourceFailure';

// Both engines report about 0.1 until the server responds, and the view is blank until then.
const FIRST_CONTENT_PROGRESS = 0.2;

function useHardwareBack(pageRef, canGoBack) {
    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                if (canGoBack) {
                    pageRef.current.goBack();
                }
                return canGoBack;
            });
            return () => subscription.remove();
        }, [canGoBack, pageRef]),
    );
}

function SourcePage({ url, onUrlChange, onFailure }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const { WebPageView } = useAdapters();
    const paddingBottom = useBottomInset();
    const pageRef = useRef(null);
    // Passing a later url back to the view would load that page a second time.
    const [initialUrl] = useState(url);
    const [progress, setProgress] = useState(0);
    const [canGoBack, setCanGoBack] = useState(false);
    useHardwareBack(pageRef, canGoBack);

    function handleNavigation(state) {
        setCanGoBack(state.canGoBack);
        onUrlChange(state.url);
    }

    return (
        <VStack isFlexible style={{ paddingBottom }}>
            <WebPageView
                ref={pageRef}
                url={initialUrl}
                onProgress={setProgress}
                onNavigate={handleNavigation}
                onFailure={onFailure}
            />
            {progress < FIRST_CONTENT_PROGRESS && (
                <VStack
                    justify="center"
                    aria-hidden
                    style={[StyleSheet.absoluteFill, styles.cover]}
                >
                    <ActivityIndicator color={colors.brand} />
                </VStack>
            )}
            {progress < 1 && (
                <View style={styles.progress}>
                    <ProgressMeter progress={progress} label={t('states.loading')} height={3} />
                </View>
            )}
        </VStack>
    );
}

export function PolicySourceScreen({ route }) {
    const { t } = useTranslation('policies');
    const styles = useStyles();
    const { links } = useAdapters();
    const [pageUrl, setPageUrl] = useState(route.params.url);
    const [failure, setFailure] = useState(null);
    const url = failure?.url ?? pageUrl;
    const openInBrowser = () => links.openUrl(url);

    return (
        <ScreenLayout
            title={formatHostname(url)}
            dismissType="close"
            isScrollable={false}
            hasCardBackground
            headerStyle={styles.header}
            actions={
                <IconButton
                    icon="open-in-new"
                    label={t('sourcePage.openInBrowser')}
                    onPress={openInBrowser}
                />
            }
        >
            {failure ? (
                <SourceFailure
                    reason={failure.reason}
                    onRetry={() => setFailure(null)}
                    onOpenInBrowser={openInBrowser}
                />
            ) : (
                <SourcePage url={pageUrl} onUrlChange={setPageUrl} onFailure={setFailure} />
            )}
        </ScreenLayout>
    );
}

const useStyles = createStyles(colors => ({
    header: { borderBottomWidth: 1, borderBottomColor: colors.separator },
    cover: { backgroundColor: colors.cardBackground },
    progress: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
