"""The worker's tasks: parsing a job, recovering stalled jobs and deleting expired data."""

import logging
import traceback
from datetime import timedelta
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import ColumnElement, true
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_kst_date
from hayani.core.database import open_transaction
from hayani.core.task_queue import enqueue_after_commit, register_task
from hayani.media.storage import get_file_path
from hayani.resume_parsing import lifecycle
from hayani.resume_parsing.engine.errors import ResumeParsingError
from hayani.resume_parsing.engine.parser import parse_notes, parse_pdf
from hayani.resume_parsing.models import ParseFailure, ParseJob

logger = logging.getLogger(__name__)


def parse_job_input(job: ParseJob) -> lifecycle.ParseOutcome:
    """Run the engine on the main thread, which receives the time limit's signal."""
    reference_date = get_kst_date(job.created_at)
    try:
        if job.file_key:
            content = get_file_path(job.file_key).read_bytes()
            return parse_pdf(content, reference_date=reference_date)
        return parse_notes(job.text or "", reference_date=reference_date)
    except ResumeParsingError as error:
        return ParseFailure(error.code)
    except SoftTimeLimitExceeded:
        return ParseFailure.PARSE_TIMEOUT
    except Exception as error:
        # The exception's message is omitted because it can quote the résumé.
        frames = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Parsing job_id=%s raised %s\n%s", job.id, type(error).__name__, frames)
        return ParseFailure.PARSE_UNAVAILABLE


@register_task(
    soft_time_limit=lifecycle.PARSE_TIME_LIMIT_SECONDS,
    time_limit=lifecycle.HARD_TIME_LIMIT_SECONDS,
)
async def run_parse_job(job_id: str) -> None:
    async with open_transaction() as session:
        job = await lifecycle.claim_job(session, UUID(job_id))
    if job is None:
        return
    outcome = parse_job_input(job)
    async with open_transaction() as session:
        await lifecycle.finish_jobs(session, ParseJob.id == job.id, outcome)


async def recover_jobs(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Fail or requeue the jobs that match condition and have lost their message or worker."""
    await lifecycle.fail_exhausted_jobs(session, condition)
    for job_id in await lifecycle.mark_jobs_requeued(session, condition):
        enqueue_after_commit(session, run_parse_job, str(job_id))


@register_task(schedule=timedelta(seconds=30))
async def recover_stalled_parse_jobs() -> None:
    async with open_transaction() as session:
        await recover_jobs(session, true())


@register_task(schedule=timedelta(hours=1))
async def delete_expired_parse_data() -> None:
    async with open_transaction() as session:
        await lifecycle.delete_expired_data(session)
