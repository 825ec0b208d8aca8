import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    QueryList,
    ScreenLayout,
    SectionTabs,
    SkeletonCards,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi } from '../../../services/generated/endpoints';
import { ModerationRecordRow } from './ModerationRecordRow';
import { ReportedContentCard } from './ReportedContentCard';
import { SuspendedUserRow } from './SuspendedUserRow';

const { endpoints } = generatedApi;

// A key keeps an open sheet or a busy button from moving to the next item of a recycled cell.
const SECTIONS = {
    queue: {
        endpoint: endpoints.listReportedContent,
        renderItem: ({ item }) => <ReportedContentCard key={item.id} content={item} />,
        skeleton: <SkeletonCards hasLeading blockHeights={[120, 44]} />,
        layout: 'separate',
    },
    suspended: {
        endpoint: endpoints.listSuspendedUsers,
        renderItem: ({ item }) => <SuspendedUserRow key={item.id} user={item} />,
        skeleton: <SkeletonRows rowCount={3} hasLeading />,
    },
    history: {
        endpoint: endpoints.listModerationRecords,
        renderItem: ({ item }) => <ModerationRecordRow record={item} />,
        skeleton: <SkeletonRows lineCount={3} hasLeading />,
    },
};

function ModerationList({ sectionName }) {
    const { t } = useTranslation('together');
    const { endpoint, ...listProps } = SECTIONS[sectionName];
    const query = usePaginatedQuery(endpoint);
    useRealtimeEvent('post.hidden', () => query.refetch());
    const emptyState = (
        <StatePlaceholder
            expression="happy"
            title={t(`moderation.sections.${sectionName}.emptyTitle`)}
            description={t(`moderation.sections.${sectionName}.emptyDescription`)}
            actionLabel={t('board.open')}
            onAction={() => openTabSection('Together')}
        />
    );
    return <QueryList query={query} empty={emptyState} {...listProps} />;
}

export function AdminReportsScreen() {
    const { t } = useTranslation('together');
    const [sectionName, setSectionName] = useState('queue');
    const options = Object.keys(SECTIONS).map(value => ({
        value,
        label: t(`moderation.sections.${value}.label`),
    }));
    return (
        <ScreenLayout title={t('moderation.title')} isScrollable={false}>
            <SectionTabs options={options} value={sectionName} onChange={setSectionName} />
            <ModerationList key={sectionName} sectionName={sectionName} />
        </ScreenLayout>
    );
}
