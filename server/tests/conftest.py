"""Fixtures that run the API on real PostgreSQL and Redis. Requests commit, as in production."""

import os
import shutil

import httpx2
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.databases import recreate_database
from dev.isolation import isolate_environment
from hayani.core.database import open_transaction
from hayani.core.redis_client import build_redis_key, get_redis
from hayani.core.settings import get_settings
from hayani.main import app
from hayani.realtime import service as realtime_service
from tests.support.database import build_cleanup_statement

isolate_environment(f"test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database():
    recreate_database(get_settings().database_url)


@pytest.fixture
async def database(migrated_database):
    """Start the test with empty tables, no Redis keys and no media files."""
    async with open_transaction() as session:
        await session.execute(text(build_cleanup_statement()))
    async for key in get_redis().scan_iter(build_redis_key("*"), count=10_000):
        await get_redis().delete(key)
    shutil.rmtree(get_settings().media_directory, ignore_errors=True)


@pytest.fixture
async def client(database):
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://api.test") as api_client:
        yield api_client


@pytest.fixture
def override_settings(monkeypatch):
    def apply_overrides(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return apply_overrides


@pytest.fixture
def published_messages(monkeypatch):
    """The messages that the API publishes to Redis during the test."""
    messages = []
    publish_message = realtime_service.publish_message

    async def record_message(message):
        messages.append(message)
        await publish_message(message)

    monkeypatch.setattr(realtime_service, "publish_message", record_message)
    return messages
