from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from hayani.auth.models import Provider
from hayani.core.orm import Base, CreatedAt, UuidPrimaryKey
from hayani.core.settings import Language


class Role(StrEnum):
    SEEKER = auto()
    RECRUITER = auto()
    ADMIN = auto()


class Occupation(StrEnum):
    HYGIENIST = auto()
    ASSISTANT = auto()
    COORDINATOR = auto()
    TECHNICIAN = auto()
    STUDENT = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # The provider used at sign-up; identities lists all linked providers.
    provider: Mapped[Provider]
    role: Mapped[Role] = mapped_column(default=Role.SEEKER)
    language: Mapped[Language] = mapped_column(Text, default="ko")
    # A verified address only.
    email: Mapped[str | None]

    # nickname, occupation and region are set during onboarding.
    nickname: Mapped[str] = mapped_column(default="")
    occupation: Mapped[Occupation | None]
    region: Mapped[str] = mapped_column(default="")
    # Set only while the user consents to the use of their location.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_saved_at: Mapped[datetime | None]
    # The KST date of the latest recorded use, kept here so that ranking needs no second query.
    location_used_on: Mapped[date | None]
    # The résumé's skills, copied here so that ranking needs no second query.
    skill_mask: Mapped[int] = mapped_column(BigInteger, default=0)

    terms_version: Mapped[str | None]
    onboarded_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_onboarded(self) -> bool:
        return self.onboarded_at is not None

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None


class DeletedAccount(Base):
    """The tombstone by which a device learns that its copy of an account must be erased."""

    __tablename__ = "deleted_accounts"

    # A hash, so that only someone who already has the user's id can find the row.
    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
