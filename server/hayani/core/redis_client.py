"""The process-wide Redis client."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import TimeoutError as RedisTimeoutError

from hayani.core.clock import get_current_time
from hayani.core.settings import get_settings

# Requests proceed without Redis, so an outage must be detected quickly.
REDIS_TIMEOUT_SECONDS = 2
RECONNECT_DELAY = timedelta(seconds=5)


class CircuitBreakerPool(BlockingConnectionPool):
    """Fails immediately for RECONNECT_DELAY after a connection attempt has timed out.

    Otherwise a request would wait for one timeout per rate limit, event and task.
    """

    next_attempt_at = datetime.min.replace(tzinfo=UTC)

    async def get_connection(self, *_: object, **__: object) -> Any:
        if get_current_time() < self.next_attempt_at:
            raise RedisTimeoutError(f"No connection until next_attempt_at={self.next_attempt_at}")
        try:
            return await super().get_connection()  # type: ignore[no-untyped-call]
        except RedisTimeoutError:
            self.next_attempt_at = get_current_time() + RECONNECT_DELAY
            raise


@cache
def get_redis() -> Redis:
    pool = CircuitBreakerPool.from_url(
        get_settings().redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that Redis has closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
    )
    return Redis.from_pool(pool)


def build_redis_key(*parts: object) -> str:
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
