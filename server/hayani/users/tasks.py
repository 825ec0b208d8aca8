from celery.schedules import crontab
from sqlalchemy import exists, select

from hayani.auth.models import DeviceSession
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.users.deletion import delete_account
from hayani.users.models import User


@register_task(schedule=crontab(hour=4, minute=0))
async def delete_abandoned_accounts() -> None:
    """Delete the accounts that have no session left and whose user never accepted the terms."""
    has_session = exists().where(DeviceSession.user_id == User.id)
    statement = select(User).where(User.onboarded_at.is_(None), ~has_session).limit(1)
    while True:
        async with open_transaction() as session:
            user = await session.scalar(statement.with_for_update(skip_locked=True))
            if user is None:
                return
            await delete_account(session, user, delete_content=False)
