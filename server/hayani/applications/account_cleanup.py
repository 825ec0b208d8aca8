from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications import transitions
from hayani.applications.models import Application


async def announce_erased_applications(session: AsyncSession, user_id: UUID) -> None:
    """Make recruiters' apps refetch the applications that the deletion of user_id erases."""
    statement = transitions.select_applications(Application.user_id == user_id)
    for application in await session.scalars(statement):
        transitions.publish_status_event(session, application)
