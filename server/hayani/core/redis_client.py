"""The process-wide Redis client."""

from functools import cache

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from hayani.core.settings import get_settings

# Requests proceed without Redis, so an outage must be detected quickly.
REDIS_TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    pool = BlockingConnectionPool.from_url(
        get_settings().redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that Redis has closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    return Redis.from_pool(pool)


def build_redis_key(*parts: object) -> str:
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
