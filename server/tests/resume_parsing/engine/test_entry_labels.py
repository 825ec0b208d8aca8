"""Which words of an entry belong to its fields."""

import pytest

from hayani.resume_parsing.engine.labelling.tokens import Label
from hayani.resume_parsing.engine.parser import parse_pdf
from tests.resume_parsing.engine.pdf_builders import (
    REFERENCE_DATE,
    Text,
    build_pdf,
    list_jobs,
    parse_lines,
    parse_pages,
    stack_lines,
)

JOB_LINES = ("# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장", "재고 관리")
COURSE_LINES = ("# 학력", "2017.03 ~ 2020.02 마산대학교 치위생과")


@pytest.mark.parametrize("role", ["진료실 스태프", "교정팀 리더"])
def test_generic_title_keeps_its_work_area(role):
    [job] = parse_lines("# 경력", f"2020.03 ~ 2022.02 | 봄빛치과 | {role}").experiences

    assert job.role == role


@pytest.mark.parametrize("role", ["방역 요원", "멸균 전담자", "의료기술직"])
def test_agent_suffix_marks_a_role(role):
    [job] = parse_lines("# 경력", f"2020.03 ~ 2022.02 | 봄빛치과 | {role}").experiences

    assert job.role == role


def test_phrase_in_the_position_of_other_roles_is_a_role():
    resume = parse_lines(
        "# 경력",
        "2020.03 ~ 2022.02 | 봄빛치과 | 팀장 | 재고 관리",
        "2018.03 ~ 2020.02 | 한빛치과 | 수술 도우미 | 기구 소독",
    )

    assert [job.role for job in resume.experiences] == ["팀장", "수술 도우미"]


def test_clinic_name_can_end_with_a_specialty():
    [job] = parse_lines("# 경력", "2020.03 ~ 2022.02 봄빛치과보철과 팀장").experiences

    assert job.clinic_name == "봄빛치과보철과"


def test_affiliation_beside_a_captioned_employer_is_its_department():
    resume = parse_lines(
        "# 경력", "근무처: 봄빛치과", "기간: 2020.03 ~ 2022.02", "소속: 임플란트센터", "직위: 팀장"
    )

    assert list_jobs(resume) == [("봄빛치과", "팀장", "2020-03", "2022-02")]


def test_footnote_is_no_duty():
    [job] = parse_lines(*JOB_LINES, "※ 증빙이 없는 내용은 적지 않습니다.").experiences

    assert job.duties == "재고 관리"


def test_task_after_a_footnote_mark_is_a_duty():
    [job] = parse_lines(*JOB_LINES[:2], "※ 재고 관리").experiences

    assert job.duties == "재고 관리"


def test_size_of_the_clinic_is_no_duty():
    [job] = parse_lines(*JOB_LINES[:2], "유니트체어 12대 · 원장 3인", "재고 관리").experiences

    assert job.duties == "재고 관리"


def test_small_print_that_recurs_in_each_job_is_no_duty():
    lines = stack_lines(*JOB_LINES, "", "", "2018.03 ~ 2020.02 한빛치과 사원", "기구 소독")
    badges = [Text(50, y, "고용보험 가입이력", 8) for y in (128, 192)]

    resume = parse_pages(lines + badges)

    assert [job.duties for job in resume.experiences] == ["재고 관리", "기구 소독"]


def test_short_course_is_no_job():
    resume = parse_lines(*JOB_LINES, "2023.03 ~ 2023.04 | 한빛치과병원 | 임플란트 심화 과정")

    assert [job.clinic_name for job in resume.experiences] == ["봄빛치과"]


def test_job_whose_first_duty_is_a_course_is_kept():
    resume = parse_lines("# 경력", "2020.03 ~ 2022.02 (주)봄빛 강사", "- 보험청구 세미나")

    assert list_jobs(resume) == [("(주)봄빛", "강사", "2020-03", "2022-02")]


def test_licence_issuer_is_no_school():
    resume = parse_lines("# 학력", "치위생과 2012.03 ~ 2015.02 | 보건복지부")

    assert [course.school for course in resume.education] == [None]


@pytest.mark.parametrize(
    ("line", "school"),
    [
        ("California State University, Chico", "California State University, Chico"),
        ("University of California, Santa Cruz", "University of California, Santa Cruz"),
        ("Ohio State University, Columbus, OH", "Ohio State University"),
    ],
)
def test_school_name_includes_a_campus_but_no_city(line, school):
    [course] = parse_lines("# Education", line, "B.A. in Finance, 2018 - 2021").education

    assert course.school == school


