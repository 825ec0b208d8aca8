"""Application routes for recruiters of verified clinics."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.applications import applicant_service, transitions
from hayani.applications.applicant_schemas import (
    Applicant,
    ApplicantDetail,
    ApplicantFilter,
    ApplicantQuery,
    StatusRequest,
)
from hayani.applications.schemas import StatusCounts
from hayani.clinics.dependencies import VerifiedClinic
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page

router = APIRouter(prefix="/applicants", tags=["applicants"])


@router.get("")
async def list_applicants(
    query: Annotated[ApplicantQuery, Query()], clinic: VerifiedClinic, session: DatabaseSession
) -> Page[Applicant]:
    return await applicant_service.list_applicants(session, query, clinic_id=clinic.id)


@router.get("/counts")
async def count_applicants(
    query: Annotated[ApplicantFilter, Query()], clinic: VerifiedClinic, session: DatabaseSession
) -> StatusCounts:
    access_condition = applicant_service.build_access_condition(clinic.id, query.posting_id)
    return await transitions.count_by_status(session, access_condition)


# The app refetches "clinic" after a revocation, which removes an open résumé from the screen.
@router.get("/{application_id}", tags=["clinic"])
async def get_applicant(
    application_id: UUID, clinic: VerifiedClinic, session: DatabaseSession
) -> ApplicantDetail:
    """Return the résumé snapshot. The first read sets the status to viewed."""
    return await applicant_service.open_applicant(session, application_id, clinic_id=clinic.id)


# "applications" refreshes the applicant counts of the clinic's postings.
@router.put("/{application_id}/status", tags=["applications"])
async def change_applicant_status(
    application_id: UUID, request: StatusRequest, clinic: VerifiedClinic, session: DatabaseSession
) -> Applicant:
    return await applicant_service.change_status(
        session, application_id, request, clinic_id=clinic.id
    )
