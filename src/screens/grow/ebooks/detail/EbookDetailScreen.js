// One book. route.params has ebookId, and optionally initialEbook and a recommendation's reason.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COVER_ASPECT_RATIO } from '../../../../components/ebooks/coverDesign';
import { EbookCarousel } from '../../../../components/ebooks/EbookCarousel';
import { EbookDescription } from '../../../../components/ebooks/EbookDescription';
import {
    EbookScreenLayout,
    HEADLINE_COVER_WIDTH,
} from '../../../../components/ebooks/EbookScreenLayout';
import { useReasonText } from '../../../../components/ebooks/useReasonText';
import {
    ErrorPlaceholder,
    IconButton,
    InlineBanner,
    ScreenLayout,
    Skeleton,
    SkeletonGroup,
    StaleDataBanner,
    VStack,
} from '../../../../components/ui';
import { usePublicPages } from '../../../../hooks/usePublicPages';
import { isGoneError } from '../../../../services/apiError';
import { useGetEbookQuery } from '../../../../services/generated/endpoints';
import { radii } from '../../../../theme';
import { useReadingList } from '../readingList/useReadingList';
import { EbookActions } from './EbookActions';
import { OpenEbookFooter } from './OpenEbookFooter';
import { ProgressSheet } from './ProgressSheet';
import { ReadingCard } from './ReadingCard';
import { ReadingStatusChips } from './ReadingStatusChips';

const SKELETON = (
    <SkeletonGroup>
        <VStack gap="lg" align="center">
            <Skeleton
                width={HEADLINE_COVER_WIDTH}
                height={HEADLINE_COVER_WIDTH / COVER_ASPECT_RATIO}
                radius={radii.tag}
            />
            <Skeleton width="72%" height={20} />
            <Skeleton width="48%" />
        </VStack>
        <Skeleton width="70%" height={36} radius={radii.pill} />
        <Skeleton height={200} radius={radii.card} />
        <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
);

export function EbookDetailScreen({ route }) {
    const { t } = useTranslation('ebooks');
    const { shareAppLink } = usePublicPages();
    const getReasonText = useReasonText();
    const [isProgressOpen, setIsProgressOpen] = useState(false);
    const { ebookId, initialEbook, reason } = route.params;
    const detailQuery = useGetEbookQuery({ ebookId });
    const readingList = useReadingList();
    const entry = readingList.entries?.find(each => each.ebook.id === ebookId);
    const ebook = entry?.ebook ?? detailQuery.currentData?.ebook ?? initialEbook;
    const relatedEbooks = detailQuery.currentData?.relatedEbooks ?? [];

    if (!ebook || isGoneError(detailQuery.error)) {
        return (
            <ScreenLayout>
                {detailQuery.error ? (
                    <ErrorPlaceholder error={detailQuery.error} onRetry={detailQuery.refetch} />
                ) : (
                    SKELETON
                )}
            </ScreenLayout>
        );
    }

    const shareButton = (
        <IconButton
            icon="share-variant-outline"
            label={t('actions.share')}
            onPress={() => shareAppLink(ebook.title, `ebooks/${ebookId}`)}
        />
    );
    const footer = (
        <OpenEbookFooter
            ebook={ebook}
            status={entry?.status}
            onReturn={() => setIsProgressOpen(entry?.status !== 'finished')}
        />
    );
    return (
        <EbookScreenLayout
            ebook={ebook}
            actions={ebook.isPublished && shareButton}
            footer={ebook.isPublished && footer}
            onRefresh={() => Promise.all([detailQuery.refetch(), readingList.refetch()])}
        >
            <StaleDataBanner query={readingList} />
            {!ebook.isPublished && (
                <InlineBanner tone="caution" message={t('detail.unpublished')} />
            )}
            {reason && (
                <InlineBanner
                    tone="brand"
                    icon="creation-outline"
                    message={getReasonText(reason)}
                />
            )}
            <ReadingStatusChips ebookId={ebookId} savedStatus={entry?.status} />
            {entry && (
                <ReadingCard entry={entry} onUpdateProgress={() => setIsProgressOpen(true)} />
            )}
            <EbookDescription ebook={ebook} />
            {relatedEbooks.length > 0 && (
                <EbookCarousel title={t('detail.related')} ebooks={relatedEbooks} />
            )}
            <EbookActions ebook={ebook} entry={entry} />
            <ProgressSheet
                isOpen={isProgressOpen}
                ebook={ebook}
                entry={entry}
                onClose={() => setIsProgressOpen(false)}
            />
        </EbookScreenLayout>
    );
}
