// "My shelf": the saved books by status, under this year's totals.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EbookRowsSkeleton } from '../../../../components/ebooks/EbookRow';
import {
    ChipGroup,
    MetricStrip,
    QueryList,
    ScreenLayout,
    Skeleton,
    SkeletonMetrics,
    StatePlaceholder,
} from '../../../../components/ui';
import { useEnumOptions } from '../../../../hooks/useEnumOptions';
import { useKstToday } from '../../../../hooks/useKstToday';
import { openTabSection } from '../../../../navigation/navigationRef';
import { getKstDate } from '../../../../utils/kstDate';
import { ReadingListRow } from './ReadingListRow';
import { useReadingList } from './useReadingList';

const SKELETON = (
    <EbookRowsSkeleton>
        <SkeletonMetrics metricCount={3} />
        <Skeleton width="88%" height={30} />
    </EbookRowsSkeleton>
);

const renderEntry = ({ item }) => <ReadingListRow entry={item} />;
const getEbookId = entry => entry.ebook.id;

function ReadingMetrics({ entries }) {
    const { t } = useTranslation('ebooks');
    const year = useKstToday().slice(0, 4);
    const finishedThisYear = entries.filter(
        ({ finishedAt }) => finishedAt && getKstDate(finishedAt).startsWith(year),
    );
    const metrics = [
        { label: t('readingList.finishedThisYear'), value: finishedThisYear.length },
        {
            label: t('ReadingStatus.reading'),
            value: entries.filter(({ status }) => status === 'reading').length,
        },
        {
            label: t('notes.title'),
            value: entries.reduce((sum, { noteCount }) => sum + noteCount, 0),
        },
    ];
    return <MetricStrip metrics={metrics} />;
}

export function ReadingListScreen() {
    const { t } = useTranslation('ebooks');
    const [status, setStatus] = useState();
    const statusOptions = [{ label: t('all') }, ...useEnumOptions('ReadingStatus')];
    const readingList = useReadingList();
    const { entries } = readingList;
    const hasEntries = entries?.length > 0;

    return (
        <ScreenLayout title={t('readingList.title')} isScrollable={false}>
            <QueryList
                query={readingList}
                items={entries?.filter(entry => !status || entry.status === status)}
                renderItem={renderEntry}
                keyExtractor={getEbookId}
                skeleton={SKELETON}
                header={
                    hasEntries && (
                        <>
                            <ReadingMetrics entries={entries} />
                            <ChipGroup
                                isScrollable
                                options={statusOptions}
                                value={status}
                                onChange={setStatus}
                            />
                        </>
                    )
                }
                empty={
                    <StatePlaceholder
                        title={t(`readingList.empty.${hasEntries ? status : 'all'}`)}
                        description={t('readingList.empty.description')}
                        actionLabel={t('library.browse')}
                        onAction={() => openTabSection('Grow', 'ebooks')}
                    />
                }
            />
        </ScreenLayout>
    );
}
