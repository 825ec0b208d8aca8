import asyncio

import pytest

from hayani.notifications.models import Notification
from hayani.postings.models import Posting
from tests.support.career import create_application, create_clinic, create_posting
from tests.support.database import fetch_rows
from tests.support.recruiting import POSTING_BODY, authenticate_as_clinic, get_field_error_codes
from tests.support.users import build_auth_headers, create_admin, create_recruiter, sign_in_client


@pytest.fixture
async def admin_client(client):
    sign_in_client(client, await create_admin())
    return client


async def review_clinic(client, clinic, status, **overrides):
    body = {"status": status, "reason": "Blurred", "submittedAt": clinic.submitted_at.isoformat()}
    return await client.put(f"/admin/clinics/{clinic.id}/status", json=body | overrides)


async def list_clinic_names(client, **parameters):
    response = await client.get("/admin/clinics", params=parameters)
    return [clinic["name"] for clinic in response.json()["items"]]


async def test_queue_lists_pending_clinics_oldest_first(admin_client):
    for name, status in [("First", "pending"), ("Approved", "approved"), ("Second", "pending")]:
        await create_clinic(name=name, status=status)

    assert await list_clinic_names(admin_client) == ["First", "Second"]


@pytest.mark.parametrize("search", ["saebom", "123-45-67891"])
async def test_search_matches_name_or_business_number(admin_client, search):
    await create_clinic(name="Saebom", business_number="1234567891")
    await create_clinic()

    assert await list_clinic_names(admin_client, status="approved", search=search) == ["Saebom"]


async def test_detail_flags_a_business_number_that_another_account_used(admin_client):
    await create_clinic(status="revoked", business_number="1234567891")
    clinic = await create_clinic(status="pending", business_number="1234567891")

    response = await admin_client.get(f"/admin/clinics/{clinic.id}")

    assert response.json()["duplicateStatuses"] == ["revoked"]


async def test_approval_clears_an_earlier_reason(admin_client):
    clinic = await create_clinic(status="pending", review_reason="Blurred")

    assert (await review_clinic(admin_client, clinic, "approved")).json()["reviewReason"] == ""


async def test_rejection_notifies_the_recruiter_of_the_reason(admin_client):
    clinic = await create_clinic(status="pending")

    await review_clinic(admin_client, clinic, "rejected")

    [notification] = await fetch_rows(Notification, user_id=clinic.recruiter_id)
    expected = {"clinicName": clinic.name, "status": "rejected", "reason": "Blurred"}
    assert notification.parameters == expected


async def test_rejection_requires_a_reason(admin_client):
    clinic = await create_clinic(status="pending")

    response = await review_clinic(admin_client, clinic, "rejected", reason=" ")

    assert get_field_error_codes(response) == {"reason": "missing"}


async def test_decision_on_a_replaced_submission_is_refused(admin_client):
    clinic = await create_clinic(status="pending")

    response = await review_clinic(
        admin_client, clinic, "approved", submittedAt="2026-01-01T00:00:00Z"
    )

    assert response.json()["code"] == "clinic_changed"


async def test_rejected_clinic_cannot_be_approved_without_resubmission(admin_client):
    clinic = await create_clinic(status="rejected")

    assert (await review_clinic(admin_client, clinic, "approved")).status_code == 409


async def test_recruiter_cannot_approve_a_clinic(client):
    clinic = await authenticate_as_clinic(client, status="pending")

    assert (await review_clinic(client, clinic, "approved")).status_code == 403


async def test_revocation_closes_postings(admin_client):
    clinic = await create_clinic()
    await create_posting(clinic)

    await review_clinic(admin_client, clinic, "revoked")

    assert [posting.status for posting in await fetch_rows(Posting)] == ["closed"]


async def test_publication_concurrent_with_revocation_leaves_no_open_posting(admin_client):
    recruiter = await create_recruiter()
    clinic = await create_clinic(recruiter)
    headers = build_auth_headers(recruiter)

    await asyncio.gather(
        admin_client.post("/clinic/postings", json=POSTING_BODY, headers=headers),
        review_clinic(admin_client, clinic, "revoked"),
    )

    assert await fetch_rows(Posting, status="open") == []


@pytest.mark.parametrize("status", ["pending", "rejected", "revoked"])
async def test_unapproved_clinic_cannot_publish(client, status):
    await authenticate_as_clinic(client, status=status)

    response = await client.post("/clinic/postings", json=POSTING_BODY)

    assert response.json()["code"] == "clinic_not_verified"


@pytest.mark.parametrize("status", ["pending", "rejected", "revoked"])
async def test_unapproved_clinic_cannot_read_a_resume(client, status):
    clinic = await authenticate_as_clinic(client, status=status)
    application = await create_application(posting=await create_posting(clinic))

    response = await client.get(f"/applicants/{application.id}")

    assert response.json()["code"] == "clinic_not_verified"
