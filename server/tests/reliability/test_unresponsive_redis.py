"""Redis accepts connections and never replies, so every attempt lasts until its timeout."""

import asyncio

import pytest

from hayani.core.redis_client import RECONNECT_DELAY, get_redis
from tests.support.career import create_posting, create_seeker_with_resume, submit_application


@pytest.fixture
async def redis_connections(database, override_settings):
    """The connections that the API has opened to the unresponsive server."""
    writers = []
    server = await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0)
    override_settings(redis_url=f"redis://127.0.0.1:{server.sockets[0].getsockname()[1]}")
    await get_redis().aclose()
    get_redis.cache_clear()
    yield writers
    get_redis.cache_clear()
    for closeable in (*writers, server):
        closeable.close()


async def test_apply_succeeds_after_a_single_timeout(client, redis_connections, clock):
    seeker = await create_seeker_with_resume()

    response = await submit_application(client, seeker, await create_posting())

    assert (response.status_code, len(redis_connections)) == (201, 1)


async def test_connection_is_attempted_again_after_the_delay(client, redis_connections, clock):
    await client.get("/health/ready")
    clock.shift(RECONNECT_DELAY)

    await client.get("/health/ready")

    assert len(redis_connections) == 2
