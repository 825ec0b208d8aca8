from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hayani.core.orm import Base, CreatedAt, OptionalUserId, UuidPrimaryKey
from hayani.postings.models import Posting


class PostingReportReason(StrEnum):
    FALSE_TERMS = auto()
    DISCRIMINATION = auto()
    ALREADY_FILLED = auto()
    SCAM = auto()
    OTHER = auto()


class PostingReportStatus(StrEnum):
    OPEN = auto()
    UPHELD = auto()
    DISMISSED = auto()
    # Another report about the same posting was upheld.
    SUPERSEDED = auto()


class PostingReport(Base):
    """A seeker's report about a posting. No route returns reporter_id."""

    __tablename__ = "posting_reports"
    __table_args__ = (
        UniqueConstraint("posting_id", "reporter_id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    posting_id: Mapped[UUID] = mapped_column(ForeignKey("postings.id", ondelete="CASCADE"))
    reporter_id: Mapped[OptionalUserId] = mapped_column(index=True)
    reason: Mapped[PostingReportReason]
    details: Mapped[str]
    status: Mapped[PostingReportStatus] = mapped_column(default=PostingReportStatus.OPEN)
    created_at: Mapped[CreatedAt]

    posting: Mapped[Posting] = relationship(lazy="raise")
