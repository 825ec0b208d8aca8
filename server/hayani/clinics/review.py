"""An admin's review of clinics: approval, rejection and revocation."""

from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.clinics.errors import ClinicChangedError
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.clinics.schemas import (
    ClinicQuery,
    ClinicResponse,
    ClinicReviewDetail,
    ClinicReviewRequest,
)
from hayani.core.clock import get_current_time
from hayani.core.errors import InvalidFieldError, NotFoundError
from hayani.core.pagination import Page, fetch_page
from hayani.notifications.models import NotificationKind
from hayani.notifications.service import notify_user
from hayani.postings.closing import close_clinic_postings

REVIEW_TRANSITIONS: dict[ClinicStatus, list[ClinicStatus]] = {
    ClinicStatus.PENDING: [ClinicStatus.REJECTED, ClinicStatus.APPROVED],
    ClinicStatus.APPROVED: [ClinicStatus.REVOKED],
    ClinicStatus.REJECTED: [],
    ClinicStatus.REVOKED: [],
}


async def list_clinics(session: AsyncSession, query: ClinicQuery) -> Page[Any]:
    """List pending clinics oldest first, and clinics of any other status newest first."""
    statement = select(Clinic).where(
        Clinic.status == query.status, Clinic.recruiter_id.is_not(None)
    )
    if query.search:
        statement = statement.where(
            or_(
                Clinic.name.icontains(query.search, autoescape=True),
                Clinic.business_number == query.search.replace("-", ""),
            )
        )
    return await fetch_page(
        session,
        statement,
        query,
        sort_keys=[Clinic.submitted_at, Clinic.id],
        descending=query.status != ClinicStatus.PENDING,
    )


async def get_review_detail(session: AsyncSession, clinic_id: UUID) -> ClinicReviewDetail:
    clinic = await session.get(Clinic, clinic_id)
    if clinic is None or clinic.recruiter_id is None:
        raise NotFoundError(f"clinic_id={clinic_id} not found")
    duplicate_statuses = await session.scalars(
        select(Clinic.status)
        .where(Clinic.business_number == clinic.business_number, Clinic.id != clinic.id)
        .distinct()
    )
    return ClinicReviewDetail(
        **dict(ClinicResponse.model_validate(clinic)),
        duplicate_statuses=sorted(duplicate_statuses),
        allowed_statuses=REVIEW_TRANSITIONS[clinic.status],
    )


async def review_clinic(
    session: AsyncSession, clinic_id: UUID, request: ClinicReviewRequest
) -> Clinic:
    clinic = await session.get(Clinic, clinic_id, with_for_update={"key_share": True})
    if clinic is None or clinic.recruiter_id is None:
        raise NotFoundError(f"clinic_id={clinic_id} not found")
    if request.submitted_at != clinic.submitted_at:
        raise ClinicChangedError(f"submittedAt={request.submitted_at} is not the last submission")
    if request.status not in REVIEW_TRANSITIONS[clinic.status]:
        raise ClinicChangedError(f"status={clinic.status} cannot become {request.status}")
    is_approval = request.status == ClinicStatus.APPROVED
    if not is_approval and not request.reason:
        raise InvalidFieldError("reason", "missing")

    clinic.status = request.status
    clinic.review_reason = "" if is_approval else request.reason
    clinic.reviewed_at = get_current_time()
    if request.status == ClinicStatus.REVOKED:
        await close_clinic_postings(session, clinic.id)
    await notify_user(
        session,
        clinic.recruiter_id,
        NotificationKind.CLINIC_VERIFICATION,
        target_id=clinic.id,
        parameters={
            "clinicName": clinic.name,
            "status": clinic.status,
            "reason": clinic.review_reason,
        },
    )
    return clinic
