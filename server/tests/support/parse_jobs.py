"""Creates and reads parse jobs through the API."""

import os
from contextlib import contextmanager
from io import BytesIO
from uuid import UUID

from reportlab.pdfgen.canvas import Canvas

from hayani.core.redis_client import build_redis_key, get_redis
from hayani.media.storage import get_file_path
from hayani.resume_parsing.models import ParseJob
from tests.support.database import fetch_rows
from tests.support.media import upload_file
from tests.support.users import build_auth_headers

NOTES = "제 이름은 한서윤이고 2022년 3월부터 푸른치과에서 치과위생사로 일하고 있어요."
RESUME_LINES = ("Resume", "Name: Han Seoyun", "Phone: 010-0123-4567", "Email: seoyun@example.com")


def build_pdf(lines=RESUME_LINES, *, page_count=1, encryption=None):
    output = BytesIO()
    canvas = Canvas(output, encrypt=encryption)
    for _ in range(page_count):
        for index, line in enumerate(lines):
            canvas.drawString(72, 720 - 20 * index, line)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


async def post_job(client, user, **body):
    return await client.post("/parse-jobs", json=body, headers=build_auth_headers(user))


async def create_job(client, user, **body):
    response = await post_job(client, user, **body)
    [job] = await fetch_rows(ParseJob, id=UUID(response.json()["id"]))
    return job


async def upload_pdf(client, user, content=None):
    response = await upload_file(client, user, content or build_pdf(), purpose="resume")
    return response.json()["key"]


async def create_pdf_job(client, user, content=None):
    return await create_job(client, user, fileKey=await upload_pdf(client, user, content))


async def poll_job(client, user, job):
    return (await client.get(f"/parse-jobs/{job.id}", headers=build_auth_headers(user))).json()


async def count_queued_messages():
    return await get_redis().llen(build_redis_key("tasks"))


async def drop_queued_messages():
    await get_redis().delete(build_redis_key("tasks"))


@contextmanager
def block_file_reads(file_key):
    """Replace an uploaded PDF with a FIFO without a writer, on which the worker's read blocks."""
    path = get_file_path(UUID(file_key))
    original_path = path.rename(path.with_suffix(".moved"))
    os.mkfifo(path)
    yield
    original_path.replace(path)
