"""Posting routes for recruiters of verified clinics."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from hayani.clinics.dependencies import LockedVerifiedClinic, VerifiedClinic
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page
from hayani.postings import management_queries, management_service
from hayani.postings.management_schemas import (
    ClinicPosting,
    ClinicPostingQuery,
    ClosePostingRequest,
    NewPostingRequest,
    PostingRequest,
)
from hayani.postings.models import Posting
from hayani.postings.schemas import PostingResponse

# The app refetches "applications" after a status event, which keeps the applicant counts current.
QUERY_TAGS = ("clinic", "applications")

router = APIRouter(prefix="/clinic/postings")


@router.get("", tags=[*QUERY_TAGS])
async def list_clinic_postings(
    query: Annotated[ClinicPostingQuery, Query()], clinic: VerifiedClinic, session: DatabaseSession
) -> Page[ClinicPosting]:
    return await management_queries.list_clinic_postings(session, query, clinic_id=clinic.id)


@router.post("", status_code=201, response_model=PostingResponse, tags=["clinic"])
async def create_posting(
    request: NewPostingRequest, clinic: LockedVerifiedClinic, session: DatabaseSession
) -> Posting:
    """Publish a posting. A repeated request returns the posting that the first one created."""
    return await management_service.create_posting(session, request, clinic)


@router.post("/preview", response_model=PostingResponse)
async def preview_posting(
    request: PostingRequest, clinic: VerifiedClinic, session: DatabaseSession
) -> Posting:
    """Validate a posting and return it as seekers would see it, without saving it."""
    return await management_service.build_posting(session, uuid4(), request, clinic)


@router.get("/{posting_id}", tags=[*QUERY_TAGS])
async def get_clinic_posting(
    posting_id: UUID, clinic: VerifiedClinic, session: DatabaseSession
) -> ClinicPosting:
    return await management_queries.get_clinic_posting(session, posting_id, clinic_id=clinic.id)


@router.put("/{posting_id}", response_model=PostingResponse, tags=["clinic", "applicants"])
async def update_posting(
    posting_id: UUID, request: PostingRequest, clinic: VerifiedClinic, session: DatabaseSession
) -> Posting:
    return await management_service.update_posting(
        session, posting_id, request, clinic_id=clinic.id
    )


@router.post("/{posting_id}/close", response_model=PostingResponse, tags=["clinic", "applicants"])
async def close_posting(
    posting_id: UUID, request: ClosePostingRequest, clinic: VerifiedClinic, session: DatabaseSession
) -> Posting:
    """Close a posting. rejectsWaitingApplicants also applies to a posting that is closed."""
    return await management_service.close_own_posting(
        session, posting_id, request, clinic_id=clinic.id
    )
