// Chooses the featured pick and orders the library's collections.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppIcon,
    HStack,
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
    SkeletonSections,
    VStack,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
    useGetEbookCurationQuery,
    useReorderEbookCollectionsMutation,
    useSetFeaturedEbookMutation,
} from '../../../services/generated/endpoints';
import { joinDetails } from '../../../utils/formatting';
import { CuratedEbookRow } from './CuratedEbookRow';
import { EbookPickerSheet } from './EbookPickerSheet';
import { ReorderButtons } from './ReorderButtons';

function FeaturedSection({ featuredEbook }) {
    const { t } = useTranslation('admin');
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [setFeaturedEbook] = useSetFeaturedEbookMutation();
    const openPicker = () => setIsPickerOpen(true);
    const [toggleFeatured] = useAsyncAction(async ebook => {
        const ebookId = ebook.id === featuredEbook?.id ? null : ebook.id;
        await setFeaturedEbook({ featuredEbookRequest: { ebookId } }).unwrap();
        setIsPickerOpen(false);
    });
    return (
        <>
            <ListSection
                title={t('curation.featured')}
                footnote={t('curation.featuredHint')}
                actionLabel={t('curation.clearFeatured')}
                onAction={featuredEbook && (() => toggleFeatured(featuredEbook))}
            >
                {featuredEbook ? (
                    <CuratedEbookRow
                        ebook={featuredEbook}
                        trailing={<AppIcon name="chevron-right" color="foregroundTertiary" />}
                        onPress={openPicker}
                    />
                ) : (
                    <ListRow
                        icon="star-outline"
                        tone="brand"
                        title={t('curation.chooseFeatured')}
                        onPress={openPicker}
                    />
                )}
            </ListSection>
            <EbookPickerSheet
                isOpen={isPickerOpen}
                title={t('curation.chooseFeatured')}
                selectedIds={[featuredEbook?.id]}
                onSelect={toggleFeatured}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}

function CollectionRow({ collection, children }) {
    const { t } = useTranslation('admin');
    const navigation = useNavigation();
    const hiddenCount = collection.ebooks.filter(ebook => !ebook.isPublished).length;
    return (
        <HStack>
            <VStack isFlexible>
                <ListRow
                    title={collection.title}
                    description={joinDetails(
                        t('ebooks:bookCount', { count: collection.ebooks.length }),
                        hiddenCount > 0 && t('curation.hiddenCount', { hiddenCount }),
                    )}
                    hasChevron={false}
                    onPress={() =>
                        navigation.navigate('AdminEbookCollectionEditor', {
                            collectionId: collection.id,
                        })
                    }
                />
            </VStack>
            {children}
        </HStack>
    );
}

export function CurationScreen({ navigation }) {
    const { t } = useTranslation('admin');
    const curationQuery = useGetEbookCurationQuery();
    const [reorderCollections] = useReorderEbookCollectionsMutation();

    async function saveOrder(collections) {
        const ebookCollectionOrderRequest = { collectionIds: collections.map(({ id }) => id) };
        await reorderCollections({ ebookCollectionOrderRequest }).unwrap();
        await curationQuery.refetch();
    }

    return (
        <ScreenLayout
            title={t('destinations.curation.title')}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('collection.new')}
                    onPress={() => navigation.navigate('AdminEbookCollectionEditor')}
                />
            }
            onRefresh={curationQuery.refetch}
        >
            <QueryContent query={curationQuery} skeleton={<SkeletonSections rowCounts={[1, 4]} />}>
                {({ featuredEbook, collections }) => (
                    <>
                        <FeaturedSection featuredEbook={featuredEbook} />
                        <ListSection
                            title={t('curation.collections')}
                            footnote={t('curation.collectionsHint')}
                        >
                            {collections.length === 0 && (
                                <ListRow icon="bookshelf" title={t('curation.noCollections')} />
                            )}
                            {collections.map((collection, index) => (
                                <CollectionRow key={collection.id} collection={collection}>
                                    <ReorderButtons
                                        items={collections}
                                        index={index}
                                        onChange={saveOrder}
                                    />
                                </CollectionRow>
                            ))}
                        </ListSection>
                    </>
                )}
            </QueryContent>
        </ScreenLayout>
    );
}
