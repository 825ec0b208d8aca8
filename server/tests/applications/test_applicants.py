import asyncio

import pytest

from tests.support.career import (
    create_application,
    create_clinic,
    create_posting,
    create_seeker_with_resume,
)
from tests.support.users import build_auth_headers, create_recruiter


@pytest.fixture
async def posting(client):
    """A posting whose recruiter sends every request of client."""
    recruiter = await create_recruiter()
    client.headers.update(build_auth_headers(recruiter))
    return await create_posting(await create_clinic(recruiter), tags=["scaling", "sealant"])


async def change_status(client, application, status):
    return await client.put(f"/applicants/{application.id}/status", json={"status": status})


async def test_list_shows_matched_skills(client, posting):
    await create_application(await create_seeker_with_resume(skills=["scaling"]), posting)

    [applicant] = (await client.get("/applicants")).json()["items"]

    assert applicant["matchedTags"] == ["scaling"]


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
