"""The lists of the admin's moderation screen."""

from collections import Counter
from datetime import datetime
from typing import Any

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from hayani.community.board import EXCERPT_LENGTH
from hayani.community.models import Comment, Post, PostStatus
from hayani.community.moderation_models import (
    ContentReport,
    ContentReportReason,
    ContentType,
    ModerationRecord,
)
from hayani.community.moderation_schemas import ContentReasonCount, ModeratedUser, ReportedContent
from hayani.community.reports import IS_OPEN_CONTENT_REPORT
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.users.models import User

MAX_NOTE_COUNT = 5


def build_reported_content(
    post: Post,
    comment: Comment | None,
    author: User | None,
    reasons: list[ContentReportReason],
    notes: list[str],
    first_reported_at: datetime,
) -> ReportedContent:
    content = comment or post
    return ReportedContent(
        id=content.id,
        target_type=ContentType.COMMENT if comment else ContentType.POST,
        post_id=post.id,
        post_title=post.title,
        body=content.body,
        hidden=post.status != PostStatus.VISIBLE,
        author=ModeratedUser.model_validate(author) if author else None,
        report_count=len(reasons),
        reasons=[
            ContentReasonCount(reason=reason, count=count)
            for reason, count in Counter(reasons).most_common()
        ],
        notes=[note for note in dict.fromkeys(notes) if note][:MAX_NOTE_COUNT],
        first_reported_at=first_reported_at,
    )


async def list_reported_content(session: AsyncSession, query: PageQuery) -> Page[ReportedContent]:
    """List the targets of open reports, longest waiting first."""
    groups = (
        select(
            ContentReport.target_id,
            ContentReport.post_id,
            func.array_agg(ContentReport.reason).label("reasons"),
            func.array_agg(ContentReport.note).label("notes"),
            func.min(ContentReport.created_at).label("first_reported_at"),
        )
        .where(IS_OPEN_CONTENT_REPORT)
        .group_by(ContentReport.target_id, ContentReport.post_id)
        .subquery()
    )
    author_id = case((Comment.id.is_(None), Post.author_id), else_=Comment.author_id)
    statement = (
        select(Post, Comment, User, groups.c.reasons, groups.c.notes, groups.c.first_reported_at)
        .join_from(groups, Post, Post.id == groups.c.post_id)
        .outerjoin(Comment, Comment.id == groups.c.target_id)
        .outerjoin(User, User.id == author_id)
    )
    sort_keys = [groups.c.first_reported_at, groups.c.target_id]
    page = await fetch_page(session, statement, query, sort_keys=sort_keys, descending=False)
    items = [build_reported_content(*row) for row in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


async def list_suspended_users(session: AsyncSession, query: PageQuery) -> Page[Any]:
    statement = select(User).where(User.suspended_at.is_not(None))
    return await fetch_page(session, statement, query, sort_keys=[User.suspended_at, User.id])


async def list_records(session: AsyncSession, query: PageQuery) -> Page[Any]:
    admin, author = aliased(User), aliased(User)
    record: Bundle[Any] = Bundle(
        "record",
        ModerationRecord.id,
        ModerationRecord.action,
        ModerationRecord.created_at,
        admin.nickname.label("admin_nickname"),
        author.nickname.label("author_nickname"),
        func.left(func.coalesce(Comment.body, Post.title), EXCERPT_LENGTH).label("excerpt"),
    )
    statement = (
        select(record)
        .outerjoin_from(ModerationRecord, admin, admin.id == ModerationRecord.admin_id)
        .outerjoin(author, author.id == ModerationRecord.author_id)
        .outerjoin(Post, Post.id == ModerationRecord.post_id)
        .outerjoin(Comment, Comment.id == ModerationRecord.comment_id)
    )
    sort_keys = [ModerationRecord.created_at, ModerationRecord.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)
