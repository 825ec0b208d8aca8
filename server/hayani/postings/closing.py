"""Closes postings and notifies their applicants. Locks are taken on postings, then applications."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications import transitions
from hayani.applications.models import Application
from hayani.applications.notices import notify_seeker
from hayani.applications.statuses import WAITING_STATUSES, ApplicationStatus
from hayani.core.clock import get_current_time
from hayani.notifications.models import NotificationKind
from hayani.postings.models import IS_OPEN, Posting, PostingStatus


async def lock_applications(
    session: AsyncSession, posting_id: UUID, statuses: Collection[ApplicationStatus]
) -> Sequence[Application]:
    applications = await session.scalars(
        transitions.select_applications(Application.posting_id == posting_id)
        .where(Application.status.in_(statuses))
        .with_for_update(of=Application)
    )
    return applications.all()


async def close_posting(session: AsyncSession, posting: Posting) -> None:
    """Close posting unless it is closed. The caller holds its row lock."""
    if posting.status == PostingStatus.CLOSED:
        return
    posting.status = PostingStatus.CLOSED
    posting.closed_at = get_current_time()
    for application in await lock_applications(session, posting.id, WAITING_STATUSES):
        await notify_seeker(session, application, NotificationKind.POSTING_CLOSED)


async def close_clinic_postings(session: AsyncSession, clinic_id: UUID) -> None:
    statement = select(Posting).where(Posting.clinic_id == clinic_id, IS_OPEN)
    for posting in await session.scalars(statement.with_for_update()):
        await close_posting(session, posting)
