"""Converts one table row, in the template's or HIRA's layout, to fee rows."""

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from hayani.fees.codes import is_dental_code, list_billing_tiers
from hayani.fees.importing import cells
from hayani.fees.importing.headers import Column, Header
from hayani.fees.importing.schemas import FeeProblemCode
from hayani.fees.importing.tables import TableRow
from hayani.fees.models import FeeTier
from hayani.fees.schemas import FeeRow

PROBLEM_CODES_BY_COLUMN = {
    Column.CODE: FeeProblemCode.INVALID_CODE,
    Column.NAME: FeeProblemCode.INVALID_NAME,
    Column.NAME_EN: FeeProblemCode.INVALID_NAME,
    Column.AMOUNT: FeeProblemCode.INVALID_AMOUNT,
    Column.EFFECTIVE_FROM: FeeProblemCode.INVALID_DATE,
}


def get_amount_column(header: Header, tier: FeeTier) -> Column:
    if not header.is_hira:
        return Column.AMOUNT
    return Column.HIRA_GENERAL_AMOUNT if tier == FeeTier.GENERAL else Column.HIRA_DENTAL_AMOUNT


def read_amount(header: Header, row: TableRow, tier: FeeTier) -> int:
    return header.read_value(row, get_amount_column(header, tier), cells.parse_amount)


def build_fee_row(header: Header, row: TableRow, tier: FeeTier) -> FeeRow:
    try:
        return FeeRow(
            code=header.read_value(row, Column.CODE, cells.normalize_symbols),
            name=header.read_value(row, Column.NAME, cells.parse_name),
            name_en=header.get_text(row, Column.NAME_EN),
            tier=tier,
            amount_krw=read_amount(header, row, tier),
            effective_from=header.read_value(row, Column.EFFECTIVE_FROM, cells.parse_date),
        )
    except ValidationError as error:
        field = Column(to_snake(str(error.errors()[0]["loc"][0])))
        column = get_amount_column(header, tier) if field == Column.AMOUNT else field
        raise header.build_error(row, column, PROBLEM_CODES_BY_COLUMN[field]) from error


def convert_template_row(header: Header, row: TableRow) -> list[FeeRow]:
    header.check_row_width(row)
    fee_row = build_fee_row(header, row, header.read_value(row, Column.TIER, cells.parse_tier))
    if fee_row.tier not in list_billing_tiers(fee_row.code):
        raise header.build_error(row, Column.TIER, FeeProblemCode.TIER_MISMATCH)
    return [fee_row]


def convert_hira_row(header: Header, row: TableRow) -> list[FeeRow]:
    """Return one fee row per tier that bills a dental code. HIRA writes 0 for the other tiers."""
    code = header.read_value(row, Column.CODE, cells.normalize_symbols)
    # A damaged code must not be skipped as if it belonged to another specialty.
    if not (code.isascii() and code.isalnum()):
        raise header.build_error(row, Column.CODE, FeeProblemCode.INVALID_CODE)
    if not is_dental_code(code):
        return []
    header.check_row_width(row)
    tiers = [tier for tier in list_billing_tiers(code) if read_amount(header, row, tier) != 0]
    return [build_fee_row(header, row, tier) for tier in tiers]
