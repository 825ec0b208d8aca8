from uuid import UUID

from pydantic import AwareDatetime, Field

from hayani.applications.schemas import ApplicationProgress
from hayani.applications.statuses import ApplicationStatus
from hayani.core.pagination import PageQuery
from hayani.core.schemas import RequestModel
from hayani.resumes.schemas import ResumeContent
from hayani.users.models import Occupation


class ApplicantFilter(RequestModel):
    posting_id: UUID | None = None


class ApplicantQuery(ApplicantFilter, PageQuery):
    status: ApplicationStatus | None = None


class StatusRequest(RequestModel):
    status: ApplicationStatus
    # Both apply only to status=interview.
    interview_at: AwareDatetime | None = None
    interview_note: str = Field(default="", max_length=500)


class Applicant(ApplicationProgress):
    posting_title: str
    # The personal fields are None or empty once the résumé snapshot is erased.
    name: str | None
    occupation: Occupation | None
    is_new_graduate: bool
    experience_months: int
    skills: list[str]
    matched_tags: list[str]
    allowed_statuses: list[ApplicationStatus]


class ApplicantDetail(Applicant):
    resume_snapshot: ResumeContent | None
