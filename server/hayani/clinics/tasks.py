from celery.schedules import crontab

from hayani.clinics.models import Clinic
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.media.models import MediaPurpose
from hayani.media.service import delete_unreferenced_media


@register_task(schedule=crontab(hour=4, minute=30))
async def delete_unused_certificates() -> None:
    async with open_transaction() as session:
        await delete_unreferenced_media(session, MediaPurpose.CERTIFICATE, Clinic.certificate_key)
