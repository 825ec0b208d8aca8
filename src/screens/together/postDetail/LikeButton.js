import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { formatNumber } from '../../../utils/formatting';
import { useLike } from './useLike';

export function LikeButton({ post }) {
    const { t } = useTranslation('together');
    const { haptics } = useAdapters();
    const toggleLike = useLike(post);
    const { isLiked, likeCount } = post;
    const actionName = t(isLiked ? 'detail.unlike' : 'detail.like');

    function handlePress() {
        haptics.playTap();
        toggleLike();
    }

    return (
        <ActionButton
            icon={isLiked ? 'heart' : 'heart-outline'}
            label={`${t('detail.like')} ${formatNumber(likeCount)}`}
            accessibilityLabel={`${actionName}, ${t('likeCount', { count: likeCount })}`}
            variant={isLiked ? 'tinted' : 'outlined'}
            tone={isLiked ? 'critical' : 'brand'}
            size="small"
            onPress={handlePress}
        />
    );
}
