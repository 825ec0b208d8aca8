"""A seeded database on which every route can be called without changing it."""

from dataclasses import dataclass

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_requests.values import load_sample_values, sign_in_test_logins
from dev.seed.runner import seed_database_once
from hayani.community.models import UserBlock
from hayani.core.database import AFTER_COMMIT_KEY, open_transaction
from hayani.media.models import MediaFile
from hayani.resume_parsing.models import ParseJob
from hayani.users.models import User
from tests.support.access_matrix import create_actors
from tests.support.clients import create_api_client
from tests.support.database import clear_stored_data, fetch_rows, insert_rows
from tests.support.users import build_auth_headers, create_user


@dataclass
class SeededData:
    samples: dict
    headers_by_actor: dict


@pytest.fixture(scope="module")
async def seeded_data(migrated_database):
    await clear_stored_data()
    await seed_database_once("en")
    [seeker] = await fetch_rows(User, email="seeker@example.com")
    [recruiter] = await fetch_rows(User, email="recruiter@example.com")
    await insert_rows(
        [
            MediaFile(owner_id=recruiter.id, purpose="certificate"),
            ParseJob(user_id=seeker.id, source="text", text="Han Seoyun"),
            UserBlock(user_id=seeker.id, blocked_user_id=(await create_user()).id),
        ]
    )
    users = await create_actors()
    headers_by_actor = {name: build_auth_headers(user) for name, user in users.items()}
    headers_by_actor["anonymous"] = {}
    async with open_transaction() as session:
        headers_by_actor |= await sign_in_test_logins(session)
        return SeededData(await load_sample_values(session), headers_by_actor)


@pytest.fixture
def write_transaction_ids():
    """The ids of the test's transactions that changed a row."""
    return []


@pytest.fixture
async def client(seeded_data, write_transaction_ids, monkeypatch):
    """A client whose requests reach the database's constraints and are then rolled back."""

    async def flush_without_commit(session):
        session.info.pop(AFTER_COMMIT_KEY, None)
        await session.flush()
        if transaction_id := await session.scalar(select(func.pg_current_xact_id_if_assigned())):
            write_transaction_ids.append(transaction_id)

    monkeypatch.setattr(AsyncSession, "commit", flush_without_commit)
    async with create_api_client() as api_client:
        yield api_client
