from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.models import Identity
from hayani.auth.providers.identity import VerifiedIdentity
from hayani.auth.schemas import SessionResponse
from hayani.auth.sessions import start_session
from hayani.users.models import User


async def find_or_create_user(session: AsyncSession, verified: VerifiedIdentity) -> User:
    # The lock serializes concurrent first sign-ins of one subject, for which no row exists yet.
    lock_key = func.hashtextextended(f"{verified.provider}:{verified.subject}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    identity = await session.get(Identity, (verified.provider, verified.subject))
    if identity:
        return await session.get_one(User, identity.user_id)

    user = User(provider=verified.provider, email=verified.verified_email)
    session.add(user)
    await session.flush()
    session.add(Identity(provider=verified.provider, subject=verified.subject, user_id=user.id))
    return user


async def sign_in(
    session: AsyncSession, verified: VerifiedIdentity, *, device_name: str
) -> SessionResponse:
    user = await find_or_create_user(session, verified)
    return await start_session(session, user, provider=verified.provider, device_name=device_name)
