import asyncio
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import delete

from dev.mail_sink import get_message_text
from hayani.core.database import open_transaction
from hayani.core.task_queue import celery_app, get_task_name
from hayani.notifications import tasks
from hayani.notifications.mail_queue import DEFAULT_RETRY_PERIOD, queue_deletion_receipt
from hayani.notifications.mail_rendering import render_message
from hayani.notifications.models import MailTemplate, OutgoingMail
from hayani.notifications.retention_tasks import delete_expired_notification_data
from hayani.users.models import User
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows
from tests.support.notifications import (
    PARAMETERS,
    deliver_queued_mail,
    send_notification,
    update_toggles,
)
from tests.support.users import create_user

ADDRESS = "chaewon@example.com"


async def queue_status_mail(**user_overrides):
    await send_notification(await create_user(email=ADDRESS, **user_overrides))
    [mail] = await fetch_rows(OutgoingMail)
    return mail


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "You have an update in Hayani"), ("ko", "하얀이에 새 소식이 있어요")],
)
async def test_mail_arrives_in_the_recipients_language(received_mail, language, expected_subject):
    await queue_status_mail(language=language)

    await deliver_queued_mail()

    assert [(each["To"], each["Subject"]) for each in received_mail] == [
        (ADDRESS, expected_subject)
    ]


async def test_mail_to_a_seeker_names_no_clinic_and_no_status(received_mail):
    await queue_status_mail()

    await deliver_queued_mail()

    text = received_mail[0]["Subject"] + get_message_text(received_mail[0])
    assert [value for value in PARAMETERS.values() if value in text] == []


@pytest.mark.parametrize("template", MailTemplate)
@pytest.mark.parametrize(("language", "app_name"), [("en", "Hayani"), ("ko", "하얀이")])
def test_every_template_renders_in_each_language(template, language, app_name):
    parameters = PARAMETERS | {"code": "123456", "status": "rejected", "reason": "Blurred"}
    mail = OutgoingMail(
        address=ADDRESS, language=language, template=template, parameters=parameters
    )

    assert app_name in get_message_text(render_message(mail))


async def deliver_applicant_mail(posting_title):
    recruiter = await create_user(email=ADDRESS)
    await send_notification(recruiter, "new_applicant", postingTitle=posting_title)
    await deliver_queued_mail()


async def test_line_break_in_user_text_adds_no_header(received_mail):
    await deliver_applicant_mail("Job\r\nBcc: other@example.com")

    assert [message["Bcc"] for message in received_mail] == [None]


async def test_markup_in_user_text_is_escaped(received_mail):
    await deliver_applicant_mail("<a href='x'>Job</a>")

    assert "&lt;a href=" in get_message_text(received_mail[0], "html")


async def test_user_without_a_verified_address_gets_no_mail():
    await send_notification(await create_user(email=None))

    assert await fetch_rows(OutgoingMail) == []


async def test_email_toggle_stops_mail(client):
    user = await create_user(email=ADDRESS)
    await update_toggles(client, user, email=False)

    await send_notification(user)

    assert await fetch_rows(OutgoingMail) == []


async def test_nothing_is_queued_without_an_smtp_host(override_settings):
    override_settings(smtp_host=None)

    await send_notification(await create_user(email=ADDRESS))

    assert await fetch_rows(OutgoingMail) == []


async def test_repeated_task_sends_one_message(received_mail):
    mail_id = str((await queue_status_mail()).id)

    await asyncio.gather(*(tasks.deliver_mail(mail_id) for _ in range(5)))
    with advance_clock(tasks.LEASE_DURATION):
        await tasks.deliver_mail(mail_id)

    assert len(received_mail) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (61, 1)])
async def test_temporary_failure_is_retried_after_a_delay(
    mail_sink, received_mail, elapsed_seconds, expected_count
):
    await queue_status_mail()
    mail_sink.reply_overrides = {"RCPT": "451 Try again later"}
    await deliver_queued_mail()
    mail_sink.reply_overrides = {}

    with advance_clock(timedelta(seconds=elapsed_seconds)):
        await deliver_queued_mail()

    assert len(received_mail) == expected_count


@pytest.mark.parametrize("reply_overrides", [{"RCPT": "550 No such user"}, {"QUIT": "421 Closing"}])
async def test_refused_or_accepted_mail_is_not_retried(mail_sink, reply_overrides):
    await queue_status_mail()
    mail_sink.reply_overrides = reply_overrides

    await deliver_queued_mail()

    assert await fetch_rows(OutgoingMail) == []


async def test_mail_of_a_lost_worker_is_queued_again_after_its_lease(monkeypatch):
    mail = await queue_status_mail()
    await tasks.claim_mail(mail.id)
    celery_task = celery_app.tasks[get_task_name(tasks.deliver_mail)]
    monkeypatch.setattr(celery_task, "delay", send_task := Mock())

    await tasks.enqueue_due_mail()
    with advance_clock(tasks.LEASE_DURATION):
        await tasks.enqueue_due_mail()

    send_task.assert_called_once_with(str(mail.id))


async def test_expired_mail_is_deleted_unsent(received_mail):
    await queue_status_mail()

    with advance_clock(DEFAULT_RETRY_PERIOD):
        await deliver_queued_mail()
        await delete_expired_notification_data()

    assert (received_mail, await fetch_rows(OutgoingMail)) == ([], [])


async def test_only_the_deletion_receipt_outlives_the_account(received_mail):
    user = await create_user(email=ADDRESS)
    await send_notification(user)
    async with open_transaction() as session:
        await queue_deletion_receipt(session, user)
        await session.execute(delete(User).where(User.id == user.id))

    await deliver_queued_mail()

    assert [each["Subject"] for each in received_mail] == ["Your Hayani account is deleted"]
