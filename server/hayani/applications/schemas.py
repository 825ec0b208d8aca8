from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, computed_field

from hayani.applications.statuses import ApplicationStatus, SeekerReply
from hayani.core.schemas import ApiModel, RequestModel
from hayani.postings.schemas import PostingResponse, PostingTerms
from hayani.resumes.schemas import ResumeContent


class ApplicationRequest(RequestModel):
    posting_id: UUID


class ReplyRequest(RequestModel):
    reply: SeekerReply
    # The updatedAt that the seeker saw, so that a reply never applies to a newer invitation.
    updated_at: AwareDatetime


class StatusChange(ApiModel):
    status: ApplicationStatus
    changed_at: datetime


class StatusCounts(ApiModel):
    submitted: int = 0
    viewed: int = 0
    interview: int = 0
    offered: int = 0
    rejected: int = 0
    withdrawn: int = 0


class ApplicationProgress(ApiModel):
    """The fields that both the seeker and the recruiter see."""

    id: UUID
    posting_id: UUID
    status: ApplicationStatus
    history: list[StatusChange]
    interview_at: datetime | None
    interview_note: str
    reply: SeekerReply | None
    created_at: datetime
    updated_at: datetime


class ApplicationResponse(ApplicationProgress):
    posting: PostingResponse
    terms_snapshot: PostingTerms
    can_withdraw: bool
    can_reply: bool

    @computed_field
    def has_changed_terms(self) -> bool:
        return any(getattr(self.posting, name) != value for name, value in self.terms_snapshot)


class ApplicationDetail(ApplicationResponse):
    resume_snapshot: ResumeContent | None
    can_update_resume: bool


class AppliedPostingIds(ApiModel):
    posting_ids: list[UUID]
