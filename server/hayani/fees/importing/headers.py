"""Finds a table's header row and reads cells by column."""

from collections.abc import Callable
from enum import StrEnum
from itertools import islice
from typing import TypeVar

from openpyxl.utils import get_column_letter

from hayani.fees.errors import AmbiguousSheetError, HeaderNotFoundError
from hayani.fees.importing.cells import normalize_label
from hayani.fees.importing.problems import CellValueError, RowError
from hayani.fees.importing.schemas import FeeProblemCode
from hayani.fees.importing.tables import Table, TableRow

HEADER_SEARCH_ROW_COUNT = 30
MIN_RECOGNIZED_COLUMN_COUNT = 3

ValueT = TypeVar("ValueT")


class Column(StrEnum):
    CODE = "code"
    NAME = "name"
    NAME_EN = "name_en"
    TIER = "tier"
    AMOUNT = "amount_krw"
    EFFECTIVE_FROM = "effective_from"
    HIRA_DENTAL_AMOUNT = "치과병의원단가"
    HIRA_GENERAL_AMOUNT = "병원급이상단가"


ALTERNATIVE_LABELS = {
    Column.CODE: ["코드", "수가코드"],
    Column.NAME: ["name_ko", "이름", "명칭", "한글명", "행위명", "수가명", "항목명"],
    Column.NAME_EN: ["영문명"],
    Column.TIER: ["종별", "구분", "등급", "기관구분", "기관종별", "종별구분", "요양기관종별"],
    Column.AMOUNT: ["amount", "금액", "금액(원)", "단가", "단가(원)", "수가", "수가(원)"],
    Column.EFFECTIVE_FROM: ["적용일", "적용일자", "적용시작일", "시행일", "시행일자"],
}
COLUMNS_BY_LABEL = {
    normalize_label(label): column
    for column in Column
    for label in [column.value, *ALTERNATIVE_LABELS.get(column, [])]
}
SHARED_COLUMNS = [Column.CODE, Column.NAME, Column.EFFECTIVE_FROM]
TEMPLATE_COLUMNS = [Column.TIER, Column.AMOUNT]
HIRA_COLUMNS = [Column.HIRA_DENTAL_AMOUNT, Column.HIRA_GENERAL_AMOUNT]


def identify_columns(row: TableRow) -> list[Column | None]:
    return [COLUMNS_BY_LABEL.get(normalize_label(cell)) for cell in row.cells]


def find_header_row(table: Table) -> TableRow | None:
    """Advance table past its header row and return that row."""
    for row in islice(table, HEADER_SEARCH_ROW_COUNT):
        if len(set(identify_columns(row)) - {None}) >= MIN_RECOGNIZED_COLUMN_COUNT:
            return row
    return None


def select_fee_table(tables: dict[str, Table]) -> tuple[TableRow, Table]:
    """Return the header row and remaining rows of the only table that has a fee header."""
    header_rows = {name: row for name, table in tables.items() if (row := find_header_row(table))}
    if not header_rows:
        raise HeaderNotFoundError(
            f"No header in the first {HEADER_SEARCH_ROW_COUNT} rows; "
            "expected code, name, tier, amount_krw, effective_from or HIRA's columns"
        )
    if len(header_rows) > 1:
        raise AmbiguousSheetError(f"Sheets {list(header_rows)} each hold a fee table; keep one")
    name, header_row = header_rows.popitem()
    return header_row, tables[name]


class Header:
    """A validated header row. The constructor and the methods raise RowError."""

    def __init__(self, row: TableRow) -> None:
        columns = identify_columns(row)
        self.labels = row.cells
        self.column_count = max(index for index, label in enumerate(row.cells) if label) + 1
        self.is_hira = any(column in columns for column in HIRA_COLUMNS)
        self.indexes: dict[Column, int] = {}
        for index, column in enumerate(columns):
            if column in self.indexes:
                raise RowError(FeeProblemCode.DUPLICATE_COLUMN, row.number, row.cells[index])
            if column is not None:
                self.indexes[column] = index
        for column in SHARED_COLUMNS + (HIRA_COLUMNS if self.is_hira else TEMPLATE_COLUMNS):
            if column not in self.indexes:
                raise RowError(FeeProblemCode.MISSING_COLUMN, row.number, column.value)

    def get_text(self, row: TableRow, column: Column) -> str:
        index = self.indexes.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def build_error(self, row: TableRow, column: Column, code: FeeProblemCode) -> RowError:
        label = self.labels[self.indexes[column]]
        return RowError(code, row.number, label, self.get_text(row, column))

    def read_value(self, row: TableRow, column: Column, parse: Callable[[str], ValueT]) -> ValueT:
        text = self.get_text(row, column)
        if not text:
            raise self.build_error(row, column, FeeProblemCode.MISSING_VALUE)
        try:
            return parse(text)
        except CellValueError as error:
            raise self.build_error(row, column, error.code) from error

    def check_row_width(self, row: TableRow) -> None:
        """Refuse a value right of the last header: an unquoted 43,950 shifts the row's cells."""
        for index in range(self.column_count, len(row.cells)):
            if row.cells[index]:
                letter = get_column_letter(index + 1)
                raise RowError(FeeProblemCode.EXTRA_CELL, row.number, letter, row.cells[index])
