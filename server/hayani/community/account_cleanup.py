"""Removes a deleted account's data from the board and keeps the counts exact."""

from collections import Counter
from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.models import Comment, Post, PostLike
from hayani.realtime.schemas import PostHiddenEvent
from hayani.realtime.service import broadcast_after_commit
from hayani.users.locks import lock_user


async def lock_affected_posts(session: AsyncSession, user_id: UUID) -> dict[UUID, Post]:
    """Lock in id order, so that two deletions cannot deadlock."""
    post_ids = union(
        select(PostLike.post_id).where(PostLike.user_id == user_id),
        select(Comment.post_id).where(Comment.author_id == user_id),
        select(Post.id).where(Post.author_id == user_id),
    )
    posts = await session.scalars(
        select(Post).where(Post.id.in_(post_ids)).order_by(Post.id).with_for_update(key_share=True)
    )
    return {post.id: post for post in posts}


async def remove_user_activity(
    session: AsyncSession, user_id: UUID, *, delete_content: bool
) -> None:
    """Remove the user's likes. Delete their content if delete_content, or else anonymize it."""
    # The user's row lock makes a like or comment from another device wait for the deletion.
    await lock_user(session, user_id, blocks_inserts=True)
    posts_by_id = await lock_affected_posts(session, user_id)
    liked_post_ids = await session.scalars(
        delete(PostLike).where(PostLike.user_id == user_id).returning(PostLike.post_id)
    )
    for post_id in liked_post_ids:
        posts_by_id[post_id].like_count -= 1
    if not delete_content:
        await session.execute(
            update(Post).where(Post.author_id == user_id).values(author_occupation=None)
        )
        return

    deleted_comments = await session.execute(
        delete(Comment)
        .where(Comment.author_id == user_id)
        .returning(Comment.post_id, Comment.hidden)
    )
    counts_by_post_id = Counter(post_id for post_id, hidden in deleted_comments if not hidden)
    for post_id, comment_count in counts_by_post_id.items():
        posts_by_id[post_id].comment_count -= comment_count

    deleted_post_ids = await session.scalars(
        delete(Post).where(Post.author_id == user_id).returning(Post.id)
    )
    for post_id in deleted_post_ids:
        broadcast_after_commit(session, PostHiddenEvent(post_id=post_id))
