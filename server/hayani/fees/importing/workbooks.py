"""Streams the cell values of an XLSX workbook.

openpyxl reads the sheet list, strings and styles. Its row iterator keeps the attributes of every
formatted row in memory, which exceeds 300 MB on HIRA's workbook, so rows are streamed here.
"""

from collections.abc import Iterator
from typing import BinaryIO
from xml.etree.ElementTree import Element, fromstring, iterparse

from openpyxl.cell.text import Text
from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.stylesheet import Stylesheet
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import from_excel
from openpyxl.xml.constants import ARC_STYLE, SHEET_MAIN_NS

ROW_TAG = f"{{{SHEET_MAIN_NS}}}row"
VALUE_TAG = f"{{{SHEET_MAIN_NS}}}v"
INLINE_STRING_TAG = f"{{{SHEET_MAIN_NS}}}is"
MAX_COLUMN_COUNT = 256

# A row's number in the file and the text of its cells.
RawRow = tuple[int, list[str]]


class WorkbookReader:
    def __init__(self, file: BinaryIO) -> None:
        self.reader = ExcelReader(file, read_only=True, keep_links=False)
        self.reader.read_manifest()
        self.reader.read_strings()
        self.reader.read_workbook()
        self.paths_by_sheet_name: dict[str, str] = {
            sheet.name: relationship.target
            for sheet, relationship in self.reader.parser.find_sheets()
        }
        self.date_style_ids: set[int] = set()
        if ARC_STYLE in self.reader.valid_files:
            stylesheet = Stylesheet.from_tree(fromstring(self.reader.archive.read(ARC_STYLE)))
            self.date_style_ids = stylesheet.date_formats

    def read_cell(self, cell: Element) -> str:
        inline_string = cell.find(INLINE_STRING_TAG)
        if inline_string is not None:
            return str(Text.from_tree(inline_string).content)
        value = cell.findtext(VALUE_TAG, "")
        cell_type = cell.get("t", "n")
        if value and cell_type == "s":
            return str(self.reader.shared_strings[int(value)])
        if value and cell_type == "n":
            if int(cell.get("s", 0)) in self.date_style_ids:
                return str(from_excel(float(value), self.reader.wb.epoch))
            # Excel shows 15 significant digits, which hides a formula's floating-point error.
            return f"{float(value):.15g}"
        return value

    def read_row(self, row: Element) -> list[str]:
        """Return the row's values up to its last non-empty one. The file can omit empty cells."""
        values: list[str] = []
        column_number = 0
        for cell in row:
            letters = cell.get("r", "").rstrip("0123456789")
            column_number = column_index_from_string(letters) if letters else column_number + 1
            if value := self.read_cell(cell):
                if column_number > MAX_COLUMN_COUNT:
                    raise ValueError(f"column_number={column_number} exceeds {MAX_COLUMN_COUNT}")
                values += [""] * (column_number - 1 - len(values))
                values.append(value)
        return values

    def stream_rows(self, sheet_name: str) -> Iterator[RawRow]:
        row_number = 0
        with self.reader.archive.open(self.paths_by_sheet_name[sheet_name]) as source:
            for _, element in iterparse(source):
                if element.tag == ROW_TAG:
                    row_number = int(element.get("r", row_number + 1))
                    yield row_number, self.read_row(element)
                    element.clear()
