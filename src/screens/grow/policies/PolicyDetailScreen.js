import { useTranslation } from 'react-i18next';
import { PolicyArticle } from '../../../components/policies/PolicyArticle';
import {
    getVisibleData,
    IconButton,
    QueryContent,
    ScreenLayout,
    Skeleton,
    SkeletonGroup,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useGetPolicyNoteQuery } from '../../../services/generated/endpoints';
import { formatPolicyDate } from '../../../utils/policyFormatting';
import { isHttpsUrl } from '../../../utils/urls';

const ARTICLE_SKELETON = (
    <SkeletonGroup>
        <Skeleton width="44%" height={20} />
        <Skeleton width="86%" height={28} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="62%" />
        <Skeleton height={120} />
    </SkeletonGroup>
);

export function PolicyDetailScreen({ navigation, route }) {
    const { t } = useTranslation('policies');
    const { links, share } = useAdapters();
    const query = useGetPolicyNoteQuery({ noteId: route.params.noteId });
    const note = getVisibleData(query);

    function openLink(url) {
        return isHttpsUrl(url) ? navigation.navigate('PolicySource', { url }) : links.openUrl(url);
    }

    function shareNote() {
        const lines = [note.title, formatPolicyDate(note), note.sourceUrl || note.sourceName];
        return share.shareText(lines.join('\n'));
    }

    return (
        <ScreenLayout
            title={t('detailTitle')}
            hasCardBackground
            onRefresh={query.refetch}
            actions={
                note && (
                    <IconButton
                        icon="share-variant-outline"
                        label={t('actions.share')}
                        onPress={shareNote}
                    />
                )
            }
        >
            <QueryContent query={query} skeleton={ARTICLE_SKELETON}>
                {data => <PolicyArticle note={data} onOpenLink={openLink} />}
            </QueryContent>
        </ScreenLayout>
    );
}
