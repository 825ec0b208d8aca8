import asyncio

import pytest

from tests.support.career import (
    create_application,
    create_posting,
    create_seeker_with_resume,
)
from tests.support.recruiting import authenticate_as_clinic, get_field_error_codes
from tests.support.users import build_auth_headers


@pytest.fixture
async def posting(client):
    """A posting whose recruiter sends every request of client."""
    return await create_posting(await authenticate_as_clinic(client), tags=["scaling", "sealant"])


async def change_status(client, application, status, **fields):
    body = {"status": status} | fields
    return await client.put(f"/applicants/{application.id}/status", json=body)


async def test_list_shows_matched_skills(client, posting):
    await create_application(await create_seeker_with_resume(skills=["scaling"]), posting)

    [applicant] = (await client.get("/applicants")).json()["items"]

    assert applicant["matchedTags"] == ["scaling"]


async def test_list_shows_occupation_and_experience(client, posting):
    experience = {"id": "row-1", "clinicName": "Pureun", "start": "2020-01", "end": "2021-06"}
    await create_application(await create_seeker_with_resume(experiences=[experience]), posting)

    [applicant] = (await client.get("/applicants")).json()["items"]

    assert (applicant["occupation"], applicant["experienceMonths"]) == ("hygienist", 18)


async def test_list_filters_by_status(client, posting):
    await create_application(posting=posting)
    await create_application(posting=posting, status="interview")

    response = await client.get("/applicants?status=interview")

    assert [applicant["status"] for applicant in response.json()["items"]] == ["interview"]


async def test_withdrawn_applicant_has_no_personal_fields(client, posting):
    await create_application(posting=posting, status="withdrawn", resume_snapshot=None)

    [applicant] = (await client.get("/applicants")).json()["items"]

    assert (applicant["name"], applicant["occupation"], applicant["skills"]) == (None, None, [])


async def test_interview_time_in_the_past_is_refused(client, posting):
    application = await create_application(posting=posting)

    response = await change_status(
        client, application, "interview", interviewAt="2020-01-01T10:00:00+09:00"
    )

    assert get_field_error_codes(response) == {"interviewAt": "time_in_past"}


@pytest.mark.parametrize(
    ("reply", "note", "expected_reply"),
    [
        ("accepted", "", "accepted"),
        ("accepted", "Bring your licence", None),
        ("declined", "", None),
    ],
)
async def test_only_a_retried_invitation_keeps_the_reply(
    client, posting, reply, note, expected_reply
):
    application = await create_application(posting=posting, status="interview", reply=reply)

    response = await change_status(client, application, "interview", interviewNote=note)

    assert response.json()["reply"] == expected_reply


async def test_opening_a_resume_sets_viewed(client, posting):
    application = await create_application(posting=posting)

    response = await client.get(f"/applicants/{application.id}")

    assert response.json()["status"] == "viewed"


async def test_another_clinics_applicant_returns_404(client, posting):
    application = await create_application()

    assert (await client.get(f"/applicants/{application.id}")).status_code == 404


async def test_recruiter_can_skip_steps(client, posting):
    response = await change_status(client, await create_application(posting=posting), "offered")

    assert [item["status"] for item in response.json()["history"]] == ["submitted", "offered"]


@pytest.mark.parametrize(
    ("status", "next_status"),
    [
        ("offered", "interview"),
        ("rejected", "offered"),
        ("withdrawn", "interview"),
        ("submitted", "withdrawn"),
    ],
)
async def test_disallowed_transition_returns_409(client, posting, status, next_status):
    application = await create_application(posting=posting, status=status)

    response = await change_status(client, application, next_status)

    assert response.json()["code"] == "invalid_status_transition"


async def test_only_one_of_concurrent_withdrawal_and_status_change_succeeds(client, posting):
    seeker = await create_seeker_with_resume()
    application = await create_application(seeker, posting)

    responses = await asyncio.gather(
        client.post(f"/applications/{application.id}/withdraw", headers=build_auth_headers(seeker)),
        change_status(client, application, "interview"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_interview_more_than_a_year_ahead_is_refused(client, posting):
    application = await create_application(posting=posting)
    body = {"status": "interview", "interviewAt": "9999-12-31T23:59:59-23:59"}

    response = await client.put(f"/applicants/{application.id}/status", json=body)

    assert response.json()["fields"]["interviewAt"]["code"] == "time_too_distant"
