from uuid import uuid4

import pytest

from hayani.media.storage import get_file_path
from hayani.resume_parsing import router
from hayani.resume_parsing.models import ParseJob
from tests.support.database import fetch_rows
from tests.support.parse_jobs import (
    NOTES,
    count_queued_messages,
    create_job,
    create_pdf_job,
    poll_job,
    post_job,
    upload_pdf,
)
from tests.support.users import build_auth_headers, create_recruiter, create_user


async def test_a_new_job_is_queued_with_one_message(client, seeker):
    response = await post_job(client, seeker, text=NOTES)

    assert (response.status_code, response.json()["status"]) == (201, "queued")
    assert await count_queued_messages() == 1


@pytest.mark.parametrize("body", [{}, {"text": NOTES, "fileKey": str(uuid4())}])
async def test_a_job_needs_exactly_one_input(client, seeker, body):
    response = await post_job(client, seeker, **body)

    assert response.json()["fields"] == {"body": {"code": "single_input"}}


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("  \n", "string_too_short"),
        ("가" * 10_001, "string_too_long"),
        ("a\x00", "invalid_character"),
    ],
    ids=["blank", "too_long", "nul"],
)
async def test_invalid_notes_get_a_field_error(client, seeker, text, code):
    response = await post_job(client, seeker, text=text)

    assert response.json()["fields"]["text"]["code"] == code


async def test_a_resident_number_in_notes_is_not_stored(client, seeker):
    job = await create_job(client, seeker, text="한서윤 990101-2345678 치과위생사")

    assert job.text == "한서윤 … 치과위생사"


async def test_another_users_upload_cannot_be_parsed(client, seeker):
    file_key = await upload_pdf(client, await create_user())

    response = await post_job(client, seeker, fileKey=file_key)

    assert response.json()["fields"] == {"fileKey": {"code": "unknown_media"}}


async def test_an_upload_gets_one_job(client, seeker):
    job = await create_pdf_job(client, seeker)

    response = await post_job(client, seeker, fileKey=str(job.file_key))

    assert response.status_code == 409


async def test_a_recruiter_cannot_create_a_job(client):
    response = await post_job(client, await create_recruiter(), text=NOTES)

    assert response.status_code == 403


async def test_job_creation_is_rate_limited(client, seeker, monkeypatch):
    monkeypatch.setattr(router, "JOBS_PER_HOUR", 0)

    response = await post_job(client, seeker, text=NOTES)

    assert response.status_code == 429


async def test_another_user_cannot_read_a_job(client, seeker):
    job = await create_job(client, seeker, text=NOTES)

    assert (await poll_job(client, await create_user(), job))["code"] == "not_found"


async def test_another_user_cannot_delete_a_job(client, seeker):
    job = await create_job(client, seeker, text=NOTES)

    await client.delete(f"/parse-jobs/{job.id}", headers=build_auth_headers(await create_user()))

    assert (await poll_job(client, seeker, job))["status"] == "queued"


async def test_cancelling_deletes_the_job_and_its_file(client, seeker):
    job = await create_pdf_job(client, seeker)

    await client.delete(f"/parse-jobs/{job.id}", headers=build_auth_headers(seeker))

    assert await fetch_rows(ParseJob) == []
    assert not get_file_path(job.file_key).exists()
