"""Reads, creates and deletes comments."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from hayani.community import access
from hayani.community.models import Comment, Post
from hayani.community.notices import notify_author
from hayani.community.schemas import CommentRequest, CommentResponse
from hayani.core.errors import NotFoundError
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.notifications.models import NotificationKind
from hayani.realtime.schemas import NewCommentEvent
from hayani.realtime.service import broadcast_after_commit
from hayani.users.models import User


def select_comments(viewer: User) -> Select[Any]:
    """Select the CommentResponse fields."""
    comment: Bundle[Any] = Bundle(
        "comment",
        Comment.id,
        Comment.body,
        Comment.created_at,
        access.AUTHOR_COLUMN,
        Comment.author_id.is_not_distinct_from(viewer.id).label("is_own"),
        func.coalesce(Comment.author_id == Post.author_id, False).label("is_by_post_author"),
    )
    return (
        select(comment)
        .join_from(Comment, Post, Post.id == Comment.post_id)
        .outerjoin(User, User.id == Comment.author_id)
    )


async def list_comments(
    session: AsyncSession, post_id: UUID, query: PageQuery, viewer: User
) -> Page[Any]:
    is_visible = access.build_visibility_condition(viewer)
    if not await session.scalar(select(Post.id).where(Post.id == post_id, is_visible)):
        raise NotFoundError(f"post_id={post_id} not found for the caller")
    statement = select_comments(viewer).where(
        Comment.post_id == post_id,
        ~Comment.hidden,
        ~access.build_block_condition(viewer.id, Comment.author_id),
    )
    sort_keys = [Comment.created_at, Comment.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys, descending=False)


async def notify_post_author(session: AsyncSession, post: Post, commenter: User) -> None:
    if post.author_id is None or post.author_id == commenter.id:
        return
    if not await session.scalar(select(access.build_block_condition(post.author_id, commenter.id))):
        await notify_author(session, access.Target(post), NotificationKind.NEW_COMMENT)


async def create_comment(
    session: AsyncSession, post_id: UUID, request: CommentRequest, author: User
) -> CommentResponse:
    """Return the new comment, or the one that request.client_id has already created."""
    post = await access.lock_unhidden_post(session, post_id, author)
    # The key is scoped to the post, whose lock serializes parallel retries.
    client_id = f"{post_id}/{request.client_id}"
    is_requested = (Comment.author_id == author.id) & (Comment.client_id == client_id)
    if not await session.scalar(select(Comment.id).where(is_requested)):
        comment = Comment(
            id=uuid4(),
            post_id=post_id,
            author_id=author.id,
            client_id=client_id,
            body=request.body,
        )
        session.add(comment)
        post.comment_count += 1
        broadcast_after_commit(session, NewCommentEvent(post_id=post_id, comment_id=comment.id))
        await notify_post_author(session, post, author)
    return CommentResponse.model_validate(
        await session.scalar(select_comments(author).where(is_requested))
    )


async def delete_comment(session: AsyncSession, comment_id: UUID, author: User) -> None:
    target = await access.lock_comment(session, comment_id, author)
    access.require_author(target.content, author)
    await session.delete(target.content)
    target.post.comment_count -= 1
