"""Injects a fault into a mixed write workload whose clients retry as the app does."""

import asyncio
from contextlib import asynccontextmanager, suppress
from itertools import cycle

import httpx2
import pytest

from dev.processes import run_api_process
from hayani.applications.models import Application
from hayani.community.models import Post
from hayani.core.clock import get_current_time
from hayani.journal.models import JournalRecord
from hayani.media.models import MediaFile
from tests.support.career import create_posting, create_seeker_with_resume
from tests.support.clients import create_process_client
from tests.support.database import fetch_rows
from tests.support.media import encode_image, upload_file
from tests.support.tcp_proxy import run_database_proxy, run_redis_proxy
from tests.support.users import build_auth_headers, create_user

SEEKER_COUNT = 8
ROUND_COUNT = 4
WORKLOAD_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.05

pytestmark = pytest.mark.usefixtures("database")


def list_writes(posting):
    client_id = posting.id.hex
    goal = {
        "kind": "daily",
        "title": "Stretch",
        "status": "open",
        "date": "2027-01-09",
        "createdAt": get_current_time().isoformat(),
    }
    mutation = {"mutationId": client_id, "recordId": client_id, "base": None, "content": goal}
    return [
        ("/applications", {"postingId": str(posting.id)}),
        ("/posts", {"clientId": client_id, "category": "lounge", "title": "Hi", "body": "Hello"}),
        ("/journal/sync", {"sinceRevision": 0, "mutations": [mutation]}),
    ]


class Workload:
    def __init__(self, clients):
        self.clients = cycle(clients)
        self.first_success = asyncio.Event()
        self.first_failure = asyncio.Event()

    async def send_until_acknowledged(self, seeker, path, body):
        while True:
            with suppress(httpx2.TransportError):
                headers = build_auth_headers(seeker)
                response = await next(self.clients).post(path, json=body, headers=headers)
                if response.status_code != 503:
                    assert response.is_success or response.json()["code"] == "duplicate_application"
                    self.first_success.set()
                    return
            self.first_failure.set()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def run_seeker(self, seeker, postings):
        for posting in postings:
            for path, body in list_writes(posting):
                await self.send_until_acknowledged(seeker, path, body)


@asynccontextmanager
async def run_workload(*clients):
    """Yield once writes are in flight, and on exit wait until all are acknowledged."""
    postings = [await create_posting() for _ in range(ROUND_COUNT)]
    seekers = [await create_seeker_with_resume() for _ in range(SEEKER_COUNT)]
    workload = Workload(clients)
    async with asyncio.timeout(WORKLOAD_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for seeker in seekers:
            tasks.create_task(workload.run_seeker(seeker, postings))
        await workload.first_success.wait()
        yield workload


async def assert_each_write_is_stored_once():
    row_counts = [len(await fetch_rows(model)) for model in (Application, Post, JournalRecord)]
    assert row_counts == [SEEKER_COUNT * ROUND_COUNT] * 3


@asynccontextmanager
async def connect_to_new_process(**environment):
    async with run_api_process(**environment) as api, create_process_client(api) as api_client:
        yield api, api_client


async def test_writes_survive_a_killed_api_process(client):
    async with connect_to_new_process() as (api, api_client), run_workload(api_client, client):
        api.process.kill()

    await assert_each_write_is_stored_once()


async def test_writes_resume_after_a_database_outage():
    async with (
        run_database_proxy() as proxy,
        connect_to_new_process(DATABASE_URL=proxy.url) as (_, api_client),
        run_workload(api_client) as workload,
    ):
        proxy.cut_connections()
        await workload.first_failure.wait()
        proxy.restore_connections()

    await assert_each_write_is_stored_once()


async def test_no_write_fails_while_redis_is_down():
    async with (
        run_redis_proxy() as proxy,
        connect_to_new_process(REDIS_URL=proxy.url) as (_, api_client),
        run_workload(api_client) as workload,
    ):
        proxy.cut_connections()

    assert not workload.first_failure.is_set()
    await assert_each_write_is_stored_once()


async def test_failed_media_write_is_not_acknowledged(client, override_settings, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    override_settings(media_directory=regular_file)

    response = await upload_file(client, await create_user(), encode_image(), purpose="photo")

    assert response.status_code == 503
    assert await fetch_rows(MediaFile) == []
