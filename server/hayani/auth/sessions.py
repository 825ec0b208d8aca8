"""Device sessions: creation, refresh token rotation and revocation."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.access_tokens import ACCESS_TOKEN_LIFETIME, AccessClaims, encode_access_token
from hayani.auth.models import DeviceSession, Provider, RefreshToken
from hayani.auth.schemas import SessionResponse, SignedInDevice
from hayani.core.clock import get_current_time
from hayani.core.errors import UnauthenticatedError
from hayani.realtime.service import disconnect_after_commit
from hayani.users.models import User
from hayani.users.schemas import UserResponse

SESSION_IDLE_TIMEOUT = timedelta(days=60)
REFRESH_TOKEN_BYTES = 32
MAX_LISTED_DEVICES = 50

# Built once, because every request runs it.
SESSION_USER_STATEMENT = (
    select(User).join(DeviceSession).where(DeviceSession.id == bindparam("device_session_id"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


async def load_session_user(session: AsyncSession, claims: AccessClaims) -> User:
    parameters = {"device_session_id": claims.device_session_id}
    user = await session.scalar(SESSION_USER_STATEMENT, parameters)
    if user is None:
        raise UnauthenticatedError(f"device_session_id={claims.device_session_id} is revoked")
    return user


def issue_tokens(
    session: AsyncSession, device_session: DeviceSession, user: User
) -> SessionResponse:
    refresh_token = secrets.token_urlsafe(REFRESH_TOKEN_BYTES)
    token_hash = hash_token(refresh_token)
    device_session.current_token_hash = token_hash
    device_session.refreshed_at = get_current_time()
    session.add(RefreshToken(token_hash=token_hash, device_session_id=device_session.id))
    return SessionResponse(
        token=encode_access_token(user_id=user.id, device_session_id=device_session.id),
        refresh_token=refresh_token,
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        user=UserResponse.model_validate(user),
    )


async def start_session(
    session: AsyncSession, user: User, *, provider: Provider, device_name: str
) -> SessionResponse:
    device_session = DeviceSession(user_id=user.id, provider=provider, device_name=device_name)
    session.add(device_session)
    await session.flush()
    return issue_tokens(session, device_session, user)


async def rotate_refresh_token(session: AsyncSession, refresh_token: str) -> SessionResponse | None:
    """Exchange refresh_token for new tokens, or return None if it is unusable.

    The previous token stays valid until its successor is used, which tolerates a lost response.
    Any other retired token indicates theft and revokes the session.
    """
    token_hash = hash_token(refresh_token)
    device_session = await session.scalar(
        select(DeviceSession)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash)
        .with_for_update(of=DeviceSession)
    )
    if device_session is None:
        return None

    usable_hashes = (device_session.current_token_hash, device_session.previous_token_hash)
    is_expired = get_current_time() - device_session.refreshed_at > SESSION_IDLE_TIMEOUT
    if is_expired or token_hash not in usable_hashes:
        await revoke_sessions(session, DeviceSession.id == device_session.id)
        return None

    device_session.previous_token_hash = token_hash
    user = await session.get_one(User, device_session.user_id)
    return issue_tokens(session, device_session, user)


def build_idle_condition() -> ColumnElement[bool]:
    return DeviceSession.refreshed_at < get_current_time() - SESSION_IDLE_TIMEOUT


def build_other_sessions_condition(claims: AccessClaims) -> ColumnElement[bool]:
    return and_(
        DeviceSession.user_id == claims.user_id, DeviceSession.id != claims.device_session_id
    )


async def list_devices(session: AsyncSession, claims: AccessClaims) -> list[SignedInDevice]:
    """Return the caller's device, then the user's others by most recent activity."""
    is_current = (DeviceSession.id == claims.device_session_id).label("is_current")
    rows = await session.execute(
        select(
            DeviceSession.id,
            DeviceSession.device_name,
            DeviceSession.provider,
            DeviceSession.refreshed_at.label("last_active_at"),
            is_current,
        )
        .where(DeviceSession.user_id == claims.user_id, ~build_idle_condition())
        .order_by(is_current.desc(), DeviceSession.refreshed_at.desc())
        .limit(MAX_LISTED_DEVICES)
    )
    return [SignedInDevice.model_validate(row) for row in rows]


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the device sessions that match condition and close their WebSockets."""
    revoked_ids = await session.scalars(
        delete(DeviceSession).where(condition).returning(DeviceSession.id)
    )
    disconnect_after_commit(session, device_session_ids=list(revoked_ids))
