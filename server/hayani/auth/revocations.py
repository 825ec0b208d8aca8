"""Queues the revocation of removed identities at their providers."""

from collections.abc import Collection

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.models import Identity, PendingRevocation, Provider
from hayani.auth.schemas import RevocationResponse
from hayani.auth.tasks import revoke_due_grants
from hayani.core.task_queue import enqueue_after_commit


def is_revocable(identity: Identity) -> bool:
    """Kakao revokes by subject, Naver and Apple by token. Only the app can revoke at Google."""
    return identity.provider == Provider.KAKAO or identity.encrypted_refresh_token is not None


def queue_revocations(
    session: AsyncSession, identities: Collection[Identity]
) -> RevocationResponse:
    session.add_all(
        PendingRevocation(
            provider=identity.provider,
            subject=identity.subject,
            encrypted_refresh_token=identity.encrypted_refresh_token,
            client_id=identity.client_id,
        )
        for identity in filter(is_revocable, identities)
    )
    enqueue_after_commit(session, revoke_due_grants)
    unrevocable_providers = {each.provider for each in identities if not is_revocable(each)}
    return RevocationResponse(needs_manual_apple_revocation=Provider.APPLE in unrevocable_providers)


async def cancel_revocation(session: AsyncSession, provider: Provider, subject: str) -> None:
    """Prevent a queued revocation from invalidating a new authorization by the same subject."""
    await session.execute(delete(PendingRevocation).filter_by(provider=provider, subject=subject))
