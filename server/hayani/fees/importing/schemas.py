from datetime import date
from enum import StrEnum, auto

from hayani.core.schemas import ApiModel
from hayani.fees.models import FeeTier


class FeeProblemCode(StrEnum):
    MISSING_COLUMN = auto()
    DUPLICATE_COLUMN = auto()
    EXTRA_CELL = auto()
    UNCLOSED_QUOTE = auto()
    MISSING_VALUE = auto()
    INVALID_CODE = auto()
    INVALID_NAME = auto()
    INVALID_TIER = auto()
    TIER_MISMATCH = auto()
    INVALID_AMOUNT = auto()
    AMBIGUOUS_AMOUNT = auto()
    INVALID_DATE = auto()
    AMBIGUOUS_DATE = auto()
    CONFLICTING_ROW = auto()


class FeeImportProblem(ApiModel):
    # Counted from 1, as in a spreadsheet.
    row_number: int
    # The header as the file spells it, or the column's letter if it has no header.
    column: str
    value: str
    code: FeeProblemCode


class FeeImportChange(ApiModel):
    code: str
    name: str
    tier: FeeTier
    amount_krw: int
    effective_from: date
    # The stored amount that this row replaces; None for a new row.
    previous_amount_krw: int | None


class FeeImportReport(ApiModel):
    """Counts cover the whole file. Each list holds at most its first 100 entries."""

    new_count: int
    changed_count: int
    unchanged_count: int
    invalid_count: int
    new_rows: list[FeeImportChange]
    changed_rows: list[FeeImportChange]
    problems: list[FeeImportProblem]
