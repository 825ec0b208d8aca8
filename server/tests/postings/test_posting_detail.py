import pytest

from hayani.postings.employer_match import is_current_employer
from hayani.postings.pay import convert_to_monthly_pay
from hayani.resumes.models import Resume
from hayani.skills.service import build_tag_mask
from tests.support.career import (
    build_posting,
    create_application,
    create_clinic,
    create_posting,
    create_seeker_with_resume,
)
from tests.support.database import insert_rows
from tests.support.users import build_auth_headers, create_user


async def fetch_detail(client, posting, seeker=None):
    headers = build_auth_headers(seeker or await create_user())
    return (await client.get(f"/postings/{posting.id}", headers=headers)).json()


async def test_skill_alias_counts_towards_the_score(client):
    seeker = await create_user(skill_mask=build_tag_mask(["스켈링"]))
    posting = await create_posting(tags=["scaling", "sealant"])

    detail = await fetch_detail(client, posting, seeker)

    assert detail["matchedTags"] == ["scaling"]
    assert detail["score"] == pytest.approx(0.5 + 0.3 / 2 + 0.2)


@pytest.mark.parametrize(("status", "expected"), [("withdrawn", True), ("rejected", False)])
async def test_detail_says_whether_the_application_is_withdrawn(client, status, expected):
    seeker = await create_seeker_with_resume()
    posting = await create_posting()
    await create_application(seeker, posting, status=status)

    assert (await fetch_detail(client, posting, seeker))["isWithdrawn"] is expected


async def test_detail_lists_what_the_resume_lacks(client):
    detail = await fetch_detail(client, await create_posting())

    assert detail["missingRequirements"] == ["name", "phone", "experience"]


@pytest.mark.parametrize(
    ("other_count", "expected"),
    [(9, None), (10, {"medianMonthlyPay": 3_450_000, "postingCount": 10})],
)
async def test_pay_comparison_needs_ten_like_postings(client, other_count, expected):
    clinic = await create_clinic()
    amounts = [3_000_000 + index * 100_000 for index in range(other_count)]
    await insert_rows([build_posting(clinic, pay_min=each, pay_max=each) for each in amounts])
    await create_posting(clinic, job_type="parttime")

    detail = await fetch_detail(client, await create_posting(clinic))

    assert detail["payComparison"] == expected


@pytest.mark.parametrize(
    ("amount", "pay_type", "weekly_hours", "expected"),
    [
        (10_700, "hourly", 40, 2_236_300),
        (20_000, "hourly", 4, 340_000),
        (42_000_000, "annual", 40, 3_500_000),
    ],
)
def test_pay_converts_to_a_monthly_figure(amount, pay_type, weekly_hours, expected):
    assert convert_to_monthly_pay(amount, pay_type, weekly_hours) == expected


@pytest.mark.parametrize(
    ("employer", "is_current", "clinic_name", "expected"),
    [
        ("온유 치과", True, "온유치과의원", True),
        ("Onyu Dental Clinic", True, "onyu dental", True),
        ("온유치과", False, "온유치과", False),
        ("봄결치과", True, "온유치과", False),
    ],
)
def test_current_employer_is_matched_by_name(employer, is_current, clinic_name, expected):
    resume = Resume(experiences=[{"clinicName": employer, "isCurrent": is_current}])

    assert is_current_employer(resume, clinic_name) is expected
