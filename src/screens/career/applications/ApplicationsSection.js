// The seeker's applications. The server returns them grouped by status.
import { useTranslation } from 'react-i18next';
import { ACTIVE_STAGES } from '../../../components/career/applicationStatuses';
import {
    MetricStrip,
    QueryList,
    SectionHeader,
    SkeletonCard,
    SkeletonGroup,
    SkeletonMetrics,
    SkeletonSection,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useCountApplicationsQuery } from '../../../services/generated/endpoints';
import { ApplicationCard } from './ApplicationCard';

const SKELETON = (
    <SkeletonGroup>
        <SkeletonMetrics metricCount={4} />
        {[0, 1].map(index => (
            <SkeletonSection key={index}>
                <SkeletonCard hasLeading blockHeights={[24, 44]} />
            </SkeletonSection>
        ))}
    </SkeletonGroup>
);

export function ApplicationsSection() {
    const { t } = useTranslation('career');
    const applicationsQuery = usePaginatedQuery(generatedApi.endpoints.listApplications);
    const countsQuery = useCountApplicationsQuery();
    const applications = applicationsQuery.items ?? [];
    const metrics = ACTIVE_STAGES.map(status => ({
        label: t(`ApplicationStatus.${status}`),
        value: countsQuery.data?.[status] ?? '–',
    }));

    const refetch = () => Promise.all([applicationsQuery.refetch(), countsQuery.refetch()]);

    const renderApplication = ({ item, index }) => (
        <VStack gap="sm">
            {item.status !== applications[index - 1]?.status && (
                <SectionHeader title={t(`ApplicationStatus.${item.status}`)} />
            )}
            <ApplicationCard key={item.id} application={item} />
        </VStack>
    );

    return (
        <QueryList
            query={{ ...applicationsQuery, refetch }}
            layout="separate"
            renderItem={renderApplication}
            header={applications.length > 0 && <MetricStrip metrics={metrics} />}
            skeleton={SKELETON}
            empty={
                <StatePlaceholder
                    title={t('applications.empty.title')}
                    description={t('applications.empty.description')}
                    actionLabel={t('jobs.open')}
                    onAction={() => openTabSection('Career', 'jobs')}
                />
            }
        />
    );
}
