import pytest

from hayani.resume_parsing.engine.labelling.rules import label_with_rules
from hayani.resume_parsing.engine.parser import parse_pdf
from tests.resume_parsing.engine.pdf_builders import (
    BOLD_FONT_NAME,
    REFERENCE_DATE,
    Text,
    build_pdf,
    list_jobs,
    parse_lines,
    parse_pages,
    stack_lines,
)

EXPERIENCE = ("# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장")
EDUCATION = ("# 학력", "2017.03 ~ 2020.02 마산대학교 치위생과 졸업")
JOB = ("봄빛치과", "팀장", "2020-03", "2022-02")


@pytest.mark.parametrize(
    "lines",
    [
        ("# 임상 실습", "2019.07 ~ 2019.08 달빛치과병원"),
        ("2019.07 ~ 2019.08 달빛치과병원 임상실습",),
        ("# 가족사항", "부 김철수 2001.03 ~ 현재 달빛병원 과장"),
        ("# 자기소개서", "2018년 3월부터 2019년 2월까지 달빛치과에서 교정 치료를 받았습니다."),
        ("# 경력기술서", "봄빛치과 (2020.03 ~ 2022.02)", "- 재고 관리"),
    ],
    ids=["practicum section", "practicum row", "family", "essay", "repeated entry"],
)
def test_other_dated_text_adds_no_job(lines):
    assert list_jobs(parse_lines(*EXPERIENCE, *lines)) == [JOB]


@pytest.mark.parametrize("marker", ["1.", "가.", "①", "■"])
def test_list_marker_is_not_part_of_the_employer(marker):
    assert list_jobs(parse_lines("# 경력", f"{marker} 봄빛치과 팀장 (2020.03 ~ 2022.02)")) == [JOB]


def test_entries_are_found_without_headings():
    resume = parse_lines("김하늘", EDUCATION[1], EXPERIENCE[1])

    assert list_jobs(resume) == [JOB]
    assert [course.school for course in resume.education] == ["마산대학교"]


def test_arrival_and_departure_rows_form_one_job():
    resume = parse_lines(
        "# 학력 및 경력", "2020.03.02 봄빛치과 팀장 입사", "2022.02.28 동 치과 퇴사"
    )

    assert list_jobs(resume) == [JOB]


def test_back_reference_to_a_school_ends_that_course():
    resume = parse_lines(
        "# 학력 및 경력", "2017.03.02 마산대학교 치위생과 입학", "2020.02.20 동교 졸업"
    )

    assert [(course.start, course.end) for course in resume.education] == [("2017-03", "2020-02")]


def test_return_to_the_same_clinic_is_a_second_job():
    resume = parse_lines(*EXPERIENCE, "2024.01 ~ 2025.06 봄빛치과 실장")

    assert list_jobs(resume) == [JOB, ("봄빛치과", "실장", "2024-01", "2025-06")]


def test_positions_under_one_employer_share_it():
    resume = parse_lines(
        "# Experience",
        "Fernwood Logistics Inc.",
        "Operations Manager, Aug 2021 - Present",
        "- Directed a warehouse team",
        "Shift Supervisor, May 2017 - Jul 2021",
    )

    assert [job.clinic_name for job in resume.experiences] == ["Fernwood Logistics Inc."] * 2


def test_year_inside_a_duty_starts_no_entry():
    resume = parse_lines(*EXPERIENCE, "- 감염관리 지침을 2021년에 개정", "- 재고 관리")

    assert [job.duties for job in resume.experiences] == [
        "감염관리 지침을 2021년에 개정\n재고 관리"
    ]


@pytest.mark.parametrize(("period", "is_current"), [("2020.03 ~ 재직중", True), ("2020.03", False)])
def test_job_is_current_only_if_stated(period, is_current):
    assert parse_lines("# 경력", f"{period} 봄빛치과 팀장").experiences[0].is_current is is_current


def test_end_before_start_is_dropped():
    assert list_jobs(parse_lines("# 경력", "2020.03 ~ 2019.02 봄빛치과 팀장")) == [(*JOB[:3], None)]


@pytest.mark.parametrize(
    ("lines", "expected"), [(EDUCATION, True), (EDUCATION + EXPERIENCE, False)]
)
def test_resume_without_employment_is_a_new_graduate(lines, expected):
    assert parse_lines(*lines).new_graduate is expected


def test_emergency_number_is_not_the_phone():
    resume = parse_lines("비상연락처: 010-0999-0000", "휴대폰: 010.0123.4567", *EXPERIENCE)

    assert resume.phone == "010-0123-4567"


def test_referee_is_not_the_applicant():
    resume = parse_lines(*EXPERIENCE, "# 추천인", "성명: 오기철", "010-0999-0000 oh@example.com")

    assert (resume.name, resume.phone, resume.email) == (None, None, None)


def test_licence_number_is_not_taken_from_another_certificate():
    resume = parse_lines(*EXPERIENCE, "# 자격증", "치과위생사 면허", "병원코디네이터 제36531호")

    assert resume.licence_no is None


def test_birth_date_inside_a_duty_is_removed():
    resume = parse_lines(*EXPERIENCE, "- 1995년 4월 17일생, 재고 관리")

    assert "1995" not in resume.model_dump_json()


