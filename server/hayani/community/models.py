from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OptionalUserId, OwnerId, UuidPrimaryKey
from hayani.core.search import Searchable, extract_bigrams
from hayani.users.models import Occupation

# The row is deleted with the post.
PostId = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class PostCategory(StrEnum):
    CLINICAL = auto()
    CLAIMS = auto()
    CAREER = auto()
    LOUNGE = auto()


class PostStatus(StrEnum):
    VISIBLE = auto()
    # Hidden by open reports until an admin decides.
    UNDER_REVIEW = auto()
    # Hidden by an admin.
    REMOVED = auto()


class Post(Searchable, Base):
    __tablename__ = "posts"
    # No index covers a count, so that a like or a comment does not rewrite the search index.
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "created_at", "id"),
        Index(None, "category", "created_at", "id"),
        Index(None, "author_occupation", "created_at", "id"),
        Index(
            None, "search_bigrams", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[OptionalUserId]
    # A copy of User.occupation, so that the occupation feed has an index.
    author_occupation: Mapped[Occupation | None]
    # The idempotency key of the request that created the row.
    client_id: Mapped[str]
    category: Mapped[PostCategory]
    title: Mapped[str]
    body: Mapped[str]
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.VISIBLE)
    # Both counts change only under the row's lock. comment_count excludes hidden comments.
    like_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
    search_bigrams: Mapped[list[str]] = mapped_column(deferred=True)

    def set_content(self, *, category: PostCategory, title: str, body: str) -> None:
        self.category, self.title, self.body = category, title, body
        self.set_search_text(title, body)
        # Single characters are indexed too, because Korean has one-syllable words such as 턱.
        self.search_bigrams = [*extract_bigrams(self.search_text), *sorted(set(self.search_text))]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "post_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[PostId]
    author_id: Mapped[OptionalUserId]
    client_id: Mapped[str]
    body: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (UniqueConstraint("user_id", "blocked_user_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    blocked_user_id: Mapped[OwnerId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
