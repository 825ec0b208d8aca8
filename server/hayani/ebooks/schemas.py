"""Schemas of the library and the reading list."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel, RequestModel
from hayani.core.search import SearchText
from hayani.ebooks.models import EbookLanguage, EbookLevel, ReadingStatus
from hayani.skills.topics import StudyTopic
from hayani.users.models import Occupation


class EbookQuery(PageQuery):
    search: SearchText = ""
    topic: StudyTopic | None = None
    level: EbookLevel | None = None
    language: EbookLanguage | None = None
    is_free: bool | None = None


class Ebook(ApiModel):
    """The whole of a book's detail screen, so that any cached list can show it offline."""

    id: UUID
    title: str
    author: str
    publisher: str
    year: int | None
    summary: str
    learning_points: list[str]
    url: str
    link_host: str
    cover_key: UUID | None
    topic: StudyTopic
    level: EbookLevel
    language: EbookLanguage
    is_free: bool
    recommender: str
    recommendation: str
    is_published: bool
    rating_count: int
    average_rating: float | None


class EbookDetail(ApiModel):
    ebook: Ebook
    related_ebooks: list[Ebook]


class MissedTopicReason(ApiModel):
    kind: Literal["missed_topic"] = "missed_topic"
    topic: StudyTopic
    question_count: int


class SkillGapReason(ApiModel):
    kind: Literal["skill_gap"] = "skill_gap"
    skill_id: str
    posting_count: int


class CareerStageReason(ApiModel):
    kind: Literal["career_stage"] = "career_stage"
    occupation: Occupation
    experience_years: int


EbookReason = MissedTopicReason | SkillGapReason | CareerStageReason


class EbookRecommendation(ApiModel):
    ebook: Ebook
    reason: EbookReason


class EbookCollectionResponse(ApiModel):
    id: UUID
    title: str
    description: str
    ebooks: list[Ebook]


class EbookLibrary(ApiModel):
    featured_ebook: Ebook | None
    recommendations: list[EbookRecommendation]
    collections: list[EbookCollectionResponse]
    # The topics that have a published book.
    topics: list[StudyTopic]


class ReadingStatusRequest(RequestModel):
    status: ReadingStatus


class ReadingProgressRequest(RequestModel):
    progress_percent: int = Field(ge=0, le=100)


class EbookRatingRequest(RequestModel):
    rating: int = Field(ge=1, le=5)


class ReadingListItem(ApiModel):
    ebook: Ebook
    status: ReadingStatus
    progress_percent: int
    rating: int | None
    note_count: int
    finished_at: datetime | None
    updated_at: datetime


class ReadingList(ApiModel):
    items: list[ReadingListItem]


class ReadingNoteRequest(RequestModel):
    text: str = Field(min_length=1, max_length=1000)
    page: int | None = Field(default=None, ge=1, le=9999)


class ReadingNoteResponse(ApiModel):
    id: str
    text: str
    page: int | None
    created_at: datetime


class ReadingNoteList(ApiModel):
    items: list[ReadingNoteResponse]
