from datetime import datetime
from enum import StrEnum, auto
from urllib.parse import urlsplit
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Uuid,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId, UpdatedAt, UuidPrimaryKey
from hayani.core.search import Searchable
from hayani.ebooks.search_terms import list_subject_terms
from hayani.skills.topics import StudyTopic

MAX_SKILLS_PER_EBOOK = 5
MIN_RATINGS_FOR_AVERAGE = 3
FEATURED_ROW_ID = 1


class EbookLevel(StrEnum):
    BEGINNER = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()


class EbookLanguage(StrEnum):
    KO = auto()
    EN = auto()


class EbookStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    UNPUBLISHED = auto()


class ReadingStatus(StrEnum):
    WANT_TO_READ = auto()
    READING = auto()
    FINISHED = auto()


class ReadingListEntry(Base):
    __tablename__ = "reading_list"
    __table_args__ = (
        Index(None, "ebook_id"),
        Index("ix_reading_list_rated", "ebook_id", "rating", postgresql_where="rating IS NOT NULL"),
    )

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    # Without a cascade, the database refuses to delete a book that a reader has saved.
    ebook_id: Mapped[UUID] = mapped_column(ForeignKey("ebook_picks.id"), primary_key=True)
    status: Mapped[ReadingStatus]
    # The last value below 100, so that undoing status=finished restores it.
    partial_progress_percent: Mapped[int] = mapped_column(default=0)
    rating: Mapped[int | None]
    finished_at: Mapped[datetime | None]
    # Also changes when one of the entry's notes does.
    updated_at: Mapped[UpdatedAt]

    @property
    def progress_percent(self) -> int:
        return 100 if self.status == ReadingStatus.FINISHED else self.partial_progress_percent


IS_RATED = ReadingListEntry.rating.is_not(None)


class ReadingNote(Base):
    __tablename__ = "reading_notes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "ebook_id"],
            ["reading_list.user_id", "reading_list.ebook_id"],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    ebook_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Chosen by the client, so that a retry is idempotent.
    id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    page: Mapped[int | None]
    created_at: Mapped[CreatedAt]


class BrokenLinkReport(Base):
    """An open report. Resolving it deletes the row."""

    __tablename__ = "broken_link_reports"

    ebook_id: Mapped[UUID] = mapped_column(
        ForeignKey("ebook_picks.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]


class EbookPick(Searchable, Base):
    __tablename__ = "ebook_picks"
    __table_args__ = (
        Index(None, "status", "published_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "skills", postgresql_using="gin"),
        # Covers the queries that choose picks and related books.
        Index(
            "ix_ebook_picks_published_topic",
            "topic",
            postgresql_include=["id", "published_at", "level", "language", "skills"],
            postgresql_where="status = 'published'",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    author: Mapped[str]
    publisher: Mapped[str]
    year: Mapped[int | None]
    summary: Mapped[str]
    learning_points: Mapped[list[str]]
    url: Mapped[str]
    cover_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"))

    topic: Mapped[StudyTopic]
    level: Mapped[EbookLevel]
    language: Mapped[EbookLanguage]
    is_free: Mapped[bool]
    # Ids of the skills that the book teaches.
    skills: Mapped[list[str]]
    # Extra search text, such as the title in the other language.
    keywords: Mapped[str]

    # Both are empty, or neither is.
    recommender: Mapped[str]
    recommendation: Mapped[str]

    status: Mapped[EbookStatus]
    open_count: Mapped[int] = mapped_column(default=0)
    # Identifies a row of content/ebooks.csv, whatever an admin has edited since.
    starter_key: Mapped[str | None] = mapped_column(unique=True)
    # The first publication.
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    rating_count: Mapped[int] = column_property(
        select(func.count())
        .where(ReadingListEntry.ebook_id == id, IS_RATED)
        .correlate_except(ReadingListEntry)
        .scalar_subquery()
    )
    average_rating: Mapped[float | None] = column_property(
        select(func.round(func.avg(ReadingListEntry.rating), 1))
        .where(ReadingListEntry.ebook_id == id, IS_RATED)
        .having(func.count() >= MIN_RATINGS_FOR_AVERAGE)
        .correlate_except(ReadingListEntry)
        .scalar_subquery()
    )

    @property
    def is_published(self) -> bool:
        return self.status == EbookStatus.PUBLISHED

    @property
    def link_host(self) -> str:
        return urlsplit(self.url).netloc.removeprefix("www.")

    def update_search_text(self) -> None:
        subject_terms = list_subject_terms(self.topic, self.skills)
        self.set_search_text(self.title, self.author, self.publisher, self.keywords, *subject_terms)


# The status is a literal, because a prepared statement cannot match a partial index otherwise.
IS_PUBLISHED = EbookPick.status == literal_column("'published'")


class EbookCollection(Base):
    __tablename__ = "ebook_collections"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    description: Mapped[str]
    # In display order. Queries skip the id of a deleted draft.
    ebook_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    sort_index: Mapped[int]
    starter_key: Mapped[str | None] = mapped_column(unique=True)


class FeaturedEbook(Base):
    """A table of at most one row."""

    __tablename__ = "featured_ebook"
    __table_args__ = (CheckConstraint(f"id = {FEATURED_ROW_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    ebook_id: Mapped[UUID | None] = mapped_column(ForeignKey("ebook_picks.id", ondelete="SET NULL"))
