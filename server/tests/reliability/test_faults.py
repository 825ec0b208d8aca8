"""Injects five faults, one after another, into one mixed workload on real processes."""

import os
from collections import Counter
from dataclasses import dataclass

import pytest

from dev.processes import ApiProcess
from hayani.applications.models import Application
from hayani.community.models import Comment, Post
from hayani.core.settings import get_settings
from hayani.journal.models import JournalRecord
from hayani.media.models import MediaSize
from hayani.media.storage import get_file_path
from hayani.notifications.models import Notification
from hayani.resume_parsing.models import ACTIVE_STATUSES, ParseJob
from tests.support.clients import (
    create_process_client,
    open_socket,
    receive_event,
)
from tests.support.community import create_comment, create_post
from tests.support.database import clear_stored_data, fetch_rows
from tests.support.deployment import run_deployment
from tests.support.parse_jobs import block_file_reads, create_job, upload_pdf
from tests.support.polling import wait_until
from tests.support.users import build_access_token, create_user
from tests.support.worker import kill_process_group
from tests.support.workload import FinishedRound, run_workload


async def kill_worker_during_a_job(deployment, workload):
    seeker = await create_user()
    async with create_process_client(deployment.apis[0]) as client:
        file_key = await upload_pdf(client, seeker)
        with block_file_reads(file_key):
            job = await create_job(client, seeker, fileKey=file_key)
            await wait_until(lambda: fetch_rows(ParseJob, id=job.id, status="running"))
            await kill_process_group(deployment.worker)
    await deployment.start_worker()


async def kill_api_process(deployment, workload):
    deployment.apis[1].process.kill()


async def cut_redis(deployment, workload):
    deployment.redis_proxy.cut_connections()
    await workload.wait_for_new_rounds()
    deployment.redis_proxy.restore_connections()


async def cut_database(deployment, workload):
    deployment.database_proxy.cut_connections()
    await workload.wait_for_unavailable_response()
    deployment.database_proxy.restore_connections()


async def fail_media_writes(deployment, workload):
    deployment.set_media_target(os.devnull)
    await workload.wait_for_unavailable_response()
    deployment.set_media_target(get_settings().media_directory)


FAULTS = [cut_database, kill_api_process, cut_redis, fail_media_writes, kill_worker_during_a_job]


@dataclass
class Outcome:
    finished_rounds: list[FinishedRound]
    # The paths that were answered with 503 during each fault.
    unavailable_paths_by_fault: dict
    remaining_api: ApiProcess


@pytest.fixture(scope="module")
async def outcome(migrated_database, tmp_path_factory):
    await clear_stored_data()
    unavailable_paths_by_fault = {}
    async with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        async with run_workload(deployment.apis) as workload:
            for inject_fault in FAULTS:
                await inject_fault(deployment, workload)
                await workload.wait_for_new_rounds()
                unavailable_paths_by_fault[inject_fault] = set(workload.unavailable_paths)
                workload.unavailable_paths.clear()
        yield Outcome(workload.finished_rounds, unavailable_paths_by_fault, deployment.apis[0])


@pytest.mark.parametrize(
    "owner_column",
    [Application.user_id, Post.author_id, Comment.author_id, JournalRecord.user_id],
    ids=str,
)
async def test_each_acknowledged_write_is_stored_once(outcome, owner_column):
    owner_ids = [getattr(row, owner_column.key) for row in await fetch_rows(owner_column.class_)]

    assert Counter(owner_ids) == {each.seeker_id: 1 for each in outcome.finished_rounds}


async def test_recruiter_is_notified_once_per_application(outcome):
    assert len(await fetch_rows(Notification, kind="new_applicant")) == len(outcome.finished_rounds)


def test_each_acknowledged_photo_has_its_files(outcome):
    keys = [each.photo_key for each in outcome.finished_rounds]

    assert all(get_file_path(key, size).stat().st_size for key in keys for size in MediaSize)


@pytest.mark.parametrize("fault", [cut_redis, kill_api_process, kill_worker_during_a_job])
def test_fault_makes_no_route_unavailable(outcome, fault):
    assert outcome.unavailable_paths_by_fault[fault] == set()


def test_failed_media_writes_affect_only_uploads(outcome):
    assert outcome.unavailable_paths_by_fault[fail_media_writes] == {"/media"}


async def test_every_job_ends_without_being_polled(outcome):
    async def fetch_ids_once_all_jobs_ended():
        jobs = await fetch_rows(ParseJob)
        return all(job.status not in ACTIVE_STATUSES for job in jobs) and {job.id for job in jobs}

    ended_job_ids = await wait_until(fetch_ids_once_all_jobs_ended)

    assert ended_job_ids >= {each.job_id for each in outcome.finished_rounds}


async def test_events_are_delivered_again(outcome):
    api, user = outcome.remaining_api, await create_user()

    async with (
        open_socket(api, build_access_token(user)) as socket,
        create_process_client(api) as client,
    ):
        comment_id = await create_comment(client, user, await create_post())
        event = await receive_event(socket)

    assert event["commentId"] == comment_id
