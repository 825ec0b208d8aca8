import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorAvatar } from '../../../components/together/AuthorAvatar';
import { formatNickname, formatOccupation } from '../../../components/together/authorFormatting';
import { AppText, Badge, HStack, IconButton, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatRelativeTime, joinDetails } from '../../../utils/formatting';

/** @param {{comment: import('../../../services/generated/types').CommentResponse}} props */
export const CommentRow = memo(function CommentRow({ comment, onOpenMenu }) {
    const { t } = useTranslation('together');
    const styles = useStyles();
    const nickname = formatNickname(comment.author);
    return (
        <HStack gap="md" align="flex-start" style={styles.row}>
            <AuthorAvatar author={comment.author} size={32} />
            <VStack gap="xs" isFlexible>
                <VStack style={styles.byline}>
                    <HStack gap="xs" isWrapping>
                        <AppText variant="secondary" weight="semiBold" color="foreground">
                            {nickname}
                        </AppText>
                        {comment.isByPostAuthor && (
                            <Badge tone="brand" label={t('comments.author')} />
                        )}
                    </HStack>
                    <AppText variant="caption">
                        {joinDetails(
                            formatOccupation(comment.author),
                            formatRelativeTime(comment.createdAt),
                        )}
                    </AppText>
                </VStack>
                <AppText selectable>{comment.body}</AppText>
            </VStack>
            <IconButton
                icon="dots-vertical"
                size={18}
                color="foregroundTertiary"
                label={t('comments.options', { nickname })}
                onPress={() => onOpenMenu('comment', comment)}
                style={styles.menuButton}
            />
        </HStack>
    );
});

const useStyles = createStyles(() => ({
    row: { paddingVertical: spacing.xs },
    byline: { paddingRight: spacing.xxl },
    menuButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end' },
}));
