import { useTranslation } from 'react-i18next';
import { POSTING_ROWS_SKELETON, PostingRow } from '../../../components/career/PostingRow';
import { QueryList, ScreenLayout, StatePlaceholder } from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useGetSavedPostingIdsQuery } from '../../../services/generated/endpoints';

const renderPosting = ({ item }) => <PostingRow posting={item} />;

export function SavedPostingsScreen() {
    const { t } = useTranslation('career');
    const savedQuery = usePaginatedQuery(generatedApi.endpoints.listSavedPostings);
    useGetSavedPostingIdsQuery();
    return (
        <ScreenLayout title={t('saved.title')} isScrollable={false}>
            <QueryList
                query={savedQuery}
                renderItem={renderPosting}
                skeleton={POSTING_ROWS_SKELETON}
                empty={
                    <StatePlaceholder
                        title={t('saved.empty.title')}
                        description={t('saved.empty.description')}
                        actionLabel={t('jobs.open')}
                        onAction={() => openTabSection('Career', 'jobs')}
                    />
                }
            />
        </ScreenLayout>
    );
}
