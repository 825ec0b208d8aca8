"""A service accepts connections and never replies, so every attempt lasts until its timeout."""

import pytest

from hayani.core.redis_client import RECONNECT_DELAY, get_redis
from hayani.notifications.models import OutgoingMail
from hayani.resume_parsing.models import ParseJob
from tests.support.career import create_posting, create_seeker_with_resume, submit_application
from tests.support.database import fetch_rows
from tests.support.notifications import send_notification
from tests.support.parse_jobs import NOTES, create_job
from tests.support.polling import wait_until
from tests.support.tcp_proxy import run_unresponsive_server
from tests.support.users import create_user
from tests.support.worker import run_worker_process


@pytest.fixture
async def redis_connections(database, override_settings):
    """The connections that the API has opened to an unresponsive Redis."""
    async with run_unresponsive_server() as (port, connections):
        await get_redis().aclose()
        override_settings(redis_url=f"redis://127.0.0.1:{port}")
        get_redis.cache_clear()
        yield connections
        get_redis.cache_clear()


async def test_apply_succeeds_after_a_single_redis_timeout(client, redis_connections, clock):
    seeker = await create_seeker_with_resume()

    response = await submit_application(client, seeker, await create_posting())

    assert (response.status_code, len(redis_connections)) == (201, 1)


async def test_redis_is_attempted_again_after_the_delay(client, redis_connections, clock):
    await client.get("/health/ready")
    clock.shift(RECONNECT_DELAY)

    await client.get("/health/ready")

    assert len(redis_connections) == 2


async def test_parse_job_precedes_queued_mail(client):
    seeker = await create_user(email="han@example.com")
    for _ in range(3):
        await send_notification(seeker)
    await create_job(client, seeker, text=NOTES)

    async with run_unresponsive_server() as (port, _), run_worker_process(SMTP_PORT=str(port)):
        await wait_until(lambda: fetch_rows(ParseJob, status="done"))

    assert len(await fetch_rows(OutgoingMail, attempt_count=0)) >= 2
