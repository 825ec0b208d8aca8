"""Queues mail in the caller's transaction, so that an SMTP failure never fails the action."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.core.settings import Language, get_settings
from hayani.core.task_queue import enqueue_after_commit
from hayani.notifications.models import MailTemplate, OutgoingMail
from hayani.notifications.tasks import deliver_mail
from hayani.users.models import User

DEFAULT_RETRY_PERIOD = timedelta(days=2)


def is_mail_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.mail_sender)


def queue_mail(
    session: AsyncSession,
    template: MailTemplate,
    parameters: dict[str, str],
    *,
    user_id: UUID | None,
    address: str | None,
    language: Language,
    retry_period: timedelta = DEFAULT_RETRY_PERIOD,
) -> None:
    """Queue one mail, unless address is None or mail is not configured."""
    if address is None or not is_mail_configured():
        return
    mail = OutgoingMail(
        id=uuid4(),
        user_id=user_id,
        address=address,
        language=language,
        template=template,
        parameters=parameters,
        expires_at=get_current_time() + retry_period,
    )
    session.add(mail)
    enqueue_after_commit(session, deliver_mail, str(mail.id))


async def queue_user_mail(
    session: AsyncSession, user_id: UUID, template: MailTemplate, parameters: dict[str, str]
) -> None:
    user = await session.get_one(User, user_id)
    queue_mail(
        session, template, parameters, user_id=user.id, address=user.email, language=user.language
    )


async def queue_deletion_receipt(session: AsyncSession, user: User) -> None:
    """Queue the receipt whatever the user's toggles are. Deleting user does not delete it."""
    template = MailTemplate.DELETION_RECEIPT
    queue_mail(session, template, {}, user_id=None, address=user.email, language=user.language)
