import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkTargetRead } from '../../../components/notifications/useMarkTargetRead';
import {
    AppText,
    CharacterView,
    getVisibleData,
    IconButton,
    QueryContent,
    QueryList,
    ScreenLayout,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { openTabSection } from '../../../navigation/navigationRef';
import { isGoneError } from '../../../services/apiError';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { ContentMenu } from './ContentMenu';
import { PostArticle } from './PostArticle';
import { CommentsSkeleton, PostSkeleton } from './PostSkeleton';
import { useContentActions } from './useContentActions';
import { usePostThread } from './usePostThread';
import { useRevealComment } from './useRevealComment';

function NoComments() {
    const { t } = useTranslation('together');
    return (
        <VStack gap="sm" align="center">
            <CharacterView size={88} expression="sleepy" />
            <AppText color="foregroundSecondary" align="center">
                {t('comments.empty')}
            </AppText>
        </VStack>
    );
}

function PostThread({ post, postQuery, commentsQuery }) {
    const { t } = useTranslation();
    const { listRef, revealComment } = useRevealComment(commentsQuery);
    const postActions = useContentActions({ targetType: 'post', targetId: post.id }, post);
    const [menu, setMenu] = useState(null);
    const openMenu = useCallback(
        (targetType, content) => setMenu({ targetType, content, isOpen: true }),
        [],
    );
    const refetch = () => Promise.all([postQuery.refetch(), commentsQuery.refetch()]);
    return (
        <ScreenLayout
            isScrollable={false}
            hasCardBackground
            actions={
                postActions.length > 0 && (
                    <IconButton
                        icon="dots-vertical"
                        label={t('actions.more')}
                        onPress={() => openMenu('post', post)}
                    />
                )
            }
            footer={!post.hidden && <CommentBox postId={post.id} onSent={revealComment} />}
        >
            <QueryList
                ref={listRef}
                query={{ ...commentsQuery, refetch }}
                layout="separate"
                header={<PostArticle post={post} />}
                renderItem={({ item }) => <CommentRow comment={item} onOpenMenu={openMenu} />}
                skeleton={<CommentsSkeleton />}
                empty={post.hidden ? null : <NoComments />}
            />
            {menu && (
                <ContentMenu
                    key={menu.content.id}
                    {...menu}
                    onClose={() => setMenu({ ...menu, isOpen: false })}
                />
            )}
        </ScreenLayout>
    );
}

export function PostDetailScreen({ route }) {
    const { t } = useTranslation('together');
    const { postQuery, commentsQuery } = usePostThread(route.params.postId);
    useMarkTargetRead(route.params.postId);
    const post = getVisibleData(postQuery);
    if (post) {
        return <PostThread post={post} postQuery={postQuery} commentsQuery={commentsQuery} />;
    }
    return (
        <ScreenLayout hasCardBackground>
            {isGoneError(postQuery.error) ? (
                <StatePlaceholder
                    expression="worried"
                    title={t('detail.unavailable.title')}
                    description={t('detail.unavailable.description')}
                    actionLabel={t('board.open')}
                    onAction={() => openTabSection('Together')}
                />
            ) : (
                <QueryContent query={postQuery} skeleton={<PostSkeleton />} />
            )}
        </ScreenLayout>
    );
}
