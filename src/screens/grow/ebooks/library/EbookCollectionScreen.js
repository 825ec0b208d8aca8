// Every published book of one collection, in the admin's order.
import { useTranslation } from 'react-i18next';
import { EbookRowsSkeleton, renderEbookRow } from '../../../../components/ebooks/EbookRow';
import {
    AppText,
    getVisibleData,
    QueryList,
    ScreenLayout,
    SkeletonHeading,
    StatePlaceholder,
    VStack,
} from '../../../../components/ui';
import { isOfflineError } from '../../../../services/apiError';
import { useGetEbookCollectionQuery } from '../../../../services/generated/endpoints';

const SKELETON = (
    <EbookRowsSkeleton>
        <SkeletonHeading />
    </EbookRowsSkeleton>
);

export function EbookCollectionScreen({ navigation, route }) {
    const { t } = useTranslation('ebooks');
    const { collectionId, preview } = route.params;
    const collectionQuery = useGetEbookCollectionQuery({ collectionId });
    // On a first visit offline, the books that the library previewed are all that is known.
    const offlinePreview = isOfflineError(collectionQuery.error) ? preview : undefined;
    const collection = getVisibleData(collectionQuery) ?? offlinePreview;
    const header = collection && (
        <VStack gap="xs">
            <AppText variant="secondary" weight="semiBold" color="brand">
                {t('bookCount', { count: collection.ebooks.length })}
            </AppText>
            <AppText variant="heading" role="heading">
                {collection.title}
            </AppText>
            {collection.description !== '' && (
                <AppText color="foregroundSecondary">{collection.description}</AppText>
            )}
        </VStack>
    );
    return (
        <ScreenLayout title={t('collection.title')} isScrollable={false}>
            <QueryList
                query={collectionQuery}
                items={collection?.ebooks}
                renderItem={renderEbookRow}
                header={header}
                skeleton={SKELETON}
                empty={
                    <StatePlaceholder
                        title={t('collection.empty')}
                        actionLabel={t('library.browse')}
                        onAction={navigation.goBack}
                    />
                }
            />
        </ScreenLayout>
    );
}
