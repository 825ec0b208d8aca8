import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hayani.resume_parsing.engine.extraction import extract_document
from hayani.resume_parsing.engine.layout.sections import build_sections
from tests.resume_parsing.engine.pdf_builders import (
    Text,
    build_pdf,
    list_jobs,
    parse_pages,
    stack_lines,
)

FIRST_JOB = ("봄빛치과", "팀장", "2022-03", "2024-02")
SECOND_JOB = ("달빛치과", "사원", "2019-03", "2022-02")
SIDEBAR_PAGE = [
    *stack_lines(
        "# 학력", "마산대학교", "치위생과", "2016.03 ~ 2019.02", "# 스킬", "스케일링", "덴트웹"
    ),
    *stack_lines(
        "# 경력", "봄빛치과 팀장", "- 재고 관리", "", "달빛치과 사원", "- 진료 보조", x=220
    ),
    Text(440, 96, "2022.03 ~ 2024.02"),
    Text(440, 144, "2019.03 ~ 2022.02"),
]


def test_sidebar_is_separated_while_dates_stay_with_their_rows():
    resume = parse_pages(SIDEBAR_PAGE)

    assert list_jobs(resume) == [FIRST_JOB, SECOND_JOB]
    assert resume.skills == ["스케일링", "덴트웹"]


@settings(max_examples=10)
@given(st.permutations(SIDEBAR_PAGE))
def test_content_order_does_not_change_the_result(texts):
    assert parse_pages(texts) == parse_pages(SIDEBAR_PAGE)


def test_centred_headings_do_not_form_a_column():
    texts = [
        *stack_lines("# 경력", "", "", "# 스킬", x=280),
        *stack_lines("", "봄빛치과 팀장", "", "", "스케일링"),
        Text(440, 96, "2022.03 ~ 2024.02"),
    ]

    assert list_jobs(parse_pages(texts)) == [FIRST_JOB]


def test_cards_side_by_side_are_separate_entries():
    resume = parse_pages(
        stack_lines("# 경력", "2022.03 ~ 2024.02", "봄빛치과", "팀장")
        + stack_lines("", "2019.03 ~ 2022.02", "달빛치과", "사원", x=300)
    )

    assert list_jobs(resume) == [FIRST_JOB, SECOND_JOB]


def test_letter_spaced_caption_and_name_are_joined():
    resume = parse_pages(
        [
            *stack_lines("성      명", "# 경 력 사 항", "2022.03 ~ 2024.02 봄빛치과 팀장"),
            Text(160, 80, "김 하 늘"),
        ]
    )

    assert resume.excerpts["name"] == "성명 김하늘"


def test_hangul_wrapped_inside_a_ruled_cell_is_rejoined():
    texts = [
        Text(50, 80, "경력", 13),
        Text(55, 118, "2022.03 ~ 2024.02"),
        Text(184, 112, "서울봄빛교정치"),
        Text(184, 124, "과의원"),
        Text(270, 118, "팀장"),
    ]

    resume = parse_pages(texts, rules=[(x, 98, x, 132) for x in (50, 180, 260, 330)])

    assert list_jobs(resume) == [("서울봄빛교정치과의원", *FIRST_JOB[1:])]


def test_date_range_wrapped_over_two_lines_is_one_range():
    resume = parse_pages(
        [*stack_lines("# 경력", "2022년 3월 ~", "2024년 2월"), Text(180, 96, "봄빛치과 팀장")]
    )

    assert list_jobs(resume) == [FIRST_JOB]


def test_heading_centred_in_a_merged_cell_owns_the_rows_above_it():
    texts = [
        *stack_lines("# 임상 실습", "2018.07 ~ 2018.08 별빛치과"),
        *stack_lines("경력", "사항", x=60, y=150),
        Text(100, 128, "2022.03 ~ 2024.02 봄빛치과 팀장"),
        Text(100, 184, "2019.03 ~ 2022.02 달빛치과 사원"),
    ]
    rules = [(50, 110, 500, 110), (50, 200, 500, 200), (50, 110, 50, 200), (90, 110, 90, 200)]

    resume = parse_pages(texts, rules=rules)

    assert list_jobs(resume) == [FIRST_JOB, SECOND_JOB]


def test_entry_continues_across_a_footer_and_a_header():
    header = Text(50, 30, "김하늘 이력서")
    first_page = stack_lines("# 경력", "2022.03 ~ 2024.02 봄빛치과 팀장", "- 재고 관리", y=720)

    resume = parse_pages(
        [header, *first_page, Text(290, 820, "1 / 2")],
        [header, *stack_lines("- 신입 교육"), Text(290, 820, "2 / 2")],
    )

    assert [job.duties for job in resume.experiences] == ["재고 관리\n신입 교육"]


@pytest.mark.parametrize(
    ("parts", "expected_end"), [(("'20.03 -", "'22.02"), "2022-02"), (("2020.03", "- NOW"), None)]
)
def test_wrapped_date_range_is_rejoined_in_any_format(parts, expected_end):
    texts = [*stack_lines("# 경력", *parts), Text(200, 96, "봄빛치과 팀장")]

    [job] = parse_pages(texts).experiences

    assert (job.start, job.end, job.is_current) == ("2020-03", expected_end, not expected_end)


def test_sidebar_without_headings_is_separated_from_indented_headings():
    sidebar = stack_lines("마혜진", "치과위생사", "010-0231-8842", x=30, y=96)
    headings = stack_lines("# 경력", "", "", "", "# 스킬", x=240)
    content = stack_lines("", "봄빛치과", "2020.03 ~ 2022.02", "", "", "스케일링", x=230)

    [job] = parse_pages(sidebar + headings + content).experiences

    assert job.role is None


def test_gap_in_the_page_header_does_not_decide_the_gutter():
    header = stack_lines("이력서", "지원자 마혜진", x=160, y=40)
    contacts = [
        Text(50, 72, "여성"),
        Text(230, 72, "010-0231-8842"),
        Text(420, 72, "hj@example.com"),
    ]
    left = stack_lines("# 학력", "마산대학교", "치위생과 2017.03 ~ 2020.02 졸업", y=110)
    right = stack_lines("# 자격증", "치과위생사", "보건복지부 2020.02", x=330, y=110)

    [course] = parse_pages(header + contacts + left + right).education

    assert course.excerpt == "마산대학교 치위생과 2017.03 ~ 2020.02 졸업"


def test_second_line_of_column_headers_is_no_value_row():
    employers = stack_lines("# 경력", "근무처", "", "(직위)", "", "봄빛치과 팀장")
    periods = stack_lines("", "근무기간", "", "(개월 수)", "", "2020.03 ~ 2022.02", x=250)

    [_, section] = build_sections(extract_document(build_pdf(employers + periods)))

    assert [row.cells[0].text for row in section.rows] == ["봄빛치과 팀장"]
