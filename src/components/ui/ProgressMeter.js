import { View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS, useTheme } from '../../theme';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/** progress is 0 to 1. color is a colour value and defaults to the brand colour. */
export function ProgressMeter({ progress, label, color, height = 8 }) {
    const { colors } = useTheme();
    const isMotionReduced = useReducedMotion();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
        >
            <ProgressBar
                progress={progress}
                width={null}
                height={height}
                borderWidth={0}
                borderRadius={height / 2}
                color={color ?? colors.brand}
                unfilledColor={colors.mutedBackground}
                animated={!isMotionReduced}
                animationType="timing"
                animationConfig={ANIMATION_CONFIG}
                useNativeDriver
            />
        </View>
    );
}
