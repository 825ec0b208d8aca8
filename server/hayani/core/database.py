"""Database connections, transactions and actions that follow a commit."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, Any, TypeVar

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from hayani.core.errors import NotFoundError
from hayani.core.settings import get_settings

# libpq options. Without the last two, an unresponsive host blocks a connection for 15 minutes.
CONNECTION_TIMEOUTS = {"connect_timeout": 5, "keepalives_idle": 5, "tcp_user_timeout": 10_000}
AFTER_COMMIT_KEY = "after_commit_actions"

RowT = TypeVar("RowT")

logger = logging.getLogger(__name__)


@cache
def get_engine() -> AsyncEngine:
    settings = get_settings()
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Statement parameters hold personal data and must not reach exception messages.
        hide_parameters=True,
        connect_args=CONNECTION_TIMEOUTS,
    )


async def get_existing_row(
    session: AsyncSession, model: type[RowT], primary_key: object, **options: Any
) -> RowT:
    """Like session.get, but raise NotFoundError for an absent row."""
    row = await session.get(model, primary_key, **options)
    if row is None:
        raise NotFoundError(f"{model.__name__} with primary_key={primary_key} not found")
    return row


def run_after_commit(session: AsyncSession, action: Callable[[], Awaitable[object]]) -> None:
    """Run action once session commits. A rollback discards it, and its failure is only logged."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(action)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and rolls back on an exception."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()
    for action in session.info.get(AFTER_COMMIT_KEY, []):
        try:
            await action()
        except Exception:
            logger.exception("After-commit action failed; the transaction remains committed")


async def provide_session() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit never returns 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]
