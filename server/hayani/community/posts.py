"""Creates, edits, deletes and likes posts."""

from uuid import UUID

from sqlalchemy import ScalarSelect, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community import access
from hayani.community.models import Post, PostLike
from hayani.community.schemas import LikeState, NewPostRequest, PostContent
from hayani.core.clock import get_current_time
from hayani.realtime.schemas import PostHiddenEvent
from hayani.realtime.service import broadcast_after_commit
from hayani.users.locks import lock_user
from hayani.users.models import Occupation, User


def select_stored_occupation(author: User) -> ScalarSelect[Occupation | None]:
    """Unlike author.occupation, include a change committed before the author's row was locked."""
    return select(User.occupation).where(User.id == author.id).scalar_subquery()


async def create_post(session: AsyncSession, request: NewPostRequest, author: User) -> UUID:
    """Return the id of the new post, or of the one that request.client_id has already created."""
    # The author's row lock serializes parallel retries.
    await lock_user(session, author.id)
    identity = {"author_id": author.id, "client_id": request.client_id}
    if post_id := await session.scalar(select(Post.id).filter_by(**identity)):
        return post_id
    post = Post(**identity, author_occupation=select_stored_occupation(author))
    post.set_content(category=request.category, title=request.title, body=request.body)
    session.add(post)
    await session.flush()
    return post.id


async def update_post(
    session: AsyncSession, post_id: UUID, request: PostContent, author: User
) -> None:
    post = await access.lock_unhidden_post(session, post_id, author)
    access.require_author(post, author)
    post.set_content(category=request.category, title=request.title, body=request.body)
    post.edited_at = get_current_time()


async def copy_author_occupation(session: AsyncSession, author: User) -> None:
    await lock_user(session, author.id)
    occupation = select_stored_occupation(author)
    await session.execute(
        update(Post)
        .where(Post.author_id == author.id, Post.author_occupation.is_distinct_from(occupation))
        .values(author_occupation=occupation)
    )


async def delete_post(session: AsyncSession, post_id: UUID, author: User) -> None:
    post = await access.lock_post(session, post_id, author)
    access.require_author(post, author)
    await session.delete(post)
    broadcast_after_commit(session, PostHiddenEvent(post_id=post_id))


async def set_like(
    session: AsyncSession, post_id: UUID, user: User, *, is_liked: bool
) -> LikeState:
    post = await access.lock_unhidden_post(session, post_id, user)
    like = await session.get(PostLike, (post_id, user.id))
    if is_liked and like is None:
        session.add(PostLike(post_id=post_id, user_id=user.id))
        post.like_count += 1
    elif not is_liked and like is not None:
        await session.delete(like)
        post.like_count -= 1
    return LikeState(is_liked=is_liked, like_count=post.like_count)
