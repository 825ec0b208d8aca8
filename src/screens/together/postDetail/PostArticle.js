import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthorAvatar } from '../../../components/together/AuthorAvatar';
import { formatNickname, formatOccupation } from '../../../components/together/authorFormatting';
import { PostBadges, TONES_BY_HIDDEN_STATUS } from '../../../components/together/PostBadges';
import { ActionButton, AppText, HStack, InlineBanner, VStack } from '../../../components/ui';
import { usePublicPages } from '../../../hooks/usePublicPages';
import { createStyles, spacing } from '../../../theme';
import { formatRelativeTime, joinDetails } from '../../../utils/formatting';
import { LikeButton } from './LikeButton';

/** @param {{post: import('../../../services/generated/types').PostDetail}} props */
export function PostArticle({ post }) {
    const { t } = useTranslation('together');
    const styles = useStyles();
    const { shareAppLink } = usePublicPages();
    return (
        <VStack gap="lg">
            {post.hidden && (
                <InlineBanner
                    tone={TONES_BY_HIDDEN_STATUS[post.status]}
                    icon="eye-off-outline"
                    message={t(`detail.hiddenNotices.${post.status}`)}
                />
            )}
            <VStack gap="sm">
                <PostBadges post={post} />
                <AppText variant="tabTitle" role="heading" selectable>
                    {post.title}
                </AppText>
            </VStack>
            <HStack gap="md">
                <AuthorAvatar author={post.author} />
                <VStack isFlexible>
                    <AppText weight="semiBold">{formatNickname(post.author)}</AppText>
                    <AppText variant="caption">
                        {joinDetails(
                            formatOccupation(post.author),
                            formatRelativeTime(post.createdAt),
                            post.editedAt && t('detail.edited'),
                        )}
                    </AppText>
                </VStack>
            </HStack>
            <AppText selectable style={styles.body}>
                {post.body}
            </AppText>
            {!post.hidden && (
                <HStack gap="sm" isWrapping>
                    <LikeButton post={post} />
                    <ActionButton
                        icon="share-variant-outline"
                        label={t('actions.share')}
                        variant="outlined"
                        size="small"
                        onPress={() => shareAppLink(post.title, `posts/${post.id}`)}
                    />
                </HStack>
            )}
            <View style={styles.divider} />
            <AppText variant="title" role="heading">
                {t('commentCount', { count: post.commentCount })}
            </AppText>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    body: { lineHeight: spacing.xl },
    divider: {
        height: spacing.sm,
        marginHorizontal: -spacing.lg,
        backgroundColor: colors.screenBackground,
    },
}));
