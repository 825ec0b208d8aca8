"""A block hides an author's posts and comments from one user. The author is not told."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from hayani.community.access import lock_target
from hayani.community.models import UserBlock
from hayani.community.schemas import ContentReference
from hayani.core.errors import ForbiddenError
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.users.models import User


async def block_author(session: AsyncSession, reference: ContentReference, user: User) -> None:
    author_id = (await lock_target(session, reference, user)).content.author_id
    if author_id in (None, user.id):
        raise ForbiddenError(f"The author of id={reference.target_id} is deleted or is the caller")
    await session.execute(
        insert(UserBlock)
        .values(user_id=user.id, blocked_user_id=author_id)
        .on_conflict_do_nothing()
    )


async def list_blocked_users(session: AsyncSession, query: PageQuery, user: User) -> Page[Any]:
    blocked_user: Bundle[Any] = Bundle("block", UserBlock.id, User.nickname, User.occupation)
    statement = (
        select(blocked_user)
        .join_from(UserBlock, User, User.id == UserBlock.blocked_user_id)
        .where(UserBlock.user_id == user.id)
    )
    sort_keys = [UserBlock.created_at, UserBlock.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


async def delete_block(session: AsyncSession, block_id: UUID, user: User) -> None:
    await session.execute(delete(UserBlock).filter_by(id=block_id, user_id=user.id))
