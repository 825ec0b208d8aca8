import json
import os
import subprocess
import sys
import unicodedata
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from hayani.core.errors import ApiError
from hayani.fees.importing.cells import parse_amount, parse_date
from hayani.fees.importing.parser import parse_fee_table
from hayani.fees.importing.tables import TableLimits

HEADER = "code,name,tier,amount_krw,effective_from"
ROW = "U2233,치석제거[전악],clinic,43950,2027-01-01"
CLEAN_TEXT = f"{HEADER}\n{ROW}\n"
EXPECTED_ROW = {
    "code": "U2233",
    "name": "치석제거[전악]",
    "tier": "clinic",
    "amountKrw": 43950,
    "effectiveFrom": "2027-01-01",
}
TEMPLATE_SHEET = [HEADER.split(","), ["U2233", "치석제거[전악]", "clinic", 43950, date(2027, 1, 1)]]
HIRA_HEADER = [
    "수가코드",
    "적용일자",
    "한글명",
    "1-2 구분",
    "의원단가",
    "병원급이상단가",
    "치과병의원단가",
]


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    workbook.save(file := BytesIO())
    return file.getvalue()


def build_archive(member_name):
    with ZipFile(file := BytesIO(), "w") as archive:
        archive.writestr(member_name, "")
    return file.getvalue()


def edit_table(old, new):
    return CLEAN_TEXT.replace(old, new).encode()


