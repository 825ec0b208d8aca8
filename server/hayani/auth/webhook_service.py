"""Applies the account events that providers report."""

from sqlalchemy import and_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.models import DeviceSession, Identity, ProcessedWebhook
from hayani.auth.providers.results import EventKind, ProviderEvent
from hayani.auth.service import lock_identities, lock_subject
from hayani.auth.sessions import revoke_sessions
from hayani.core.errors import InvalidInputError
from hayani.users.deletion import delete_account
from hayani.users.models import User


async def record_first_delivery(session: AsyncSession, event: ProviderEvent) -> bool:
    """Store event.event_id and return whether it was new."""
    inserted_id = await session.scalar(
        insert(ProcessedWebhook)
        .values(provider=event.provider, event_id=event.event_id)
        .on_conflict_do_nothing()
        .returning(ProcessedWebhook.event_id)
    )
    return inserted_id is not None


async def revoke_identity_sessions(session: AsyncSession, identity: Identity) -> None:
    condition = and_(
        DeviceSession.user_id == identity.user_id, DeviceSession.provider == identity.provider
    )
    await revoke_sessions(session, condition)


async def remove_identity(session: AsyncSession, user: User, identity: Identity) -> None:
    """Delete identity, and also user if no other identity can sign in to the account."""
    linked_providers = set(await lock_identities(session, user.id))
    await revoke_identity_sessions(session, identity)
    await session.delete(identity)
    if linked_providers == {identity.provider}:
        await delete_account(session, user, delete_content=False)


async def apply_provider_event(session: AsyncSession, event: ProviderEvent) -> None:
    if "\x00" in event.subject:
        raise InvalidInputError("The event's subject must not contain U+0000")
    if event.event_id and not await record_first_delivery(session, event):
        return
    identity = await lock_subject(session, event.provider, event.subject)
    if identity is None:
        return
    user = await session.get_one(User, identity.user_id)
    match event.kind:
        case EventKind.ACCOUNT_DELETED:
            await remove_identity(session, user, identity)
        case EventKind.CONSENT_REVOKED:
            await revoke_identity_sessions(session, identity)
        case EventKind.EMAIL_DISABLED if user.email == identity.email:
            user.email = None
        case EventKind.EMAIL_ENABLED if user.email is None and identity.is_email_verified:
            user.email = identity.email
