"""Single-use values that bind an ID token to one sign-in attempt."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.errors import InvalidNonceError
from hayani.auth.models import SignInNonce
from hayani.core.clock import get_current_time

NONCE_BYTES = 32
NONCE_LIFETIME = timedelta(minutes=10)


def issue_nonce(session: AsyncSession) -> str:
    nonce = secrets.token_urlsafe(NONCE_BYTES)
    session.add(SignInNonce(value=nonce, expires_at=get_current_time() + NONCE_LIFETIME))
    return nonce


async def consume_nonce(session: AsyncSession, nonce: str) -> None:
    consumed_value = await session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.value == nonce, SignInNonce.expires_at > get_current_time())
        .returning(SignInNonce.value)
    )
    if consumed_value is None:
        raise InvalidNonceError("nonce is unknown, expired or consumed")
