// Open postings by recommendation score, with search and filters.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POSTING_ROWS_SKELETON, PostingRow } from '../../../components/career/PostingRow';
import { QueryList, SearchInput, SectionHeader, StatePlaceholder } from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useGetSavedPostingIdsQuery } from '../../../services/generated/endpoints';
import { JobFilters } from './JobFilters';

const renderPosting = ({ item }) => <PostingRow posting={item} />;

function ListTitle() {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const savedCount = useGetSavedPostingIdsQuery().data?.postingIds.length;
    return (
        <SectionHeader
            title={t('jobs.title')}
            actionLabel={t('saved.link', { savedCount: savedCount || '' }).trim()}
            onAction={() => navigation.navigate('SavedPostings')}
        />
    );
}

export function JobsSection() {
    const { t } = useTranslation('career');
    const searchInputRef = useRef(null);
    const [search, setSearch] = useState('');
    const [filters = {}, setFilters] = useStoredValue('jobFilters');
    const postingsQuery = usePaginatedQuery(generatedApi.endpoints.listPostings, {
        search,
        ...filters,
    });
    const isFiltered = search !== '' || Object.values(filters).some(Boolean);

    function clearFilters() {
        searchInputRef.current.clear();
        setFilters({});
    }

    const emptyState = isFiltered ? (
        <StatePlaceholder
            expression="idle"
            tool="mirror"
            title={t('jobs.noResults.title')}
            description={t('jobs.noResults.description')}
            actionLabel={t('filters.clear')}
            onAction={clearFilters}
        />
    ) : (
        <StatePlaceholder
            title={t('jobs.empty.title')}
            description={t('jobs.empty.description')}
            actionLabel={t('jobs.empty.action')}
            onAction={() => openTabSection('Career', 'resume')}
        />
    );

    return (
        <QueryList
            query={postingsQuery}
            renderItem={renderPosting}
            skeleton={POSTING_ROWS_SKELETON}
            empty={emptyState}
            header={
                <>
                    <SearchInput
                        ref={searchInputRef}
                        placeholder={t('jobs.search')}
                        onSearch={setSearch}
                    />
                    <JobFilters filters={filters} onChange={setFilters} />
                    <ListTitle />
                </>
            }
        />
    );
}
