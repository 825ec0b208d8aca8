"""Posting reports: the seeker's route and the admin's queue."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentAdmin, CurrentSeeker
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.core.rate_limits import enforce_rate_limit
from hayani.postings import report_service
from hayani.postings.report_models import PostingReportStatus
from hayani.postings.report_schemas import PostingReportRequest, PostingReportResponse

REPORTS_PER_HOUR = 20

router = APIRouter()


@router.put("/postings/{posting_id}/report", status_code=204)
async def report_posting(
    posting_id: UUID, request: PostingReportRequest, seeker: CurrentSeeker, session: DatabaseSession
) -> None:
    await enforce_rate_limit(
        "posting_reports", seeker.id, limit=REPORTS_PER_HOUR, window_seconds=3600
    )
    await report_service.report_posting(session, posting_id, request, reporter_id=seeker.id)


@router.get("/admin/posting-reports", tags=["admin"])
async def list_posting_reports(
    query: Annotated[PageQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[PostingReportResponse]:
    """List open reports, oldest first."""
    return await report_service.list_open_reports(session, query)


@router.post(
    "/admin/posting-reports/{report_id}/uphold", status_code=204, tags=["admin", "postings"]
)
async def uphold_posting_report(report_id: UUID, _: CurrentAdmin, session: DatabaseSession) -> None:
    await report_service.uphold_report(session, report_id)


@router.post("/admin/posting-reports/{report_id}/dismiss", status_code=204, tags=["admin"])
async def dismiss_posting_report(
    report_id: UUID, _: CurrentAdmin, session: DatabaseSession
) -> None:
    await report_service.resolve_report(session, report_id, PostingReportStatus.DISMISSED)
