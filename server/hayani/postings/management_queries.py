"""A clinic's own postings, with their applicant counts."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.models import Application
from hayani.applications.schemas import StatusCounts
from hayani.applications.statuses import WAITING_STATUSES
from hayani.core.errors import NotFoundError
from hayani.core.pagination import Page, fetch_page
from hayani.postings.management_schemas import ClinicPosting, ClinicPostingQuery
from hayani.postings.models import Posting
from hayani.postings.report_models import PostingReport, PostingReportReason, PostingReportStatus
from hayani.postings.schemas import PostingResponse


async def count_applicants_by_posting(
    session: AsyncSession, posting_ids: list[UUID]
) -> defaultdict[UUID, Counter[str]]:
    rows = await session.execute(
        select(Application.posting_id, Application.status, func.count())
        .where(Application.posting_id.in_(posting_ids))
        .group_by(Application.posting_id, Application.status)
    )
    counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for posting_id, status, count in rows:
        counts[posting_id][status] = count
    return counts


async def find_removal_reasons(
    session: AsyncSession, posting_ids: list[UUID]
) -> dict[UUID, PostingReportReason]:
    reports = await session.scalars(
        select(PostingReport).where(
            PostingReport.posting_id.in_(posting_ids),
            PostingReport.status == PostingReportStatus.UPHELD,
        )
    )
    return {report.posting_id: report.reason for report in reports}


async def load_clinic_postings(
    session: AsyncSession, postings: list[Posting]
) -> list[ClinicPosting]:
    posting_ids = [posting.id for posting in postings]
    counts = await count_applicants_by_posting(session, posting_ids)
    removal_reasons = await find_removal_reasons(session, posting_ids)
    return [
        ClinicPosting(
            **dict(PostingResponse.model_validate(posting)),
            closed_at=posting.closed_at,
            applicant_counts=StatusCounts(**counts[posting.id]),
            waiting_count=sum(counts[posting.id][status] for status in WAITING_STATUSES),
            removal_reason=removal_reasons.get(posting.id),
        )
        for posting in postings
    ]


async def list_clinic_postings(
    session: AsyncSession, query: ClinicPostingQuery, *, clinic_id: UUID
) -> Page[ClinicPosting]:
    statement = select(Posting).filter_by(clinic_id=clinic_id, status=query.status)
    page = await fetch_page(session, statement, query, sort_keys=[Posting.posted_at, Posting.id])
    return Page(items=await load_clinic_postings(session, page.items), next_cursor=page.next_cursor)


async def get_clinic_posting(
    session: AsyncSession, posting_id: UUID, *, clinic_id: UUID
) -> ClinicPosting:
    posting = await session.scalar(select(Posting).filter_by(id=posting_id, clinic_id=clinic_id))
    if posting is None:
        raise NotFoundError(f"posting_id={posting_id} not found for clinic_id={clinic_id}")
    [clinic_posting] = await load_clinic_postings(session, [posting])
    return clinic_posting
