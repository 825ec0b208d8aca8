from typing import Annotated
from uuid import UUID

from pydantic import Field, HttpUrl, ValidationError, field_validator
from pydantic_core import PydanticCustomError

from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel, RequestModel
from hayani.core.search import SearchText
from hayani.ebooks.models import MAX_SKILLS_PER_EBOOK, EbookLanguage, EbookLevel, EbookStatus
from hayani.ebooks.schemas import Ebook, EbookCollectionResponse
from hayani.skills.service import TagId
from hayani.skills.topics import StudyTopic

MAX_LEARNING_POINT_LENGTH = 120

LearningPoint = Annotated[str, Field(min_length=1)]


class EbookRequest(RequestModel):
    title: str = Field(min_length=1, max_length=200)
    author: str = Field(min_length=1, max_length=150)
    publisher: str = Field(min_length=1, max_length=100)
    year: int | None = Field(default=None, ge=1900, le=2100)
    summary: str = Field(min_length=1, max_length=600)
    learning_points: list[LearningPoint] = Field(default=[], max_length=5)
    url: str = Field(min_length=1, max_length=2000, pattern=r"^https?://\S+$")
    cover_key: UUID | None = None
    topic: StudyTopic
    level: EbookLevel
    language: EbookLanguage
    is_free: bool
    skills: list[TagId] = Field(default=[], max_length=MAX_SKILLS_PER_EBOOK)
    keywords: str = Field(default="", max_length=200)
    recommender: str = Field(default="", max_length=80)
    recommendation: str = Field(default="", max_length=400)
    is_published: bool

    @field_validator("learning_points")
    @classmethod
    def validate_point_lengths(cls, points: list[str]) -> list[str]:
        """Report the error on the list, not an item, because the form has one field for it."""
        if any(len(point) > MAX_LEARNING_POINT_LENGTH for point in points):
            raise PydanticCustomError(
                "learning_point_too_long",
                "Each item must have at most {max_length} characters",
                {"max_length": MAX_LEARNING_POINT_LENGTH},
            )
        return points

    @field_validator("url")
    @classmethod
    def normalize_url(cls, url: str) -> str:
        """Return url as a browser parses it, so that the displayed host is the one that opens."""
        try:
            parsed_url = HttpUrl(url)
        except ValidationError as error:
            raise PydanticCustomError("invalid_link", "Value is not an HTTP(S) URL") from error
        if parsed_url.username or parsed_url.password:
            raise PydanticCustomError("invalid_link", "URL must not contain credentials")
        return str(parsed_url)


class AdminEbookQuery(PageQuery):
    search: SearchText = ""
    status: EbookStatus | None = None
    is_reported: bool = False


class EditableEbook(Ebook):
    skills: list[str]
    keywords: str
    status: EbookStatus


class AdminEbook(ApiModel):
    ebook: EditableEbook
    open_count: int
    save_count: int
    report_count: int


class EbookStatistics(ApiModel):
    published_count: int
    open_count: int
    save_count: int


class EbookCollectionRequest(RequestModel):
    title: str = Field(min_length=1, max_length=60)
    description: str = Field(default="", max_length=200)
    ebook_ids: list[UUID] = Field(min_length=1, max_length=50)


class EbookCollectionOrderRequest(RequestModel):
    collection_ids: list[UUID] = Field(max_length=100)


class FeaturedEbookRequest(RequestModel):
    ebook_id: UUID | None


class EbookCuration(ApiModel):
    """What the library's first screen holds, including books that readers cannot see."""

    featured_ebook: Ebook | None
    collections: list[EbookCollectionResponse]
