import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { createStyles, radii, spacing, useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** One grey shape. Compose several inside a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 13, radius = radii.input }) {
    const { colors } = useTheme();
    return (
        <View
            style={{ width, height, borderRadius: radius, backgroundColor: colors.mutedBackground }}
        />
    );
}

/** Pulses its children and announces them as loading. */
export function SkeletonGroup({ children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.value = withRepeat(
            withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
            -1,
            true,
        );
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('states.loading')}
            style={[styles.group, pulseStyle]}
        >
            {children}
        </Animated.View>
    );
}

const useStyles = createStyles(() => ({
    group: { gap: spacing.lg },
}));