EQUIVALENT_FILES = {
    "cp949": CLEAN_TEXT.replace("\n", "\r\n").encode("cp949"),
    "utf-8 with BOM": CLEAN_TEXT.replace("code", '"code"').encode("utf-8-sig"),
    "utf-16 with tabs": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "decomposed Hangul": unicodedata.normalize("NFD", CLEAN_TEXT).encode(),
    "semicolons": edit_table(",", ";"),
    "padded cells": edit_table(",", " , "),
    "title": edit_table(HEADER, f"2027년 치과 수가표,,\n\n{HEADER}"),
    "empty rows": edit_table("\n", "\n,,,,\n\n"),
    "repeated table": (CLEAN_TEXT * 2).encode(),
    "letter case": CLEAN_TEXT.swapcase().encode(),
    "won suffix": edit_table("43950", '"43,950원"'),
    "full-width digits": edit_table("43950", "４３９５０"),
    "exact exponent": edit_table("43950", "4.3950E+04"),
    "dotted date": edit_table("2027-01-01", "2027.1.1"),
    "Korean labels in another order": (
        "적용일,종별,수가 코드,명칭,금액(원),비고\n"
        "2027. 1. 1.,치과의원,U2233,치석제거[전악],43950,인상"
    ).encode("cp949"),
    "multi-line remark": f'{HEADER},"remark\n(optional)"\n{ROW},"a\nb, c, d, e, f"\n'.encode(),
    "multi-line first header": edit_table("code", '"수가\n코드"'),
    "workbook with margins": build_workbook(fees=[[], *([None, *row] for row in TEMPLATE_SHEET)]),
    "workbook with a computed amount": build_workbook(
        fees=[TEMPLATE_SHEET[0], ["U2233", "치석제거[전악]", "clinic", 43950.00000000001, 20270101]]
    ),
    "workbook": build_workbook(notes=[["Read me"]], fees=TEMPLATE_SHEET),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_saved_variant_equals_the_clean_table(variant):
    table = parse_fee_table(BytesIO(EQUIVALENT_FILES[variant]))

    assert table.problems == []
    assert [row.model_dump(mode="json") for row in table.rows] == [EXPECTED_ROW | {"nameEn": ""}]


@pytest.mark.parametrize(
    ("old", "new", "expected_problem"),
    [
        ("tier", "kind", (1, "tier", "missing_column")),
        (HEADER, f"{HEADER},금액", (1, "금액", "duplicate_column")),
        ("U2233", "2233", (2, "code", "invalid_code")),
        ("치석", "\ufffd\ufffd", (2, "name", "invalid_name")),
        ("치석", "\x1b[32m", (2, "name", "invalid_name")),
        ("clinic", "상급종합병원", (2, "tier", "invalid_tier")),
        ("U2233", "AA109", (2, "tier", "tier_mismatch")),
        ("43950", "", (2, "amount_krw", "missing_value")),
        ("43950", "43,950", (2, "F", "extra_cell")),
        ("43950", "43.950", (2, "amount_krw", "ambiguous_amount")),
        ("43950", "43.000", (2, "amount_krw", "ambiguous_amount")),
        ("43950", "43950.5", (2, "amount_krw", "invalid_amount")),
        ("43950", "-43950", (2, "amount_krw", "invalid_amount")),
        ("43950", "4.40E+04", (2, "amount_krw", "invalid_amount")),
        ("43950", "0", (2, "amount_krw", "invalid_amount")),
        ("43950", "100000001", (2, "amount_krw", "invalid_amount")),
        ("2027-01-01", "01/02/2027", (2, "effective_from", "ambiguous_date")),
        ("2027-01-01", "27.1.2", (2, "effective_from", "ambiguous_date")),
        ("2027-01-01", "2027-02-30", (2, "effective_from", "invalid_date")),
        ("2027-01-01", "1027-01-01", (2, "effective_from", "invalid_date")),
        (ROW, f"{ROW}\n\n{ROW.replace('43950', '44000')}", (4, "amount_krw", "conflicting_row")),
    ],
)
def test_problem_names_its_row_and_column(old, new, expected_problem):
    [problem] = parse_fee_table(BytesIO(edit_table(old, new))).problems

    assert (problem.row_number, problem.column, problem.code) == expected_problem


@pytest.mark.parametrize("later_remark", ["frozen", '"frozen"'])
def test_unclosed_quote_is_reported_instead_of_absorbing_later_rows(later_remark):
    text = f'{HEADER},remark\n{ROW},"raised\n{ROW.replace("U2233", "U2232")},{later_remark}\n'

    [problem] = parse_fee_table(BytesIO(text.encode())).problems

    assert (problem.row_number, problem.column, problem.code) == (2, "F", "unclosed_quote")


def test_problem_in_a_workbook_names_the_sheets_row_number():
    rows = [[], TEMPLATE_SHEET[0], [], ["U2233", None, "clinic", 43950, "2027-01-01"]]

    [problem] = parse_fee_table(BytesIO(build_workbook(fees=rows))).problems

    assert (problem.row_number, problem.column) == (4, "name")


UNUSABLE_FILES = {
    "empty": (b"", "table_header_not_found"),
    "no header": (ROW.encode(), "table_header_not_found"),
    "header only": (HEADER.encode(), "empty_table"),
    "xlsb": (build_archive("xl/workbook.bin"), "unsupported_workbook"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_workbook"),
    "docx": (build_archive("word/document.xml"), "unreadable_table"),
    "truncated workbook": (build_workbook(fees=TEMPLATE_SHEET)[:900], "unreadable_table"),
    "two fee sheets": (build_workbook(old=TEMPLATE_SHEET, new=TEMPLATE_SHEET), "ambiguous_sheet"),
}


@pytest.mark.parametrize("variant", UNUSABLE_FILES)
def test_unusable_file_is_refused_with_its_cause(variant):
    content, expected_code = UNUSABLE_FILES[variant]

    with pytest.raises(ApiError) as error:
        parse_fee_table(BytesIO(content))

    assert error.value.code == expected_code


@pytest.mark.parametrize("limit_name", ["file_bytes", "uncompressed_bytes", "row_count"])
def test_table_past_a_limit_is_refused(limit_name):
    file = BytesIO(build_workbook(fees=TEMPLATE_SHEET * 2))

    with pytest.raises(ApiError) as error:
        parse_fee_table(file, limits=TableLimits(**{limit_name: 2}))

    assert error.value.code == "table_too_large"


@pytest.mark.parametrize(
    ("code", "general_amount", "expected_amounts"),
    [
        ("U2240", 300, {"clinic": 500, "hospital": 500, "general": 300}),
        ("U2240", 0, {"clinic": 500, "hospital": 500}),
        ("U2231", 300, {"clinic": 500, "hospital": 500, "general": 300}),
        ("AA100", 0, {"clinic": 500}),
        ("AA109", 0, {"hospital": 500}),
        ("UB115", 300, {"general": 300}),
        ("UB116", 0, {}),
        ("UH011", 300, {}),
        ("U2240010", 300, {}),
        ("S5049", 300, {}),
    ],
)
def test_hira_row_yields_the_tiers_that_bill_its_code(code, general_amount, expected_amounts):
    rows = [
        HIRA_HEADER,
        ["U2233", "20270101", "치석제거[전악]", "2", "0", "36430", "43950"],
        [code, "2027-01-01", "행위", "2", 999, general_amount, "500"],
    ]
    content = build_workbook(의치과_비급여_전체=[HIRA_HEADER], 의치과_급여_전체=rows)

    table = parse_fee_table(BytesIO(content))

    assert {row.tier: row.amount_krw for row in table.rows if row.code == code} == expected_amounts


def test_damaged_hira_code_is_reported_instead_of_skipped():
    rows = [HIRA_HEADER, ["U2233*", "20270101", "치석제거[전악]", "2", "0", "36430", "43950"]]

    [problem] = parse_fee_table(BytesIO(build_workbook(fees=rows))).problems

    assert (problem.column, problem.code) == ("수가코드", "invalid_code")


@given(
    st.integers(1, 10**8), st.sampled_from(["{}", "{:,}", "{:,} 원", "₩{:,}", "\\{:,}", "{:,.2f}"])
)
def test_formatted_amount_round_trips(amount, template):
    assert parse_amount(template.format(amount)) == amount


@given(
    st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    st.sampled_from(["{0}", "{0:%Y%m%d}", "{0:%Y/%m/%d} 0:00", "{0.year}년 {0.month}월 {0.day}일"]),
)
def test_formatted_date_round_trips(value, template):
    assert parse_date(template.format(value)) == value


def run_dry_import(directory, content):
    path = directory / "fees.csv"
    path.write_bytes(content)
    command = [sys.executable, "-m", "hayani.cli", "import-fees", path, "--dry-run"]
    environment = os.environ | {"DATABASE_URL": "not a URL"}
    return subprocess.run(command, capture_output=True, text=True, env=environment, check=False)


def test_dry_run_prints_json_lines_without_a_database(tmp_path):
    result = run_dry_import(tmp_path, CLEAN_TEXT.encode())

    assert [json.loads(line) for line in result.stdout.splitlines()] == [EXPECTED_ROW]


def test_dry_run_of_an_invalid_table_prints_only_the_problem(tmp_path):
    result = run_dry_import(
        tmp_path, f"{CLEAN_TEXT}U2232,치석제거,clinic,9.170,2027-01-01".encode()
    )

    assert (result.returncode, result.stdout) == (1, "")
    assert "row 3, column amount_krw, value '9.170'" in result.stderr
