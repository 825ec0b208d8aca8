import pytest

from hayani.postings.models import Posting
from tests.support.career import create_posting
from tests.support.database import fetch_rows
from tests.support.recruiting import (
    authenticate_as_clinic,
    get_field_error_codes,
    list_notification_kinds,
)
from tests.support.users import build_auth_headers, create_admin, create_user


@pytest.fixture
async def posting(client):
    return await create_posting(await authenticate_as_clinic(client))


async def report_posting(client, posting, seeker=None, reason="scam"):
    headers = build_auth_headers(seeker or await create_user())
    path = f"/postings/{posting.id}/report"
    return await client.put(path, json={"reason": reason}, headers=headers)


async def list_reports(client):
    headers = build_auth_headers(await create_admin())
    return (await client.get("/admin/posting-reports", headers=headers)).json()["items"]


async def decide_first_report(client, decision):
    path = f"/admin/posting-reports/{(await list_reports(client))[0]['id']}/{decision}"
    response = await client.post(path, headers=build_auth_headers(await create_admin()))
    response.raise_for_status()


async def test_repeated_report_replaces_the_open_one(client, posting):
    seeker = await create_user()
    await report_posting(client, posting, seeker)

    await report_posting(client, posting, seeker, "false_terms")

    assert [report["reason"] for report in await list_reports(client)] == ["false_terms"]


async def test_reason_other_requires_details(client, posting):
    response = await report_posting(client, posting, reason="other")

    assert get_field_error_codes(response) == {"details": "missing"}


async def test_recruiter_cannot_list_reports(client, posting):
    assert (await client.get("/admin/posting-reports")).status_code == 403


@pytest.mark.parametrize(("decision", "expected"), [("uphold", "closed"), ("dismiss", "open")])
async def test_only_an_upheld_report_closes_the_posting(client, posting, decision, expected):
    await report_posting(client, posting)

    await decide_first_report(client, decision)

    assert [row.status for row in await fetch_rows(Posting)] == [expected]


async def test_upheld_report_resolves_the_postings_other_reports(client, posting):
    await report_posting(client, posting)
    await report_posting(client, posting)

    await decide_first_report(client, "uphold")

    assert await list_reports(client) == []


async def test_upheld_report_notifies_the_recruiter(client, posting):
    await report_posting(client, posting)

    await decide_first_report(client, "uphold")

    assert await list_notification_kinds(posting.recruiter_id) == ["posting_removed"]


async def test_recruiter_sees_the_reason_of_the_upheld_report(client, posting):
    await report_posting(client, posting, reason="false_terms")
    await report_posting(client, posting, reason="scam")

    await decide_first_report(client, "uphold")

    response = await client.get(f"/clinic/postings/{posting.id}")
    assert response.json()["removalReason"] == "false_terms"


async def test_dismissed_report_cannot_be_reopened(client, posting):
    seeker = await create_user()
    await report_posting(client, posting, seeker)
    await decide_first_report(client, "dismiss")

    response = await report_posting(client, posting, seeker)

    assert response.json()["code"] == "posting_report_reviewed"
