import pytest

from tests.resume_parsing.engine.pdf_builders import (
    Text,
    list_jobs,
    parse_lines,
    parse_pages,
    stack_lines,
)

HEADING = Text(50, 80, "경력", 13)
PERIOD = "2020.03 ~ 2022.02"
EXPERIENCE = ("# 경력", f"{PERIOD} 봄빛치과 팀장")
JOB = ("봄빛치과", "팀장", "2020-03", "2022-02")


def test_single_characters_of_a_font_that_is_not_embedded_are_read():
    letters = [Text(50 + 20 * index, 50, letter, 20) for index, letter in enumerate("마혜진")]

    assert parse_pages(letters + stack_lines(*EXPERIENCE)).name == "마혜진"


@pytest.mark.parametrize(
    "lines",
    [
        [f"{PERIOD} : 봄빛치과에서 팀장으로 근무"],
        [f"봄빛치과 〈팀장〉 ........ {PERIOD}"],
        ["경력 1. 봄빛치과", f"기간: {PERIOD}", "직위: 팀장"],
        [f"{PERIOD} 봄빛치과", "업종: 의료 > 치과", "직위: 팀장"],
        ["2020", "봄빛치과 팀장", PERIOD],
        ["2020년 3월    부터    2022년 2월    까지", "봄빛치과 · 팀장 4년차"],
        [f"前) 봄빛치과 팀장 ({PERIOD})"],
    ],
    ids=[
        "particles",
        "dot-leader",
        "entry-number",
        "industry",
        "year-marker",
        "blanks",
        "former-job",
    ],
)
def test_text_around_a_job_is_not_part_of_its_fields(lines):
    assert list_jobs(parse_lines("# 경력", *lines)) == [JOB]


def test_word_below_a_start_date_marks_a_current_job():
    dates = stack_lines("2020.03", "|", "NOW", y=100)

    [job] = parse_pages([HEADING, *dates, Text(150, 100, "봄빛치과 팀장")]).experiences

    assert (job.start, job.is_current) == ("2020-03", True)


def test_left_aligned_cell_belongs_to_the_centred_header_of_its_column():
    headers = zip((70, 170, 250, 420), ("기간", "근무처", "직위", "업무"), strict=True)
    values = zip((50, 165, 250, 290), (PERIOD, "봄빛치과", "팀장", "실습생 지도"), strict=True)
    texts = [Text(x, y, text) for y, row in ((100, headers), (120, values)) for x, text in row]

    assert parse_pages([HEADING, *texts]).experiences[0].duties == "실습생 지도"


def test_caption_with_a_translation_below_it_describes_the_value_beside_it():
    captions = [Text(50, 40, "면허번호"), Text(50, 52, "License No.", 8), Text(250, 40, "연락처")]

    resume = parse_pages([*captions, Text(130, 46, "73051"), *stack_lines(*EXPERIENCE)])

    assert resume.licence_no == "73051"


def test_number_alone_under_a_licence_heading_is_the_licence_number():
    assert parse_lines(*EXPERIENCE, "# 면허", "73051").licence_no == "73051"


def test_captioned_email_is_preferred():
    resume = parse_lines("접수 hr@example.com", "이메일: me@example.com", *EXPERIENCE)

    assert resume.email == "me@example.com"


def test_contract_is_the_role_of_a_job_without_a_title():
    assert parse_lines("# 경력", f"{PERIOD} 가람구보건소 기간제").experiences[0].role == "기간제"


@pytest.mark.parametrize(
    "lines",
    [
        ["■ 스케일링 □ 교정 본딩"],
        ["스케일링 : 실무에서 능숙하게 활용"],
        ["스케일링 경험 있음"],
        ["POINT 01", "스케일링"],
    ],
    ids=["unticked-option", "description", "level", "item-number"],
)
def test_text_around_a_skill_is_no_skill(lines):
    assert parse_lines(*EXPERIENCE, "# 스킬", *lines).skills == ["스케일링"]