def test_line_below_a_degree_is_its_major():
    resume = parse_lines(
        "# Education", "Bachelor of Science", "Advertising", "Reed College", "2014 - 2018"
    )

    assert [course.major for course in resume.education] == ["Advertising"]


def test_supervisor_is_no_duty():
    resume = parse_lines(
        "# Experience",
        "Cashier, Reed Stores, 2020 - 2022",
        "Balanced the till",
        "Supervisor: Pat Moore",
    )

    assert [job.duties for job in resume.experiences] == ["Balanced the till"]


def test_credential_among_schools_is_no_school():
    resume = parse_lines(
        "# Education", "Reed College, 2014 - 2018", "", "Six Sigma Green Belt, 2021"
    )

    assert [course.school for course in resume.education] == ["Reed College"]


def parse_with_labels(lines, default_label, labels_by_word=None):
    """Parse lines with a stand-in for the model, to test the corrections of its errors."""

    def label_tokens(tokens, _section):
        return [
            Label.DATE if token.period else (labels_by_word or {}).get(token.text, default_label)
            for token in tokens
        ]

    content = build_pdf(stack_lines(*lines))
    return parse_pdf(content, reference_date=REFERENCE_DATE, labeller=label_tokens)


@pytest.mark.parametrize("name", ["(주)봄빛", "봄빛 주식회사"])
def test_word_beside_a_legal_form_is_an_employer(name):
    [job] = parse_with_labels(["# 경력", name, "2020.03 ~ 2022.02"], Label.ROLE).experiences

    assert job.clinic_name == name


def test_caption_is_no_school():
    lines = ["# 학력", "2017.03 ~ 2020.02 마산대학교", "졸업년도"]

    [course] = parse_with_labels(lines, Label.SCHOOL).education

    assert course.school == "마산대학교"


def test_major_is_split_off_the_end_of_a_school_name():
    lines = ["# 학력", "2017.03 ~ 2020.02 마산대학교 (의료정보과)"]

    [course] = parse_with_labels(lines, Label.SCHOOL).education

    assert (course.school, course.major) == ("마산대학교", "의료정보과")


def test_short_course_is_no_schooling():
    lines = ["# 학력", "2020.02 마산대학교", "2022.05 한빛아카데미 심화과정 수료"]
    schools = dict.fromkeys(["마산대학교", "한빛아카데미"], Label.SCHOOL)

    [course] = parse_with_labels(lines, Label.OTHER, schools).education

    assert course.school == "마산대학교"


def test_job_line_without_labels_is_read_by_its_suffixes():
    resume = parse_with_labels(["# 이력", "2020.03 ~ 2022.02 봄빛재단 상담 실장"], Label.OTHER)

    assert list_jobs(resume) == [("봄빛재단", "상담 실장", "2020-03", "2022-02")]


def test_phrase_in_the_position_of_other_employers_is_one_name():
    lines = ["# 경력", "2020.03 ~ 2022.02 봄빛치과", "2018.03 ~ 2020.02 한빛치과 청담"]
    clinics = dict.fromkeys(["봄빛치과", "한빛치과"], Label.EMPLOYER)

    resume = parse_with_labels(lines, Label.OTHER, clinics)

    assert [job.clinic_name for job in resume.experiences] == ["봄빛치과", "한빛치과 청담"]


def test_dental_department_is_part_of_a_hospital_name():
    lines = ["# 경력", "2020.03 ~ 2022.02 봄빛병원 치과 팀장"]

    [job] = parse_with_labels(lines, Label.ROLE, {"봄빛병원": Label.EMPLOYER}).experiences

    assert (job.clinic_name, job.role) == ("봄빛병원 치과", "팀장")


def test_long_task_phrase_is_a_duty_although_it_ends_like_a_title():
    lines = [*JOB_LINES[:2], "야간 진료 스케일링 전담"]

    [job] = parse_with_labels(lines, Label.ROLE).experiences

    assert job.duties == "야간 진료 스케일링 전담"


def test_occupation_loses_the_department_before_it():
    lines = ["# 경력", "2020.03 ~ 2022.02 봄빛치과 진료실 치과위생사"]

    [job] = parse_with_labels(lines, Label.ROLE).experiences

    assert job.role == "치과위생사"


def test_school_with_a_role_under_experience_is_an_employer():
    [job] = parse_lines(
        "# EXPERIENCE",
        "Northfield Academy | Salem, MA",
        "Music Teacher | Aug 2019 - Jun 2022",
        "Taught choir to 80 students",
    ).experiences

    assert (job.clinic_name, job.role) == ("Northfield Academy", "Music Teacher")


def test_state_code_is_not_read_as_a_degree():
    [course] = parse_lines("# EDUCATION", "Elmwood College | Salem, MA | 2014 - 2018").education

    assert course.major is None
