from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, JsonObject, OwnerId, UuidPrimaryKey
from hayani.core.settings import Language


class NotificationKind(StrEnum):
    # To a seeker. target_id is an application; parameters are clinicName and postingTitle.
    APPLICATION_STATUS = auto()  # Also has status.
    TERMS_CHANGED = auto()
    POSTING_CLOSED = auto()
    # To a recruiter. target_id is an application; the parameter is postingTitle.
    NEW_APPLICANT = auto()
    APPLICANT_REMINDER = auto()
    APPLICANT_REPLY = auto()  # Also has status and reply.
    # To a recruiter. target_id is a clinic; parameters are clinicName, status and reason.
    CLINIC_VERIFICATION = auto()
    # To a recruiter. target_id is a posting; the parameter is postingTitle.
    POSTING_REMOVED = auto()
    # To an author. target_id is a post; the parameter is postTitle.
    NEW_COMMENT = auto()
    POST_REMOVED = auto()
    POST_RESTORED = auto()
    COMMENT_REMOVED = auto()


class MailTemplate(StrEnum):
    """The name of a file in mail_templates/<language>/."""

    APPLICATION_STATUS = auto()
    NEW_APPLICANT = auto()
    CLINIC_VERIFICATION = auto()
    CONFIRMATION_CODE = auto()
    DELETION_RECEIPT = auto()


class Notification(Base):
    """An inbox item. The app renders its text from kind and parameters."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID]
    parameters: Mapped[JsonObject]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_read(self) -> bool:
        return self.read_at is not None


class NotificationPreferences(Base):
    """A user's toggles. A user without a row has all of them on."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    push: Mapped[bool] = mapped_column(default=True)
    application_updates: Mapped[bool] = mapped_column(default=True)
    comments: Mapped[bool] = mapped_column(default=True)
    email: Mapped[bool] = mapped_column(default=True)


class EmailConfirmation(Base):
    """An address that becomes User.email once its owner enters code."""

    __tablename__ = "email_confirmations"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    address: Mapped[str]
    code: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class OutgoingMail(Base):
    """A mail that is not yet sent. The row is deleted on delivery, refusal or expiry."""

    __tablename__ = "outgoing_mail"

    id: Mapped[UuidPrimaryKey]
    # None for a deletion receipt, which must outlive the account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    address: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    template: Mapped[MailTemplate]
    parameters: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While a worker sends the mail, this is the end of that worker's lease.
    next_attempt_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
