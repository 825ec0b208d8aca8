"""Verifies an email address with a six-digit code."""

import secrets
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.core.errors import InvalidFieldError, ServiceUnavailableError
from hayani.core.rate_limits import enforce_rate_limit
from hayani.notifications.mail_queue import is_mail_configured, queue_mail
from hayani.notifications.models import EmailConfirmation, MailTemplate
from hayani.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_HOUR = 5


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


async def send_code(session: AsyncSession, user: User, address: str) -> None:
    """Mail a code to address. It replaces the user's previous code."""
    if not is_mail_configured():
        raise MailUnavailableError("SMTP_HOST or MAIL_SENDER is not set")
    for subject in (user.id, sha256(address.lower().encode()).hexdigest()):
        await enforce_rate_limit(
            "email_code", subject, limit=MAX_CODES_PER_HOUR, window_seconds=3600
        )

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "address": address,
        "code": code,
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(EmailConfirmation)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    queue_mail(
        session,
        MailTemplate.CONFIRMATION_CODE,
        {"code": code},
        user_id=user.id,
        address=address,
        language=user.language,
        retry_period=CODE_LIFETIME,
    )


async def record_attempt(session: AsyncSession, user: User) -> EmailConfirmation:
    """Count one attempt at the user's code, which must be unexpired and have attempts left."""
    confirmation: EmailConfirmation | None = await session.scalar(
        update(EmailConfirmation)
        .where(
            EmailConfirmation.user_id == user.id,
            EmailConfirmation.expires_at > get_current_time(),
            EmailConfirmation.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=EmailConfirmation.attempt_count + 1)
        .returning(EmailConfirmation)
    )
    if confirmation is None:
        raise InvalidFieldError("code", "code_expired")
    return confirmation


async def confirm_address(
    session: AsyncSession, user: User, confirmation: EmailConfirmation, code: str
) -> None:
    if not secrets.compare_digest(code, confirmation.code):
        raise InvalidFieldError("code", "code_incorrect")
    user.email = confirmation.address
    await session.execute(delete(EmailConfirmation).where(EmailConfirmation.user_id == user.id))
