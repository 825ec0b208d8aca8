import { useTranslation } from 'react-i18next';
import { Badge, HStack } from '../ui';

export const TONES_BY_HIDDEN_STATUS = { under_review: 'caution', removed: 'critical' };

export function PostBadges({ post }) {
    const { t } = useTranslation('together');
    return (
        <HStack gap="xs" isWrapping>
            <Badge label={t(`PostCategory.${post.category}`)} />
            {post.hidden && (
                <Badge
                    icon="eye-off-outline"
                    tone={TONES_BY_HIDDEN_STATUS[post.status]}
                    label={t(`PostStatus.${post.status}`)}
                />
            )}
        </HStack>
    );
}
