from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId, UuidPrimaryKey


class LocationAction(StrEnum):
    SAVED = auto()
    # Recorded for the first use on each KST date.
    USED = auto()


class LocationRecord(Base):
    """The record that Article 16 of the Location Information Act requires, without coordinates."""

    __tablename__ = "location_records"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    action: Mapped[LocationAction]
    created_at: Mapped[CreatedAt]
