"""Mail delivery with retries."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.task_queue import LOWEST_PRIORITY, enqueue_after_commit, register_task
from hayani.notifications.mail_rendering import render_message
from hayani.notifications.mail_transport import is_permanent_failure, send_message
from hayani.notifications.models import OutgoingMail

# Longer than an SMTP session in which every reply takes SMTP_TIMEOUT_SECONDS.
LEASE_DURATION = timedelta(minutes=5)
MAX_RETRY_DELAY_MINUTES = 60
RETRY_BATCH_SIZE = 200

logger = logging.getLogger(__name__)


def build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    return (OutgoingMail.next_attempt_at <= now) & (OutgoingMail.expires_at > now)


async def claim_mail(mail_id: UUID) -> OutgoingMail | None:
    """Lease a due mail. Return None if it is sent, expired, leased or waiting for its retry."""
    async with open_transaction() as session:
        return await session.scalar(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail_id, build_due_condition())
            .values(
                attempt_count=OutgoingMail.attempt_count + 1,
                next_attempt_at=get_current_time() + LEASE_DURATION,
            )
            .returning(OutgoingMail)
        )


async def schedule_retry(mail: OutgoingMail) -> None:
    delay = timedelta(minutes=min(2 ** (mail.attempt_count - 1), MAX_RETRY_DELAY_MINUTES))
    async with open_transaction() as session:
        await session.execute(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail.id)
            .values(next_attempt_at=get_current_time() + delay)
        )


# A backlog from an unresponsive SMTP server must not delay parse jobs.
@register_task(priority=LOWEST_PRIORITY)
async def deliver_mail(mail_id: str) -> None:
    mail = await claim_mail(UUID(mail_id))
    if mail is None:
        return
    try:
        await asyncio.to_thread(send_message, render_message(mail))
    except OSError as error:
        # The error's text can hold the recipient's address, so only its type is logged.
        logger.warning(
            "mail_id=%s attempt=%d failed: %s", mail.id, mail.attempt_count, type(error).__name__
        )
        if not is_permanent_failure(error):
            await schedule_retry(mail)
            return
    async with open_transaction() as session:
        await session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail.id))


@register_task(schedule=timedelta(minutes=1))
async def enqueue_due_mail() -> None:
    """Queue the retries, and the mail whose task or worker was lost."""
    async with open_transaction() as session:
        mail_ids = await session.scalars(
            select(OutgoingMail.id)
            .where(build_due_condition())
            .order_by(OutgoingMail.next_attempt_at)
            .limit(RETRY_BATCH_SIZE)
        )
        for mail_id in mail_ids:
            enqueue_after_commit(session, deliver_mail, str(mail_id))
