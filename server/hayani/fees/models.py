from datetime import date
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hayani.core.orm import Base, OwnerId, UuidPrimaryKey


class FeeTier(StrEnum):
    CLINIC = auto()
    HOSPITAL = auto()
    GENERAL = auto()


class FeeCategory(StrEnum):
    PERIODONTAL = auto()
    PREVENTIVE = auto()
    CONSULTATION = auto()
    EXAMINATION = auto()
    RADIOGRAPH = auto()
    ANAESTHESIA = auto()
    RESTORATIVE = auto()
    ENDODONTIC = auto()
    EXTRACTION = auto()
    DENTURE = auto()
    IMPLANT = auto()
    OCCLUSION_TMJ = auto()
    ORAL_SURGERY = auto()
    OTHER = auto()


class FeeProcedure(Base):
    """Groups the fee rows of one procedure, whose code can differ by tier."""

    __tablename__ = "fee_procedures"

    # The procedure's code in the clinic tier.
    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_en: Mapped[str]
    category: Mapped[FeeCategory]
    aliases: Mapped[list[str]]

    items: Mapped[list["FeeItem"]] = relationship(
        lazy="raise", viewonly=True, order_by="[FeeItem.effective_from.desc(), FeeItem.tier]"
    )


class FeeItem(Base):
    __tablename__ = "fee_items"
    __table_args__ = (UniqueConstraint("code", "tier", "effective_from"),)

    id: Mapped[UuidPrimaryKey]
    procedure_code: Mapped[str] = mapped_column(ForeignKey("fee_procedures.code"), index=True)
    code: Mapped[str]
    tier: Mapped[FeeTier]
    amount_krw: Mapped[int]
    effective_from: Mapped[date]

    @property
    def effective_to(self) -> date:
        """Conversion factors change every 1 January, so an amount ends with its year."""
        return date(self.effective_from.year, 12, 31)


class FavoriteFee(Base):
    __tablename__ = "favorite_fees"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    procedure_code: Mapped[str] = mapped_column(
        ForeignKey("fee_procedures.code", ondelete="CASCADE"), primary_key=True
    )
