"""Inbox notifications about an application."""

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.models import Application
from hayani.notifications.models import NotificationKind
from hayani.notifications.service import notify_user


async def notify_seeker(
    session: AsyncSession, application: Application, kind: NotificationKind, **parameters: str
) -> None:
    posting = application.posting
    parameters.update(clinicName=posting.clinic_name, postingTitle=posting.title)
    await notify_user(
        session, application.user_id, kind, target_id=application.id, parameters=parameters
    )


async def notify_recruiter(
    session: AsyncSession, application: Application, kind: NotificationKind, **parameters: str
) -> None:
    posting = application.posting
    if posting.recruiter_id is None:
        return
    parameters.update(postingTitle=posting.title)
    await notify_user(
        session, posting.recruiter_id, kind, target_id=application.id, parameters=parameters
    )
