from datetime import date

import pytest

from hayani.resume_parsing.engine.dates import find_periods
from hayani.resume_parsing.engine.identifiers import PHONE, find_email, format_phone

REFERENCE_DATE = date(2026, 10, 15)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2020.03 ~ 2022.02", ("2020-03", "2022-02")),
        ("2020. 3. 2. - 2022. 2. 28.", ("2020-03", "2022-02")),
        ("2020-03-2022-02", ("2020-03", "2022-02")),
        ("20년 3월부터 22년 2월까지", ("2020-03", "2022-02")),
        ("'98.3~'02.12", ("1998-03", "2002-12")),
        ("202003~202202", ("2020-03", "2022-02")),
        ("2020.03~08", ("2020-03", "2020-08")),
        ("2019-21", ("2019", "2021")),
        ("03/2020 to 02/2022", ("2020-03", "2022-02")),
        ("Sept. 2020 – February 2022", ("2020-09", "2022-02")),
        ("Jun – Aug 2019", ("2019-06", "2019-08")),
        ("2020.03 ~ 현재", ("2020-03", None)),
    ],
)
def test_date_range_is_read(text, expected):
    assert [(period.start, period.end) for period in find_periods(text, REFERENCE_DATE)] == [
        expected
    ]


@pytest.mark.parametrize(
    "text",
    ["010-2019-2021", "제2019호", "3.97/4.5", "2년 10개월", "연봉 2000만원", "kim2020@example.com"],
)
def test_other_numbers_are_not_dates(text):
    assert find_periods(text, REFERENCE_DATE) == []


@pytest.mark.parametrize(
    "text",
    ["01001234567", "010 0123 4567", "010.0123.4567", "+82 10-0123-4567", "+82 (0)10 0123 4567"],
)
def test_korean_phone_number_gets_its_national_form(text):
    assert format_phone(PHONE.search(text)) == "010-0123-4567"


def test_gap_after_an_underscore_does_not_cut_an_email_address():
    assert find_email("haewon_ j@example.com") == "haewon_j@example.com"
