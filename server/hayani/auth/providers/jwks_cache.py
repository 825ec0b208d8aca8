"""Caches each provider's signing keys in this process."""

import asyncio
import logging
import re
from datetime import UTC, datetime, timedelta
from functools import cache

import httpx2
from joserfc.errors import JoseError
from joserfc.jwk import Key, KeySet

from hayani.auth.errors import InvalidProviderTokenError, ProviderUnavailableError
from hayani.auth.providers.http_client import send_request
from hayani.core.clock import get_current_time

DEFAULT_MAX_AGE = timedelta(hours=1)
# How long cached keys remain usable while fetching fails.
MAX_STALE_AGE = timedelta(hours=24)
# Kakao blocks clients that fetch its keys frequently.
MIN_FETCH_INTERVAL = timedelta(seconds=60)
EMPTY_CACHE_FETCH_INTERVAL = timedelta(seconds=5)
EPOCH = datetime.fromtimestamp(0, UTC)

logger = logging.getLogger(__name__)


def read_max_age(response: httpx2.Response) -> timedelta:
    match = re.search(r"max-age=(\d{1,9})", response.headers.get("Cache-Control", ""))
    return min(timedelta(seconds=int(match[1])), MAX_STALE_AGE) if match else DEFAULT_MAX_AGE


class JwksCache:
    def __init__(self, jwks_url: str) -> None:
        self.jwks_url = jwks_url
        self.keys_by_id: dict[str | None, Key] = {}
        self.fresh_until = EPOCH
        self.usable_until = EPOCH
        self.next_fetch_at = EPOCH
        self.fetch_lock = asyncio.Lock()

    def has_usable_keys(self) -> bool:
        return get_current_time() < self.usable_until

    async def fetch_keys(self) -> None:
        try:
            response = await send_request("GET", self.jwks_url)
            self.keys_by_id = {key.kid: key for key in KeySet.import_key_set(response.json())}
            self.fresh_until = get_current_time() + read_max_age(response)
            self.usable_until = get_current_time() + MAX_STALE_AGE
        except (ProviderUnavailableError, JoseError, KeyError, TypeError, ValueError) as error:
            logger.error("Cannot load jwks_url=%s: %r", self.jwks_url, error)
        interval = MIN_FETCH_INTERVAL if self.has_usable_keys() else EMPTY_CACHE_FETCH_INTERVAL
        self.next_fetch_at = get_current_time() + interval

    async def get_key(self, key_id: str) -> Key:
        if key_id not in self.keys_by_id or get_current_time() >= self.fresh_until:
            # Callers that wait for the lock share the result of the fetch in progress.
            async with self.fetch_lock:
                if get_current_time() >= self.next_fetch_at:
                    await self.fetch_keys()
        if not self.has_usable_keys():
            raise ProviderUnavailableError(f"Cannot load jwks_url={self.jwks_url}")
        if key_id not in self.keys_by_id:
            raise InvalidProviderTokenError(f"The token's kid is not in jwks_url={self.jwks_url}")
        return self.keys_by_id[key_id]


@cache
def get_jwks_cache(jwks_url: str) -> JwksCache:
    return JwksCache(jwks_url)
