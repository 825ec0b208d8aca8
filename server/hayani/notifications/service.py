"""The inbox."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.notifications.mail_queue import queue_user_mail
from hayani.notifications.models import MailTemplate, Notification, NotificationKind
from hayani.notifications.preferences import is_kind_enabled, load_toggles
from hayani.realtime.schemas import NewNotificationEvent
from hayani.realtime.service import publish_after_commit

MAIL_TEMPLATES_BY_KIND = {
    NotificationKind.APPLICATION_STATUS: MailTemplate.APPLICATION_STATUS,
    NotificationKind.NEW_APPLICANT: MailTemplate.NEW_APPLICANT,
    NotificationKind.CLINIC_VERIFICATION: MailTemplate.CLINIC_VERIFICATION,
}


async def notify_user(
    session: AsyncSession,
    user_id: UUID,
    kind: NotificationKind,
    *,
    target_id: UUID,
    parameters: dict[str, str],
) -> None:
    """Add an inbox item and queue the mail of its kind, as far as the user's toggles allow."""
    toggles = await load_toggles(session, user_id)
    if not is_kind_enabled(toggles, kind):
        return
    notification = Notification(
        id=uuid4(), user_id=user_id, kind=kind, target_id=target_id, parameters=parameters
    )
    session.add(notification)
    event = NewNotificationEvent(notification_id=notification.id)
    publish_after_commit(session, event, user_ids=[user_id])
    if toggles.email and kind in MAIL_TEMPLATES_BY_KIND:
        await queue_user_mail(session, user_id, MAIL_TEMPLATES_BY_KIND[kind], parameters)


async def list_notifications(session: AsyncSession, query: PageQuery, user_id: UUID) -> Page[Any]:
    statement = select(Notification).where(Notification.user_id == user_id)
    sort_keys = [Notification.created_at, Notification.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


def build_unread_condition(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


async def count_unread(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(build_unread_condition(user_id)))
    return result.scalar_one()


async def mark_as_read(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    await session.execute(
        update(Notification)
        .where(build_unread_condition(user_id), *conditions)
        .values(read_at=get_current_time())
    )
