from functools import cache

import httpx2

PROVIDER_TIMEOUT_SECONDS = 5


@cache
def get_provider_client() -> httpx2.AsyncClient:
    return httpx2.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS)
