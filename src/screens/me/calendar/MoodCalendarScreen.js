import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { JournalGate } from '../../../components/me/JournalGate';
import { SyncBanner } from '../../../components/me/SyncBanner';
import {
    AppText,
    Card,
    CharacterView,
    GroupedCell,
    ScreenLayout,
    SectionHeader,
    SkeletonCard,
    SkeletonGroup,
    SkeletonMetrics,
    useBottomInset,
    VStack,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { selectFeedPages } from '../../../store/journalSelectors';
import { createStyles, spacing } from '../../../theme';
import { getMonth } from '../../../utils/calendarMonth';
import { MonthGrid } from './MonthGrid';
import { MoodCounts } from './MoodCounts';
import { TimelineRow } from './TimelineRow';

const SKELETON = (
    <SkeletonGroup>
        <SkeletonCard blockHeights={[320]} />
        <SkeletonMetrics metricCount={6} />
    </SkeletonGroup>
);

/** A month's moods and its timeline. The optional route parameter `month` is the first one shown. */
export function MoodCalendarScreen({ navigation, route }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const today = useKstToday();
    const paddingBottom = useBottomInset() + spacing.lg;
    const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
    const allPages = useSelector(state => selectFeedPages(state, today));
    const pages = useMemo(
        () => allPages.filter(page => getMonth(page.date) === month),
        [allPages, month],
    );
    const entryPages = pages.filter(page => page.entry);

    // If the feed is not in the stack, it replaces this screen.
    const openPage = page => navigation.popTo('JournalFeed', { pageId: page.id });

    const header = (
        <VStack gap="lg" style={styles.header}>
            <SyncBanner />
            <MonthGrid
                month={month}
                today={today}
                pages={pages}
                onMonthChange={setMonth}
                onOpenPage={openPage}
            />
            {entryPages.length > 0 ? (
                <>
                    <Card isPadded={false} style={styles.counts}>
                        <MoodCounts entries={entryPages.map(page => page.entry)} />
                    </Card>
                    <SectionHeader title={t('calendar.timeline', { count: entryPages.length })} />
                </>
            ) : (
                <VStack gap="md" align="center">
                    <CharacterView size={96} expression="sleepy" />
                    <AppText color="foregroundSecondary" align="center">
                        {t('calendar.empty')}
                    </AppText>
                </VStack>
            )}
        </VStack>
    );

    const renderRow = ({ item: page, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === entryPages.length - 1}>
            <TimelineRow entry={page.entry} onPress={() => openPage(page)} />
        </GroupedCell>
    );

    return (
        <ScreenLayout
            title={t('calendar.title')}
            isScrollable={false}
            actionLabel={t('feed.write')}
            onAction={() => navigation.navigate('EntryEditor')}
        >
            <JournalGate skeleton={SKELETON}>
                <FlatList
                    data={entryPages}
                    renderItem={renderRow}
                    ListHeaderComponent={header}
                    contentContainerStyle={[styles.content, { paddingBottom }]}
                />
            </JournalGate>
        </ScreenLayout>
    );
}

const useStyles = createStyles(() => ({
    content: { padding: spacing.lg },
    header: { paddingBottom: spacing.sm },
    counts: { padding: spacing.sm },
}));
