from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.locations.models import LocationRecord

# The statutory six months have at most 184 days, and a record covers the rest of its date.
RECORD_RETENTION = timedelta(days=185)


@register_task(schedule=crontab(hour=4, minute=10))
async def delete_expired_location_records() -> None:
    cutoff_time = get_current_time() - RECORD_RETENTION
    async with open_transaction() as session:
        await session.execute(delete(LocationRecord).where(LocationRecord.created_at < cutoff_time))
