"""Parse jobs with a real Celery worker and the real Redis broker."""

from dev.processes import run_api_process
from hayani.core.clock import get_current_time
from hayani.resume_parsing.lifecycle import REQUEUE_INTERVAL
from tests.support.clients import create_process_client
from tests.support.database import update_row
from tests.support.parse_jobs import (
    NOTES,
    block_file_reads,
    count_queued_messages,
    create_job,
    create_pdf_job,
    poll_job,
)
from tests.support.polling import wait_until
from tests.support.tcp_proxy import run_redis_proxy
from tests.support.worker import run_worker_process


async def wait_for_status(client, seeker, job, statuses=("done", "failed")):
    async def fetch_matching_job():
        body = await poll_job(client, seeker, job)
        return body if body["status"] in statuses else None

    return await wait_until(fetch_matching_job)


async def make_requeue_due(job):
    due_time = get_current_time() - REQUEUE_INTERVAL
    await update_row(job, enqueued_at=due_time, lease_expires_at=due_time)


async def test_another_worker_finishes_the_job_of_a_killed_worker(client, seeker):
    job = await create_pdf_job(client, seeker)
    with block_file_reads(str(job.file_key)):
        async with run_worker_process():
            await wait_for_status(client, seeker, job, ["running"])
    await make_requeue_due(job)

    async with run_worker_process():
        body = await wait_for_status(client, seeker, job)

    assert (body["status"], body["result"]["name"]) == ("done", "Han Seoyun")


async def test_a_parse_that_exceeds_the_time_limit_fails(client, seeker):
    job = await create_pdf_job(client, seeker)

    with block_file_reads(str(job.file_key)):
        async with run_worker_process():
            body = await wait_for_status(client, seeker, job)

    assert body["error"] == "parse_timeout"


async def test_a_worker_resumes_after_its_redis_connection_is_cut(client, seeker):
    async with run_redis_proxy() as proxy, run_worker_process(REDIS_URL=proxy.url):
        await wait_for_status(client, seeker, await create_job(client, seeker, text=NOTES))
        proxy.cut_connections()
        job = await create_job(client, seeker, text=NOTES)
        await proxy.wait_for_refused_connection()

        proxy.restore_connections()
        body = await wait_for_status(client, seeker, job)

    assert body["status"] == "done"


async def test_a_job_created_while_the_api_cannot_reach_redis_is_finished(seeker):
    async with (
        run_redis_proxy() as proxy,
        run_api_process(REDIS_URL=proxy.url) as api,
        create_process_client(api) as client,
    ):
        proxy.cut_connections()
        job = await create_job(client, seeker, text=NOTES)
        assert await count_queued_messages() == 0

        proxy.restore_connections()
        await make_requeue_due(job)
        async with run_worker_process():
            body = await wait_for_status(client, seeker, job)

    assert body["status"] == "done"
