from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.notifications.models import Notification, NotificationKind
from hayani.realtime.schemas import NewNotificationEvent
from hayani.realtime.service import publish_after_commit


async def notify_user(
    session: AsyncSession,
    user_id: UUID,
    kind: NotificationKind,
    *,
    target_id: UUID,
    parameters: dict[str, str],
) -> None:
    notification = Notification(
        id=uuid4(), user_id=user_id, kind=kind, target_id=target_id, parameters=parameters
    )
    session.add(notification)
    event = NewNotificationEvent(notification_id=notification.id)
    publish_after_commit(session, event, user_ids=[user_id])
