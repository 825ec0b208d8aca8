import { useTranslation } from 'react-i18next';
import { createStyles, MIN_TOUCH_SIZE } from '../../theme';
import { RATING_STAR_COLOR } from '../../theme/ebookColors';
import { AppIcon, HStack, Touchable } from '../ui';

const RATINGS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
    return isFilled ? (
        <AppIcon name="star" size={size} style={{ color: RATING_STAR_COLOR }} />
    ) : (
        <AppIcon name="star-outline" size={size} color="inputBorder" />
    );
}

export function RatingStars({ value }) {
    const { t } = useTranslation('ebooks');
    return (
        <HStack accessible aria-label={t('rating.stars', { count: value })}>
            {RATINGS.map(rating => (
                <Star key={rating} isFilled={rating <= value} size={15} />
            ))}
        </HStack>
    );
}

export function RatingInput({ value, onChange }) {
    const { t } = useTranslation('ebooks');
    const styles = useStyles();
    return (
        <HStack role="radiogroup">
            {RATINGS.map(rating => (
                <Touchable
                    key={rating}
                    role="radio"
                    aria-label={t('rating.stars', { count: rating })}
                    aria-checked={rating === value}
                    onPress={() => onChange(rating)}
                    style={styles.star}
                >
                    <Star isFilled={rating <= value} size={34} />
                </Touchable>
            ))}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    star: { width: MIN_TOUCH_SIZE, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
}));
