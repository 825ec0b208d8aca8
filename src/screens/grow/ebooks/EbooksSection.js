// The library: picks, collections and the searchable list of all books.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EbookCarousel } from '../../../components/ebooks/EbookCarousel';
import { EbookRowsSkeleton, renderEbookRow } from '../../../components/ebooks/EbookRow';
import {
    ChipGroup,
    QueryList,
    SearchInput,
    SectionHeader,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useGetEbookLibraryQuery } from '../../../services/generated/endpoints';
import { EbookFilters } from './library/EbookFilters';
import { LIBRARY_SKELETON } from './library/librarySkeleton';
import { ReadingListShortcut } from './library/ReadingListShortcut';
import { SpotlightCarousel } from './library/SpotlightCarousel';
import { useReadingList } from './readingList/useReadingList';

function TopicChips({ topics, value, onChange }) {
    const { t } = useTranslation();
    const options = [
        { label: t('all') },
        ...topics.map(topic => ({ value: topic, label: t(`StudyTopic.${topic}`) })),
    ];
    return <ChipGroup isScrollable options={options} value={value} onChange={onChange} />;
}

function Collections({ collections }) {
    const navigation = useNavigation();
    return collections.map(preview => (
        <EbookCarousel
            key={preview.id}
            title={preview.title}
            ebooks={preview.ebooks}
            onSeeAll={() =>
                navigation.navigate('EbookCollection', { collectionId: preview.id, preview })
            }
        />
    ));
}

function EmptyLibrary({ isFiltered, onClearFilters }) {
    const { t } = useTranslation('ebooks');
    const stateName = isFiltered ? 'noResults' : 'empty';
    return (
        <StatePlaceholder
            expression={isFiltered ? 'idle' : 'sleepy'}
            tool={isFiltered ? 'mirror' : undefined}
            title={t(`library.${stateName}.title`)}
            description={t(`library.${stateName}.description`)}
            actionLabel={t(`library.${stateName}.action`)}
            onAction={isFiltered ? onClearFilters : () => openTabSection('Grow', 'quiz')}
        />
    );
}

export function EbooksSection() {
    const { t } = useTranslation('ebooks');
    const searchInputRef = useRef(null);
    const [search, setSearch] = useState('');
    const [filters, setFilters] = useState({});
    const readingList = useReadingList();
    const libraryQuery = useGetEbookLibraryQuery();
    const ebooksQuery = usePaginatedQuery(generatedApi.endpoints.listEbooks, {
        search,
        ...filters,
    });

    const library = libraryQuery.currentData;
    // The list waits for the sections above it, which would otherwise push it down.
    const isLibraryLoading = !library && !libraryQuery.isError;
    const hasPublishedEbooks = library?.topics.length > 0;
    const isSearching = search !== '';
    const showsOverview = !isLibraryLoading && !isSearching && !filters.topic;

    const updateFilters = changes => setFilters({ ...filters, ...changes });
    const refetchAll = () =>
        Promise.all([libraryQuery, ebooksQuery, readingList].map(query => query.refetch()));

    function clearFilters() {
        searchInputRef.current.clear();
        setFilters({});
    }

    const header = (
        <>
            <SearchInput
                ref={searchInputRef}
                placeholder={t('library.search')}
                onSearch={setSearch}
            />
            {library && !isSearching && <SpotlightCarousel library={library} />}
            {hasPublishedEbooks && (
                <TopicChips
                    topics={library.topics}
                    value={filters.topic}
                    onChange={topic => updateFilters({ topic })}
                />
            )}
            {showsOverview && <ReadingListShortcut entries={readingList.entries} />}
            {showsOverview && hasPublishedEbooks && (
                <>
                    <Collections collections={library.collections} />
                    <SectionHeader title={t('library.allBooks')} />
                </>
            )}
            {hasPublishedEbooks && <EbookFilters filters={filters} onChange={updateFilters} />}
        </>
    );

    return (
        <QueryList
            query={{
                ...ebooksQuery,
                items: isLibraryLoading ? undefined : ebooksQuery.items,
                refetch: refetchAll,
            }}
            renderItem={renderEbookRow}
            header={header}
            skeleton={isLibraryLoading ? LIBRARY_SKELETON : <EbookRowsSkeleton />}
            empty={
                <EmptyLibrary
                    isFiltered={isSearching || Object.values(filters).some(Boolean)}
                    onClearFilters={clearFilters}
                />
            }
        />
    );
}
