"""Naver's tokens are opaque and name no app, so the server redeems one with its own credentials."""

from typing import Any

from hayani.auth.errors import InvalidProviderTokenError, ProviderUnavailableError
from hayani.auth.models import Provider, ProviderGrant
from hayani.auth.providers.configuration import require_setting
from hayani.auth.providers.http_client import parse_json_object, revoke_refresh_token, send_request
from hayani.auth.providers.results import VerifiedIdentity
from hayani.auth.schemas import ProviderCredential
from hayani.auth.token_encryption import encrypt_token
from hayani.core.settings import NaverSettings, get_settings

SUCCESS_RESULT_CODE = "00"


def get_naver_settings() -> NaverSettings:
    return require_setting(get_settings().naver, "NAVER__CLIENT_ID")


async def redeem_refresh_token(refresh_token: str) -> str:
    """Return a new access token."""
    settings = get_naver_settings()
    form = {
        "grant_type": "refresh_token",
        "client_id": settings.client_id,
        "client_secret": settings.client_secret.get_secret_value(),
        "refresh_token": refresh_token,
    }
    response = await send_request("POST", f"{settings.auth_url}/oauth2.0/token", data=form)
    # Naver also reports errors with status 200.
    match parse_json_object(response):
        case {"error": error} if error != "server_error":
            raise InvalidProviderTokenError(f"Naver refused refreshToken with error={error}")
        case {"access_token": str(access_token)}:
            return access_token
        case _:
            raise ProviderUnavailableError("Naver returned no access_token")


async def fetch_profile(access_token: str) -> dict[str, Any]:
    response = await send_request(
        "GET",
        f"{get_naver_settings().api_url}/v1/nid/me",
        headers={"Authorization": f"Bearer {access_token}"},
    )
    body = parse_json_object(response)
    result_code = body.get("resultcode")
    profile: dict[str, Any] = body.get("response") or {}
    if result_code != SUCCESS_RESULT_CODE or not profile.get("id"):
        raise InvalidProviderTokenError(f"Naver returned no id, with resultcode={result_code}")
    return profile


async def verify_credential(credential: ProviderCredential) -> VerifiedIdentity:
    refresh_token = credential.require_field("refresh_token")
    profile = await fetch_profile(await redeem_refresh_token(refresh_token))
    return VerifiedIdentity(
        provider=Provider.NAVER,
        subject=profile["id"],
        display_name=profile.get("nickname"),
        email=profile.get("email"),
        # Naver's profile does not state that the address is verified.
        is_email_verified=False,
        encrypted_refresh_token=encrypt_token(refresh_token),
        client_id=get_naver_settings().client_id,
    )


async def revoke_grant(grant: ProviderGrant) -> None:
    settings = get_naver_settings()
    await revoke_refresh_token(
        f"{settings.auth_url}/oauth2.0/revoke",
        grant,
        client_secret=settings.client_secret.get_secret_value(),
    )
