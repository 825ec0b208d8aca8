from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import NotFoundError
from hayani.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID, *, blocks_inserts: bool = False) -> None:
    """Serialize this transaction with the others that lock user_id.

    With blocks_inserts, an insert of any row that refers to the user waits too.
    """
    statement = select(User.id).filter_by(id=user_id).with_for_update(key_share=not blocks_inserts)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"user_id={user_id} was deleted by a concurrent request")
