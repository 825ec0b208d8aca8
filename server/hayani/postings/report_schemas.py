from datetime import datetime
from uuid import UUID

from pydantic import Field

from hayani.core.schemas import ApiModel, RequestModel
from hayani.postings.report_models import PostingReportReason
from hayani.postings.schemas import PostingSummary


class PostingReportRequest(RequestModel):
    reason: PostingReportReason
    # Required for reason=other.
    details: str = Field(default="", max_length=500)


class PostingReportResponse(ApiModel):
    id: UUID
    posting: PostingSummary
    reason: PostingReportReason
    details: str
    created_at: datetime
