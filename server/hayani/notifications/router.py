"""Inbox routes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.notifications import service
from hayani.notifications.models import Notification
from hayani.notifications.schemas import NotificationResponse, UnreadCount

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[NotificationResponse]:
    return await service.list_notifications(session, query, user.id)


@router.get("/unread-count")
async def count_unread_notifications(user: CurrentUser, session: DatabaseSession) -> UnreadCount:
    return UnreadCount(unread_count=await service.count_unread(session, user.id))


@router.post("/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: DatabaseSession) -> None:
    await service.mark_as_read(session, user.id)


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.mark_as_read(session, user.id, Notification.id == notification_id)


@router.post("/targets/{target_id}/read", status_code=204)
async def mark_target_notifications_read(
    target_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    """Mark the caller's items about one application or post as read."""
    await service.mark_as_read(session, user.id, Notification.target_id == target_id)
