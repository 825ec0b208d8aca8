// The large cards at the top of the library: the reader's recommendations and the featured pick.
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { BookCover } from '../../../../components/ebooks/BookCover';
import { getShortTitle } from '../../../../components/ebooks/coverDesign';
import { useReasonText } from '../../../../components/ebooks/useReasonText';
import { useShowEbook } from '../../../../components/ebooks/useShowEbook';
import { AppText, Touchable, VStack } from '../../../../components/ui';
import { createStyles, spacing } from '../../../../theme';
import { SPOTLIGHT_COLORS } from '../../../../theme/ebookColors';

export const SPOTLIGHT_SHAPE = { height: 168, radius: 20 };
const MAX_CARD_WIDTH = 400;
const COVER_WIDTH_RATIO = 0.27;

function SpotlightCard({ ebook, reason, width }) {
    const { t } = useTranslation('ebooks');
    const styles = useStyles();
    const showEbook = useShowEbook();
    const getReasonText = useReasonText();
    const kind = reason ? 'recommendation' : 'featured';
    const { background, label } = SPOTLIGHT_COLORS[kind];
    return (
        <Touchable
            onPress={() => showEbook(ebook, reason)}
            style={[styles.card, { width, backgroundColor: background }]}
        >
            <BookCover ebook={ebook} width={Math.round(width * COVER_WIDTH_RATIO)} />
            <VStack gap="xs" isFlexible>
                <AppText variant="caption" weight="semiBold" style={{ color: label }}>
                    {t(`library.${kind}`)}
                </AppText>
                <AppText variant="title" weight="bold" numberOfLines={3} style={styles.title}>
                    {getShortTitle(ebook.title)}
                </AppText>
                <AppText
                    variant="secondary"
                    numberOfLines={reason ? undefined : 3}
                    style={styles.description}
                >
                    {reason ? getReasonText(reason) : ebook.recommendation || ebook.summary}
                </AppText>
            </VStack>
        </Touchable>
    );
}

/** @param {{library: import('../../../../services/generated/types').EbookLibrary}} props */
export function SpotlightCarousel({ library: { recommendations, featuredEbook } }) {
    const styles = useStyles();
    const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
    const cards = [
        ...recommendations.slice(0, 1),
        ...(featuredEbook ? [{ ebook: featuredEbook }] : []),
        ...recommendations.slice(1),
    ];
    if (cards.length === 0) {
        return null;
    }
    // A narrower card reveals the edge of the next one.
    const width =
        cards.length > 1 ? Math.min(contentWidth - spacing.md, MAX_CARD_WIDTH) : contentWidth;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={width + spacing.sm}
            decelerationRate="fast"
            style={styles.carousel}
            contentContainerStyle={styles.cards}
        >
            {cards.map(card => (
                <SpotlightCard key={card.ebook.id} width={width} {...card} />
            ))}
        </ScrollView>
    );
}

const useStyles = createStyles(() => ({
    carousel: { marginHorizontal: -spacing.lg },
    cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        minHeight: SPOTLIGHT_SHAPE.height,
        padding: spacing.lg,
        borderRadius: SPOTLIGHT_SHAPE.radius,
    },
    title: { color: SPOTLIGHT_COLORS.title },
    description: { color: SPOTLIGHT_COLORS.description },
}));
