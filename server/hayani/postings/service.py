"""The posting detail as a seeker or a recruiter sees it."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.models import Application
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.database import get_existing_row
from hayani.postings.employer_match import is_current_employer
from hayani.postings.models import IS_OPEN, HiddenClinic, Posting
from hayani.postings.schemas import PayComparison, PostingDetail, PostingResponse, SharedPosting
from hayani.postings.summaries import load_scored_postings
from hayani.resumes.service import get_or_create_resume
from hayani.users.models import User

MIN_COMPARABLE_POSTINGS = 10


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
    posting = await get_posting(session, posting_id)
    [scored_posting] = await load_scored_postings(session, [posting_id], seeker)
    clinic = await session.get_one(Clinic, posting.clinic_id)
    resume = await get_or_create_resume(session, seeker.id)
    application_id = await session.scalar(
        select(Application.id).filter_by(posting_id=posting_id, user_id=seeker.id)
    )
    return PostingDetail(
        **dict(PostingResponse.model_validate(posting)),
        score=scored_posting.score,
        matched_tags=scored_posting.matched_tags,
        clinic_phone=clinic.phone,
        is_clinic_verified=clinic.status == ClinicStatus.APPROVED,
        is_clinic_hidden=await session.get(HiddenClinic, (seeker.id, clinic.id)) is not None,
        is_current_employer=is_current_employer(resume, posting.clinic_name),
        pay_comparison=await compare_pay(session, posting),
        application_id=application_id,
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
