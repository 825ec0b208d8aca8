import asyncio
from datetime import timedelta

import pytest

from hayani.applications.models import Application
from hayani.core.clock import get_kst_date
from hayani.resumes.models import Resume
from tests.support.career import create_posting, create_seeker_with_resume, submit_application
from tests.support.database import fetch_rows, update_row


async def test_apply_creates_a_submitted_application(client):
    seeker = await create_seeker_with_resume()

    response = await submit_application(client, seeker, await create_posting())

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


async def test_twenty_parallel_applies_create_one_row(client):
    seeker = await create_seeker_with_resume()
    posting = await create_posting()

    responses = await asyncio.gather(
        *(submit_application(client, seeker, posting) for _ in range(20))
    )

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["duplicate_application"] * 19
    assert len(await fetch_rows(Application)) == 1


@pytest.mark.parametrize(
    "overrides", [{"status": "closed"}, {"closes_on": get_kst_date() - timedelta(days=1)}]
)
async def test_closed_or_expired_posting_is_refused(client, overrides):
    seeker = await create_seeker_with_resume()

    response = await submit_application(client, seeker, await create_posting(**overrides))

    assert (response.status_code, response.json()["code"]) == (409, "posting_closed")


@pytest.mark.parametrize(
    "overrides", [{"name": ""}, {"phone": ""}, {"new_graduate": False}, {"auto_filled": ["name"]}]
)
async def test_incomplete_resume_is_refused(client, overrides):
    seeker = await create_seeker_with_resume(**overrides)

    response = await submit_application(client, seeker, await create_posting())

    assert (response.status_code, response.json()["code"]) == (409, "resume_incomplete")


async def test_snapshot_ignores_later_resume_edits(client):
    seeker = await create_seeker_with_resume(name="Original")
    await submit_application(client, seeker, await create_posting())

    await update_row((await fetch_rows(Resume))[0], name="Edited")

    [application] = await fetch_rows(Application)
    assert application.resume_snapshot["name"] == "Original"


async def test_new_application_events_go_only_to_the_recruiter(client, published_messages):
    posting = await create_posting()

    await submit_application(client, await create_seeker_with_resume(), posting)

    assert {message.event.type: message.user_ids for message in published_messages} == {
        "application.new": [posting.recruiter_id],
        "notification.new": [posting.recruiter_id],
    }
