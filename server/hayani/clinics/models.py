from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OptionalUserId, UuidPrimaryKey


class ClinicStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    REVOKED = auto()


class Clinic(Base):
    __tablename__ = "clinics"
    __table_args__ = (Index(None, "status", "submitted_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    recruiter_id: Mapped[OptionalUserId] = mapped_column(unique=True)
    name: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    business_number: Mapped[str]
    certificate_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.key", ondelete="SET NULL"), index=True
    )

    status: Mapped[ClinicStatus] = mapped_column(default=ClinicStatus.PENDING)
    # The reason of the last rejection or revocation. It stays until the clinic is approved.
    review_reason: Mapped[str] = mapped_column(default="", server_default="")
    submitted_at: Mapped[CreatedAt] = mapped_column(server_default=func.now())
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
