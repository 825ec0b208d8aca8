"""Requeueing, expiry and retention, without a worker."""

from datetime import timedelta

from hayani.core.clock import get_current_time
from hayani.media.models import MediaFile
from hayani.media.storage import get_file_path
from hayani.resume_parsing import lifecycle, tasks
from hayani.resume_parsing.models import ParseJob
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows, update_row
from tests.support.media import encode_image, upload_file
from tests.support.parse_jobs import (
    NOTES,
    count_queued_messages,
    create_job,
    create_pdf_job,
    drop_queued_messages,
    poll_job,
    upload_pdf,
)


async def create_job_without_message(client, seeker):
    job = await create_job(client, seeker, text=NOTES)
    await drop_queued_messages()
    return job


async def test_polling_requeues_a_lost_message_once_per_interval(client, seeker):
    job = await create_job_without_message(client, seeker)

    with advance_clock(lifecycle.REQUEUE_INTERVAL):
        await poll_job(client, seeker, job)
        await poll_job(client, seeker, job)

    assert await count_queued_messages() == 1


async def test_the_periodic_task_requeues_a_job_that_nobody_polls(client, seeker):
    await create_job_without_message(client, seeker)

    with advance_clock(lifecycle.REQUEUE_INTERVAL):
        await tasks.recover_stalled_parse_jobs()

    assert await count_queued_messages() == 1


async def test_a_leased_job_is_not_requeued(client, seeker):
    job = await create_job_without_message(client, seeker)
    await update_row(
        job, status="running", lease_expires_at=get_current_time() + timedelta(hours=1)
    )

    with advance_clock(lifecycle.REQUEUE_INTERVAL):
        await tasks.recover_stalled_parse_jobs()

    assert await count_queued_messages() == 0


async def test_a_job_fails_when_its_last_lease_expires(client, seeker):
    job = await create_job(client, seeker, text=NOTES)
    await update_row(
        job,
        status="running",
        attempt_count=lifecycle.MAX_ATTEMPT_COUNT,
        lease_expires_at=get_current_time(),
    )

    assert (await poll_job(client, seeker, job))["error"] == "parse_unavailable"


async def test_polling_expires_a_job_that_no_worker_claims(client, seeker):
    job = await create_pdf_job(client, seeker)
    await update_row(job, created_at=get_current_time() - lifecycle.JOB_LIFETIME)

    assert (await poll_job(client, seeker, job))["status"] == "failed"
    assert not get_file_path(job.file_key).exists()


async def test_an_uncollected_result_is_deleted_after_its_retention(client, seeker):
    old_job = await create_job(client, seeker, text=NOTES)
    recent_job = await create_job(client, seeker, text=NOTES)
    await update_row(old_job, created_at=get_current_time() - lifecycle.RESULT_RETENTION)

    await tasks.delete_expired_parse_data()

    assert [row.id for row in await fetch_rows(ParseJob)] == [recent_job.id]


async def test_only_resume_uploads_without_a_job_expire(client, seeker):
    await upload_pdf(client, seeker)
    job = await create_pdf_job(client, seeker)
    photo_key = (await upload_file(client, seeker, encode_image(), purpose="photo")).json()["key"]

    with advance_clock(lifecycle.JOB_LIFETIME):
        await tasks.delete_expired_parse_data()

    assert {str(row.key) for row in await fetch_rows(MediaFile)} == {str(job.file_key), photo_key}
