"""A skill list is found by its content where no known heading or caption announces it."""

import pytest

from hayani.core.content import read_content_rows
from hayani.resume_parsing.engine.vocabulary.terms import TASK
from tests.resume_parsing.engine.pdf_builders import Text, parse_lines, parse_pages, stack_lines

JOB_LINES = ("# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장", "- 재고 관리")
COURSE_LINES = ("# 학력", "2017.03 ~ 2020.02 마산대학교 치위생과")
SKILLS = ["스케일링", "인상채득", "덴트웹"]
SKILL_LINE = ", ".join(SKILLS)


def test_titled_list_after_the_last_job_is_a_skill_list():
    assert parse_lines(*JOB_LINES, "", f"키워드: {SKILL_LINE}").skills == SKILLS


def test_titled_list_after_the_last_job_is_not_added_to_its_duties():
    [job] = parse_lines(*JOB_LINES, "", f"키워드: {SKILL_LINE}").experiences

    assert job.duties == "재고 관리"


def test_list_below_certificates_needs_no_title():
    resume = parse_lines(*JOB_LINES, "# 자격증", "치과위생사 2020.02", SKILL_LINE)

    assert resume.skills == SKILLS


def test_list_beside_an_unknown_label_is_a_skill_list():
    row = [Text(50, 130, "맡겨 주세요"), Text(200, 130, SKILL_LINE)]

    assert parse_pages(stack_lines(*COURSE_LINES) + row).skills == SKILLS


def test_first_list_below_the_only_job_is_its_duties():
    resume = parse_lines(*JOB_LINES[:2], "", f"하루 일과: {SKILL_LINE}")

    assert resume.skills == []


def test_list_whose_title_recurs_in_each_job_is_no_skill_list():
    duties = ("", f"하루 일과: {SKILL_LINE}")

    resume = parse_lines(*JOB_LINES, *duties, "2018.03 ~ 2020.02 한빛치과 사원", *duties)

    assert resume.skills == []


@pytest.mark.parametrize(
    "line", ["배운 내용: 치주학, 예방치학, 구강해부학", "관심 진료: 교정, 임플란트, 보철"]
)
def test_subjects_and_preferences_are_no_skills(line):
    assert parse_lines(*COURSE_LINES, line).skills == []


def test_tags_in_a_format_of_their_own_are_no_headings():
    tags = [Text(50 + 130 * index, 160, skill, 12) for index, skill in enumerate(SKILLS)]
    header = stack_lines("이력서", "마혜진", "010-0231-8842")

    assert parse_pages(header + tags).skills == SKILLS


@pytest.mark.parametrize("line", ["수원시 영통구 광교중앙로 145", "수술을 고루 경험했고"])
def test_address_or_clause_is_no_skill(line):
    assert parse_lines(*JOB_LINES, "# 스킬", f"- {SKILL_LINE}", f"- {line}").skills == SKILLS


def test_unknown_column_header_above_levels_is_no_skill():
    names = stack_lines(*JOB_LINES, "# 스킬", "익힌 것", "스케일링")
    levels = stack_lines("", "", "", "", "수준", "고급", x=300)

    assert parse_pages(names + levels).skills == ["스케일링"]


def test_every_skill_of_the_product_is_a_known_task():
    rows = read_content_rows("skills.csv")
    skills = [row for row in rows if row["kind"] in ("clinical", "desk", "software")]
    names = [skill[column] for skill in skills for column in ("name_ko", "short_name_ko")]

    assert [name for name in names if not TASK.search(name)] == []
