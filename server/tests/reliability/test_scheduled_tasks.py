"""Starts a real beat, on whose schedule every task is overdue, and a real worker."""

import json
import re
from contextlib import closing
from datetime import timedelta

import pytest
from celery.beat import PersistentScheduler

from hayani.applications.models import Application
from hayani.auth.models import DeviceSession
from hayani.core.clock import get_current_time
from hayani.core.task_queue import celery_app
from hayani.media.models import MediaFile, MediaPurpose
from hayani.postings.models import Posting
from hayani.worker import register_tasks
from tests.support.career import create_application, create_posting
from tests.support.database import clear_stored_data, fetch_rows, insert_row, insert_rows
from tests.support.polling import wait_until
from tests.support.users import create_user
from tests.support.worker import run_beat_process, run_worker_process

SCHEDULED_TASK_NAMES = {
    "close_expired_postings",
    "delete_abandoned_accounts",
    "delete_expired_credentials",
    "delete_expired_location_records",
    "delete_expired_notification_data",
    "delete_expired_parse_data",
    "delete_orphaned_files",
    "delete_unused_certificates",
    "delete_unused_covers",
    "delete_unused_photos",
    "enqueue_due_mail",
    "erase_expired_resume_snapshots",
    "publish_daily_quiz",
    "recover_stalled_parse_jobs",
    "revoke_due_grants",
    "send_applicant_reminders",
}
TASK_RESULT_PATTERN = re.compile(r"Task hayani\.[\w.]+\.(\w+)\[[\w-]+\] (succeeded|raised)")


def write_overdue_schedule(schedule_path):
    """Write the state of a beat that stopped two days ago, and return its number of tasks."""
    register_tasks()
    with closing(PersistentScheduler(celery_app, schedule_filename=str(schedule_path))) as beat:
        for entry in beat.schedule.values():
            entry.last_run_at -= timedelta(days=2)
    return len(celery_app.conf.beat_schedule)


async def create_expired_rows():
    old_time = get_current_time() - timedelta(days=365)
    user = await create_user()
    await insert_row(
        DeviceSession(user_id=user.id, provider="kakao", device_name="Idle", refreshed_at=old_time)
    )
    await insert_rows([MediaFile(purpose=each, created_at=old_time) for each in MediaPurpose])
    await create_posting(closes_on=old_time.date())
    await create_application(posting=await create_posting(status="closed", closed_at=old_time))


@pytest.fixture(scope="module", autouse=True)
async def worker_log(migrated_database, tmp_path_factory):
    """The worker's log after it has run every scheduled task."""
    await clear_stored_data()
    await create_expired_rows()
    directory = tmp_path_factory.mktemp("celery")
    schedule_path, log_path = directory / "schedule", directory / "worker.log"
    task_count = write_overdue_schedule(schedule_path)

    async def has_every_result():
        return len(dict(TASK_RESULT_PATTERN.findall(log_path.read_text()))) == task_count

    with log_path.open("w") as log_file:
        async with run_beat_process(schedule_path), run_worker_process(log_file):
            await wait_until(has_every_result)
    return log_path.read_text()


def test_every_scheduled_task_succeeds(worker_log):
    results = set(TASK_RESULT_PATTERN.findall(worker_log))

    assert results == {(name, "succeeded") for name in SCHEDULED_TASK_NAMES}


def test_task_results_are_logged_as_json(worker_log):
    result_lines = filter(TASK_RESULT_PATTERN.search, worker_log.splitlines())

    assert {json.loads(line)["level"] for line in result_lines} == {"info"}


async def test_idle_session_is_deleted():
    assert await fetch_rows(DeviceSession, device_name="Idle") == []


async def test_unreferenced_media_of_every_purpose_is_deleted():
    assert [each.purpose for each in await fetch_rows(MediaFile)] == []


async def test_expired_posting_is_closed():
    assert await fetch_rows(Posting, status="open") == []


async def test_expired_resume_snapshot_is_erased():
    assert [each.resume_snapshot for each in await fetch_rows(Application)] == [None]
