"""Sends a message to the SMTP server of the settings."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage

from hayani.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500


def open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host or "", settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(message: EmailMessage) -> None:
    """Block until the server accepts message. Every SMTP and network failure is an OSError."""
    settings = get_settings()
    with closing(open_connection(settings)) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message)
        # The message is accepted, so a failed QUIT must not cause a retry.
        with suppress(OSError):
            connection.quit()


def is_permanent_failure(error: OSError) -> bool:
    """Return whether the server refused the recipient for good. An operator can fix the rest."""
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= MIN_PERMANENT_REPLY_CODE for reply_code, _ in error.recipients.values()
    )
