"""Requests that are authenticated before, and write after, the deletion of their account."""

import asyncio

import pytest
from sqlalchemy import delete, text

from hayani.core.database import open_transaction
from hayani.users.models import User
from tests.support.polling import wait_until
from tests.support.users import create_user, sign_in_client

BLOCKED_TRANSACTION_STATEMENT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/character/feed", None),
        ("PATCH", "/users/me", {"nickname": "renamed"}),
        ("POST", "/journal/sync", {"sinceRevision": 0, "mutations": []}),
    ],
    ids=["insert", "update", "lock"],
)
async def test_write_returns_404(client, method, path, body):
    user = sign_in_client(client, await create_user())

    async with open_transaction() as session:
        await session.execute(delete(User).filter_by(id=user.id))
        request = asyncio.create_task(client.request(method, path, json=body))
        await wait_until(lambda: session.scalar(BLOCKED_TRANSACTION_STATEMENT))

    assert (await request).status_code == 404
