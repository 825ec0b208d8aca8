"""A mixed workload whose clients retry after a lost connection or a 503, as the app does."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass
from itertools import cycle
from uuid import UUID

import httpx2

from tests.support.career import create_posting, create_seeker_with_resume
from tests.support.clients import RESPONSE_TIMEOUT_SECONDS
from tests.support.journal import build_entry, build_mutation
from tests.support.media import encode_image
from tests.support.parse_jobs import NOTES
from tests.support.polling import wait_until
from tests.support.users import build_auth_headers

CLIENT_COUNT = 4
RETRY_DELAY_SECONDS = 0.05
POST_BODY = {"clientId": "draft", "category": "lounge", "title": "Title", "body": "Body"}
PHOTO_UPLOAD = {"data": {"purpose": "photo"}, "files": {"file": ("upload", encode_image())}}


@dataclass
class FinishedRound:
    """A new seeker's requests, all of which were acknowledged."""

    seeker_id: UUID
    photo_key: UUID
    job_id: UUID


class Workload:
    def __init__(self, client, apis, posting):
        self.client = client
        self.apis = cycle(apis)
        self.posting = posting
        self.is_running = True
        self.finished_rounds = []
        # The path of each request that was answered with 503.
        self.unavailable_paths = []

    async def send_until_acknowledged(self, seeker, method, path, **options):
        while True:
            try:
                response = await self.client.request(
                    method,
                    next(self.apis).url + path,
                    headers=build_auth_headers(seeker),
                    **options,
                )
            except httpx2.TransportError:
                continue
            if response.status_code != 503:
                body = response.json()
                assert response.is_success or body["code"] == "duplicate_application", (path, body)
                return body
            self.unavailable_paths.append(path)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def run_round(self):
        seeker = await create_seeker_with_resume()

        def send_post(path, **options):
            return self.send_until_acknowledged(seeker, "POST", path, **options)

        await self.send_until_acknowledged(seeker, "GET", "/postings")
        await send_post("/applications", json={"postingId": str(self.posting.id)})
        post = await send_post("/posts", json=POST_BODY)
        await send_post(f"/posts/{post['id']}/comments", json=POST_BODY)
        photo = await send_post("/media", **PHOTO_UPLOAD)
        mutation = build_mutation(None, build_entry(photoKeys=[photo["key"]]))
        await send_post("/journal/sync", json={"sinceRevision": 0, "mutations": [mutation]})
        job = await send_post("/parse-jobs", json={"text": NOTES})
        return FinishedRound(seeker.id, UUID(photo["key"]), UUID(job["id"]))

    async def run_client(self):
        while self.is_running:
            self.finished_rounds.append(await self.run_round())

    async def wait_for_new_rounds(self):
        """Return once CLIENT_COUNT rounds have both started and finished."""
        expected_count = len(self.finished_rounds) + 2 * CLIENT_COUNT

        async def has_expected_count():
            return len(self.finished_rounds) >= expected_count

        await wait_until(has_expected_count)

    async def wait_for_unavailable_response(self):
        async def has_unavailable_path():
            return bool(self.unavailable_paths)

        await wait_until(has_unavailable_path)


@asynccontextmanager
async def run_workload(apis):
    """Yield a running Workload. On exit, wait until its rounds in progress are acknowledged."""
    async with (
        httpx2.AsyncClient(timeout=RESPONSE_TIMEOUT_SECONDS, trust_env=False) as client,
        asyncio.TaskGroup() as tasks,
    ):
        workload = Workload(client, apis, await create_posting())
        for _ in range(CLIENT_COUNT):
            tasks.create_task(workload.run_client())
        await workload.wait_for_new_rounds()
        yield workload
        workload.is_running = False
