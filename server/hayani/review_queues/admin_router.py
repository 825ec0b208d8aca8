from fastapi import APIRouter

from hayani.auth.dependencies import CurrentAdmin
from hayani.core.database import DatabaseSession
from hayani.review_queues import service
from hayani.review_queues.schemas import ReviewQueueSizes

router = APIRouter(prefix="/admin/review-queues", tags=["admin"])


@router.get("")
async def get_review_queue_sizes(_: CurrentAdmin, session: DatabaseSession) -> ReviewQueueSizes:
    return await service.count_waiting_items(session)
