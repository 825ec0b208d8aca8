import pytest

from tests.resume_parsing.engine.pdf_builders import (
    Text,
    list_jobs,
    parse_lines,
    parse_pages,
    stack_lines,
)

EXPERIENCE = ("# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장")
JOB = ("봄빛치과", "팀장", "2020-03", "2022-02")


@pytest.mark.parametrize("heading", ["ABILITY", "PART 4. 역량", "업무 강점", "주력 분야", "特技"])
def test_heading_variant_announces_skills(heading):
    assert parse_lines(*EXPERIENCE, f"# {heading}", "SPSS, Figma").skills == ["SPSS", "Figma"]


def test_list_of_tasks_under_an_unknown_heading_gives_skills():
    resume = parse_lines(*EXPERIENCE, "# 키워드", "스케일링, 보험청구, SPSS")

    assert resume.skills == ["스케일링", "보험청구", "SPSS"]


def test_other_list_under_an_unknown_heading_gives_no_skills():
    assert parse_lines(*EXPERIENCE, "# 키워드", "성실, 책임감, 미소").skills == []


def test_space_above_marks_a_heading_set_like_body_text():
    assert parse_lines(*EXPERIENCE, "", "", "나를 말하는 역량", "SPSS").skills == ["SPSS"]


def test_unknown_heading_beside_a_known_one_starts_a_column():
    left = stack_lines(*EXPERIENCE, "# 자격", "운전면허")
    right = stack_lines("", "", "# 다룰 수 있어요", "SPSS", x=330)

    assert parse_pages(left + right).skills == ["SPSS"]


def test_skill_categories_worded_like_headings_stay_in_their_section():
    resume = parse_lines(*EXPERIENCE, "# Skills", "Tools: SAP, Jira", "Other: Excel, Word")

    assert resume.skills == ["SAP", "Jira", "Excel", "Word"]


def test_name_beside_the_phone_number_is_found_after_an_essay():
    essay = ["# 자기소개서", *["환자의 말을 끝까지 듣습니다."] * 5]

    resume = parse_lines(*essay, "# 이력서", "마혜진 | 010-0123-4567", *EXPERIENCE)

    assert resume.name == "마혜진"


def test_date_above_entries_without_headings_is_ignored():
    resume = parse_lines("마혜진", "2026. 10. 2", "봄빛치과", "팀장", "2020.03 ~ 2022.02")

    assert list_jobs(resume) == [JOB]


def test_heading_wrapped_in_a_side_column_starts_at_its_first_line():
    heading = stack_lines("# 근무", "# 경력")
    entry = stack_lines("봄빛치과 팀장", "2020.03 ~ 2022.02", x=160)

    assert list_jobs(parse_pages(heading + entry)) == [JOB]


def test_roman_number_marks_a_heading_set_like_body_text():
    resume = parse_lines("I. 경력", EXPERIENCE[1], "II. 직무수행능력", "SPSS")

    assert resume.skills == ["SPSS"]


def test_columns_below_a_timeline_do_not_separate_its_dates():
    timeline = [Text(450, 60, "010-0123-4567"), *stack_lines("# 경력", "2020.03 ~ 2022.02")]
    timeline += stack_lines("", "봄빛치과 팀장", "- 임플란트 수술 어시스트와 재료 발주 관리", x=200)
    columns = stack_lines("# 자격증", "운전면허", y=170) + stack_lines(
        "# 스킬", "SPSS", x=330, y=170
    )

    assert list_jobs(parse_pages(timeline + columns)) == [JOB]


def test_entry_continues_at_the_top_of_the_next_column():
    right = stack_lines("- 스케일링", "# 스킬", "SPSS", x=330, y=72)

    assert parse_pages(stack_lines(*EXPERIENCE) + right).experiences[0].duties == "스케일링"


def test_heading_wrapped_into_two_known_headings_keeps_its_entry_whole():
    heading = stack_lines("# WORK", "# EXPERIENCE")
    entry = stack_lines("봄빛치과", "팀장 2020.03 ~ 2022.02", x=200)

    assert list_jobs(parse_pages(heading + entry)) == [JOB]


def test_narrow_heading_cells_of_a_ruled_form_are_no_page_column():
    headings = [Text(54, 96, "학력", 13), Text(54, 126, "경력", 13), Text(54, 156, "특기", 13)]
    values = [Text(100, 96, "마산대학교"), Text(100, 126, EXPERIENCE[1]), Text(100, 156, "SPSS")]
    hobby = [Text(300, 156, "취미", 13), Text(350, 156, "등산")]
    rules = [(50, y, 545, y) for y in (78, 108, 138, 168)]

    resume = parse_pages(headings + values + hobby, rules=rules)

    assert (list_jobs(resume), resume.skills) == ([JOB], ["SPSS"])


def test_section_whose_heading_ends_a_column_continues_in_the_next():
    left = stack_lines(*EXPERIENCE, "- 스케일링", "# 학력")
    right = stack_lines("마산대학교", "# 스킬", "SPSS", x=330, y=72)

    assert [course.school for course in parse_pages(left + right).education] == ["마산대학교"]
