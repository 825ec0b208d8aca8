import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon, AppText, Card, HStack, VStack } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';
import { formatDate } from '../../../utils/formatting';
import { listWeekDates } from '../../../utils/kstDate';

function WeekDay({ date, isToday, hasAttempt }) {
    const { t } = useTranslation('quiz');
    const styles = useStyles();
    const label = t(hasAttempt ? 'streak.taken' : 'streak.notTaken', {
        date: formatDate(date, 'longWeekdayMonthDay'),
    });
    return (
        <VStack gap="xs" align="center" accessible aria-label={label}>
            <AppText
                variant="caption"
                weight={isToday ? 'bold' : 'regular'}
                color={isToday ? 'foreground' : undefined}
            >
                {formatDate(date, 'weekdayInitial')}
            </AppText>
            <View
                style={[styles.mark, hasAttempt && styles.attemptMark, isToday && styles.todayMark]}
            >
                {hasAttempt && <AppIcon name="fire" color="caution" />}
            </View>
        </VStack>
    );
}

/** @param {{streak: import('../../../services/generated/types').QuizStreak, today: string}} props */
export function StreakCard({ streak, today }) {
    const { t } = useTranslation('quiz');
    return (
        <Card gap="md">
            <HStack gap="xs" justify="space-between" isWrapping>
                <AppText variant="title">{t('streak.days', { dayCount: streak.dayCount })}</AppText>
                <AppText variant="caption">{t('streak.next')}</AppText>
            </HStack>
            <HStack justify="space-between">
                {listWeekDates(today).map(date => (
                    <WeekDay
                        key={date}
                        date={date}
                        isToday={date === today}
                        hasAttempt={streak.weekDates.includes(date)}
                    />
                ))}
            </HStack>
        </Card>
    );
}

const useStyles = createStyles(colors => ({
    mark: {
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.neutralTint,
    },
    attemptMark: { backgroundColor: colors.cautionTint },
    todayMark: { borderWidth: 1.5, borderColor: colors.caution },
}));
