"""A recruiter's changes to their clinic's postings."""

from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.applicant_service import advance_application
from hayani.applications.errors import PostingClosedError
from hayani.applications.notices import notify_seeker
from hayani.applications.statuses import WAITING_STATUSES, ApplicationStatus
from hayani.clinics.models import Clinic
from hayani.core.clock import get_current_time
from hayani.core.errors import NotFoundError
from hayani.notifications.models import NotificationKind
from hayani.postings import closing
from hayani.postings.errors import DraftAlreadyPublishedError
from hayani.postings.management_schemas import (
    ClosePostingRequest,
    NewPostingRequest,
    PostingRequest,
    get_editable_values,
)
from hayani.postings.models import Posting, PostingStatus
from hayani.postings.removals import refuse_removed_content
from hayani.postings.schemas import PostingTerms
from hayani.postings.validation import validate_posting

ACTIVE_STATUSES = (*WAITING_STATUSES, ApplicationStatus.OFFERED)


def get_clinic_values(clinic: Clinic) -> dict[str, Any]:
    """Return the columns that a posting copies from its clinic."""
    return {
        "recruiter_id": clinic.recruiter_id,
        "clinic_id": clinic.id,
        "clinic_name": clinic.name,
        "address": clinic.address,
        "region": clinic.region,
        "lat": clinic.lat,
        "lng": clinic.lng,
    }


async def build_posting(
    session: AsyncSession, posting_id: UUID, request: PostingRequest, clinic: Clinic
) -> Posting:
    """Validate request and return an open posting that is not yet in a session."""
    validate_posting(request)
    await refuse_removed_content(session, request, clinic_id=clinic.id)
    posting = Posting(
        id=posting_id,
        status=PostingStatus.OPEN,
        posted_at=get_current_time(),
        **get_clinic_values(clinic),
        **get_editable_values(request),
    )
    posting.update_derived_columns()
    return posting


async def create_posting(
    session: AsyncSession, request: NewPostingRequest, clinic: Clinic
) -> Posting:
    """Publish a posting once per idempotency_key. The caller holds the row lock of clinic."""
    posting_id = uuid5(clinic.id, request.idempotency_key)
    posting = await session.get(Posting, posting_id)
    if posting is None:
        posting = await build_posting(session, posting_id, request, clinic)
        session.add(posting)
        return posting
    is_same_content = get_editable_values(posting) == get_editable_values(request)
    if not is_same_content or posting.status == PostingStatus.CLOSED:
        raise DraftAlreadyPublishedError(
            f"idempotencyKey created posting_id={posting_id}, which is closed or has other content"
        )
    return posting


async def lock_own_posting(session: AsyncSession, posting_id: UUID, clinic_id: UUID) -> Posting:
    statement = select(Posting).filter_by(id=posting_id, clinic_id=clinic_id)
    posting = await session.scalar(statement.with_for_update())
    if posting is None:
        raise NotFoundError(f"posting_id={posting_id} not found for clinic_id={clinic_id}")
    return posting


async def update_posting(
    session: AsyncSession, posting_id: UUID, request: PostingRequest, *, clinic_id: UUID
) -> Posting:
    """Replace the content of an open posting. Active applicants are notified of changed terms."""
    posting = await lock_own_posting(session, posting_id, clinic_id)
    if posting.status == PostingStatus.CLOSED:
        raise PostingClosedError(f"posting_id={posting_id} is closed")
    validate_posting(request)
    await refuse_removed_content(session, request, clinic_id=clinic_id)

    previous_terms = PostingTerms.model_validate(posting)
    for name, value in get_editable_values(request).items():
        setattr(posting, name, value)
    posting.update_derived_columns()
    if PostingTerms.model_validate(posting) != previous_terms:
        for application in await closing.lock_applications(session, posting_id, ACTIVE_STATUSES):
            await notify_seeker(session, application, NotificationKind.TERMS_CHANGED)
    return posting


async def close_own_posting(
    session: AsyncSession, posting_id: UUID, request: ClosePostingRequest, *, clinic_id: UUID
) -> Posting:
    posting = await lock_own_posting(session, posting_id, clinic_id)
    # Rejection precedes closing, so that each applicant gets one notification.
    if request.rejects_waiting_applicants:
        for application in await closing.lock_applications(session, posting_id, WAITING_STATUSES):
            await advance_application(session, application, ApplicationStatus.REJECTED)
    await closing.close_posting(session, posting)
    return posting
