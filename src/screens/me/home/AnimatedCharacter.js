import { useEffect, useState } from 'react';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { CharacterView } from '../../../components/ui';
import { MOTION_DURATION_MS } from '../../../theme';

const BREATH_DURATION_MS = 1700;
const BREATH_SCALE = 0.025;
const HOP_OFFSETS = [-18, 0, -9, 0];
const WIGGLE_DEGREES = [-6, 6, -4, 4, 0];
// An expression that is listed here changes to its other face for a moment, repeatedly.
const FACE_CYCLES = {
    idle: { otherFace: 'blinking', holdMs: 3400, otherHoldMs: 140 },
    chewing: { otherFace: 'happy', holdMs: 260, otherHoldMs: 260 },
};

function useAnimatedFace(expression, isActive) {
    const [isOtherFace, setIsOtherFace] = useState(false);
    const isMotionReduced = useReducedMotion();
    const cycle = isActive && !isMotionReduced ? FACE_CYCLES[expression] : undefined;
    useEffect(() => {
        if (!cycle) {
            return undefined;
        }
        const holdMs = isOtherFace ? cycle.otherHoldMs : cycle.holdMs;
        const timer = setTimeout(() => setIsOtherFace(!isOtherFace), holdMs);
        return () => clearTimeout(timer);
    }, [cycle, isOtherFace]);
    return cycle && isOtherFace ? cycle.otherFace : expression;
}

function animateThrough(values) {
    return withSequence(
        ...values.map(value => withTiming(value, { duration: MOTION_DURATION_MS })),
    );
}

/** Breathes and blinks while isActive. Each new reaction object plays one wiggle or hop. */
export function AnimatedCharacter({ size, expression, outfit, reaction, isActive }) {
    const face = useAnimatedFace(expression, isActive);
    const breath = useSharedValue(0);
    const hopOffset = useSharedValue(0);
    const rotation = useSharedValue(0);

    useEffect(() => {
        if (isActive) {
            breath.value = 0;
            breath.value = withRepeat(withTiming(1, { duration: BREATH_DURATION_MS }), -1, true);
        }
        return () => cancelAnimation(breath);
    }, [breath, isActive]);

    useEffect(() => {
        if (reaction?.key === 'petted') {
            rotation.value = animateThrough(WIGGLE_DEGREES);
        } else if (reaction && reaction.key !== 'fed') {
            hopOffset.value = animateThrough(HOP_OFFSETS);
        }
    }, [hopOffset, reaction, rotation]);

    const motionStyle = useAnimatedStyle(() => {
        const growth = breath.value * BREATH_SCALE;
        return {
            transform: [
                // The offset keeps the feet on the floor while the body grows.
                { translateY: hopOffset.value - (growth * size) / 2 },
                { rotate: `${rotation.value}deg` },
                { scaleY: 1 + growth },
            ],
        };
    });

    return (
        <Animated.View style={motionStyle}>
            <CharacterView size={size} expression={face} {...outfit} />
        </Animated.View>
    );
}
