from datetime import datetime
from typing import Literal
from uuid import UUID

from hayani.community.moderation_models import ContentReportReason, ContentType, ModerationAction
from hayani.community.schemas import CommunityAuthor, ContentReference
from hayani.core.schemas import ApiModel


class ModeratedUser(CommunityAuthor):
    id: UUID
    suspended_at: datetime | None


class ContentReasonCount(ApiModel):
    reason: ContentReportReason
    count: int


class ReportedContent(ApiModel):
    """A post or comment with a summary of its open reports."""

    id: UUID
    target_type: ContentType
    post_id: UUID
    post_title: str
    body: str
    hidden: bool
    author: ModeratedUser | None
    report_count: int
    reasons: list[ContentReasonCount]
    notes: list[str]
    first_reported_at: datetime


class ContentDecisionRequest(ContentReference):
    action: Literal[ModerationAction.UPHOLD, ModerationAction.DISMISS]


class ModerationRecordResponse(ApiModel):
    """A nickname or excerpt is None if its account or content is deleted."""

    id: UUID
    action: ModerationAction
    admin_nickname: str | None
    author_nickname: str | None
    excerpt: str | None
    created_at: datetime
