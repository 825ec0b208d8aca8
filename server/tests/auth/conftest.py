import httpx2
import pytest

from hayani.auth.providers import http_client
from hayani.auth.providers.jwks_cache import get_jwks_cache
from tests.support.providers import ProviderTransport


@pytest.fixture(autouse=True)
def provider_transport(monkeypatch):
    transport = ProviderTransport()
    provider_client = httpx2.AsyncClient(transport=transport, trust_env=False)
    monkeypatch.setattr(http_client, "get_provider_client", lambda: provider_client)
    get_jwks_cache.cache_clear()
    return transport
