from datetime import timedelta

from sqlalchemy import exists

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.ebooks.models import EbookPick
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media

# A cover is uploaded before the form that refers to it is saved.
UNUSED_COVER_RETENTION = timedelta(days=1)


@register_task(schedule=timedelta(hours=6))
async def delete_unused_covers() -> None:
    async with open_transaction() as session:
        await delete_media(
            session,
            (MediaFile.purpose == MediaPurpose.COVER)
            & (MediaFile.created_at < get_current_time() - UNUSED_COVER_RETENTION)
            & ~exists().where(EbookPick.cover_key == MediaFile.key),
        )
