import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, HStack } from '../../../components/ui';
import { selectAchievements } from '../../../store/journalSelectors';
import { createStyles, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/formatting';
import { MAX_LEVEL } from '../../../utils/goals';

function LevelCard({ period, achievement: { level, percentage } }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const caption = joinDetails(t(`feed.${period}`), level && `${percentage}%`);
    const levelText = level ? t('feed.level', { level }) : '–';
    return (
        <Card
            gap="sm"
            accessible
            aria-label={`${caption}, ${level ? levelText : t('feed.noGoals')}`}
            isPadded={false}
            justify="space-between"
            isFlexible
            style={styles.card}
        >
            <HStack justify="space-between" isWrapping>
                <AppText variant="caption" isTabular>
                    {caption}
                </AppText>
                <AppText weight="bold" isTabular>
                    {levelText}
                </AppText>
            </HStack>
            <HStack style={styles.segments}>
                {Array.from({ length: MAX_LEVEL }, (_, index) => (
                    <View key={index} style={[styles.segment, index < level && styles.filled]} />
                ))}
            </HStack>
        </Card>
    );
}

/** The levels of the week and the month that contain date. */
export function AchievementLevels({ date }) {
    const { week, month } = useSelector(state => selectAchievements(state, date));
    return (
        <HStack gap="sm" align="stretch">
            <LevelCard period="week" achievement={week} />
            <LevelCard period="month" achievement={month} />
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    card: { paddingHorizontal: spacing.md, paddingVertical: 10 },
    segments: { gap: 3 },
    segment: {
        flex: 1,
        height: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.mutedBackground,
    },
    filled: { backgroundColor: colors.brand },
}));
