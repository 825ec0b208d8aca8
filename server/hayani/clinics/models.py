from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OptionalUserId, UuidPrimaryKey


class ClinicStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    REVOKED = auto()


class Clinic(Base):
    __tablename__ = "clinics"

    id: Mapped[UuidPrimaryKey]
    recruiter_id: Mapped[OptionalUserId] = mapped_column(unique=True)
    name: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    business_number: Mapped[str]
    status: Mapped[ClinicStatus] = mapped_column(default=ClinicStatus.PENDING)
    created_at: Mapped[CreatedAt]
