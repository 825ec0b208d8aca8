import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, HStack, VStack } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';
import { formatDate } from '../../../utils/formatting';
import { listWeekDates } from '../../../utils/kstDate';

export function TouchWeek({ touches, today }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const dates = listWeekDates(today);
    const count = dates.filter(date => touches.includes(date)).length;
    return (
        <HStack
            justify="space-between"
            accessible
            role="img"
            aria-label={t('projects.weekTouches', { count })}
        >
            {dates.map(date =>
                touches.includes(date) ? (
                    <VStack key={date} style={[styles.day, styles.touched]}>
                        <AppIcon name="check" size={18} color="brand" />
                    </VStack>
                ) : (
                    <VStack key={date} style={[styles.day, date === today && styles.today]}>
                        <AppText
                            variant="caption"
                            weight="semiBold"
                            color={date === today ? 'foreground' : undefined}
                        >
                            {formatDate(date, 'weekdayInitial')}
                        </AppText>
                    </VStack>
                ),
            )}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    day: {
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    touched: { backgroundColor: colors.brandTint },
    today: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.brand },
}));
