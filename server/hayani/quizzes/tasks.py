from celery.schedules import crontab

from hayani.core.clock import get_kst_date
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.quizzes.publishing import publish_quiz


@register_task(schedule=crontab(hour=0, minute=0))
async def publish_daily_quiz() -> None:
    """Publish at 00:00 KST. If beat is down, the day's first request publishes instead."""
    async with open_transaction() as session:
        await publish_quiz(session, get_kst_date())
