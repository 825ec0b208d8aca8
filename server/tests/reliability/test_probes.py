"""The health probes of a real API process whose connections to a service are cut."""

import pytest

from dev.processes import run_api_process
from tests.support.clients import create_process_client
from tests.support.tcp_proxy import run_database_proxy, run_redis_proxy


@pytest.fixture(scope="module")
async def proxies(migrated_database):
    async with run_database_proxy() as database_proxy, run_redis_proxy() as redis_proxy:
        yield {"DATABASE_URL": database_proxy, "REDIS_URL": redis_proxy}


@pytest.fixture(scope="module")
async def api(proxies):
    async with run_api_process(**{name: proxy.url for name, proxy in proxies.items()}) as process:
        yield process


@pytest.fixture
async def client(api, proxies):
    for proxy in proxies.values():
        proxy.restore_connections()
    async with create_process_client(api) as api_client:
        # This request discards the pooled connections that an earlier test has cut.
        await api_client.get("/health/ready")
        yield api_client


async def test_readiness_is_ok_with_both_services(client):
    assert (await client.get("/health/ready")).json() == {"status": "ok"}


async def test_readiness_is_degraded_without_redis(client, proxies):
    proxies["REDIS_URL"].cut_connections()

    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


async def test_readiness_fails_without_the_database(client, proxies):
    proxies["DATABASE_URL"].cut_connections()

    assert (await client.get("/health/ready")).status_code == 503


async def test_liveness_needs_neither_service(client, proxies):
    for proxy in proxies.values():
        proxy.cut_connections()

    assert (await client.get("/health/live")).status_code == 200
