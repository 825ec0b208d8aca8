import { useTranslation } from 'react-i18next';
import { QueryList, ScreenLayout, StatePlaceholder } from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi } from '../../../services/generated/endpoints';
import { PolicyRow } from './PolicyRow';

const renderNote = ({ item }) => <PolicyRow note={item} />;

export function PolicyListScreen() {
    const { t } = useTranslation('policies');
    const query = usePaginatedQuery(generatedApi.endpoints.listPolicyNotes);
    return (
        <ScreenLayout title={t('title')} isScrollable={false}>
            <QueryList
                query={query}
                renderItem={renderNote}
                empty={
                    <StatePlaceholder
                        title={t('empty.title')}
                        description={t('empty.description')}
                        actionLabel={t('empty.action')}
                        onAction={() => openTabSection('Grow', 'fees')}
                    />
                }
            />
        </ScreenLayout>
    );
}
