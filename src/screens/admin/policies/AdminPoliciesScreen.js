import { useTranslation } from 'react-i18next';
import {
    FloatingButton,
    ListRow,
    QueryList,
    ScreenLayout,
    StatePlaceholder,
    StatusLabel,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { generatedApi } from '../../../services/generated/endpoints';
import { formatPolicyDate } from '../../../utils/policyFormatting';

export function AdminPoliciesScreen({ navigation }) {
    const { t } = useTranslation('policies');
    const query = usePaginatedQuery(generatedApi.endpoints.listAdminPolicyNotes);

    const renderNote = ({ item: note }) => (
        <ListRow
            title={note.title}
            description={formatPolicyDate(note)}
            trailing={
                note.publishedAt ? (
                    <StatusLabel tone="brand" label={t('admin.published')} />
                ) : (
                    <StatusLabel tone="caution" label={t('admin.draft')} />
                )
            }
            hasChevron={false}
            onPress={() => navigation.navigate('PolicyEditor', { noteId: note.id })}
        />
    );

    return (
        <ScreenLayout title={t('admin.title')} isScrollable={false}>
            <QueryList
                query={query}
                renderItem={renderNote}
                empty={<StatePlaceholder title={t('empty.title')} description={t('admin.empty')} />}
                hasFloatingButton
            />
            <FloatingButton
                icon="plus"
                label={t('editor.new')}
                onPress={() => navigation.navigate('PolicyEditor')}
            />
        </ScreenLayout>
    );
}
