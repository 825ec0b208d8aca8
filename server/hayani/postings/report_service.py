"""Seekers' reports about postings, and the admin's decisions on them."""

from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hayani.core.errors import InvalidFieldError, NotFoundError
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.notifications.models import NotificationKind
from hayani.notifications.service import notify_user
from hayani.postings.closing import close_posting
from hayani.postings.errors import ReportAlreadyReviewedError
from hayani.postings.models import Posting
from hayani.postings.report_models import PostingReport, PostingReportReason, PostingReportStatus
from hayani.postings.report_schemas import PostingReportRequest
from hayani.postings.service import get_posting

IS_OPEN_POSTING_REPORT = PostingReport.status == PostingReportStatus.OPEN


async def report_posting(
    session: AsyncSession, posting_id: UUID, request: PostingReportRequest, *, reporter_id: UUID
) -> None:
    """Store one report per reporter and posting. A repeat replaces a report that is still open."""
    if request.reason == PostingReportReason.OTHER and not request.details:
        raise InvalidFieldError("details", "missing")
    posting = await get_posting(session, posting_id)
    report_id = await session.scalar(
        insert(PostingReport)
        .values(posting_id=posting.id, reporter_id=reporter_id, **dict(request))
        .on_conflict_do_update(
            index_elements=[PostingReport.posting_id, PostingReport.reporter_id],
            set_=dict(request),
            where=IS_OPEN_POSTING_REPORT,
        )
        .returning(PostingReport.id)
    )
    if report_id is None:
        raise ReportAlreadyReviewedError(
            f"The report of reporter_id={reporter_id} about posting_id={posting_id} is not open"
        )


async def list_open_reports(session: AsyncSession, query: PageQuery) -> Page[Any]:
    statement = select(PostingReport).where(IS_OPEN_POSTING_REPORT)
    return await fetch_page(
        session,
        statement.options(selectinload(PostingReport.posting)),
        query,
        sort_keys=[PostingReport.created_at, PostingReport.id],
        descending=False,
    )


async def resolve_report(
    session: AsyncSession, report_id: UUID, status: PostingReportStatus
) -> Posting:
    """Set the status of an open report and return its posting, whose lock serializes decisions."""
    posting = await session.scalar(
        select(Posting)
        .join(PostingReport)
        .where(PostingReport.id == report_id)
        .with_for_update(of=Posting)
    )
    if posting is None:
        raise NotFoundError(f"report_id={report_id} not found")
    report = await session.get_one(PostingReport, report_id)
    if report.status != PostingReportStatus.OPEN:
        raise ReportAlreadyReviewedError(f"status={report.status}; expected open")
    report.status = status
    return posting


async def uphold_report(session: AsyncSession, report_id: UUID) -> None:
    """Close the reported posting, notify its recruiter and supersede its other open reports."""
    posting = await resolve_report(session, report_id, PostingReportStatus.UPHELD)
    await session.execute(
        update(PostingReport)
        .where(PostingReport.posting_id == posting.id, IS_OPEN_POSTING_REPORT)
        .values(status=PostingReportStatus.SUPERSEDED)
    )
    await close_posting(session, posting)
    if posting.recruiter_id:
        await notify_user(
            session,
            posting.recruiter_id,
            NotificationKind.POSTING_REMOVED,
            target_id=posting.id,
            parameters={"postingTitle": posting.title},
        )
