"""Creates, reads and deletes a seeker's parse jobs."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import ConflictError, NotFoundError
from hayani.core.task_queue import enqueue_after_commit
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media, require_owned_media
from hayani.resume_parsing.engine.privacy import remove_resident_numbers
from hayani.resume_parsing.models import ParseJob, ParseSource
from hayani.resume_parsing.schemas import ParseJobRequest
from hayani.resume_parsing.tasks import recover_jobs, run_parse_job


async def create_job(session: AsyncSession, request: ParseJobRequest, *, user_id: UUID) -> ParseJob:
    if request.file_key:
        await require_owned_media(
            session,
            [request.file_key],
            owner_id=user_id,
            purpose=MediaPurpose.RESUME,
            field_path="fileKey",
        )
    job: ParseJob | None = await session.scalar(
        insert(ParseJob)
        .values(
            user_id=user_id,
            source=ParseSource.PDF if request.file_key else ParseSource.TEXT,
            file_key=request.file_key,
            text=request.text and remove_resident_numbers(request.text),
        )
        .on_conflict_do_nothing()
        .returning(ParseJob)
    )
    if job is None:
        raise ConflictError(f"fileKey={request.file_key} already has a parse job")
    enqueue_after_commit(session, run_parse_job, str(job.id))
    return job


async def poll_job(session: AsyncSession, job_id: UUID, *, user_id: UUID) -> ParseJob:
    """Return the job after recovering it, so that it ends even while no worker or beat runs."""
    is_requested_job = (ParseJob.id == job_id) & (ParseJob.user_id == user_id)
    await recover_jobs(session, is_requested_job)
    job = await session.scalar(select(ParseJob).where(is_requested_job))
    if job is None:
        raise NotFoundError(f"job_id={job_id} not found for user_id={user_id}")
    return job


async def delete_job(session: AsyncSession, job_id: UUID, *, user_id: UUID) -> None:
    """Delete the job with its input and result. A worker that holds it stores nothing."""
    file_key = await session.scalar(
        delete(ParseJob).filter_by(id=job_id, user_id=user_id).returning(ParseJob.file_key)
    )
    if file_key:
        await delete_media(session, MediaFile.key == file_key)
