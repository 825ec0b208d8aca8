from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OptionalUserId, OwnerId, UuidPrimaryKey
from hayani.core.search import Searchable
from hayani.postings.pay import PayType, convert_to_monthly_pay
from hayani.skills.service import build_tag_mask
from hayani.users.models import Occupation


class JobType(StrEnum):
    FULLTIME = auto()
    PARTTIME = auto()
    TEMP = auto()


class PostingStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Weekday(StrEnum):
    MON = auto()
    TUE = auto()
    WED = auto()
    THU = auto()
    FRI = auto()
    SAT = auto()
    SUN = auto()


OPEN_ROWS = text("status = 'open'")
# With region, lat and lng, these are all that ranking reads, so that it never visits the table.
RANKING_COLUMN_NAMES = [
    *["id", "clinic_id", "tag_mask", "posted_at"],
    *["job_type", "pay_type", "occupation", "benefits", "search_text"],
]


class Posting(Searchable, Base):
    __tablename__ = "postings"
    __table_args__ = (
        Index(
            "ix_postings_open_region",
            "region",
            postgresql_include=["lat", "lng", *RANKING_COLUMN_NAMES],
            postgresql_where=OPEN_ROWS,
        ),
        Index(
            "ix_postings_open_position",
            "lat",
            "lng",
            postgresql_include=[*RANKING_COLUMN_NAMES, "region"],
            postgresql_where=OPEN_ROWS,
        ),
        Index(None, "clinic_id", "posted_at"),
    )

    id: Mapped[UuidPrimaryKey]
    recruiter_id: Mapped[OptionalUserId] = mapped_column(index=True)
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinics.id"))

    # Copied from the clinic.
    clinic_name: Mapped[str]
    address: Mapped[str]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]

    title: Mapped[str]
    description: Mapped[str]
    occupation: Mapped[Occupation]
    job_type: Mapped[JobType]
    pay_type: Mapped[PayType]
    pay_min: Mapped[int]
    pay_max: Mapped[int]
    work_days: Mapped[list[str]]
    start_time: Mapped[time]
    end_time: Mapped[time]
    weekly_hours: Mapped[float]
    min_experience_years: Mapped[int]
    tags: Mapped[list[str]]
    benefits: Mapped[list[str]]

    status: Mapped[PostingStatus] = mapped_column(default=PostingStatus.OPEN)
    posted_at: Mapped[CreatedAt]
    # The last KST date on which applications are accepted.
    closes_on: Mapped[date]
    closed_at: Mapped[datetime | None]

    # Set by update_derived_columns.
    tag_mask: Mapped[int] = mapped_column(BigInteger)
    monthly_pay: Mapped[int]

    def update_derived_columns(self) -> None:
        """Recompute the columns used for ranking, search and pay comparison after a change."""
        self.tag_mask = build_tag_mask(self.tags)
        pay_midpoint = (self.pay_min + self.pay_max) / 2
        self.monthly_pay = convert_to_monthly_pay(pay_midpoint, self.pay_type, self.weekly_hours)
        self.set_search_text(self.clinic_name, self.title)


# The status is a literal, because a prepared statement cannot match a partial index otherwise.
IS_OPEN = Posting.status == literal_column("'open'")


class SavedPosting(Base):
    __tablename__ = "saved_postings"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    posting_id: Mapped[UUID] = mapped_column(
        ForeignKey("postings.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreatedAt]


class HiddenClinic(Base):
    """A clinic that a seeker removed from their list and map. No recruiter route reads it."""

    __tablename__ = "hidden_clinics"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    clinic_id: Mapped[UUID] = mapped_column(
        ForeignKey("clinics.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreatedAt]
