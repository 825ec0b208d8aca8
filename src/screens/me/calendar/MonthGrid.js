import { useTranslation } from 'react-i18next';
import { MoodDay } from '../../../components/me/MoodDay';
import { AppText, Card, HStack, IconButton, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { getMonth, listMonthWeeks, shiftMonth } from '../../../utils/calendarMonth';
import { formatDate } from '../../../utils/formatting';

/** Shows the latest mood of each day. pages are the feed pages of month. */
export function MonthGrid({ month, today, pages, onMonthChange, onOpenPage }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const weeks = listMonthWeeks(month);

    function renderDay(date) {
        if (getMonth(date) !== month) {
            return <VStack key={date} isFlexible />;
        }
        const page = pages.find(each => each.date === date);
        return (
            <MoodDay
                key={date}
                date={date}
                caption={Number(date.slice(-2))}
                mood={page?.entry?.content.mood}
                isToday={date === today}
                onPress={page && (() => onOpenPage(page))}
            />
        );
    }

    return (
        <Card gap="xs" isPadded={false} style={styles.card}>
            <HStack justify="space-between">
                <IconButton
                    icon="chevron-left"
                    label={t('calendar.previousMonth')}
                    onPress={() => onMonthChange(shiftMonth(month, -1))}
                />
                <AppText variant="title" role="heading" aria-live="polite">
                    {formatDate(month, 'longYearMonth')}
                </AppText>
                <IconButton
                    icon="chevron-right"
                    label={t('calendar.nextMonth')}
                    isDisabled={month >= getMonth(today)}
                    onPress={() => onMonthChange(shiftMonth(month, 1))}
                />
            </HStack>
            <HStack aria-hidden>
                {weeks[0].map(date => (
                    <VStack key={date} align="center" isFlexible>
                        <AppText variant="caption">{formatDate(date, 'weekdayInitial')}</AppText>
                    </VStack>
                ))}
            </HStack>
            {weeks.map(dates => (
                <HStack key={dates[0]}>{dates.map(renderDay)}</HStack>
            ))}
        </Card>
    );
}

const useStyles = createStyles(() => ({
    card: { padding: spacing.sm },
}));
