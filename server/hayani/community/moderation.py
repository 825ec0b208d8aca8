"""An admin's decisions. Each one leaves a ModerationRecord."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.access import Target, lock_comment, lock_target
from hayani.community.errors import NoOpenReportsError
from hayani.community.models import PostStatus
from hayani.community.moderation_models import (
    ContentReport,
    ContentReportStatus,
    ModerationAction,
    ModerationRecord,
)
from hayani.community.moderation_schemas import ContentDecisionRequest
from hayani.community.notices import notify_author
from hayani.community.reports import build_open_report_condition, hide_post
from hayani.core.clock import get_current_time
from hayani.core.database import get_existing_row
from hayani.core.errors import ForbiddenError
from hayani.notifications.models import NotificationKind
from hayani.users.models import Role, User


async def record_decision(
    session: AsyncSession, target: Target, action: ModerationAction, admin: User
) -> None:
    """Resolve the open reports of target and record who did so."""
    await session.execute(
        update(ContentReport)
        .where(build_open_report_condition(target.content.id))
        .values(status=ContentReportStatus.RESOLVED)
    )
    session.add(
        ModerationRecord(
            admin_id=admin.id,
            action=action,
            author_id=target.content.author_id,
            post_id=None if target.comment else target.post.id,
            comment_id=target.comment.id if target.comment else None,
        )
    )


async def remove_content(session: AsyncSession, target: Target) -> None:
    if target.comment:
        target.comment.hidden = True
        target.post.comment_count -= 1
        await notify_author(session, target, NotificationKind.COMMENT_REMOVED)
    else:
        hide_post(session, target.post, PostStatus.REMOVED)
        await notify_author(session, target, NotificationKind.POST_REMOVED)


async def decide_reports(
    session: AsyncSession, request: ContentDecisionRequest, admin: User
) -> None:
    target = await lock_target(session, request, admin)
    is_reported = exists().where(build_open_report_condition(request.target_id))
    if not await session.scalar(select(is_reported)):
        raise NoOpenReportsError(f"target_id={request.target_id} has no open report")
    await record_decision(session, target, request.action, admin)
    if request.action == ModerationAction.UPHOLD:
        await remove_content(session, target)
    elif target.comment is None:
        target.post.status = PostStatus.VISIBLE
        await notify_author(session, target, NotificationKind.POST_RESTORED)


async def hide_comment(session: AsyncSession, comment_id: UUID, admin: User) -> None:
    """Hide a comment whether or not it is reported."""
    target = await lock_comment(session, comment_id, admin)
    await record_decision(session, target, ModerationAction.HIDE_COMMENT, admin)
    await remove_content(session, target)


async def set_suspension(
    session: AsyncSession, user_id: UUID, admin: User, *, is_suspended: bool
) -> None:
    user = await get_existing_row(session, User, user_id, with_for_update={"key_share": True})
    if is_suspended and user.role == Role.ADMIN:
        raise ForbiddenError(f"user_id={user_id} is an admin and cannot be suspended")
    if user.is_suspended == is_suspended:
        return
    user.suspended_at = get_current_time() if is_suspended else None
    action = ModerationAction.SUSPEND if is_suspended else ModerationAction.LIFT_SUSPENSION
    session.add(ModerationRecord(admin_id=admin.id, action=action, author_id=user_id))
