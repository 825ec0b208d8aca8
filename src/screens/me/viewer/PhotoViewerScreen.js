import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon, AppText, HStack, Touchable } from '../../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { viewerColors } from '../../../theme/journalTokens';
import { useViewerGestures } from './useViewerGestures';
import { ViewerPhoto } from './ViewerPhoto';

function ViewerButton({ icon, label, isDisabled, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isDisabled && styles.disabled]}
        >
            <AppIcon name={icon} size={26} style={styles.onControl} />
        </Touchable>
    );
}

/** The route parameters are `photoKeys` and the `index` of the first photo shown. */
export function PhotoViewerScreen({ navigation, route }) {
    const { photoKeys } = route.params;
    const { t } = useTranslation('me');
    const styles = useStyles();
    const { width, height } = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(route.params.index);
    const [aspectRatio, setAspectRatio] = useState(1);
    useEffect(() => Keyboard.dismiss(), []);
    const closeViewer = () => navigation.goBack();
    const { gesture, showPhoto, motion } = useViewerGestures({
        screen: { width, height },
        photo: {
            width: Math.min(width, height * aspectRatio),
            height: Math.min(height, width / aspectRatio),
        },
        index,
        photoCount: photoKeys.length,
        onIndexChange: setIndex,
        onDismiss: closeViewer,
    });
    const { dismissOffset } = motion;
    const backdropStyle = useAnimatedStyle(() => ({
        opacity: 1 - Math.abs(dismissOffset.value) / height,
    }));

    return (
        <View aria-modal onAccessibilityEscape={closeViewer} style={styles.screen}>
            <StatusBar barStyle="light-content" />
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.screen}>
                    {photoKeys.map((photoKey, photoIndex) => (
                        <ViewerPhoto
                            key={photoKey}
                            photoKey={photoKey}
                            index={photoIndex}
                            isCurrent={photoIndex === index}
                            screenWidth={width}
                            motion={motion}
                            onAspectRatio={setAspectRatio}
                        />
                    ))}
                </View>
            </GestureDetector>
            <View style={[styles.controls, { top: insets.top + spacing.sm, left: spacing.md }]}>
                <ViewerButton icon="close" label={t('actions.close')} onPress={closeViewer} />
            </View>
            {photoKeys.length > 1 && (
                <HStack
                    style={[styles.controls, styles.pager, { bottom: insets.bottom + spacing.lg }]}
                >
                    <ViewerButton
                        icon="chevron-left"
                        label={t('photos.previous')}
                        isDisabled={index === 0}
                        onPress={() => showPhoto(index - 1)}
                    />
                    <AppText
                        weight="semiBold"
                        isTabular
                        aria-live="polite"
                        style={styles.onControl}
                    >
                        {index + 1} / {photoKeys.length}
                    </AppText>
                    <ViewerButton
                        icon="chevron-right"
                        label={t('photos.next')}
                        isDisabled={index === photoKeys.length - 1}
                        onPress={() => showPhoto(index + 1)}
                    />
                </HStack>
            )}
        </View>
    );
}

const useStyles = createStyles(() => ({
    screen: { flex: 1, overflow: 'hidden' },
    backdrop: { backgroundColor: viewerColors.backdrop },
    controls: {
        position: 'absolute',
        borderRadius: radii.pill,
        backgroundColor: viewerColors.control,
    },
    pager: { alignSelf: 'center' },
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: 0.35 },
    onControl: { color: viewerColors.onControl },
}));
