"""OpenID Connect ID token verification."""

from typing import Any

import httpx2
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from hayani.auth.errors import InvalidProviderTokenError, ProviderUnavailableError
from hayani.auth.providers.http_client import get_provider_client
from hayani.core.clock import get_current_time

LEEWAY_SECONDS = 60


async def fetch_key_set(jwks_url: str) -> KeySet:
    try:
        response = await get_provider_client().get(jwks_url)
        return KeySet.import_key_set(response.raise_for_status().json())
    except (httpx2.HTTPError, JoseError, KeyError, ValueError) as error:
        raise ProviderUnavailableError(f"Cannot load jwks_url={jwks_url}") from error


async def verify_id_token(
    id_token: str, *, jwks_url: str, issuers: list[str], audiences: list[str]
) -> dict[str, Any]:
    """Return the claims of an RS256 id_token that one of issuers issued to audiences only."""
    key_set = await fetch_key_set(jwks_url)
    options = {
        "iss": {"essential": True, "values": issuers},
        "aud": {"essential": True, "values": audiences},
    }
    try:
        token = jwt.decode(id_token, key_set, algorithms=["RS256"])
        CodeIDToken(token.claims, token.header, options).validate(
            now=int(get_current_time().timestamp()), leeway=LEEWAY_SECONDS
        )
    except (JoseError, TypeError, ValueError) as error:
        raise InvalidProviderTokenError(f"Invalid idToken: {type(error).__name__}") from error

    # Authlib accepts an empty sub and an aud list with additional members.
    audience = token.claims["aud"]
    token_audiences = audience if isinstance(audience, list) else [audience]
    if not token.claims["sub"] or any(each not in audiences for each in token_audiences):
        raise InvalidProviderTokenError("idToken has an empty sub or an unknown aud")
    return token.claims
