import { useTranslation } from 'react-i18next';
import { createStyles, spacing } from '../../theme';
import { AppText, HorizontalScroller, SectionHeader, Touchable, VStack } from '../ui';
import { BookCover } from './BookCover';
import { getShortTitle } from './coverDesign';
import { formatAccess } from './ebookFormatting';
import { useShowEbook } from './useShowEbook';

export const CAROUSEL_COVER_WIDTH = 104;

/** A titled, horizontally scrolling row of covers. */
export function EbookCarousel({ title, ebooks, onSeeAll }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const showEbook = useShowEbook();
    return (
        <VStack gap="md" style={styles.carousel}>
            <SectionHeader
                title={title}
                actionLabel={t('actions.seeAll')}
                actionAccessibilityLabel={`${title}, ${t('actions.seeAll')}`}
                onAction={onSeeAll}
            />
            <HorizontalScroller gap="md">
                {ebooks.map(ebook => (
                    <Touchable key={ebook.id} onPress={() => showEbook(ebook)} style={styles.tile}>
                        <BookCover ebook={ebook} width={CAROUSEL_COVER_WIDTH} />
                        <AppText
                            variant="secondary"
                            weight="semiBold"
                            color="foreground"
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {getShortTitle(ebook.title)}
                        </AppText>
                        <AppText variant="caption">{formatAccess(ebook)}</AppText>
                    </Touchable>
                ))}
            </HorizontalScroller>
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    carousel: { paddingVertical: spacing.xs },
    tile: { width: CAROUSEL_COVER_WIDTH, gap: 2 },
    title: { marginTop: 6 },
}));
