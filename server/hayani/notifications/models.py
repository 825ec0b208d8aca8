from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hayani.core.orm import Base, CreatedAt, JsonObject, OwnerId, UuidPrimaryKey


class NotificationKind(StrEnum):
    # To a seeker. target_id is an application; parameters are clinicName and postingTitle.
    APPLICATION_STATUS = auto()  # Also has status.
    TERMS_CHANGED = auto()
    POSTING_CLOSED = auto()
    # To a recruiter. target_id is an application; the parameter is postingTitle.
    NEW_APPLICANT = auto()
    APPLICANT_REMINDER = auto()
    APPLICANT_REPLY = auto()  # Also has status and reply.
    # To a recruiter. target_id is a clinic; parameters are clinicName, status and reason.
    CLINIC_VERIFICATION = auto()
    # To a recruiter. target_id is a posting; the parameter is postingTitle.
    POSTING_REMOVED = auto()
    # To an author. target_id is a post; the parameter is postTitle.
    NEW_COMMENT = auto()
    POST_REMOVED = auto()
    POST_RESTORED = auto()


class Notification(Base):
    """An inbox item. The app renders its text from kind and parameters."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID]
    parameters: Mapped[JsonObject]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
