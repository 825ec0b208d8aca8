import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.errors import ProviderUnavailableError
from hayani.auth.models import PendingRevocation, RefreshToken, SignInNonce
from hayani.auth.providers.registry import GRANT_REVOKERS
from hayani.auth.sessions import SESSION_IDLE_TIMEOUT, build_idle_condition, revoke_sessions
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task

# The delay doubles from 2 minutes, so the last attempt follows the first by about 6 days.
MAX_REVOCATION_ATTEMPTS = 13

logger = logging.getLogger(__name__)


async def attempt_revocation(session: AsyncSession, revocation: PendingRevocation) -> None:
    try:
        await GRANT_REVOKERS[revocation.provider](revocation)
    except ProviderUnavailableError as error:
        revocation.attempt_count += 1
        logger.error(
            "Revocation attempt %d of %d failed for provider=%s: %s",
            revocation.attempt_count,
            MAX_REVOCATION_ATTEMPTS,
            revocation.provider,
            error,
        )
        if revocation.attempt_count < MAX_REVOCATION_ATTEMPTS:
            delay = timedelta(minutes=2**revocation.attempt_count)
            revocation.next_attempt_at = get_current_time() + delay
            return
    await session.delete(revocation)


@register_task(schedule=timedelta(minutes=1))
async def revoke_due_grants() -> None:
    while True:
        async with open_transaction() as session:
            revocation = await session.scalar(
                select(PendingRevocation)
                .where(PendingRevocation.next_attempt_at <= get_current_time())
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if revocation is None:
                return
            await attempt_revocation(session, revocation)


@register_task(schedule=timedelta(hours=1))
async def delete_expired_credentials() -> None:
    now = get_current_time()
    async with open_transaction() as session:
        await session.execute(delete(SignInNonce).where(SignInNonce.expires_at < now))
        await revoke_sessions(session, build_idle_condition())
        await session.execute(
            delete(RefreshToken).where(RefreshToken.created_at < now - SESSION_IDLE_TIMEOUT)
        )
