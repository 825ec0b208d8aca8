import hashlib
import json
import logging
from datetime import timedelta

import jwt

from hayani.auth.errors import InvalidProviderTokenError, ProviderUnavailableError
from hayani.auth.models import Provider, ProviderGrant
from hayani.auth.providers.configuration import require_setting
from hayani.auth.providers.http_client import parse_json_object, revoke_refresh_token, send_request
from hayani.auth.providers.id_tokens import (
    TokenVerifier,
    convert_token_errors,
    list_audiences,
    require_nonce_claim,
)
from hayani.auth.providers.results import EventKind, ProviderEvent, VerifiedIdentity
from hayani.auth.schemas import ProviderCredential
from hayani.auth.token_encryption import encrypt_token
from hayani.core.clock import get_current_time
from hayani.core.settings import AppleSettings, get_settings

ISSUERS = ["https://appleid.apple.com", "https://account.apple.com"]
CLIENT_SECRET_AUDIENCE = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
EVENT_KINDS = {
    "account-delete": EventKind.ACCOUNT_DELETED,
    "account-deleted": EventKind.ACCOUNT_DELETED,
    "consent-revoked": EventKind.CONSENT_REVOKED,
    "email-disabled": EventKind.EMAIL_DISABLED,
    "email-enabled": EventKind.EMAIL_ENABLED,
}

logger = logging.getLogger(__name__)


def get_apple_settings() -> AppleSettings:
    return require_setting(get_settings().apple, "APPLE__BUNDLE_ID")


def build_verifier() -> TokenVerifier:
    settings = get_apple_settings()
    audiences = [settings.bundle_id, settings.services_id]
    return TokenVerifier(f"{settings.auth_url}/auth/keys", ISSUERS, audiences)


def build_client_secret(client_id: str) -> str:
    settings = get_apple_settings()
    issued_at = get_current_time()
    claims = {
        "iss": settings.team_id,
        "sub": client_id,
        "aud": CLIENT_SECRET_AUDIENCE,
        "iat": issued_at,
        "exp": issued_at + CLIENT_SECRET_LIFETIME,
    }
    private_key = settings.private_key.get_secret_value()
    return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.key_id})


async def exchange_code(authorization_code: str, *, client_id: str, subject: str) -> str:
    """Return the refresh token for authorization_code, which must belong to subject."""
    settings = get_apple_settings()
    form = {
        "grant_type": "authorization_code",
        "code": authorization_code,
        "client_id": client_id,
        "client_secret": build_client_secret(client_id),
    }
    if client_id == settings.services_id:
        form["redirect_uri"] = settings.redirect_uri
    response = await send_request("POST", f"{settings.auth_url}/auth/token", data=form)
    match parse_json_object(response):
        case {"id_token": str(id_token), "refresh_token": str(refresh_token)}:
            if (await build_verifier().verify_id_token(id_token))["sub"] != subject:
                raise InvalidProviderTokenError("authorizationCode belongs to another sub")
            return refresh_token
        case {"error": "invalid_grant"}:
            raise InvalidProviderTokenError("Apple refused authorizationCode")
        case body:
            raise ProviderUnavailableError(f"Apple returned error={body.get('error')}")


async def verify_credential(credential: ProviderCredential) -> VerifiedIdentity:
    nonce = credential.require_field("nonce")
    code = credential.require_field("authorization_code")
    claims = await build_verifier().verify_id_token(credential.require_field("id_token"))
    require_nonce_claim(claims, hashlib.sha256(nonce.encode()).hexdigest())
    client_id = list_audiences(claims)[0]
    try:
        refresh_token = await exchange_code(code, client_id=client_id, subject=claims["sub"])
    except ProviderUnavailableError as error:
        # The ID token proves the identity; the refresh token serves only a later revocation.
        logger.error("Apple code exchange failed for client_id=%s: %s", client_id, error)
        refresh_token = None
    return VerifiedIdentity(
        provider=Provider.APPLE,
        subject=claims["sub"],
        display_name=credential.full_name,
        email=claims.get("email"),
        is_email_verified=claims.get("email_verified") in (True, "true"),
        nonce=nonce,
        encrypted_refresh_token=encrypt_token(refresh_token) if refresh_token else None,
        client_id=client_id,
    )


async def revoke_grant(grant: ProviderGrant) -> None:
    assert grant.client_id is not None
    await revoke_refresh_token(
        f"{get_apple_settings().auth_url}/auth/revoke",
        grant,
        client_secret=build_client_secret(grant.client_id),
    )


async def verify_event(payload: str) -> ProviderEvent:
    claims = await build_verifier().verify_event_token(payload)
    with convert_token_errors():
        # events is one event, as either an object or a JSON string.
        event = claims["events"]
        if isinstance(event, str):
            event = json.loads(event)
        kind = EVENT_KINDS.get(event["type"])
        return ProviderEvent(Provider.APPLE, event["sub"], kind, event_id=claims["jti"])
