from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hayani.community.models import PostId
from hayani.core.orm import Base, CreatedAt, OptionalUserId, UuidPrimaryKey


class ContentType(StrEnum):
    POST = auto()
    COMMENT = auto()


class ContentReportReason(StrEnum):
    PATIENT_PRIVACY = auto()
    ABUSE = auto()
    SPAM = auto()
    MISINFORMATION = auto()
    OTHER = auto()


class ContentReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class ModerationAction(StrEnum):
    UPHOLD = auto()
    DISMISS = auto()
    HIDE_COMMENT = auto()
    SUSPEND = auto()
    LIFT_SUSPENSION = auto()


class ContentReport(Base):
    __tablename__ = "content_reports"
    # A resolved report stays, so its reporter cannot report the same target again.
    __table_args__ = (UniqueConstraint("reporter_id", "target_id"),)

    id: Mapped[UuidPrimaryKey]
    # comment_id for a report of a comment, and otherwise post_id.
    target_id: Mapped[UUID] = mapped_column(index=True)
    post_id: Mapped[PostId] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    reporter_id: Mapped[OptionalUserId]
    reason: Mapped[ContentReportReason]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ContentReportStatus] = mapped_column(
        default=ContentReportStatus.OPEN, index=True
    )
    created_at: Mapped[CreatedAt]


class ModerationRecord(Base):
    """Who decided what. It copies no text, so deleted content leaves nothing behind."""

    __tablename__ = "moderation_records"

    id: Mapped[UuidPrimaryKey]
    admin_id: Mapped[OptionalUserId]
    action: Mapped[ModerationAction]
    # The author of the content, or the user whose suspension changed.
    author_id: Mapped[OptionalUserId]
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
