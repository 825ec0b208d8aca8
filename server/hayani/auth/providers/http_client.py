"""HTTP calls to providers. Every kind of outage becomes ProviderUnavailableError."""

from functools import cache
from typing import Any

import httpx2

from hayani.auth.errors import ProviderUnavailableError
from hayani.auth.models import ProviderGrant
from hayani.auth.token_encryption import decrypt_token

PROVIDER_TIMEOUT_SECONDS = 5


@cache
def get_provider_client() -> httpx2.AsyncClient:
    return httpx2.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS)


def build_status_error(response: httpx2.Response) -> ProviderUnavailableError:
    return ProviderUnavailableError(f"url={response.url} returned status={response.status_code}")


async def send_request(method: str, url: str, **options: Any) -> httpx2.Response:
    try:
        response = await get_provider_client().request(method, url, **options)
    except httpx2.HTTPError as error:
        raise ProviderUnavailableError(f"url={url} failed: {type(error).__name__}") from error
    if response.is_server_error or response.status_code == httpx2.codes.TOO_MANY_REQUESTS:
        raise build_status_error(response)
    return response


def parse_json_object(response: httpx2.Response) -> dict[str, Any]:
    try:
        body = response.json()
    except ValueError:
        body = None
    if not isinstance(body, dict):
        raise ProviderUnavailableError(f"url={response.url} did not return a JSON object")
    return body


async def revoke_refresh_token(url: str, grant: ProviderGrant, *, client_secret: str) -> None:
    """Revoke the token of grant at an RFC 7009 endpoint, which also accepts a revoked token."""
    assert grant.encrypted_refresh_token is not None
    form = {
        "client_id": grant.client_id,
        "client_secret": client_secret,
        "token": decrypt_token(grant.encrypted_refresh_token),
        "token_type_hint": "refresh_token",
    }
    response = await send_request("POST", url, data=form)
    if not response.is_success:
        raise build_status_error(response)
