from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId, UuidPrimaryKey


class Provider(StrEnum):
    KAKAO = auto()
    NAVER = auto()
    GOOGLE = auto()
    APPLE = auto()


class ProviderGrant:
    """The columns that identify a provider account and allow revoking its authorization."""

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    # Naver and Apple only. client_id is the client to which the token was issued.
    encrypted_refresh_token: Mapped[str | None]
    client_id: Mapped[str | None]


class Identity(ProviderGrant, Base):
    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    user_id: Mapped[OwnerId]
    # display_name and email let the owner recognise the linked account in Settings.
    display_name: Mapped[str | None]
    email: Mapped[str | None]
    is_email_verified: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[CreatedAt]


class PendingRevocation(ProviderGrant, Base):
    """The grant of a removed identity that its provider has not yet revoked."""

    __tablename__ = "pending_revocations"

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAt]


class SignInNonce(Base):
    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class ProcessedWebhook(Base):
    """A provider notification that was applied, kept to ignore a repeated delivery."""

    __tablename__ = "processed_webhooks"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(primary_key=True)


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    provider: Mapped[Provider]
    device_name: Mapped[str]
    current_token_hash: Mapped[str | None]
    previous_token_hash: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    refreshed_at: Mapped[CreatedAt]


class RefreshToken(Base):
    """Every refresh token issued to a session, kept to detect the reuse of a retired one."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]
