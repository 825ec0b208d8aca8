from uuid import UUID

from fastapi import APIRouter

from hayani.auth.dependencies import CurrentSeeker
from hayani.core.database import DatabaseSession
from hayani.core.rate_limits import enforce_rate_limit
from hayani.resume_parsing import service
from hayani.resume_parsing.models import ParseJob
from hayani.resume_parsing.schemas import ParseJobRequest, ParseJobResponse

JOBS_PER_HOUR = 60

router = APIRouter(prefix="/parse-jobs", tags=["parseJobs"])


@router.post("", status_code=201, response_model=ParseJobResponse)
async def create_parse_job(
    request: ParseJobRequest, seeker: CurrentSeeker, session: DatabaseSession
) -> ParseJob:
    await enforce_rate_limit("parse_jobs", seeker.id, limit=JOBS_PER_HOUR, window_seconds=3600)
    return await service.create_job(session, request, user_id=seeker.id)


@router.get("/{job_id}", response_model=ParseJobResponse)
async def get_parse_job(job_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> ParseJob:
    return await service.poll_job(session, job_id, user_id=seeker.id)


@router.delete("/{job_id}", status_code=204)
async def delete_parse_job(job_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> None:
    """Cancel an active job, or erase a result that the app has collected."""
    await service.delete_job(session, job_id, user_id=seeker.id)
