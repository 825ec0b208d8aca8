from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId, UuidPrimaryKey


class Provider(StrEnum):
    KAKAO = auto()
    NAVER = auto()
    GOOGLE = auto()
    APPLE = auto()


class Identity(Base):
    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId]
    created_at: Mapped[CreatedAt]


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
