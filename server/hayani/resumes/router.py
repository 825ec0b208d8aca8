import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Response

from hayani.applications.service import snapshot_complete_resume
from hayani.auth.dependencies import CurrentSeeker
from hayani.core.database import DatabaseSession
from hayani.core.rate_limits import enforce_rate_limit
from hayani.core.settings import Language
from hayani.resumes import service
from hayani.resumes.experience import count_experience_months, parse_period
from hayani.resumes.models import Resume
from hayani.resumes.pdf_export import render_resume_pdf
from hayani.resumes.schemas import (
    MAX_EXPERIENCE_COUNT,
    ExperienceLength,
    Period,
    ResumeContent,
    ResumeRequest,
    ResumeResponse,
)

EXPORTS_PER_MINUTE = 20

router = APIRouter(prefix="/resume", tags=["resume"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("", response_model=ResumeResponse)
async def get_resume(seeker: CurrentSeeker, session: DatabaseSession) -> Resume:
    return await service.get_or_create_resume(session, seeker.id)


@router.put("", response_model=ResumeResponse)
async def save_resume(
    request: ResumeRequest, seeker: CurrentSeeker, session: DatabaseSession
) -> Resume:
    """Replace the résumé. Only formats are validated, so an incomplete draft can be saved."""
    return await service.save_resume(session, seeker, request)


@router.get("/experience-length")
async def get_experience_length(
    periods: Annotated[list[Period], Query(max_length=MAX_EXPERIENCE_COUNT)], _: CurrentSeeker
) -> ExperienceLength:
    """Count the months of periods, which the app takes from an unsaved draft."""
    return ExperienceLength(month_count=count_experience_months(map(parse_period, periods)))


@router.get("/pdf", response_class=PdfResponse)
async def export_resume_pdf(
    language: Language, seeker: CurrentSeeker, session: DatabaseSession
) -> PdfResponse:
    """Render what an application would send, with headings in language."""
    await enforce_rate_limit("resume_exports", seeker.id, limit=EXPORTS_PER_MINUTE)
    resume = ResumeContent.model_validate(await snapshot_complete_resume(session, seeker.id))
    # Returns the connection to the pool while the document is rendered.
    await session.commit()
    content = await asyncio.to_thread(render_resume_pdf, resume, language)
    return PdfResponse(content, headers={"Cache-Control": "no-store"})
