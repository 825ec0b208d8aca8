import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePhotoUri } from '../../../components/me/usePhotoUri';
import { AppText } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { viewerColors } from '../../../theme/journalTokens';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Only the current photo zooms, and it reports its width ÷ height to onAspectRatio. */
export function ViewerPhoto({ photoKey, index, isCurrent, screenWidth, motion, onAspectRatio }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const { uri, error } = usePhotoUri(photoKey);
    const { scale, offsetX, offsetY, pagePosition, dismissOffset } = motion;

    useEffect(() => {
        if (uri && isCurrent) {
            Image.getSize(uri, (width, height) => onAspectRatio(width / height));
        }
    }, [isCurrent, onAspectRatio, uri]);

    const motionStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX:
                    (index - pagePosition.value) * screenWidth + (isCurrent ? offsetX.value : 0),
            },
            { translateY: isCurrent ? offsetY.value + dismissOffset.value : 0 },
            { scale: isCurrent ? scale.value : 1 },
        ],
    }));

    return (
        <Animated.View
            aria-hidden={!isCurrent}
            style={[StyleSheet.absoluteFill, styles.page, motionStyle]}
        >
            {uri ? (
                <Image
                    source={{ uri }}
                    accessible
                    aria-label={t('photos.photo', { number: index + 1 })}
                    resizeMode="contain"
                    resizeMethod="none"
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
            {error ? (
                <AppText align="center" style={styles.message}>
                    {getErrorMessage(error)}
                </AppText>
            ) : null}
            {!uri && !error && <ActivityIndicator color={viewerColors.onControl} />}
        </Animated.View>
    );
}

const useStyles = createStyles(() => ({
    page: { alignItems: 'center', justifyContent: 'center' },
    message: { padding: spacing.xl, color: viewerColors.onControl },
}));
