"""Reads a CSV file or an XLSX workbook as numbered, non-empty rows of trimmed NFC text."""

import csv
import io
import unicodedata
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from math import inf
from typing import BinaryIO, NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes

from hayani.core.body_limit import MAX_UPLOAD_BYTES
from hayani.fees.errors import TableTooLargeError, UnreadableTableError, UnsupportedWorkbookError
from hayani.fees.importing.workbooks import MAX_COLUMN_COUNT, RawRow, WorkbookReader

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected workbooks.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
XLSB_MEMBER_NAME = "xl/workbook.bin"
HIRA_SHEET_NAME = "의치과_급여_전체"
ENCODINGS = ["utf_8", "utf_16", "cp949"]
DELIMITERS = ",;\t|"
# What zipfile and openpyxl raise for a truncated or malformed workbook.
WORKBOOK_ERRORS = (
    BadZipFile,
    LookupError,
    OSError,
    OverflowError,
    ParseError,
    TypeError,
    ValueError,
    zlib.error,
)


@dataclass(frozen=True)
class TableLimits:
    file_bytes: float = inf
    uncompressed_bytes: float = inf
    row_count: float = inf
    # The lines of a CSV file, including empty ones.
    line_count: float = inf


NO_LIMITS = TableLimits()
# 50,000 rows in HIRA's layout are about 50 MB of XML.
UPLOAD_LIMITS = TableLimits(
    MAX_UPLOAD_BYTES, uncompressed_bytes=80 * 1024**2, row_count=50_000, line_count=200_000
)


class TableRow(NamedTuple):
    number: int
    cells: list[str]
    # The CSV cell whose opening quote is unmatched, and which has therefore absorbed later lines.
    unclosed_quote_index: int | None = None


Table = Iterator[TableRow]


def clean_cell(value: str) -> str:
    return " ".join(unicodedata.normalize("NFC", value).split())


def decode_text(content: bytes) -> str:
    # Codes and amounts score as noise under the default threshold, which is tuned for prose.
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if match is None:
        raise UnreadableTableError("The file is neither XLSX nor UTF-8, UTF-16 or CP949 text")
    return str(match)


def split_lines(text: str, limits: TableLimits) -> list[str]:
    line_count = max(text.count("\n"), text.count("\r"))
    if line_count > limits.line_count:
        raise TableTooLargeError(f"line_count={line_count} exceeds {limits.line_count}")
    return io.StringIO(text, newline="").readlines()


def find_unclosed_quote(row_lines: Sequence[str], values: list[str], delimiter: str) -> int | None:
    """Return the index of the first multi-line value, if the quotes of row_lines are malformed."""
    try:
        next(csv.reader(row_lines, delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error:
        return next(index for index, value in enumerate(values) if "\n" in value or "\r" in value)
    return None


def read_csv_table(lines: Sequence[str], delimiter: str) -> Table:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    start_index = 0
    try:
        for number, values in enumerate(reader, start=1):
            row_lines = lines[start_index : reader.line_num]
            start_index = reader.line_num
            cells = [clean_cell(value) for value in values[:MAX_COLUMN_COUNT]]
            if len(row_lines) > 1 and any(cells):
                yield TableRow(number, cells, find_unclosed_quote(row_lines, values, delimiter))
            elif any(cells):
                yield TableRow(number, cells)
    except csv.Error as error:
        raise UnreadableTableError(f"line {reader.line_num}: {error}") from error


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise UnreadableTableError(f"The file is not a readable XLSX workbook: {error}") from error


def read_sheet_table(raw_rows: Iterable[RawRow]) -> Table:
    with convert_workbook_errors():
        for number, values in raw_rows:
            cells = [clean_cell(value) for value in values]
            if any(cells):
                yield TableRow(number, cells)


def check_archive(file: BinaryIO, limits: TableLimits) -> None:
    with ZipFile(file) as archive:
        if XLSB_MEMBER_NAME in archive.namelist():
            raise UnsupportedWorkbookError("Cannot read .xlsb; in Excel, save the file as .xlsx")
        uncompressed_bytes = sum(member.file_size for member in archive.infolist())
    if uncompressed_bytes > limits.uncompressed_bytes:
        raise TableTooLargeError(
            f"uncompressed_bytes={uncompressed_bytes} exceeds {limits.uncompressed_bytes}"
        )


def open_candidate_tables(file: BinaryIO, limits: TableLimits) -> dict[str, Table]:
    """Return the lazy tables that may hold the fees: one per sheet, or one per CSV delimiter."""
    file_bytes = file.seek(0, io.SEEK_END)
    if file_bytes > limits.file_bytes:
        raise TableTooLargeError(f"file_bytes={file_bytes} exceeds {limits.file_bytes}")
    file.seek(0)
    signature = file.read(len(ZIP_SIGNATURE))
    file.seek(0)
    if signature == OLE_SIGNATURE:
        raise UnsupportedWorkbookError(
            "Cannot read .xls or a protected workbook; save the file as .xlsx without a password"
        )
    if signature != ZIP_SIGNATURE:
        lines = split_lines(decode_text(file.read()), limits)
        return {delimiter: read_csv_table(lines, delimiter) for delimiter in DELIMITERS}

    with convert_workbook_errors():
        check_archive(file, limits)
        workbook = WorkbookReader(file)
    is_hira = HIRA_SHEET_NAME in workbook.paths_by_sheet_name
    sheet_names = [HIRA_SHEET_NAME] if is_hira else list(workbook.paths_by_sheet_name)
    return {name: read_sheet_table(workbook.stream_rows(name)) for name in sheet_names}
