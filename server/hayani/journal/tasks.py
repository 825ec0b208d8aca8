from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import Uuid, cast, func, select

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.journal.models import JournalRecord, MutationReceipt
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media

# An offline device can still upload an edit that refers to a removed photo.
UNUSED_PHOTO_RETENTION = timedelta(days=30)


@register_task(schedule=crontab(hour=4, minute=20))
async def delete_unused_photos() -> None:
    """Delete the photos that no entry has referenced for UNUSED_PHOTO_RETENTION."""
    cutoff_time = get_current_time() - UNUSED_PHOTO_RETENTION
    old_keys = select(MediaFile.key).where(
        MediaFile.purpose == MediaPurpose.PHOTO, MediaFile.created_at < cutoff_time
    )
    referenced_keys = select(
        cast(func.jsonb_array_elements_text(JournalRecord.content["photoKeys"]), Uuid)
    )
    recently_removed_keys = select(
        cast(func.unnest(MutationReceipt.removed_photo_keys), Uuid)
    ).where(MutationReceipt.created_at >= cutoff_time)
    unused_keys = old_keys.except_(referenced_keys, recently_removed_keys)
    async with open_transaction() as session:
        await delete_media(session, MediaFile.key.in_(unused_keys))
