from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.clock import get_current_time
from hayani.core.orm import Base, CreatedAt, JsonObject, OwnerId, UuidPrimaryKey


class ParseSource(StrEnum):
    PDF = auto()
    TEXT = auto()


class ParseJobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()


class ParseFailure(StrEnum):
    # The first three are the codes of engine.errors.
    UNREADABLE = auto()
    TOO_MANY_PAGES = auto()
    NO_RESUME_CONTENT = auto()
    PARSE_TIMEOUT = auto()
    PARSE_UNAVAILABLE = auto()


ACTIVE_STATUSES = (ParseJobStatus.QUEUED, ParseJobStatus.RUNNING)


class ParseJob(Base):
    __tablename__ = "parse_jobs"
    __table_args__ = (Index(None, "status", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    source: Mapped[ParseSource]
    # The input. Both columns are cleared when the job ends.
    file_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.key", ondelete="SET NULL"), unique=True
    )
    text: Mapped[str | None]
    status: Mapped[ParseJobStatus] = mapped_column(default=ParseJobStatus.QUEUED)
    result: Mapped[JsonObject | None]
    error: Mapped[ParseFailure | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Another worker can claim the job from this time on.
    lease_expires_at: Mapped[datetime | None]
    enqueued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreatedAt]
