"""The posting detail as a seeker or a recruiter sees it."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.models import Application
from hayani.applications.statuses import ApplicationStatus
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.database import get_existing_row
from hayani.core.errors import NotFoundError
from hayani.postings.employer_match import is_current_employer
from hayani.postings.models import IS_OPEN, Posting
from hayani.postings.schemas import PayComparison, PostingDetail, PostingResponse, SharedPosting
from hayani.postings.scoring import IS_NOT_HIDDEN, SCORE, build_seeker_parameters
from hayani.resumes.service import get_or_create_resume
from hayani.skills.service import filter_tags_by_mask
from hayani.users.models import User

MIN_COMPARABLE_POSTINGS = 10

IS_SEEKER_APPLICATION = (Application.posting_id == Posting.id) & (
    Application.user_id == bindparam("seeker_id")
)
DETAIL_STATEMENT = (
    select(Posting, Clinic, SCORE, ~IS_NOT_HIDDEN, Application.id, Application.status)
    .join_from(Posting, Clinic)
    .outerjoin(Application, IS_SEEKER_APPLICATION)
    .where(Posting.id == bindparam("posting_id"))
)


async def get_posting(session: AsyncSession, posting_id: UUID) -> Posting:
    return await get_existing_row(session, Posting, posting_id)


async def compare_pay(session: AsyncSession, posting: Posting) -> PayComparison | None:
    """Return the median pay of other open postings of the district, occupation and job type."""
    result = await session.execute(
        select(func.percentile_cont(0.5).within_group(Posting.monthly_pay), func.count()).where(
            IS_OPEN,
            Posting.id != posting.id,
            Posting.region == posting.region,
            Posting.occupation == posting.occupation,
            Posting.job_type == posting.job_type,
        )
    )
    median_pay, posting_count = result.one()
    if posting_count < MIN_COMPARABLE_POSTINGS:
        return None
    return PayComparison(median_monthly_pay=round(median_pay), posting_count=posting_count)


async def get_posting_detail(
    session: AsyncSession, posting_id: UUID, seeker: User
) -> PostingDetail:
    parameters = build_seeker_parameters(seeker) | {"posting_id": posting_id}
    row = (await session.execute(DETAIL_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError(f"posting_id={posting_id} not found")
    posting, clinic, score, is_clinic_hidden, application_id, application_status = row
    resume = await get_or_create_resume(session, seeker.id)
    return PostingDetail(
        **dict(PostingResponse.model_validate(posting)),
        score=score,
        matched_tags=filter_tags_by_mask(posting.tags, seeker.skill_mask),
        clinic_phone=clinic.phone,
        is_clinic_verified=clinic.status == ClinicStatus.APPROVED,
        is_clinic_hidden=is_clinic_hidden,
        is_current_employer=is_current_employer(resume, posting.clinic_name),
        pay_comparison=await compare_pay(session, posting),
        application_id=application_id,
        is_withdrawn=application_status == ApplicationStatus.WITHDRAWN,
        missing_requirements=resume.missing_requirements,
    )


async def get_shared_posting(
    session: AsyncSession, posting_id: UUID, *, recruiter_id: UUID
) -> SharedPosting:
    posting = await get_posting(session, posting_id)
    clinic = await session.get_one(Clinic, posting.clinic_id)
    return SharedPosting(
        **dict(PostingResponse.model_validate(posting)),
        is_clinic_verified=clinic.status == ClinicStatus.APPROVED,
        is_own=clinic.recruiter_id == recruiter_id,
    )
