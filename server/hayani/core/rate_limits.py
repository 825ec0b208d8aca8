"""Fixed-window rate limits, counted in Redis so that all API processes share them."""

import logging

from fastapi import Request
from redis.exceptions import RedisError

from hayani.core.clock import get_current_time
from hayani.core.errors import RateLimitedError
from hayani.core.redis_client import build_redis_key, get_redis
from hayani.core.settings import get_settings

logger = logging.getLogger(__name__)


async def enforce_rate_limit(
    scope: str, subject: object, *, limit: int, window_seconds: int = 60
) -> None:
    """Count one request of subject in scope. Requests are allowed while Redis is unreachable."""
    window_index, elapsed_seconds = divmod(int(get_current_time().timestamp()), window_seconds)
    key = build_redis_key("rate", scope, subject, window_index)
    try:
        pipeline = get_redis().pipeline(transaction=False)
        pipeline.incr(key)
        pipeline.expire(key, window_seconds)
        request_count, _ = await pipeline.execute()
    except RedisError as error:
        logger.warning("Rate limit scope=%s is not enforced: %s", scope, error)
        return
    if request_count > limit:
        raise RateLimitedError(
            f"scope={scope} allows {limit} requests per {window_seconds} seconds",
            headers={"Retry-After": str(window_seconds - elapsed_seconds)},
        )


async def enforce_address_rate_limit(request: Request) -> None:
    """Dependency of routes that are called before sign-in."""
    address = request.client.host if request.client else "unknown"
    await enforce_rate_limit("address", address, limit=get_settings().address_requests_per_minute)