def test_private_details_beside_a_value_stay_out_of_the_result():
    resume = parse_lines(
        "성명: 김하늘 (950417-2345678)",
        "1995.04.17 163cm 010-0123-4567 면허번호 73318",
        *EXPERIENCE,
    )

    assert resume.excerpts == {
        "name": "성명 김하늘",
        "phone": "010-0123-4567",
        "licenceNo": "73318",
    }


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("스케일링 / CAD/CAM / 환자 상담", ["스케일링", "CAD/CAM", "환자 상담"]),
        ("임상: 스케일링(상), 인상채득(중) 등", ["스케일링", "인상채득"]),
        ("덴트웹: 상", ["덴트웹"]),
        ("Proficient in Excel, SQL, and Tableau.", ["Excel", "SQL", "Tableau"]),
    ],
)
def test_skills_are_listed_without_categories_and_levels(line, expected):
    assert parse_lines(*EXPERIENCE, "# 보유 기술", line).skills == expected


def test_graded_certificate_in_a_skill_list_is_a_skill():
    resume = parse_lines(*EXPERIENCE, "# 보유 기술", "스케일링, 치과보험청구사 2급")

    assert resume.skills == ["스케일링", "치과보험청구사 2급"]


def test_graded_certificate_under_a_heading_that_names_certificates_is_no_skill():
    resume = parse_lines(*EXPERIENCE, "# 기술 및 자격", "스케일링, 컴퓨터활용능력 2급")

    assert resume.skills == ["스케일링"]


def test_level_in_brackets_is_removed_with_the_words_around_it():
    assert parse_lines(*EXPERIENCE, "# 보유 기술", "덴트웹 (3년 이상)").skills == ["덴트웹"]


def test_bold_title_before_a_skill_list_is_no_skill():
    title, skills = Text(50, 128, "Core", font_name=BOLD_FONT_NAME), Text(76, 128, "SQL, Excel")

    resume = parse_pages([*stack_lines(*EXPERIENCE, "# Skills"), title, skills])

    assert resume.skills == ["SQL", "Excel"]


def test_contact_line_below_the_skills_adds_no_skill():
    resume = parse_lines(*EXPERIENCE, "# 보유 기술", "덴트웹", "010-0123-4567 | daily_smile")

    assert resume.skills == ["덴트웹"]


def test_closing_declaration_ends_the_last_section():
    resume = parse_lines(*EXPERIENCE, "위 내용은 사실과 같습니다.", "2026.10.02 달빛치과 원장")

    assert list_jobs(resume) == [JOB]


def test_caption_of_the_next_number_does_not_disown_the_phone():
    resume = parse_lines("(본인) 010-0123-4567 (비상연락처) 010-0999-0000", *EXPERIENCE)

    assert resume.phone == "010-0123-4567"


def test_seal_mark_is_not_part_of_the_name():
    assert parse_lines("성명: 마 혜 진 인", *EXPERIENCE).name == "마혜진"


def test_dated_project_within_a_job_adds_to_its_duties():
    resume = parse_lines(*EXPERIENCE, "- 재고 관리", "2021.01 ~ 2021.06", "- 감염관리 지침 개정")

    assert [job.duties for job in resume.experiences] == ["재고 관리\n감염관리 지침 개정"]


def test_title_that_opens_the_duties_is_the_role():
    resume = parse_lines("# 경력", "2020.03 ~ 2022.02 봄빛치과", "업무: [팀장] 재고 관리")

    assert list_jobs(resume) == [JOB]


def test_mark_of_a_former_job_is_not_part_of_the_employer():
    assert list_jobs(parse_lines("# 경력", "前 봄빛치과 팀장 (2020.03 ~ 2022.02)")) == [JOB]


def test_department_named_like_a_clinic_starts_no_job():
    resume = parse_lines("# 경력", "2020.03 ~ 2022.02 봄빛병원", "소속/직위: 치과 / 팀장")

    assert list_jobs(resume) == [("봄빛병원", *JOB[1:])]


def test_list_item_with_enrolment_and_graduation_dates_the_course():
    resume = parse_lines("# 학력", "마산대학교", "- 치위생과", "- 2017.03 입학 / 2020.02 졸업")

    assert [(course.start, course.end) for course in resume.education] == [("2017-03", "2020-02")]


def test_unlabelled_cell_takes_the_label_of_the_cells_set_like_it():
    content = build_pdf(stack_lines(*EXPERIENCE) + stack_lines("재고 관리", "OJT", x=70, y=112))

    resume = parse_pdf(content, reference_date=REFERENCE_DATE, labeller=label_with_rules)

    assert resume.experiences[0].duties == "재고 관리\nOJT"


def test_supervising_students_is_no_practicum():
    assert list_jobs(parse_lines(*EXPERIENCE, "- 재고 관리", "- 실습생 지도")) == [JOB]


def test_licence_below_a_job_is_no_duty():
    resume = parse_lines(*EXPERIENCE, "- 재고 관리", "- 치과위생사 면허 제73318호")

    assert resume.experiences[0].duties == "재고 관리"


def test_date_of_availability_starts_no_job():
    resume = parse_lines("지원부문: 치과위생사", "입사가능일 2027.01.04", *EDUCATION)

    assert resume.experiences == []


def test_city_after_a_dash_is_not_part_of_the_employer():
    resume = parse_lines("# Experience", "Employer: Fernwood - Denver, CO", "2020 - 2022")

    assert resume.experiences[0].clinic_name == "Fernwood"
