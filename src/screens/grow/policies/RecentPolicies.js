import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, SkeletonRows } from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { generatedApi } from '../../../services/generated/endpoints';
import { PolicyRow } from './PolicyRow';

const NOTE_COUNT = 3;

export function RecentPolicies() {
    const { t } = useTranslation('policies');
    const navigation = useNavigation();
    const { items: notes, isError } = usePaginatedQuery(generatedApi.endpoints.listPolicyNotes);
    const openList = () => navigation.navigate('PolicyList');

    if (!notes && !isError) {
        return <SkeletonRows rowCount={NOTE_COUNT} />;
    }
    // The list screen explains an empty or failed result.
    if (!notes?.length) {
        return (
            <ListSection>
                <ListRow icon="bullhorn-outline" title={t('title')} onPress={openList} />
            </ListSection>
        );
    }
    return (
        <ListSection title={t('title')} actionLabel={t('actions.seeAll')} onAction={openList}>
            {notes.slice(0, NOTE_COUNT).map(note => (
                <PolicyRow key={note.id} note={note} />
            ))}
        </ListSection>
    );
}
