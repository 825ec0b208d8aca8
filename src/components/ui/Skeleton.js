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
import { ListSection } from './ListSection';
import { HStack, VStack } from './Stack';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;
const LINE_WIDTHS = ['42%', '86%', '66%', '52%'];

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

/** The loading shape of a grouped list. */
export function SkeletonRows({ rowCount = 5, lineCount = 2, hasLeading = false }) {
    const styles = useStyles();
    return (
        <SkeletonGroup>
            <ListSection>
                {Array.from({ length: rowCount }, (_, rowIndex) => (
                    <HStack key={rowIndex} gap="md" align="flex-start" style={styles.row}>
                        {hasLeading && <Skeleton width={44} height={44} />}
                        <VStack gap="md" isFlexible>
                            {LINE_WIDTHS.slice(0, lineCount).map(width => (
                                <Skeleton key={width} width={width} />
                            ))}
                        </VStack>
                    </HStack>
                ))}
            </ListSection>
        </SkeletonGroup>
    );
}

const useStyles = createStyles(() => ({
    group: { gap: spacing.lg },
    row: { padding: spacing.lg },
}));
