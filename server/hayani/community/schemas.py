from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from hayani.community.models import PostCategory, PostStatus
from hayani.community.moderation_models import ContentReportReason, ContentType
from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel, IdempotencyKey, RequestModel
from hayani.core.search import SearchText
from hayani.users.models import Occupation


class BoardFeed(StrEnum):
    LATEST = auto()
    POPULAR = auto()
    OCCUPATION = auto()
    MINE = auto()


class BoardQuery(PageQuery):
    category: PostCategory | None = None
    feed: BoardFeed = BoardFeed.LATEST
    search: SearchText = ""


class PostContent(RequestModel):
    category: PostCategory
    title: str = Field(min_length=1, max_length=100)
    body: str = Field(min_length=1, max_length=5000)


class NewPostRequest(PostContent):
    client_id: IdempotencyKey


class CommentRequest(RequestModel):
    client_id: IdempotencyKey
    body: str = Field(min_length=1, max_length=1000)


class ContentReference(RequestModel):
    target_type: ContentType
    target_id: UUID


class ContentReportRequest(ContentReference):
    reason: ContentReportReason
    note: str = Field(default="", max_length=300)


class CommunityAuthor(ApiModel):
    """It has no user id, so that a clinic cannot link a post to an applicant."""

    nickname: str
    occupation: Occupation | None


class AuthoredContent(ApiModel):
    id: UUID
    # None if the account is deleted.
    author: CommunityAuthor | None
    is_own: bool
    created_at: datetime


class LikeState(ApiModel):
    is_liked: bool
    like_count: int


class PostSummary(AuthoredContent, LikeState):
    category: PostCategory
    title: str
    excerpt: str
    comment_count: int
    status: PostStatus
    hidden: bool


class PostDetail(PostSummary):
    body: str
    edited_at: datetime | None


class CommentResponse(AuthoredContent):
    body: str
    is_by_post_author: bool


class BlockedUser(CommunityAuthor):
    # The id of the block, not of the user.
    id: UUID
