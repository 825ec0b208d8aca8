// The admin's entry point: the review queues with their sizes, and every content editor.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/app/IconTile';
import {
    AppText,
    Badge,
    CharacterView,
    HStack,
    ListRow,
    ListSection,
    ScreenLayout,
    TextButton,
    VStack,
} from '../../components/ui';
import { useKstToday } from '../../hooks/useKstToday';
import { useGetReviewQueueSizesQuery } from '../../services/generated/endpoints';
import { createStyles, radii, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDate } from '../../utils/formatting';

// name is a key of `destinations` in admin.json, and for a review queue also of ReviewQueueSizes.
const DESTINATIONS_BY_SECTION = {
    review: [
        {
            name: 'clinics',
            routeName: 'AdminClinics',
            icon: 'check-decagram-outline',
            tone: 'information',
        },
        {
            name: 'postingReports',
            routeName: 'AdminPostingReports',
            icon: 'briefcase-eye-outline',
            tone: 'caution',
        },
        {
            name: 'communityReports',
            routeName: 'AdminReports',
            icon: 'flag-outline',
            tone: 'critical',
        },
        {
            name: 'brokenLinks',
            routeName: 'AdminEbooks',
            params: { filter: 'reported' },
            icon: 'link-variant-off',
            tone: 'neutral',
        },
    ],
    library: [
        {
            name: 'ebooks',
            routeName: 'AdminEbooks',
            icon: 'book-open-page-variant-outline',
            tone: 'brand',
        },
        { name: 'curation', routeName: 'AdminEbookCuration', icon: 'bookshelf', tone: 'brand' },
    ],
    quiz: [
        {
            name: 'questions',
            routeName: 'AdminQuestions',
            icon: 'help-circle-outline',
            tone: 'highlight',
        },
        {
            name: 'quizSchedule',
            routeName: 'AdminQuizSchedule',
            icon: 'calendar-check-outline',
            tone: 'highlight',
        },
    ],
    insurance: [
        { name: 'fees', routeName: 'AdminFees', icon: 'currency-krw', tone: 'information' },
        {
            name: 'policies',
            routeName: 'AdminPolicies',
            icon: 'newspaper-variant-outline',
            tone: 'information',
        },
    ],
};

function DestinationRow({ destination: { name, routeName, params, icon, tone }, waitingCount }) {
    const { t } = useTranslation('admin');
    const navigation = useNavigation();
    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} radius={radii.input} />}
            title={t(`destinations.${name}.title`)}
            description={t(`destinations.${name}.description`)}
            trailing={
                waitingCount > 0 && (
                    <Badge tone="critical" label={t('home.waiting', { waitingCount })} />
                )
            }
            onPress={() => navigation.navigate(routeName, params)}
        />
    );
}

const EXPRESSIONS_BY_STATE = {
    loading: 'idle',
    failed: 'worried',
    waiting: 'idle',
    clear: 'happy',
};

function summarizeQueues({ data, error }) {
    if (error || !data) {
        return { state: error ? 'failed' : 'loading' };
    }
    const count = Object.values(data).reduce((sum, size) => sum + size, 0);
    return { state: count > 0 ? 'waiting' : 'clear', count };
}

function QueueSummary({ query }) {
    const { t } = useTranslation('admin');
    const styles = useStyles();
    const today = useKstToday();
    const { state, count } = summarizeQueues(query);
    return (
        <HStack gap="sm" style={styles.summary}>
            <VStack gap="xs" align="flex-start" isFlexible>
                <AppText variant="secondary" weight="medium">
                    {query.error
                        ? getErrorMessage(query.error)
                        : formatDate(today, 'longWeekdayMonthDay')}
                </AppText>
                <AppText variant="subheading" role="heading">
                    {t(`home.summary.${state}`, { count })}
                </AppText>
                {query.error && <TextButton label={t('actions.retry')} onPress={query.refetch} />}
            </VStack>
            <CharacterView size={96} tool="chart" expression={EXPRESSIONS_BY_STATE[state]} />
        </HStack>
    );
}

export function AdminHomeScreen() {
    const { t } = useTranslation('admin');
    // No event announces a new report or request, so the query runs again on each return.
    const sizesQuery = useGetReviewQueueSizesQuery(undefined, { skip: !useIsFocused() });
    return (
        <ScreenLayout title={t('home.title')} onRefresh={sizesQuery.refetch}>
            <QueueSummary query={sizesQuery} />
            {Object.entries(DESTINATIONS_BY_SECTION).map(([section, destinations]) => (
                <ListSection key={section} title={t(`home.sections.${section}`)}>
                    {destinations.map(destination => (
                        <DestinationRow
                            key={destination.name}
                            destination={destination}
                            waitingCount={sizesQuery.data?.[destination.name]}
                        />
                    ))}
                </ListSection>
            ))}
        </ScreenLayout>
    );
}

const useStyles = createStyles(colors => ({
    summary: {
        paddingVertical: spacing.md,
        paddingLeft: 20,
        paddingRight: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.brandTint,
    },
}));
