from datetime import date, datetime, time
from uuid import UUID

from pydantic import Field

from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel
from hayani.core.search import SearchText
from hayani.postings.models import JobType, PostingStatus, Weekday
from hayani.postings.pay import PayType
from hayani.regions.service import RegionCode
from hayani.resumes.models import ResumeRequirement
from hayani.skills.service import BenefitId
from hayani.users.models import Occupation
from hayani.users.schemas import Coordinates


class PostingQuery(PageQuery):
    search: SearchText = ""
    region: RegionCode | None = None
    job_type: JobType | None = None
    pay_type: PayType | None = None
    occupation: Occupation | None = None
    benefits: list[BenefitId] = Field(default=[], max_length=20)


class NearbyQuery(Coordinates):
    radius_km: int = Field(ge=1, le=10)


class PostingSummary(ApiModel):
    id: UUID
    clinic_id: UUID
    clinic_name: str
    title: str
    job_type: JobType
    pay_type: PayType
    pay_min: int
    pay_max: int
    region: str
    lat: float
    lng: float
    tags: list[str]
    benefits: list[str]
    status: PostingStatus
    posted_at: datetime


class ScoredPosting(PostingSummary):
    score: float
    matched_tags: list[str]


class NearbyPostings(ApiModel):
    items: list[ScoredPosting]
    # True if the radius holds more postings than items, which are the nearest ones.
    is_truncated: bool


class PostingTerms(ApiModel):
    """Pay and hours. An application keeps a snapshot of them."""

    job_type: JobType
    pay_type: PayType
    pay_min: int
    pay_max: int
    work_days: list[Weekday]
    start_time: time
    end_time: time
    weekly_hours: float


class PostingResponse(PostingSummary, PostingTerms):
    recruiter_id: UUID | None
    occupation: Occupation
    address: str
    description: str
    min_experience_years: int
    # The midpoint of the pay range as a monthly figure.
    monthly_pay: int
    closes_on: date


class PayComparison(ApiModel):
    median_monthly_pay: int
    posting_count: int


class PostingDetail(PostingResponse):
    """A posting with everything that depends on the seeker who views it."""

    score: float
    matched_tags: list[str]
    clinic_phone: str
    is_clinic_verified: bool
    is_clinic_hidden: bool
    is_current_employer: bool
    pay_comparison: PayComparison | None
    application_id: UUID | None
    is_withdrawn: bool
    missing_requirements: list[ResumeRequirement]


class SharedPosting(PostingResponse):
    """A posting as a recruiter of any clinic sees it."""

    is_clinic_verified: bool
    is_own: bool


class SavedPostingIds(ApiModel):
    posting_ids: list[UUID]


class HiddenClinicResponse(ApiModel):
    id: UUID
    name: str
    region: str
