import pytest

from hayani.skills.service import build_tag_mask
from hayani.users.models import User
from tests.support.career import create_posting
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers, create_recruiter, create_user

EXPERIENCE = {
    "id": "job",
    "clinicName": "푸른치과",
    "role": "치과위생사",
    "start": "2022-03",
    "end": None,
    "isCurrent": False,
    "duties": "스케일링\n보험청구",
}
RESUME = {
    "name": "한서윤",
    "phone": "010-0123-4567",
    "email": "seoyun@example.com",
    "licenceNo": "81234",
    "newGraduate": False,
    "experiences": [EXPERIENCE],
    "education": [
        {"id": "college", "school": "한빛보건대", "major": "", "start": None, "end": "2022"}
    ],
    "skills": ["scaling", "수어 응대"],
    "autoFilled": [],
}


def change_experience(**changes):
    return {"experiences": [EXPERIENCE | changes]}


async def put_resume(client, user, **changes):
    response = await client.put("/resume", json=RESUME | changes, headers=build_auth_headers(user))
    return response.json()


async def get_resume(client, user):
    return (await client.get("/resume", headers=build_auth_headers(user))).json()


async def test_a_new_resume_lists_what_is_missing(client):
    resume = await get_resume(client, await create_user())

    assert resume["missingRequirements"] == ["name", "phone", "experience"]


async def test_a_saved_resume_is_returned_unchanged(client):
    seeker = await create_user()

    await put_resume(client, seeker)

    resume = await get_resume(client, seeker)
    assert {field: resume[field] for field in RESUME} == RESUME


async def test_a_save_does_not_reach_another_users_resume(client):
    seeker, other_seeker = await create_user(), await create_user()

    await put_resume(client, seeker, userId=str(other_seeker.id))

    assert (await get_resume(client, other_seeker))["name"] == ""


async def test_a_recruiter_has_no_resume(client):
    assert (await get_resume(client, await create_recruiter()))["code"] == "forbidden"


@pytest.mark.parametrize(
    ("changes", "missing_requirements"),
    [
        ({}, []),
        ({"experiences": [], "newGraduate": True}, []),
        ({"name": "  "}, ["name"]),
        ({"phone": ""}, ["phone"]),
        ({"experiences": []}, ["experience"]),
        ({"autoFilled": ["skills"], "complete": True}, ["review"]),
        ({"autoFilled": ["experiences.job"], **change_experience(start=None)}, ["review"]),
    ],
)
async def test_the_server_computes_completeness(client, changes, missing_requirements):
    resume = await put_resume(client, await create_user(), **changes)

    assert resume["missingRequirements"] == missing_requirements
    assert resume["complete"] == (missing_requirements == [])


@pytest.mark.parametrize(
    ("changes", "path", "code"),
    [
        ({"phone": "010-12"}, "phone", "string_pattern_mismatch"),
        ({"email": "seoyun@"}, "email", "value_error"),
        ({"name": "가" * 51}, "name", "string_too_long"),
        ({"skills": ["가" * 61]}, "skills.0", "string_too_long"),
        ({"autoFilled": ["experiences.deleted"]}, "autoFilled.0", "unknown_path"),
        ({"experiences": [EXPERIENCE, EXPERIENCE]}, "experiences.1.id", "duplicate_id"),
        (change_experience(start="2022-13"), "experiences.0.start", "string_pattern_mismatch"),
        (change_experience(start=None), "experiences.0.start", "missing"),
        (change_experience(end="2022-02"), "experiences.0.end", "end_before_start"),
        (change_experience(end="2023", isCurrent=True), "experiences.0.end", "current_job_has_end"),
    ],
)
async def test_invalid_input_gets_a_field_error(client, changes, path, code):
    body = await put_resume(client, await create_user(), **changes)

    assert body["fields"][path]["code"] == code


async def test_a_year_only_end_can_equal_the_start_year(client):
    resume = await put_resume(client, await create_user(), **change_experience(end="2022"))

    assert resume["experiences"][0]["end"] == "2022"


async def test_a_skill_alias_counts_for_recommendations(client):
    seeker = await create_user()

    await put_resume(client, seeker, skills=["스켈링", "수어 응대"])

    [user] = await fetch_rows(User, id=seeker.id)
    assert user.skill_mask == build_tag_mask(["scaling"])


async def test_a_saved_mark_blocks_applying(client):
    seeker, posting = await create_user(), await create_posting()
    await put_resume(client, seeker, autoFilled=["phone"])

    response = await client.post(
        "/applications", json={"postingId": str(posting.id)}, headers=build_auth_headers(seeker)
    )

    assert response.json()["code"] == "resume_incomplete"
