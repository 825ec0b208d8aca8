from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hayani.core.schemas import ApiModel, RequestModel


class PolicyNoteRequest(RequestModel):
    title: str = Field(min_length=1, max_length=100)
    body: str = Field(min_length=1, max_length=20_000)
    effective_from: date
    is_month_only: bool = False
    is_announced_only: bool = False
    source_name: str = Field(min_length=1, max_length=100)
    source_url: str = Field(default="", max_length=1000, pattern=r"^(https?://[^\s/]+\S*)?$")
    is_published: bool


class PolicyNoteSummary(ApiModel):
    id: UUID
    title: str
    effective_from: date
    is_month_only: bool
    is_announced_only: bool
    published_at: datetime | None
    reading_minutes: int


class PolicyNoteDetail(PolicyNoteSummary):
    body: str
    source_name: str
    source_url: str
