from datetime import timedelta

import pytest

from hayani.applications.models import Application
from hayani.core.clock import get_kst_date
from hayani.postings import tasks
from hayani.postings.models import Posting
from tests.support.career import create_application, create_posting
from tests.support.database import fetch_rows
from tests.support.recruiting import authenticate_as_clinic, list_notification_kinds


@pytest.fixture
async def posting(client):
    return await create_posting(await authenticate_as_clinic(client))


async def close_posting(client, posting, **body):
    response = await client.post(f"/clinic/postings/{posting.id}/close", json=body)
    response.raise_for_status()


async def create_expired_posting():
    return await create_posting(closes_on=get_kst_date() - timedelta(days=1))


async def list_statuses(model):
    return sorted(row.status for row in await fetch_rows(model))


@pytest.mark.parametrize(
    ("status", "expected_kinds"),
    [("submitted", ["posting_closed"]), ("interview", ["posting_closed"]), ("offered", [])],
)
async def test_closing_twice_notifies_waiting_applicants_once(
    client, posting, status, expected_kinds
):
    application = await create_application(posting=posting, status=status)

    await close_posting(client, posting)
    await close_posting(client, posting)

    assert await list_notification_kinds(application.user_id) == expected_kinds


async def test_closing_keeps_statuses(client, posting):
    await create_application(posting=posting, status="viewed")

    await close_posting(client, posting)

    assert await list_statuses(Application) == ["viewed"]


async def test_waiting_applicants_can_be_rejected_after_closing(client, posting):
    for status in ("viewed", "offered", "withdrawn"):
        await create_application(posting=posting, status=status)
    await close_posting(client, posting)

    await close_posting(client, posting, rejectsWaitingApplicants=True)

    assert await list_statuses(Application) == ["offered", "rejected", "withdrawn"]


async def test_closing_with_rejection_sends_only_the_result(client, posting):
    application = await create_application(posting=posting)

    await close_posting(client, posting, rejectsWaitingApplicants=True)

    assert await list_notification_kinds(application.user_id) == ["application_status"]


async def test_posting_stays_open_on_its_last_day(database):
    await create_posting(closes_on=get_kst_date())

    await tasks.close_expired_postings()

    assert await list_statuses(Posting) == ["open"]


async def test_expiry_closes_more_postings_than_one_batch(database, monkeypatch):
    monkeypatch.setattr(tasks, "EXPIRY_BATCH_SIZE", 2)
    for _ in range(3):
        await create_expired_posting()

    await tasks.close_expired_postings()

    assert await list_statuses(Posting) == ["closed"] * 3


async def test_expiry_notifies_waiting_applicants(database):
    application = await create_application(posting=await create_expired_posting())

    await tasks.close_expired_postings()

    assert await list_notification_kinds(application.user_id) == ["posting_closed"]
