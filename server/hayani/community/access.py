"""Who may see which content, and the lock that serializes the writes to a post."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, case, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hayani.community.errors import PostHiddenError
from hayani.community.models import Comment, Post, PostStatus, UserBlock
from hayani.community.moderation_models import ContentType
from hayani.community.schemas import ContentReference
from hayani.core.errors import ForbiddenError, NotFoundError
from hayani.users.models import Role, User

# A CommunityAuthor, or NULL for a deleted account. The statement outer-joins User.
AUTHOR_COLUMN = case(
    (
        User.id.is_not(None),
        func.json_build_object(
            "nickname", User.nickname, "occupation", User.occupation, type_=JSON
        ),
    )
).label("author")


@dataclass(frozen=True)
class Target:
    """A locked post, or one of its comments."""

    post: Post
    comment: Comment | None = None

    @property
    def content(self) -> Post | Comment:
        return self.comment or self.post


def build_visibility_condition(viewer: User) -> ColumnElement[bool]:
    """Match the posts that viewer may see. Only its author and admins see a hidden post."""
    if viewer.role == Role.ADMIN:
        return true()
    return (Post.status == PostStatus.VISIBLE) | (Post.author_id == viewer.id)


def build_block_condition(
    user_id: UUID, author_id: UUID | InstrumentedAttribute[UUID | None]
) -> ColumnElement[bool]:
    """Return the condition that user_id has blocked author_id."""
    return exists().where(UserBlock.user_id == user_id, UserBlock.blocked_user_id == author_id)


async def lock_post(session: AsyncSession, post_id: UUID, viewer: User) -> Post:
    """Load a post. Every write to it, or to its comments, likes or reports, holds this lock."""
    post = await session.scalar(
        select(Post)
        .where(Post.id == post_id, build_visibility_condition(viewer))
        .with_for_update(key_share=True)
    )
    if post is None:
        raise NotFoundError(f"post_id={post_id} not found for the caller")
    return post


async def lock_unhidden_post(session: AsyncSession, post_id: UUID, viewer: User) -> Post:
    post = await lock_post(session, post_id, viewer)
    if post.status != PostStatus.VISIBLE:
        raise PostHiddenError(f"post_id={post_id} has status={post.status}; expected visible")
    return post


async def lock_comment(session: AsyncSession, comment_id: UUID, viewer: User) -> Target:
    condition = (Comment.id == comment_id) & ~Comment.hidden
    if post_id := await session.scalar(select(Comment.post_id).where(condition)):
        post = await lock_post(session, post_id, viewer)
        # Another request can delete or hide the comment before the lock is granted.
        if comment := await session.scalar(select(Comment).where(condition)):
            return Target(post, comment)
    raise NotFoundError(f"comment_id={comment_id} not found")


async def lock_target(session: AsyncSession, reference: ContentReference, viewer: User) -> Target:
    if reference.target_type == ContentType.COMMENT:
        return await lock_comment(session, reference.target_id, viewer)
    return Target(await lock_post(session, reference.target_id, viewer))


def require_author(content: Post | Comment, user: User) -> None:
    if content.author_id != user.id:
        raise ForbiddenError(f"user_id={user.id} is not the author of id={content.id}")
