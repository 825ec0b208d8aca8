"""Identities: sign-in, linking and unlinking. Accounts never merge by email."""

from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth import sessions
from hayani.auth.access_tokens import AccessClaims
from hayani.auth.errors import IdentityInUseError, LastIdentityError, ProviderAlreadyLinkedError
from hayani.auth.models import DeviceSession, Identity, Provider
from hayani.auth.nonces import consume_nonce
from hayani.auth.providers.results import VerifiedIdentity
from hayani.auth.revocations import cancel_revocation, queue_revocations
from hayani.auth.schemas import RevocationResponse, SessionResponse
from hayani.core.errors import NotFoundError
from hayani.users.locks import lock_user
from hayani.users.models import User


async def list_identities(session: AsyncSession, user_id: UUID) -> list[Identity]:
    statement = select(Identity).where(Identity.user_id == user_id).order_by(Identity.created_at)
    return list(await session.scalars(statement))


async def lock_identities(session: AsyncSession, user_id: UUID) -> dict[Provider, Identity]:
    """Return the identities of user_id, whose row lock serializes concurrent changes to them."""
    await lock_user(session, user_id, blocks_inserts=True)
    return {identity.provider: identity for identity in await list_identities(session, user_id)}


async def lock_subject(session: AsyncSession, provider: Provider, subject: str) -> Identity | None:
    """Return the identity of subject. The lock is advisory, because a new subject has no row."""
    lock_key = func.hashtextextended(f"{provider}:{subject}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return await session.get(Identity, (provider, subject))


async def accept_verification(session: AsyncSession, verified: VerifiedIdentity) -> Identity | None:
    """Consume the nonce of verified, cancel its pending revocation and return its stored row."""
    if verified.nonce is not None:
        await consume_nonce(session, verified.nonce)
    identity = await lock_subject(session, verified.provider, verified.subject)
    await cancel_revocation(session, verified.provider, verified.subject)
    return identity


def update_identity(identity: Identity, verified: VerifiedIdentity) -> None:
    """Copy the values that verified has. Apple omits the name after the first authorization."""
    identity.display_name = verified.display_name or identity.display_name
    if verified.email:
        identity.email = verified.email
        identity.is_email_verified = verified.is_email_verified
    if verified.encrypted_refresh_token:
        identity.encrypted_refresh_token = verified.encrypted_refresh_token
        identity.client_id = verified.client_id


def add_identity(session: AsyncSession, user: User, verified: VerifiedIdentity) -> None:
    identity = Identity(provider=verified.provider, subject=verified.subject, user_id=user.id)
    update_identity(identity, verified)
    session.add(identity)
    if user.email is None and verified.is_email_verified:
        user.email = verified.email


async def sign_in(
    session: AsyncSession, verified: VerifiedIdentity, *, device_name: str
) -> SessionResponse:
    if identity := await accept_verification(session, verified):
        update_identity(identity, verified)
        user = await session.get_one(User, identity.user_id)
    else:
        user = User(provider=verified.provider)
        session.add(user)
        await session.flush()
        add_identity(session, user, verified)
    return await sessions.start_session(
        session, user, provider=verified.provider, device_name=device_name
    )


async def link_identity(session: AsyncSession, user: User, verified: VerifiedIdentity) -> None:
    if identity := await accept_verification(session, verified):
        if identity.user_id != user.id:
            raise IdentityInUseError(f"The provider={verified.provider} subject has another user")
        update_identity(identity, verified)
    elif verified.provider in await lock_identities(session, user.id):
        raise ProviderAlreadyLinkedError(f"user_id={user.id} has provider={verified.provider}")
    else:
        add_identity(session, user, verified)


async def unlink_identity(
    session: AsyncSession, claims: AccessClaims, provider: Provider
) -> RevocationResponse:
    """Remove the caller's identity at provider and sign out the other devices that used it."""
    identities = await lock_identities(session, claims.user_id)
    if provider not in identities:
        raise NotFoundError(f"provider={provider} is not linked to user_id={claims.user_id}")
    if len(identities) == 1:
        raise LastIdentityError(f"provider={provider} is the last of user_id={claims.user_id}")
    await session.delete(identities[provider])
    await sessions.revoke_sessions(
        session,
        and_(sessions.build_other_sessions_condition(claims), DeviceSession.provider == provider),
    )
    return queue_revocations(session, [identities[provider]])
