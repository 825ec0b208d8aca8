import { useEffect } from 'react';
import Animated, {
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';
import { StickerImage } from '../../../assets/stickers/StickerImage';
import { createStyles } from '../../../theme';

const DURATION_MS = 1500;
const STAGGER_MS = 140;
const KEYFRAMES = [0, 0.25, 0.75, 1];

// x and y are offsets from the character's centre at each keyframe.
function buildRisingParticles(stickerId) {
    return [-96, 92, -64, 112].map((x, index) => ({
        stickerId,
        size: index < 2 ? 38 : 26,
        x: [x * 0.6, x * 0.9, x, x],
        y: [-10, -45, -85, -100],
        scale: [0, 1, 1, 0],
    }));
}

const CELEBRATION_PARTICLES = buildRisingParticles('star');
const PARTICLES_BY_REACTION = {
    petted: buildRisingParticles('heart'),
    fed: [
        {
            stickerId: 'apple',
            size: 56,
            x: [-110, -14, -4, 0],
            y: [90, 38, 28, 22],
            scale: [0, 1, 0.6, 0],
        },
    ],
};

function Particle({ particle: { stickerId, size, x, y, scale }, delayMs, reaction }) {
    const styles = useStyles();
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.value = 0;
        progress.value = withDelay(delayMs, withTiming(1, { duration: DURATION_MS }));
    }, [delayMs, progress, reaction]);
    const motionStyle = useAnimatedStyle(() => ({
        opacity: interpolate(progress.value, KEYFRAMES, [0, 1, 1, 0]),
        transform: [
            { translateX: interpolate(progress.value, KEYFRAMES, x) },
            { translateY: interpolate(progress.value, KEYFRAMES, y) },
            { scale: interpolate(progress.value, KEYFRAMES, scale) },
        ],
    }));
    return (
        <Animated.View style={[styles.particle, motionStyle]}>
            <StickerImage id={stickerId} size={size} />
        </Animated.View>
    );
}

/** The apple, hearts or stars of a reaction. The parent centres them on the character. */
export function ReactionParticles({ reaction }) {
    return (PARTICLES_BY_REACTION[reaction.key] ?? CELEBRATION_PARTICLES).map((particle, index) => (
        <Particle
            key={index}
            particle={particle}
            delayMs={index * STAGGER_MS}
            reaction={reaction}
        />
    ));
}

const useStyles = createStyles(() => ({
    particle: { position: 'absolute', pointerEvents: 'none' },
}));
