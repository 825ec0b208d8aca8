from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import open_transaction, run_after_commit
from tests.support.users import build_auth_headers, create_user


async def test_failed_commit_returns_503(client, monkeypatch):
    user = await create_user()
    commit_error = OperationalError("COMMIT", None, ConnectionError())
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=commit_error))

    response = await client.patch(
        "/users/me", json={"nickname": "renamed"}, headers=build_auth_headers(user)
    )

    assert response.status_code == 503


async def test_rollback_discards_after_commit_actions(database):
    action = AsyncMock()

    async def run_failing_transaction():
        async with open_transaction() as session:
            run_after_commit(session, action)
            raise LookupError

    with pytest.raises(LookupError):
        await run_failing_transaction()

    action.assert_not_called()


async def test_failed_after_commit_action_does_not_block_the_next(database):
    next_action = AsyncMock()

    async with open_transaction() as session:
        run_after_commit(session, AsyncMock(side_effect=ConnectionError))
        run_after_commit(session, next_action)

    next_action.assert_awaited_once()
