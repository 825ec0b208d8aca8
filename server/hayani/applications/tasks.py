"""Reminders about unopened applications, and the retention limit of résumé snapshots."""

from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications import transitions
from hayani.applications.models import Application
from hayani.applications.notices import notify_recruiter
from hayani.applications.snapshots import erase_resume_snapshots
from hayani.applications.statuses import ApplicationStatus
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.notifications.models import NotificationKind
from hayani.postings.models import Posting

REMINDER_DELAY = timedelta(days=3)
REMINDER_BATCH_SIZE = 200
SNAPSHOT_RETENTION = timedelta(days=180)


async def send_reminder_batch(session: AsyncSession) -> int:
    """Send up to REMINDER_BATCH_SIZE due reminders and return their count."""
    current_time = get_current_time()
    result = await session.scalars(
        transitions.select_applications(Application.status == ApplicationStatus.SUBMITTED)
        .join(Clinic, Clinic.id == Posting.clinic_id)
        .where(
            Clinic.status == ClinicStatus.APPROVED,
            Application.reminded_at.is_(None),
            Application.resume_snapshot.is_not(None),
            Application.created_at <= current_time - REMINDER_DELAY,
        )
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(of=Application, skip_locked=True)
    )
    applications = result.all()
    for application in applications:
        application.reminded_at = current_time
        await notify_recruiter(session, application, NotificationKind.APPLICANT_REMINDER)
    return len(applications)


# Runs only during clinic hours in KST.
@register_task(schedule=crontab(minute="0", hour="9-18"))
async def send_applicant_reminders() -> None:
    reminder_count = REMINDER_BATCH_SIZE
    while reminder_count == REMINDER_BATCH_SIZE:
        async with open_transaction() as session:
            reminder_count = await send_reminder_batch(session)


@register_task(schedule=crontab(minute="30"))
async def erase_expired_resume_snapshots() -> None:
    cutoff_time = get_current_time() - SNAPSHOT_RETENTION
    async with open_transaction() as session:
        await erase_resume_snapshots(session, Posting.closed_at <= cutoff_time)
