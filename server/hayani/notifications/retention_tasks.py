from datetime import timedelta

from sqlalchemy import delete

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.notifications.models import EmailConfirmation, Notification, OutgoingMail

INBOX_RETENTION = timedelta(days=180)


@register_task(schedule=timedelta(hours=1))
async def delete_expired_notification_data() -> None:
    now = get_current_time()
    async with open_transaction() as session:
        await session.execute(delete(OutgoingMail).where(OutgoingMail.expires_at <= now))
        await session.execute(delete(EmailConfirmation).where(EmailConfirmation.expires_at <= now))
        await session.execute(
            delete(Notification).where(Notification.created_at <= now - INBOX_RETENTION)
        )
