from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator
from pydantic_core import PydanticCustomError

from hayani.clinics.business_numbers import BusinessNumber
from hayani.clinics.models import ClinicStatus
from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel, RequestModel
from hayani.core.search import SearchText
from hayani.regions.service import DistrictCode
from hayani.resumes.schemas import PHONE_PATTERN
from hayani.users.schemas import Coordinates

# The bounding box of South Korea and its islands.
MIN_LAT, MAX_LAT = 33.0, 38.7
MIN_LNG, MAX_LNG = 124.5, 132.0


class ClinicContactRequest(RequestModel):
    """The fields that an approved clinic can change without another review."""

    phone: str = Field(min_length=1, max_length=30, pattern=PHONE_PATTERN)
    region: DistrictCode
    address: str = Field(min_length=1, max_length=200)
    position: Coordinates

    @field_validator("position")
    @classmethod
    def validate_position(cls, position: Coordinates) -> Coordinates:
        if not (MIN_LAT <= position.lat <= MAX_LAT and MIN_LNG <= position.lng <= MAX_LNG):
            raise PydanticCustomError("outside_korea", "lat and lng must be in South Korea")
        return position


class ClinicRequest(ClinicContactRequest):
    name: str = Field(min_length=1, max_length=60)
    business_number: BusinessNumber
    certificate_key: UUID


class ClinicResponse(ApiModel):
    id: UUID
    name: str
    address: str
    phone: str
    region: str
    lat: float
    lng: float
    business_number: str
    certificate_key: UUID | None
    status: ClinicStatus
    review_reason: str
    submitted_at: datetime
    reviewed_at: datetime | None


class OwnClinic(ApiModel):
    # None until the recruiter's first submission.
    clinic: ClinicResponse | None


class ClinicQuery(PageQuery):
    status: ClinicStatus = ClinicStatus.PENDING
    search: SearchText = ""


class ClinicReviewDetail(ClinicResponse):
    # The distinct statuses of other accounts' clinics that have the same businessNumber.
    duplicate_statuses: list[ClinicStatus]
    allowed_statuses: list[ClinicStatus]


class ClinicReviewRequest(RequestModel):
    status: ClinicStatus
    # Required unless status=approved.
    reason: str = Field(default="", max_length=500)
    # The submittedAt that the admin saw, so that a decision never applies to a newer submission.
    submitted_at: AwareDatetime
