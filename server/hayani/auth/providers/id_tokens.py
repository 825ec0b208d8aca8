"""Verifies the JWTs that providers sign: OpenID Connect ID tokens and Apple's webhooks."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from jwt import InvalidTokenError, get_unverified_header

from hayani.auth.errors import InvalidNonceError, InvalidProviderTokenError
from hayani.auth.providers.jwks_cache import get_jwks_cache
from hayani.core.clock import get_current_time

LEEWAY_SECONDS = 60

Claims = dict[str, Any]


@contextmanager
def convert_token_errors() -> Iterator[None]:
    try:
        yield
    except (InvalidTokenError, JoseError, KeyError, TypeError, ValueError) as error:
        raise InvalidProviderTokenError(f"Invalid token: {type(error).__name__}") from error


def list_audiences(claims: Claims) -> list[str]:
    audience = claims.get("aud", [])
    return audience if isinstance(audience, list) else [audience]


def require_nonce_claim(claims: Claims, expected_nonce: str) -> None:
    if claims.get("nonce") != expected_nonce:
        raise InvalidNonceError("The nonce claim of idToken does not match nonce")


@dataclass(frozen=True)
class TokenVerifier:
    """Accepts RS256 tokens that one of issuers issued to members of audiences only."""

    jwks_url: str
    issuers: list[str]
    audiences: list[str]

    async def decode_token(self, encoded_token: str) -> jwt.Token:
        with convert_token_errors():
            key_id = get_unverified_header(encoded_token)["kid"]
            key = await get_jwks_cache(self.jwks_url).get_key(key_id)
            token = jwt.decode(encoded_token, key, algorithms=["RS256"])
        if token.claims.get("iss") not in self.issuers:
            raise InvalidProviderTokenError(f"The token's iss is not in {self.issuers}")
        # Authlib's own check accepts an aud list that also names another app.
        token_audiences = list_audiences(token.claims)
        if not token_audiences or any(each not in self.audiences for each in token_audiences):
            raise InvalidProviderTokenError("The token's aud is missing or names another app")
        return token

    async def verify_id_token(self, id_token: str) -> Claims:
        token = await self.decode_token(id_token)
        with convert_token_errors():
            CodeIDToken(token.claims, token.header).validate(
                now=int(get_current_time().timestamp()), leeway=LEEWAY_SECONDS
            )
        subject = token.claims["sub"]
        if not isinstance(subject, str) or not subject:
            raise InvalidProviderTokenError("The sub claim of idToken is not a non-empty string")
        return token.claims

    async def verify_event_token(self, event_token: str) -> Claims:
        """An event token has a jti, no sub and an optional exp."""
        token = await self.decode_token(event_token)
        registry = jwt.JWTClaimsRegistry(
            now=int(get_current_time().timestamp()), leeway=LEEWAY_SECONDS, jti={"essential": True}
        )
        with convert_token_errors():
            registry.validate(token.claims)
        return token.claims
