import asyncio
import logging
from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import select

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.media import storage
from hayani.media.models import MediaFile

# A file is written before its row is committed.
MIN_ORPHAN_AGE = timedelta(days=1)

logger = logging.getLogger(__name__)


@register_task(schedule=crontab(hour=4, minute=40))
async def delete_orphaned_files() -> None:
    """Delete the files without a row, which a failed commit or an interrupted deletion leaves."""
    file_keys = await asyncio.to_thread(storage.list_keys, get_current_time() - MIN_ORPHAN_AGE)
    async with open_transaction() as session:
        orphaned_keys = file_keys - set(await session.scalars(select(MediaFile.key)))
    if len(orphaned_keys) > len(file_keys) / 2:
        logger.error(
            "Deleted nothing: %d of %d keys in MEDIA_DIRECTORY have no row; check DATABASE_URL",
            len(orphaned_keys),
            len(file_keys),
        )
        return
    await asyncio.to_thread(storage.delete_files, orphaned_keys)
