import asyncio
from datetime import timedelta

import pytest

from hayani.core.clock import get_kst_date
from hayani.postings.minimum_wage import calculate_minimum_pay
from hayani.postings.models import Posting
from tests.support.career import create_application, create_posting
from tests.support.database import fetch_rows
from tests.support.recruiting import (
    POSTING_BODY,
    authenticate_as_clinic,
    get_field_error_codes,
    list_notification_kinds,
    publish_posting,
)
from tests.support.users import build_auth_headers, create_user


@pytest.fixture
async def clinic(client):
    return await authenticate_as_clinic(client)


@pytest.fixture
async def posting(client, clinic):
    await publish_posting(client)
    [posting] = await fetch_rows(Posting)
    return posting


async def edit_posting(client, posting, **overrides):
    return await client.put(f"/clinic/postings/{posting.id}", json=POSTING_BODY | overrides)


@pytest.mark.parametrize(
    ("pay_type", "weekly_hours", "year", "expected_pay"),
    [
        ("hourly", 8, 2027, 10_700),
        ("monthly", 40, 2026, 2_156_880),
        ("monthly", 40, 2027, 2_236_300),
        ("monthly", 20, 2027, 104 * 10_700),
        ("annual", 40, 2027, 26_835_600),
    ],
)
def test_minimum_pay_depends_on_hours_and_year(pay_type, weekly_hours, year, expected_pay):
    assert calculate_minimum_pay(pay_type, weekly_hours, year) == expected_pay


async def test_pay_below_the_minimum_wage_is_refused_with_the_minimum(client, clinic):
    minimum_pay = calculate_minimum_pay("monthly", 40, get_kst_date().year)

    response = await publish_posting(client, payMin=minimum_pay - 1)

    expected = {"code": "below_minimum_wage", "context": {"minimum": minimum_pay}}
    assert response.json()["fields"] == {"payMin": expected}


async def test_pay_at_the_minimum_wage_is_accepted(client, clinic):
    minimum_pay = calculate_minimum_pay("monthly", 40, get_kst_date().year)

    assert (await publish_posting(client, payMin=minimum_pay)).status_code == 201


@pytest.mark.parametrize(
    ("path", "value", "expected_code"),
    [
        ("title", " ", "string_too_short"),
        ("workDays", [], "too_short"),
        ("startTime", "09:30Z", "timezone_naive"),
        ("endTime", "09:30", "end_time_not_after_start"),
        ("weeklyHours", 46, "above_schedule"),
        ("payMin", 10**12, "above_maximum_pay"),
        ("payMax", 10**12, "above_maximum_pay"),
        ("payMax", 3_100_000, "below_starting_pay"),
        ("closesOn", "2020-01-01", "deadline_out_of_range"),
        ("closesOn", "2999-01-01", "deadline_out_of_range"),
    ],
)
async def test_invalid_value_is_reported_for_its_field(client, clinic, path, value, expected_code):
    response = await publish_posting(client, **{path: value})

    assert get_field_error_codes(response) == {path: expected_code}


async def test_deadline_defaults_to_30_days(posting):
    assert posting.closes_on == get_kst_date() + timedelta(days=30)


async def test_seeker_finds_a_posting_by_its_edited_title(client, posting):
    await edit_posting(client, posting, title="Weekend hygienist")
    headers = build_auth_headers(await create_user())

    response = await client.get("/postings?search=weekend", headers=headers)

    assert [item["id"] for item in response.json()["items"]] == [str(posting.id)]


async def test_parallel_retries_return_the_same_posting(client, clinic):
    responses = await asyncio.gather(*(publish_posting(client) for _ in range(10)))

    [posting] = await fetch_rows(Posting)
    assert {response.json()["id"] for response in responses} == {str(posting.id)}


async def test_retry_with_other_content_is_refused(client, posting):
    response = await publish_posting(client, title="Coordinator")

    assert response.json()["code"] == "draft_already_published"


async def test_idempotency_keys_are_scoped_to_the_clinic(client, posting):
    await authenticate_as_clinic(client)

    assert (await publish_posting(client)).json()["id"] != str(posting.id)


async def test_preview_returns_a_posting_without_saving_it(client, clinic):
    response = await client.post("/clinic/postings/preview", json=POSTING_BODY)

    assert (response.json()["monthlyPay"], await fetch_rows(Posting)) == (3_400_000, [])


@pytest.mark.parametrize(
    ("status", "expected_kinds"),
    [("submitted", ["terms_changed"]), ("offered", ["terms_changed"]), ("rejected", [])],
)
async def test_pay_change_notifies_active_applicants(client, posting, status, expected_kinds):
    application = await create_application(posting=posting, status=status)

    await edit_posting(client, posting, payMin=3_000_000)

    assert await list_notification_kinds(application.user_id) == expected_kinds


@pytest.mark.parametrize(
    "changes", [{"description": "New text"}, {"workDays": ["fri", "thu", "wed", "tue", "mon"]}]
)
async def test_edit_with_equal_terms_notifies_nobody(client, posting, changes):
    application = await create_application(posting=posting)

    response = await edit_posting(client, posting, **changes)

    assert (response.status_code, await list_notification_kinds(application.user_id)) == (200, [])


async def test_edit_checks_the_minimum_wage(client, posting):
    response = await edit_posting(client, posting, payMin=1_000_000)

    assert get_field_error_codes(response) == {"payMin": "below_minimum_wage"}


async def test_closed_posting_cannot_be_edited(client, clinic):
    response = await edit_posting(client, await create_posting(clinic, status="closed"))

    assert response.json()["code"] == "posting_closed"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/close")])
async def test_another_clinics_posting_returns_404(client, clinic, method, suffix):
    path = f"/clinic/postings/{(await create_posting()).id}{suffix}"

    assert (await client.request(method, path, json=POSTING_BODY)).status_code == 404


async def test_list_counts_applicants(client, posting):
    for status in ("submitted", "submitted", "interview", "rejected"):
        await create_application(posting=posting, status=status)

    [item] = (await client.get("/clinic/postings")).json()["items"]

    assert (item["applicantCounts"]["submitted"], item["waitingCount"]) == (2, 3)
