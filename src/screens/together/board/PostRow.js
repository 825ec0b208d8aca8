import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNickname, formatOccupation } from '../../../components/together/authorFormatting';
import { PostBadges } from '../../../components/together/PostBadges';
import { AppIcon, AppText, HStack, Touchable } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatNumber, formatRelativeTime, joinDetails } from '../../../utils/formatting';

function IconCount({ icon, color = 'foregroundTertiary', count, label }) {
    return (
        <HStack gap="xs" role="img" aria-label={label}>
            <AppIcon name={icon} size={15} color={color} />
            <AppText variant="caption" isTabular>
                {formatNumber(count)}
            </AppText>
        </HStack>
    );
}

/** @param {{post: import('../../../services/generated/types').PostSummary}} props */
export const PostRow = memo(function PostRow({ post }) {
    const { t } = useTranslation('together');
    const navigation = useNavigation();
    const styles = useStyles();
    const { author, isLiked, likeCount, commentCount } = post;
    return (
        <Touchable
            feedback="highlight"
            onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
            style={styles.row}
        >
            <HStack gap="sm" justify="space-between">
                <PostBadges post={post} />
                <AppText variant="caption">{formatRelativeTime(post.createdAt)}</AppText>
            </HStack>
            <AppText variant="title" numberOfLines={2}>
                {post.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
                {post.excerpt.replace(/\s+/g, ' ')}
            </AppText>
            <HStack gap="md" align="flex-end">
                <AppText variant="caption" style={styles.byline}>
                    {joinDetails(formatNickname(author), formatOccupation(author))}
                </AppText>
                <IconCount
                    icon={isLiked ? 'heart' : 'heart-outline'}
                    color={isLiked ? 'critical' : undefined}
                    count={likeCount}
                    label={t('likeCount', { count: likeCount })}
                />
                <IconCount
                    icon="comment-outline"
                    count={commentCount}
                    label={t('commentCount', { count: commentCount })}
                />
            </HStack>
        </Touchable>
    );
});

const useStyles = createStyles(() => ({
    row: { gap: 5, paddingHorizontal: spacing.lg, paddingVertical: 14 },
    byline: { flex: 1 },
}));
