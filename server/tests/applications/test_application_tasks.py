from datetime import timedelta

import pytest

from hayani.applications.models import Application
from hayani.applications.tasks import erase_expired_resume_snapshots, send_applicant_reminders
from hayani.core.clock import get_current_time
from tests.support.career import create_application, create_clinic, create_posting
from tests.support.database import fetch_rows
from tests.support.recruiting import list_notification_kinds


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


async def test_recruiter_is_reminded_once_after_3_days(database):
    posting = await create_posting()
    await create_application(posting=posting, created_at=get_past_time(days=3))

    await send_applicant_reminders()
    await send_applicant_reminders()

    assert await list_notification_kinds(posting.recruiter_id) == ["applicant_reminder"]


@pytest.mark.parametrize(
    ("age_hours", "status", "clinic_status"),
    [(71, "submitted", "approved"), (73, "viewed", "approved"), (73, "submitted", "revoked")],
)
async def test_recent_opened_or_inaccessible_application_causes_no_reminder(
    database, age_hours, status, clinic_status
):
    posting = await create_posting(await create_clinic(status=clinic_status))
    created_at = get_past_time(hours=age_hours)
    await create_application(posting=posting, status=status, created_at=created_at)

    await send_applicant_reminders()

    assert await list_notification_kinds(posting.recruiter_id) == []


@pytest.mark.parametrize(("day_count", "is_erased"), [(179, False), (180, True)])
async def test_snapshot_is_erased_180_days_after_closing(database, day_count, is_erased):
    posting = await create_posting(status="closed", closed_at=get_past_time(days=day_count))
    await create_application(posting=posting)

    await erase_expired_resume_snapshots()

    [application] = await fetch_rows(Application)
    assert (application.resume_snapshot is None) == is_erased


async def test_erasure_skips_snapshots_of_open_postings(database):
    await create_posting(status="closed", closed_at=get_past_time(days=200))
    await create_application(created_at=get_past_time(days=200))

    await erase_expired_resume_snapshots()

    [application] = await fetch_rows(Application)
    assert application.resume_snapshot["name"] == "Han Seoyun"
