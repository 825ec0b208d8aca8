// Every pick with its status, opens, saves and broken-link reports.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EbookRowsSkeleton } from '../../../components/ebooks/EbookRow';
import { EbookRowLayout } from '../../../components/ebooks/EbookRowLayout';
import {
    AppText,
    Badge,
    ChipGroup,
    FloatingButton,
    HStack,
    MetricStrip,
    QueryList,
    ScreenLayout,
    SearchInput,
    StatePlaceholder,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { generatedApi, useGetEbookStatisticsQuery } from '../../../services/generated/endpoints';
import { formatNumber, joinDetails } from '../../../utils/formatting';
import { EbookStatusLabel } from './EbookStatusLabel';

const METRIC_FIELDS = ['publishedCount', 'openCount', 'saveCount'];

/** @param {{pick: import('../../../services/generated/types').AdminEbook}} props */
function PickRow({ pick }) {
    const { t } = useTranslation('admin');
    const navigation = useNavigation();
    const { ebook, reportCount } = pick;
    const formatMetric = field => `${t(`ebooks.metrics.${field}`)} ${formatNumber(pick[field])}`;
    return (
        <EbookRowLayout
            ebook={ebook}
            coverWidth={56}
            onPress={() => navigation.navigate('AdminEbookEditor', { ebookId: ebook.id })}
        >
            <AppText variant="caption">
                {joinDetails(formatMetric('openCount'), formatMetric('saveCount'))}
            </AppText>
            <HStack gap="sm" isWrapping>
                <EbookStatusLabel status={ebook.status} />
                {reportCount > 0 && (
                    <Badge
                        tone="critical"
                        icon="link-variant-off"
                        label={t('ebooks.reportCount', { count: reportCount })}
                    />
                )}
            </HStack>
        </EbookRowLayout>
    );
}

const renderPick = ({ item }) => <PickRow pick={item} />;
const getEbookId = pick => pick.ebook.id;

function LibraryMetrics() {
    const { t } = useTranslation('admin');
    const statistics = useGetEbookStatisticsQuery().data;
    const metrics = METRIC_FIELDS.map(field => ({
        label: t(`ebooks.metrics.${field}`),
        value: statistics ? formatNumber(statistics[field]) : '–',
    }));
    return <MetricStrip metrics={metrics} />;
}

/** route.params.filter is an EbookStatus or "reported". */
export function AdminEbooksScreen({ navigation, route }) {
    const { t } = useTranslation('admin');
    const [search, setSearch] = useState('');
    const [filter, setFilter] = useState(route.params?.filter);
    const filterOptions = [
        { label: t('all') },
        { value: 'reported', label: t('ebooks.reported') },
        ...useEnumOptions('EbookStatus'),
    ];
    const picksQuery = usePaginatedQuery(generatedApi.endpoints.listAdminEbooks, {
        search,
        ...(filter === 'reported' ? { isReported: true } : { status: filter }),
    });

    function getEmptyState() {
        if (filter === 'reported' && search === '') {
            return { expression: 'happy', title: t('ebooks.noReports') };
        }
        if (filter || search) {
            return {
                expression: 'idle',
                tool: 'mirror',
                title: t('ebooks:library.noResults.title'),
            };
        }
        return { title: t('ebooks.empty') };
    }

    return (
        <ScreenLayout title={t('destinations.ebooks.title')} isScrollable={false}>
            <QueryList
                query={picksQuery}
                renderItem={renderPick}
                keyExtractor={getEbookId}
                skeleton={<EbookRowsSkeleton />}
                hasFloatingButton
                empty={<StatePlaceholder {...getEmptyState()} />}
                header={
                    <>
                        <LibraryMetrics />
                        <SearchInput
                            placeholder={t('ebooks:library.search')}
                            onSearch={setSearch}
                        />
                        <ChipGroup
                            isScrollable
                            options={filterOptions}
                            value={filter}
                            onChange={setFilter}
                        />
                    </>
                }
            />
            <FloatingButton
                icon="plus"
                label={t('editor.new')}
                onPress={() => navigation.navigate('AdminEbookEditor')}
            />
        </ScreenLayout>
    );
}
