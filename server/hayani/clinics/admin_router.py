"""The admin's clinic verification queue."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentAdmin
from hayani.clinics import review
from hayani.clinics.models import Clinic
from hayani.clinics.schemas import (
    ClinicQuery,
    ClinicResponse,
    ClinicReviewDetail,
    ClinicReviewRequest,
)
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page

router = APIRouter(prefix="/admin/clinics", tags=["admin"])


@router.get("")
async def list_clinics(
    query: Annotated[ClinicQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[ClinicResponse]:
    return await review.list_clinics(session, query)


@router.get("/{clinic_id}")
async def get_clinic_review(
    clinic_id: UUID, _: CurrentAdmin, session: DatabaseSession
) -> ClinicReviewDetail:
    return await review.get_review_detail(session, clinic_id)


@router.put("/{clinic_id}/status", response_model=ClinicResponse, tags=["postings"])
async def review_clinic(
    clinic_id: UUID, request: ClinicReviewRequest, _: CurrentAdmin, session: DatabaseSession
) -> Clinic:
    """Approve or reject a pending clinic, or revoke an approved one and close its postings."""
    return await review.review_clinic(session, clinic_id, request)
