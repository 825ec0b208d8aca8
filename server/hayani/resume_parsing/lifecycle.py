"""Status changes of parse jobs. The row is authoritative, so a message may be lost or repeated."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media
from hayani.resume_parsing.engine.results import ParsedResume
from hayani.resume_parsing.models import ACTIVE_STATUSES, ParseFailure, ParseJob, ParseJobStatus

PARSE_TIME_LIMIT_SECONDS = 20
# A signal cannot interrupt native code, so the process is killed at this limit.
HARD_TIME_LIMIT_SECONDS = PARSE_TIME_LIMIT_SECONDS + 5
LEASE_DURATION = timedelta(seconds=HARD_TIME_LIMIT_SECONDS + 5)
MAX_ATTEMPT_COUNT = 2
REQUEUE_INTERVAL = timedelta(seconds=15)
JOB_LIFETIME = timedelta(minutes=10)
RESULT_RETENTION = timedelta(days=7)

ParseOutcome = ParsedResume | ParseFailure


def build_unleased_condition() -> ColumnElement[bool]:
    """Match the active jobs that no worker holds."""
    return ParseJob.status.in_(ACTIVE_STATUSES) & (
        ParseJob.lease_expires_at.is_(None) | (ParseJob.lease_expires_at <= get_current_time())
    )


def build_exhausted_condition() -> ColumnElement[bool]:
    return (ParseJob.attempt_count >= MAX_ATTEMPT_COUNT) | (
        ParseJob.created_at <= get_current_time() - JOB_LIFETIME
    )


async def claim_job(session: AsyncSession, job_id: UUID) -> ParseJob | None:
    """Lease the job to the caller. Return None if it is leased, exhausted, finished or deleted."""
    jobs = await session.scalars(
        update(ParseJob)
        .where(ParseJob.id == job_id, build_unleased_condition(), ~build_exhausted_condition())
        .values(
            status=ParseJobStatus.RUNNING,
            attempt_count=ParseJob.attempt_count + 1,
            lease_expires_at=get_current_time() + LEASE_DURATION,
        )
        .returning(ParseJob)
    )
    return jobs.one_or_none()


async def finish_jobs(
    session: AsyncSession, condition: ColumnElement[bool], outcome: ParseOutcome
) -> None:
    """Store outcome in the active jobs that match condition, and delete their input."""
    jobs = await session.scalars(
        select(ParseJob).where(condition, ParseJob.status.in_(ACTIVE_STATUSES)).with_for_update()
    )
    for job in jobs.all():
        if isinstance(outcome, ParseFailure):
            job.status, job.error = ParseJobStatus.FAILED, outcome
        else:
            job.status, job.result = ParseJobStatus.DONE, outcome.model_dump(mode="json")
        if job.file_key:
            await delete_media(session, MediaFile.key == job.file_key)
        job.file_key = None
        job.text = None


async def fail_exhausted_jobs(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    is_abandoned = condition & build_unleased_condition() & build_exhausted_condition()
    await finish_jobs(session, is_abandoned, ParseFailure.PARSE_UNAVAILABLE)


async def mark_jobs_requeued(session: AsyncSession, condition: ColumnElement[bool]) -> list[UUID]:
    """Return the ids of the unleased jobs that need a message, each once per REQUEUE_INTERVAL."""
    now = get_current_time()
    job_ids = await session.scalars(
        update(ParseJob)
        .where(
            condition, build_unleased_condition(), ParseJob.enqueued_at <= now - REQUEUE_INTERVAL
        )
        .values(enqueued_at=now)
        .returning(ParseJob.id)
    )
    return list(job_ids)


async def delete_expired_data(session: AsyncSession) -> None:
    """Delete results that no device collected, and uploads for which no job was created."""
    now = get_current_time()
    await session.execute(delete(ParseJob).where(ParseJob.created_at <= now - RESULT_RETENTION))
    has_job = select(ParseJob.id).where(ParseJob.file_key == MediaFile.key).exists()
    await delete_media(
        session,
        (MediaFile.purpose == MediaPurpose.RESUME)
        & (MediaFile.created_at <= now - JOB_LIFETIME)
        & ~has_job,
    )
