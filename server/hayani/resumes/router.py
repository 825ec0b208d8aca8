from fastapi import APIRouter

from hayani.auth.dependencies import CurrentSeeker
from hayani.core.database import DatabaseSession
from hayani.resumes import service
from hayani.resumes.models import Resume
from hayani.resumes.schemas import ResumeRequest, ResumeResponse

router = APIRouter(prefix="/resume", tags=["resume"])


@router.get("", response_model=ResumeResponse)
async def get_resume(seeker: CurrentSeeker, session: DatabaseSession) -> Resume:
    return await service.get_or_create_resume(session, seeker.id)


@router.put("", response_model=ResumeResponse)
async def save_resume(
    request: ResumeRequest, seeker: CurrentSeeker, session: DatabaseSession
) -> Resume:
    """Replace the résumé. Only formats are validated, so an incomplete draft can be saved."""
    return await service.save_resume(session, seeker, request)
