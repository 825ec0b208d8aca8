"""Short-lived bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from hayani.core.clock import get_current_time
from hayani.core.errors import UnauthenticatedError
from hayani.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
ISSUER = "hayani"
AUDIENCE = "hayani-app"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    device_session_id: UUID
    expires_at: datetime


def encode_access_token(*, user_id: UUID, device_session_id: UUID) -> str:
    issued_at = get_current_time()
    claims = {
        "iss": ISSUER,
        "aud": AUDIENCE,
        "sub": str(user_id),
        "sid": str(device_session_id),
        "iat": issued_at,
        "exp": issued_at + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, get_settings().session_secret.get_secret_value(), ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            get_settings().session_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            issuer=ISSUER,
            # iat is not compared, because the issuing host's clock can be ahead of this one.
            options={"require": ["iss", "aud", "sub", "sid", "iat", "exp"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"Invalid access token: {type(error).__name__}") from error
    return AccessClaims(
        user_id=UUID(claims["sub"]),
        device_session_id=UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
