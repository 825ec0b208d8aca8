import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { JournalGate } from '../../../components/me/JournalGate';
import { SyncBanner } from '../../../components/me/SyncBanner';
import {
    Card,
    FloatingButton,
    IconButton,
    ScreenHeader,
    ScrollBody,
    Skeleton,
    SkeletonGroup,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { selectFeedPages } from '../../../store/journalSelectors';
import { createStyles, radii, spacing } from '../../../theme';
import { getMonth } from '../../../utils/calendarMonth';
import { formatDate } from '../../../utils/formatting';
import { AchievementLevels } from './AchievementLevels';
import { FeedPager } from './FeedPager';
import { useFeedPosition } from './useFeedPosition';

function FeedSkeleton() {
    return (
        <SkeletonGroup>
            <Skeleton height={54} radius={radii.card} />
            <Card gap="lg">
                <Skeleton width="55%" height={36} />
                <Skeleton height={20} />
                <Skeleton width="70%" height={20} />
                <Skeleton height={320} />
            </Card>
        </SkeletonGroup>
    );
}

/** The optional route parameter `pageId` is the page to show. */
export function JournalFeedScreen({ navigation, route }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const today = useKstToday();
    const pages = useSelector(state => selectFeedPages(state, today));
    const [index, setIndex] = useFeedPosition(pages, route.params);
    const date = pages[index]?.date ?? today;

    function openEditor() {
        navigation.navigate('EntryEditor');
        setIndex(0);
    }

    const calendarButton = (
        <IconButton
            icon="calendar-month-outline"
            label={t('calendar.title')}
            onPress={() => navigation.navigate('MoodCalendar', { month: getMonth(date) })}
        />
    );

    // ScreenLayout would resize the pages whenever the editor above them opens the keyboard.
    return (
        <VStack isFlexible>
            <ScreenHeader
                title={formatDate(date, 'longYearMonth')}
                dismissType="close"
                actions={calendarButton}
            />
            <JournalGate skeleton={<FeedSkeleton />}>
                <VStack gap="sm" style={styles.summary}>
                    <SyncBanner />
                    <AchievementLevels date={date} />
                </VStack>
                {pages.length > 0 ? (
                    <>
                        <FeedPager pages={pages} index={index} onIndexChange={setIndex} />
                        <FloatingButton
                            icon="pencil-outline"
                            label={t('feed.write')}
                            onPress={openEditor}
                        />
                    </>
                ) : (
                    <ScrollBody>
                        <StatePlaceholder
                            expression="idle"
                            tool="book"
                            title={t('feed.emptyTitle')}
                            description={t('feed.emptyDescription')}
                            actionLabel={t('feed.write')}
                            onAction={openEditor}
                        />
                    </ScrollBody>
                )}
            </JournalGate>
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    summary: { padding: spacing.lg, paddingBottom: spacing.md },
}));
