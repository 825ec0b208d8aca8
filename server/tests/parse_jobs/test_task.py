"""The parse task, called in the test process with the real engine."""

import asyncio
from datetime import UTC, datetime

import pytest
import time_machine
from reportlab.lib.pdfencrypt import StandardEncryption

from hayani.media.models import MediaFile
from hayani.media.storage import get_file_path
from hayani.resume_parsing import tasks
from hayani.resume_parsing.models import ParseJob
from hayani.resume_parsing.tasks import run_parse_job
from tests.support.database import fetch_rows
from tests.support.media import encode_image
from tests.support.parse_jobs import NOTES, build_pdf, create_job, create_pdf_job, poll_job

INVOICE_LINES = ("Invoice", "Two boxes of nitrile gloves", "Payment is due within thirty days")
FAILING_PDFS = {
    "user_password": (build_pdf(encryption=StandardEncryption("secret")), "unreadable"),
    "image_only": (encode_image((600, 800), "PDF"), "unreadable"),
    "truncated": (build_pdf()[:300], "unreadable"),
    "31_pages": (build_pdf(page_count=31), "too_many_pages"),
    "invoice": (build_pdf(INVOICE_LINES), "no_resume_content"),
}


async def test_notes_become_a_result(client, seeker):
    job = await create_job(client, seeker, text=NOTES)

    await run_parse_job(str(job.id))

    [experience] = (await poll_job(client, seeker, job))["result"]["experiences"]
    assert (experience["clinicName"], experience["start"]) == ("푸른치과", "2022-03")


async def test_relative_dates_use_the_kst_date(client, seeker):
    with time_machine.travel(datetime(2026, 12, 31, 15, tzinfo=UTC)):
        job = await create_job(client, seeker, text="작년 3월부터 푸른치과에서 일해요")
        await run_parse_job(str(job.id))

    assert (await poll_job(client, seeker, job))["result"]["experiences"][0]["start"] == "2026-03"


async def test_a_pdf_with_only_an_owner_password_is_parsed(client, seeker):
    encryption = StandardEncryption("", ownerPassword="owner", canCopy=0)
    job = await create_pdf_job(client, seeker, build_pdf(encryption=encryption))

    await run_parse_job(str(job.id))

    assert (await poll_job(client, seeker, job))["result"]["name"] == "Han Seoyun"


@pytest.mark.parametrize(("content", "error"), FAILING_PDFS.values(), ids=FAILING_PDFS)
async def test_an_unusable_pdf_fails_without_a_result(client, seeker, content, error):
    job = await create_pdf_job(client, seeker, content)

    await run_parse_job(str(job.id))

    body = await poll_job(client, seeker, job)
    assert (body["status"], body["error"], body["result"]) == ("failed", error, None)


@pytest.mark.parametrize("content", [build_pdf(), b"%PDF-1.7"], ids=["done", "failed"])
async def test_the_pdf_is_deleted_when_its_job_ends(client, seeker, content):
    job = await create_pdf_job(client, seeker, content)

    await run_parse_job(str(job.id))

    assert await fetch_rows(MediaFile) == []
    assert not get_file_path(job.file_key).exists()


async def test_notes_are_deleted_when_their_job_ends(client, seeker):
    job = await create_job(client, seeker, text=NOTES)

    await run_parse_job(str(job.id))

    assert [row.text for row in await fetch_rows(ParseJob)] == [None]


async def test_repeated_deliveries_make_one_attempt(client, seeker):
    job = await create_job(client, seeker, text=NOTES)

    await asyncio.gather(*(run_parse_job(str(job.id)) for _ in range(5)))

    assert [(row.status, row.attempt_count) for row in await fetch_rows(ParseJob)] == [("done", 1)]


@pytest.fixture
def failing_engine(monkeypatch):
    def raise_error(text, *, reference_date):
        raise ValueError(text)

    monkeypatch.setattr(tasks, "parse_notes", raise_error)


async def test_an_engine_exception_fails_the_job(client, seeker, failing_engine):
    job = await create_job(client, seeker, text=NOTES)

    await run_parse_job(str(job.id))

    assert (await poll_job(client, seeker, job))["error"] == "parse_unavailable"


async def test_an_engine_exception_is_logged_without_the_input(
    client, seeker, failing_engine, caplog
):
    job = await create_job(client, seeker, text=NOTES)

    await run_parse_job(str(job.id))

    assert "ValueError" in caplog.text
    assert "한서윤" not in caplog.text
