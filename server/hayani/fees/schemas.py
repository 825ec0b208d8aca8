from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hayani.core.schemas import ApiModel, RequestModel
from hayani.fees.models import FeeCategory, FeeTier

FeeCode = Annotated[
    str, StringConstraints(min_length=1, pattern=r"^[A-Za-z][A-Za-z0-9]{4,8}$", to_upper=True)
]
FeeName = Annotated[str, Field(min_length=1, max_length=300)]
FeeAmount = Annotated[int, Field(ge=1, le=100_000_000)]
FeeDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
FeeKey = tuple[str, FeeTier, date]


class FeeRow(RequestModel):
    """A fee from the editor or an imported table. The names apply only to a new procedure."""

    code: FeeCode
    name: FeeName
    name_en: str = Field(default="", max_length=300)
    tier: FeeTier
    amount_krw: FeeAmount
    effective_from: FeeDate

    @property
    def key(self) -> FeeKey:
        return (self.code, self.tier, self.effective_from)


class FeeItemRequest(RequestModel):
    amount_krw: FeeAmount
    effective_from: FeeDate


class FeeProcedureRequest(RequestModel):
    name: FeeName
    name_en: str = Field(max_length=300)
    category: FeeCategory
    aliases: list[FeeName] = Field(max_length=20)


class FeeRate(ApiModel):
    code: str
    tier: FeeTier
    amount_krw: int
    effective_from: date
    effective_to: date


class FeeItemResponse(FeeRate):
    id: UUID
    procedure_code: str


class FeeProcedureSummary(ApiModel):
    code: str
    name: str
    name_en: str
    category: FeeCategory
    aliases: list[str]


class FeeTableProcedure(FeeProcedureSummary):
    # Each tier's upcoming, latest effective and previous rates, by descending effective_from.
    rates: list[FeeRate]


class FeeTable(ApiModel):
    procedures: list[FeeTableProcedure]


class FeeProcedureDetail(FeeProcedureSummary):
    items: list[FeeItemResponse]


class FavoriteFeeCodes(ApiModel):
    procedure_codes: list[str]
