"""Maps a fee code to its procedure and tiers, from the starter table and HIRA's numbering."""

import re
from collections import defaultdict
from functools import cache

from hayani.core.content import read_content_rows, split_list_field
from hayani.fees.models import FeeCategory, FeeTier
from hayani.fees.schemas import FeeProcedureSummary, FeeRow

STARTER_FILE_NAME = "fees.csv"
# The last digit of a denture (UA) or implant (UB) code identifies the institution.
INSTITUTION_CODE_PATTERN = re.compile(r"U[AB]\d{3}")
TIERS_BY_LAST_DIGIT = {"1": [FeeTier.CLINIC], "2": [FeeTier.HOSPITAL], "5": [FeeTier.GENERAL]}
# Longer codes are add-on variants, and UH codes are disability add-ons.
DENTAL_CODE_PATTERN = re.compile(r"U(?!H)[A-Z0-9]{4}")


@cache
def load_starter_rows_by_code() -> dict[str, list[dict[str, str]]]:
    rows_by_code = defaultdict(list)
    for row in read_content_rows(STARTER_FILE_NAME):
        rows_by_code[row["code"]].append(row)
    return dict(rows_by_code)


def is_dental_code(code: str) -> bool:
    return bool(DENTAL_CODE_PATTERN.fullmatch(code)) or code in load_starter_rows_by_code()


def list_billing_tiers(code: str) -> list[FeeTier]:
    """Return the tiers that can bill code: AA100 is for clinics only, and U2233 is for all."""
    if INSTITUTION_CODE_PATTERN.fullmatch(code):
        return TIERS_BY_LAST_DIGIT.get(code[-1], [])
    starter_rows = load_starter_rows_by_code().get(code)
    if starter_rows and not DENTAL_CODE_PATTERN.fullmatch(code):
        return [FeeTier(row["tier"]) for row in starter_rows]
    return list(FeeTier)


def derive_procedure(row: FeeRow) -> FeeProcedureSummary:
    """Return the procedure that row belongs to, with the fields it gets if it is not stored yet."""
    code = f"{row.code[:-1]}1" if INSTITUTION_CODE_PATTERN.fullmatch(row.code) else row.code
    starter_rows = load_starter_rows_by_code().get(code)
    if not starter_rows:
        return FeeProcedureSummary(
            code=code, name=row.name, name_en=row.name_en, category=FeeCategory.OTHER, aliases=[]
        )
    starter_row = starter_rows[0]
    return FeeProcedureSummary(
        code=starter_row["group_code"],
        name=starter_row["name"],
        name_en=starter_row["name_en"],
        category=FeeCategory(starter_row["category"]),
        aliases=split_list_field(starter_row["aliases"]),
    )
