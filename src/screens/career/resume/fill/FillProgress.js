import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { AppText, CharacterView, ProgressMeter, VStack } from '../../../../components/ui';
import { createStyles, spacing, useTheme } from '../../../../theme';

const TILT_DEGREES = 6;
const TILT_DURATION_MS = 700;

/** The character at work. Without progress (0 to 1), the duration is shown as unknown. */
export function FillProgress({ title, description, progress }) {
    const { colors } = useTheme();
    const styles = useStyles();
    const tilt = useSharedValue(0);
    useEffect(() => {
        tilt.value = withRepeat(withTiming(TILT_DEGREES, { duration: TILT_DURATION_MS }), -1, true);
    }, [tilt]);
    const tiltStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${tilt.value}deg` }] }));
    return (
        <VStack gap="sm" align="center" justify="center" style={styles.container}>
            <Animated.View style={tiltStyle}>
                <CharacterView size={168} tool="chart" />
            </Animated.View>
            <AppText variant="subheading" align="center" role="heading" aria-live="polite">
                {title}
            </AppText>
            <AppText color="foregroundSecondary" align="center" isTabular>
                {description}
            </AppText>
            <View style={styles.indicator}>
                {progress === undefined ? (
                    <ActivityIndicator color={colors.brand} aria-label={title} />
                ) : (
                    <ProgressMeter label={title} progress={progress} />
                )}
            </View>
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    container: { flexGrow: 1, paddingHorizontal: spacing.xl },
    indicator: { width: 200, height: 40, justifyContent: 'center' },
}));
