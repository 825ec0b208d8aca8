"""Reports by members, which hide a post at REPORTS_TO_HIDE."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.access import lock_target
from hayani.community.models import Post, PostStatus
from hayani.community.moderation_models import ContentReport, ContentReportStatus
from hayani.community.schemas import ContentReportRequest
from hayani.core.errors import ForbiddenError
from hayani.realtime.schemas import PostHiddenEvent
from hayani.realtime.service import broadcast_after_commit
from hayani.users.models import User

REPORTS_TO_HIDE = 3
IS_OPEN_CONTENT_REPORT = ContentReport.status == ContentReportStatus.OPEN


def build_open_report_condition(target_id: UUID) -> ColumnElement[bool]:
    return IS_OPEN_CONTENT_REPORT & (ContentReport.target_id == target_id)


def hide_post(session: AsyncSession, post: Post, status: PostStatus) -> None:
    post.status = status
    broadcast_after_commit(session, PostHiddenEvent(post_id=post.id))


async def count_open_reporters(session: AsyncSession, target_id: UUID) -> int:
    """Deleted accounts do not count, because one person could sign up again and again."""
    result = await session.execute(
        select(func.count(ContentReport.reporter_id)).where(build_open_report_condition(target_id))
    )
    return result.scalar_one()


async def create_report(
    session: AsyncSession, request: ContentReportRequest, reporter: User
) -> None:
    """Store the reporter's first report of a target, and ignore their later ones."""
    target = await lock_target(session, request, reporter)
    post, comment = target.post, target.comment
    if target.content.author_id == reporter.id:
        raise ForbiddenError(f"The caller is the author of target_id={request.target_id}")
    await session.execute(
        insert(ContentReport)
        .values(
            target_id=request.target_id,
            post_id=post.id,
            comment_id=comment.id if comment else None,
            reporter_id=reporter.id,
            reason=request.reason,
            note=request.note,
        )
        .on_conflict_do_nothing()
    )
    is_visible_post = comment is None and post.status == PostStatus.VISIBLE
    if is_visible_post and await count_open_reporters(session, post.id) >= REPORTS_TO_HIDE:
        hide_post(session, post, PostStatus.UNDER_REVIEW)
