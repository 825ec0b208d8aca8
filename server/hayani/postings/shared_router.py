from uuid import UUID

from fastapi import APIRouter

from hayani.auth.dependencies import CurrentRecruiter
from hayani.core.database import DatabaseSession
from hayani.postings import service
from hayani.postings.schemas import SharedPosting

router = APIRouter()


@router.get("/clinic/shared-postings/{posting_id}", tags=["clinic"])
async def get_shared_posting(
    posting_id: UUID, recruiter: CurrentRecruiter, session: DatabaseSession
) -> SharedPosting:
    """Return any clinic's posting to a recruiter who follows its shared link."""
    return await service.get_shared_posting(session, posting_id, recruiter_id=recruiter.id)
