import { useTranslation } from 'react-i18next';
import { createStyles, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/formatting';
import { AppText, Touchable, VStack } from '../ui';
import { MoodEmoji, useMoodLabel } from './MoodEmoji';

/** One of seven columns: a caption and the day's mood. It is disabled without onPress. */
export function MoodDay({ date, caption, mood, isToday, onPress }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const getMoodLabel = useMoodLabel();
    const moodLabel = mood ? getMoodLabel(mood) : t('calendar.noEntry');
    return (
        <Touchable
            aria-label={`${formatDate(date, 'longWeekdayMonthDay')}, ${moodLabel}`}
            disabled={!onPress}
            onPress={onPress}
            style={styles.day}
        >
            <VStack
                align="center"
                justify="center"
                style={[styles.circle, !mood && styles.empty, !mood && isToday && styles.today]}
            >
                {mood ? <MoodEmoji mood={mood} size={24} /> : null}
            </VStack>
            <AppText
                variant="caption"
                weight={isToday ? 'bold' : 'medium'}
                color={isToday ? 'brand' : undefined}
                isTabular
            >
                {caption}
            </AppText>
        </Touchable>
    );
}

const useStyles = createStyles(colors => ({
    day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
    circle: { width: 34, height: 34, borderRadius: radii.pill },
    empty: { backgroundColor: colors.neutralTint, transform: [{ scale: 0.88 }] },
    today: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.brand },
}));
