import { useTranslation } from 'react-i18next';
import { POSTING_ROWS_SKELETON, PostingRow } from '../../../components/career/PostingRow';
import {
    HStack,
    IconButton,
    QueryList,
    SectionHeader,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';

/** The map's postings as a list by distance. onShowMap is undefined if there is no map. */
export function NearbyListView({
    centre,
    query,
    postings,
    summary,
    emptyState,
    radiusControl,
    onLocate,
    onShowMap,
}) {
    const { t } = useTranslation('career');
    return (
        <QueryList
            query={query}
            items={postings}
            renderItem={({ item }) => <PostingRow posting={item} origin={centre} />}
            skeleton={POSTING_ROWS_SKELETON}
            empty={<StatePlaceholder expression="idle" tool="mirror" {...emptyState} />}
            header={
                <>
                    <HStack>
                        <VStack isFlexible>{radiusControl}</VStack>
                        <IconButton
                            icon="crosshairs-gps"
                            label={t('map.locate')}
                            onPress={onLocate}
                        />
                    </HStack>
                    <SectionHeader
                        title={
                            postings
                                ? `${summary.title}\n${summary.description}`
                                : summary.description
                        }
                        actionLabel={t('map.showMap')}
                        onAction={onShowMap}
                    />
                </>
            }
        />
    );
}
