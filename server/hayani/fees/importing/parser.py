"""Parses a fee table without using the database."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import islice
from math import isinf
from typing import BinaryIO

from openpyxl.utils import get_column_letter

from hayani.fees.errors import EmptyTableError, InvalidTableError, TableTooLargeError
from hayani.fees.importing.headers import Header, select_fee_table
from hayani.fees.importing.layouts import convert_hira_row, convert_template_row, get_amount_column
from hayani.fees.importing.problems import MAX_REPORTED_PROBLEMS, RowError, describe_problem
from hayani.fees.importing.schemas import FeeImportProblem, FeeProblemCode
from hayani.fees.importing.tables import (
    NO_LIMITS,
    Table,
    TableLimits,
    TableRow,
    open_candidate_tables,
)
from hayani.fees.schemas import FeeKey, FeeRow

# Receives the number of data rows read so far, after each row.
ProgressCallback = Callable[[int], None]


@dataclass(frozen=True)
class ParsedTable:
    rows: list[FeeRow]
    # The first problem of each invalid row.
    problems: list[FeeImportProblem]

    def raise_for_problems(self) -> None:
        if self.problems:
            lines = map(describe_problem, self.problems[:MAX_REPORTED_PROBLEMS])
            raise InvalidTableError("\n".join([f"Invalid rows: {len(self.problems)}", *lines]))


def limit_row_count(table: Table, max_row_count: float) -> Iterable[TableRow]:
    """Refuse a table that exceeds a finite max_row_count before any row is converted."""
    if isinf(max_row_count):
        return table
    rows = list(islice(table, int(max_row_count) + 1))
    if len(rows) > max_row_count:
        raise TableTooLargeError(f"The table has more than {max_row_count} rows")
    return rows


def check_quotes(row: TableRow) -> None:
    if (index := row.unclosed_quote_index) is not None:
        letter = get_column_letter(index + 1)
        raise RowError(FeeProblemCode.UNCLOSED_QUOTE, row.number, letter)


def convert_rows(
    header: Header, rows: Iterable[TableRow], report_progress: ProgressCallback | None
) -> ParsedTable:
    """Convert rows to fees. A repeated header and an exact repeat of a fee are skipped."""
    convert_row = convert_hira_row if header.is_hira else convert_template_row
    fees_by_key: dict[FeeKey, FeeRow] = {}
    problems = []
    for row_count, row in enumerate(rows, start=1):
        if report_progress:
            report_progress(row_count)
        if row.cells == header.labels:
            continue
        try:
            check_quotes(row)
            for fee in convert_row(header, row):
                if fees_by_key.setdefault(fee.key, fee).amount_krw != fee.amount_krw:
                    column = get_amount_column(header, fee.tier)
                    raise header.build_error(row, column, FeeProblemCode.CONFLICTING_ROW)
        except RowError as error:
            problems.append(error.problem)
    if not fees_by_key and not problems:
        raise EmptyTableError("The table has a header but no dental fee rows")
    return ParsedTable(list(fees_by_key.values()), problems)


def parse_fee_table(
    file: BinaryIO,
    *,
    limits: TableLimits = NO_LIMITS,
    report_progress: ProgressCallback | None = None,
) -> ParsedTable:
    """Return the fees and row problems of a CSV or XLSX file. An unusable file raises ApiError."""
    header_row, table = select_fee_table(open_candidate_tables(file, limits))
    try:
        check_quotes(header_row)
        header = Header(header_row)
    except RowError as error:
        return ParsedTable([], [error.problem])
    return convert_rows(header, limit_row_count(table, limits.row_count), report_progress)
