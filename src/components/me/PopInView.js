import { useEffect } from 'react';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';

const INITIAL_SCALE = 0.7;

/** Grows to its size, with a small overshoot, when it mounts. */
export function PopInView({ style, ...viewProps }) {
    const scale = useSharedValue(INITIAL_SCALE);
    useEffect(() => {
        const easing = Easing.out(Easing.back(2));
        scale.value = withTiming(1, { duration: MOTION_DURATION_MS, easing });
    }, [scale]);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
    return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
}
