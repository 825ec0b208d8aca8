import { useTranslation } from 'react-i18next';
import { RATING_STAR_COLOR } from '../../theme/ebookColors';
import { formatNumber } from '../../utils/formatting';
import { AppIcon, AppText, HStack } from '../ui';

/** Renders nothing until the book has enough ratings for the server to send an average. */
export function AverageRating({ ebook, variant = 'caption' }) {
    const { t } = useTranslation('ebooks');
    if (!ebook.averageRating) {
        return null;
    }
    const average = ebook.averageRating.toFixed(1);
    return (
        <HStack
            gap="xs"
            accessible
            aria-label={t('rating.average', { average, ratingCount: ebook.ratingCount })}
        >
            <AppIcon name="star" size={15} style={{ color: RATING_STAR_COLOR }} />
            <AppText variant={variant} weight="semiBold" color="foreground">
                {average}
            </AppText>
            <AppText variant={variant}>({formatNumber(ebook.ratingCount)})</AppText>
        </HStack>
    );
}
