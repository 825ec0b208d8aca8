"""Closes postings after their closes_on date."""

from celery.schedules import crontab
from sqlalchemy import select

from hayani.core.clock import get_kst_date
from hayani.core.database import open_transaction
from hayani.core.task_queue import register_task
from hayani.postings.closing import close_posting
from hayani.postings.models import IS_OPEN, Posting

EXPIRY_BATCH_SIZE = 200


@register_task(schedule=crontab(minute="*/10"))
async def close_expired_postings() -> None:
    statement = (
        select(Posting)
        .where(IS_OPEN, Posting.closes_on < get_kst_date())
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    closed_count = EXPIRY_BATCH_SIZE
    while closed_count == EXPIRY_BATCH_SIZE:
        async with open_transaction() as session:
            postings = list(await session.scalars(statement))
            for posting in postings:
                await close_posting(session, posting)
        closed_count = len(postings)
