"""Format and content recover a section whose heading or captions are not in the vocabulary."""

import pytest

from hayani.resume_parsing.engine.geometry import Fragment, Style
from hayani.resume_parsing.engine.layout.block_titles import get_format, is_value
from tests.resume_parsing.engine.pdf_builders import (
    BOLD_FONT_NAME,
    Text,
    list_jobs,
    parse_lines,
    parse_pages,
    stack_lines,
)

JOB_LINE = "2020.03 ~ 2022.02 봄빛치과 팀장"
COURSE_LINE = "2017.03 ~ 2020.02 마산대학교 치위생과"
JOB = ("봄빛치과", "팀장", "2020-03", "2022-02")


@pytest.mark.parametrize(
    ("known", "unknown"),
    [
        ("[가족 사항]", "[지나온 길]"),
        ("<가족 사항>", "<지나온 길>"),
        ("01 가족 사항", "02 지나온 길"),
        ("# 가. 가족 사항", "# 나. 지나온 길"),
    ],
)
def test_title_with_the_decoration_of_a_known_heading_starts_a_section(known, unknown):
    assert list_jobs(parse_lines(known, "부 김철수", unknown, JOB_LINE)) == [JOB]


def test_titles_in_one_format_are_headings_although_none_is_known():
    resume = parse_lines(
        "마혜진", "# 지나온 길", JOB_LINE, "# 첫걸음", COURSE_LINE, "# 키워드", "스케일링, TBI"
    )

    assert resume.skills == ["스케일링", "TBI"]


def test_unknown_heading_starts_a_column_at_any_height():
    left = stack_lines("# 경력", JOB_LINE, "- 재고 관리", "- 환자 상담", "- 보험청구")
    right = stack_lines("# 키워드", "스케일링", "TBI", x=330, y=104)

    assert parse_pages(left + right).skills == ["스케일링", "TBI"]


def test_employer_in_the_format_of_the_headings_is_no_heading():
    resume = parse_lines("# 경력", "# 주식회사 봄빛", "대리 2020.03 ~ 2022.02")

    assert list_jobs(resume) == [("주식회사 봄빛", "대리", "2020-03", "2022-02")]


def test_job_after_a_missed_heading_is_found_by_its_shape():
    assert list_jobs(parse_lines("# 수상", "친절상", "지나온 길", JOB_LINE)) == [JOB]


def test_course_after_a_missed_heading_is_found_by_its_shape():
    resume = parse_lines("# 경력", JOB_LINE, "# 수상", "친절상", "첫걸음", COURSE_LINE)

    assert [course.school for course in resume.education] == ["마산대학교"]


def test_practicum_is_not_found_as_a_job_by_its_shape():
    assert list_jobs(parse_lines("# 학력", COURSE_LINE, "# 임상 실습", JOB_LINE)) == []


def test_licence_under_an_unknown_heading_is_found():
    resume = parse_lines("# 경력", JOB_LINE, "# 국가 공인", "치과위생사", "보건복지부 No. 73318")

    assert resume.licence_no == "73318"


def test_unknown_row_label_ends_the_section_above_it():
    labels = stack_lines("# 보유 기술", "", "토요일 근무", y=140)
    values = stack_lines("스케일링, TBI", "", "격주로 가능", x=200, y=140)

    resume = parse_pages(stack_lines("# 경력", JOB_LINE) + labels + values)

    assert resume.skills == ["스케일링", "TBI"]


def test_unknown_label_in_a_column_of_labels_starts_no_entry():
    labels = stack_lines("# 경력", "근무처", "직위", "통근 시간", "근무기간")
    values = stack_lines("", "봄빛치과", "팀장", "약 30분", "2020.03 ~ 2022.02", x=160)

    [job] = parse_pages(labels + values).experiences

    assert "통근" not in job.model_dump_json()


def test_bold_row_with_one_known_caption_is_a_header_row():
    columns = [
        (50, "Dates", "2020.03 ~ 2022.02"),
        (200, "Place", "봄빛치과"),
        (350, "Post", "팀장"),
    ]
    headers = [Text(x, 100, header, font_name=BOLD_FONT_NAME) for x, header, _ in columns]
    values = [Text(x, 120, value) for x, _, value in columns]

    [job] = parse_pages(stack_lines("# 경력") + headers + values).experiences

    assert job.excerpt == "2020.03 ~ 2022.02 봄빛치과 팀장"


@pytest.mark.parametrize("text", ["B.A.", "치위생학과 전문학사"])
def test_degree_cannot_be_a_heading(text):
    assert is_value(text)


def test_titles_with_different_emoji_share_a_format():
    first, second = (Fragment(0, 0, 50, 16, "Title", Style(16), marker=icon) for icon in "💼✅")

    assert get_format(first) == get_format(second)


def test_side_heading_owns_the_row_between_it_and_the_rule_above():
    block = [Text(200, 162, "요가, 수영"), Text(50, 176, "보유 기술", 13), Text(200, 190, "엑셀")]

    resume = parse_pages(stack_lines("# 경력", JOB_LINE) + block, rules=[(40, 148, 550, 148)])

    assert resume.skills == ["요가", "수영", "엑셀"]


def test_unknown_row_label_owns_the_lines_above_it_in_its_cell():
    skills = [Text(50, 140, "보유 기술", 13), Text(200, 140, "스케일링, TBI")]
    shifts = [Text(50, 182, "토요일 근무"), *stack_lines("격주", "오전", "협의", x=200, y=166)]
    rules = [(40, y, 550, y) for y in (122, 150, 208)]

    resume = parse_pages(stack_lines("# 경력", JOB_LINE) + skills + shifts, rules=rules)

    assert resume.skills == ["스케일링", "TBI"]
