"""Fixtures that run the API on real PostgreSQL and Redis. Requests commit, as in production."""

import os
from datetime import datetime

import httpx2
import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import recreate_database
from dev.isolation import isolate_environment
from hayani.auth.providers import http_client
from hayani.auth.providers.jwks_cache import get_jwks_cache
from hayani.core.clock import KST
from hayani.core.settings import get_settings
from hayani.realtime import service as realtime_service
from tests.support.clients import create_api_client
from tests.support.database import clear_stored_data
from tests.support.providers import ProviderTransport

isolate_environment(f"test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database():
    recreate_database(get_settings().database_url)


@pytest.fixture
async def database(migrated_database):
    await clear_stored_data()


@pytest.fixture
async def client(database):
    async with create_api_client() as api_client:
        yield api_client


@pytest.fixture
def clock(time_machine):
    """Freezes the time at 2027-01-09 23:59:59 KST. `clock.shift` advances it."""
    time_machine.move_to(datetime(2027, 1, 9, 23, 59, 59, tzinfo=KST), tick=False)
    return time_machine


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


@pytest.fixture(autouse=True)
def provider_transport(monkeypatch):
    """Routes every call to an identity provider to the mock providers in this process."""
    transport = ProviderTransport()
    provider_client = httpx2.AsyncClient(transport=transport, trust_env=False)
    monkeypatch.setattr(http_client, "get_provider_client", lambda: provider_client)
    get_jwks_cache.cache_clear()
    return transport
