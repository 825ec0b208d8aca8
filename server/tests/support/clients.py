import httpx2

from hayani.main import app

RESPONSE_TIMEOUT_SECONDS = 60


def create_api_client():
    """Return a client of the API in this process."""
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://api.test")


def create_process_client(api_process):
    return httpx2.AsyncClient(
        base_url=api_process.url, timeout=RESPONSE_TIMEOUT_SECONDS, trust_env=False
    )
