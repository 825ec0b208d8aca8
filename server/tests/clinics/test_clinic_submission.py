from datetime import timedelta

import pytest

from hayani.applications.models import Application
from hayani.clinics.account_cleanup import close_recruiter_clinic
from hayani.clinics.models import Clinic
from hayani.clinics.tasks import delete_unused_certificates
from hayani.core.database import open_transaction
from hayani.media.models import MediaFile
from hayani.postings.models import Posting
from tests.support.career import MAPO, create_application, create_clinic, create_posting
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows
from tests.support.media import encode_image, upload_file
from tests.support.recruiting import get_field_error_codes
from tests.support.users import build_auth_headers, create_recruiter, create_user, sign_in_client

CONTACT_BODY = {
    "phone": "02-0123-4567",
    "region": MAPO.code,
    "address": "7 Saebom-ro",
    "position": {"lat": MAPO.lat, "lng": MAPO.lng},
}


@pytest.fixture
async def recruiter(client):
    return sign_in_client(client, await create_recruiter())


async def submit_clinic(client, certificate_owner, **overrides):
    upload = await upload_file(client, certificate_owner, encode_image(), purpose="certificate")
    identity = {
        "name": "Saebom Dental",
        "businessNumber": "123-45-67891",
        "certificateKey": upload.json()["key"],
    }
    return await client.put("/clinic", json=CONTACT_BODY | identity | overrides)


async def test_new_recruiter_has_no_clinic(client, recruiter):
    assert (await client.get("/clinic")).json() == {"clinic": None}


@pytest.mark.parametrize("business_number", ["123-45-67891", "1111111119"])
async def test_submission_with_a_valid_checksum_is_pending(client, recruiter, business_number):
    await submit_clinic(client, recruiter, businessNumber=business_number)

    assert (await client.get("/clinic")).json()["clinic"]["status"] == "pending"


@pytest.mark.parametrize(
    ("path", "value", "expected_code"),
    [
        ("businessNumber", "123-45-67890", "invalid_business_number"),
        ("businessNumber", "000-00-00000", "invalid_business_number"),
        ("businessNumber", "123-45", "string_pattern_mismatch"),
        ("name", "  ", "string_too_short"),
        ("phone", "front desk", "string_pattern_mismatch"),
        ("region", "11", "unknown_region"),
        ("position", {"lat": 35.68, "lng": 139.69}, "outside_korea"),
    ],
)
async def test_invalid_value_is_reported_for_its_field(
    client, recruiter, path, value, expected_code
):
    response = await submit_clinic(client, recruiter, **{path: value})

    assert get_field_error_codes(response) == {path: expected_code}


async def test_another_users_certificate_is_refused(client, recruiter):
    response = await submit_clinic(client, await create_recruiter())

    assert get_field_error_codes(response) == {"certificateKey": "unknown_media"}


@pytest.mark.parametrize(
    ("role", "expected_status_code"), [("seeker", 404), ("recruiter", 404), ("admin", 200)]
)
async def test_only_an_admin_can_read_another_users_certificate(
    client, recruiter, role, expected_status_code
):
    key = (await submit_clinic(client, recruiter)).json()["certificateKey"]
    headers = build_auth_headers(await create_user(role=role))

    assert (await client.get(f"/media/{key}", headers=headers)).status_code == expected_status_code


@pytest.mark.parametrize("status", ["rejected", "revoked"])
async def test_resubmission_is_pending(client, recruiter, status):
    await create_clinic(recruiter, status=status)

    assert (await submit_clinic(client, recruiter)).json()["status"] == "pending"


async def test_resubmission_deletes_the_replaced_certificate(client, recruiter):
    await submit_clinic(client, recruiter)

    key = (await submit_clinic(client, recruiter)).json()["certificateKey"]

    assert [str(media_file.key) for media_file in await fetch_rows(MediaFile)] == [key]


@pytest.mark.parametrize(
    ("business_number", "is_erased"), [("123-45-67891", False), ("111-11-11119", True)]
)
async def test_resubmission_as_another_business_erases_received_resumes(
    client, recruiter, business_number, is_erased
):
    clinic = await create_clinic(recruiter, status="revoked", business_number="1234567891")
    await create_application(posting=await create_posting(clinic, status="closed"))

    await submit_clinic(client, recruiter, businessNumber=business_number)

    [application] = await fetch_rows(Application)
    assert (application.resume_snapshot is None) == is_erased


async def test_cleanup_keeps_only_the_submitted_certificate(client, recruiter):
    key = (await submit_clinic(client, recruiter)).json()["certificateKey"]
    await upload_file(client, recruiter, encode_image(), purpose="certificate")

    with advance_clock(timedelta(days=2)):
        await delete_unused_certificates()

    assert [str(media_file.key) for media_file in await fetch_rows(MediaFile)] == [key]


async def test_approved_clinic_cannot_change_its_identity(client, recruiter):
    await create_clinic(recruiter)

    assert (await submit_clinic(client, recruiter)).json()["code"] == "clinic_already_verified"


async def test_contact_change_updates_open_postings(client, recruiter):
    await create_posting(await create_clinic(recruiter))

    await client.put("/clinic/contact", json=CONTACT_BODY)

    [posting] = await fetch_rows(Posting)
    assert posting.address == "7 Saebom-ro"


async def test_account_cleanup_closes_postings(client, recruiter):
    await create_posting(await create_clinic(recruiter))

    async with open_transaction() as session:
        await close_recruiter_clinic(session, recruiter.id)

    assert [posting.status for posting in await fetch_rows(Posting)] == ["closed"]


async def test_account_cleanup_erases_private_clinic_data(client, recruiter):
    await submit_clinic(client, recruiter)

    async with open_transaction() as session:
        await close_recruiter_clinic(session, recruiter.id)

    [clinic] = await fetch_rows(Clinic)
    assert (clinic.phone, clinic.business_number, await fetch_rows(MediaFile)) == ("", "", [])
