import { getMoodTone, MoodEmoji, MOODS } from '../../../components/me/MoodEmoji';
import { AppText, HStack, VStack } from '../../../components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

export function MoodCounts({ entries }) {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <HStack gap="xs">
            {MOODS.map(mood => {
                const tone = getMoodTone(mood);
                return (
                    <VStack
                        key={mood}
                        accessible
                        align="center"
                        isFlexible
                        style={[styles.count, { backgroundColor: colors[`${tone}Tint`] }]}
                    >
                        <MoodEmoji mood={mood} size={20} />
                        <AppText weight="bold" color={tone} isTabular>
                            {entries.filter(entry => entry.content.mood === mood).length}
                        </AppText>
                    </VStack>
                );
            })}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    count: { paddingVertical: spacing.sm, borderRadius: radii.input },
}));
