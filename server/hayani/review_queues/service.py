from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.clinics.models import Clinic, ClinicStatus
from hayani.community.moderation_models import ContentReport
from hayani.community.reports import IS_OPEN_CONTENT_REPORT
from hayani.ebooks.models import BrokenLinkReport
from hayani.postings.report_service import IS_OPEN_POSTING_REPORT
from hayani.review_queues.schemas import ReviewQueueSizes

QUEUE_SIZES_STATEMENT = select(
    select(func.count()).where(Clinic.status == ClinicStatus.PENDING).label("clinics"),
    select(func.count()).where(IS_OPEN_POSTING_REPORT).label("posting_reports"),
    select(func.count(ContentReport.target_id.distinct()))
    .where(IS_OPEN_CONTENT_REPORT)
    .label("community_reports"),
    select(func.count(BrokenLinkReport.ebook_id.distinct())).label("broken_links"),
)


async def count_waiting_items(session: AsyncSession) -> ReviewQueueSizes:
    """Count the rows that each of the admin's review screens lists."""
    return ReviewQueueSizes.model_validate((await session.execute(QUEUE_SIZES_STATEMENT)).one())
