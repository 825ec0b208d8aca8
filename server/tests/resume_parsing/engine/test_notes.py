import pytest

from hayani.resume_parsing.engine.errors import NoResumeContentError
from hayani.resume_parsing.engine.parser import parse_notes
from tests.resume_parsing.engine.pdf_builders import REFERENCE_DATE, list_jobs


def parse_text(text):
    return parse_notes(text, reference_date=REFERENCE_DATE)


@pytest.mark.parametrize(
    ("phrase", "expected_start"),
    [
        ("작년 3월부터", "2025-03"),
        ("재작년부터", "2024"),
        ("지난달부터", "2026-09"),
        ("11개월 전부터", "2025-11"),
        ("3년 전부터", "2023"),
        ("12월부터", "2025-12"),
        ("19년부터", "2019"),
        ("3년째", None),
    ],
)
def test_start_resolves_against_the_reference_date(phrase, expected_start):
    assert parse_text(f"{phrase} 봄빛치과 다녀요").experiences[0].start == expected_start


def test_text_without_spaces_is_parsed():
    resume = parse_text("마혜진입니다봄빛치과에서2022년4월부터24년1월까지치위생사로일했어요")

    assert resume.name == "마혜진"
    assert list_jobs(resume) == [("봄빛치과", "치위생사", "2022-04", "2024-01")]


@pytest.mark.parametrize(
    "text",
    [
        "19.3~21.2 봄빛치과 21.4~23.5 달빛치과",
        "봄빛치과 19.3~21.2 달빛치과 21.4~23.5",
        "봄빛치과 19년 3월 입사 21년 2월 퇴사하고 21년 4월에 달빛치과로 옮겼어요. 23년 5월에 "
        "그만뒀어요",
    ],
)
def test_dates_attach_to_their_own_job(text):
    assert list_jobs(parse_text(text)) == [
        ("봄빛치과", None, "2019-03", "2021-02"),
        ("달빛치과", None, "2021-04", "2023-05"),
    ]


def test_job_without_a_title_takes_the_stated_occupation():
    resume = parse_text("5년차 치위생사예요. 봄빛치과 다녔고 지금은 달빛치과 실장이에요")

    assert [job.role for job in resume.experiences] == ["치위생사", "실장"]


def test_promotion_replaces_the_first_title():
    resume = parse_text("봄빛치과에서 스탭으로 시작해서 지금은 팀장이에요")

    assert [job.role for job in resume.experiences] == ["팀장"]


def test_only_the_job_described_as_ongoing_is_current():
    resume = parse_text("봄빛치과 다녔고 지금은 달빛치과에 있어요")

    assert [job.is_current for job in resume.experiences] == [False, True]


def test_spoken_phrasing_becomes_tidy_duties():
    resume = parse_text("봄빛치과에서 주로 스케일링이랑 임시치아 만들고 전화도 받았어요")

    assert resume.experiences[0].duties == "스케일링, 임시치아 제작, 전화 응대"


def test_claimed_ability_is_a_skill_and_a_denied_one_is_not():
    assert parse_text("스케일링은 잘하는데 교정은 안해봤어요").skills == ["스케일링"]


@pytest.mark.parametrize(
    "sentence",
    ["실습은 달빛치과에서 했어요.", "달빛치과에 지원하고 싶어요.", "언니가 달빛치과 다녀요."],
)
def test_clinic_where_the_writer_was_not_employed_is_left_out(sentence):
    resume = parse_text(f"{sentence} 봄빛치과에서 일했어요")

    assert [job.clinic_name for job in resume.experiences] == ["봄빛치과"]


def test_unnamed_clinic_gets_no_invented_name():
    assert list_jobs(parse_text("동네 치과에서 실장으로 일했어요")) == [(None, "실장", None, None)]


def test_number_of_a_relative_is_not_the_phone():
    assert parse_text("엄마 010-0999-0000, 제 번호는 01001234567").phone == "010-0123-4567"


def test_english_note_is_parsed():
    resume = parse_text("I've been a dental hygienist at Harbor Smile Dental since May 2022.")

    assert list_jobs(resume) == [("Harbor Smile Dental", "Dental hygienist", "2022-05", None)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("마산대 치위생과 내년 2월 졸업해요", True),
        ("신입 김하늘입니다", True),
        ("봄빛치과에서 신입 교육 담당했어요", False),
    ],
)
def test_new_graduate_is_recognised(text, expected):
    assert parse_text(text).new_graduate is expected


def test_excerpt_quotes_the_job_without_private_details():
    resume = parse_text("봄빛치과에서 97년생 970101-2345678 기혼 2020년 3월부터 실장으로 일해요")

    assert resume.experiences[0].excerpt == "봄빛치과에서 … 2020년 3월부터 실장으로"


@pytest.mark.parametrize("text", ["", " \n", "뭘 써야 할지 모르겠어요", "😀\x00\ud800"])
def test_note_without_resume_content_is_rejected(text):
    with pytest.raises(NoResumeContentError):
        parse_text(text)


@pytest.mark.parametrize(
    ("text", "expected_skills"),
    [
        ("스킬: 아이테로, 덴트웹", ["아이테로", "덴트웹"]),
        ("스케일링은 실습 때 많이 해봐서 자신있어요", ["스케일링"]),
        ("임시치아도 만들 줄 알아요", ["임시치아 제작"]),
        ("보험청구 가능/토요일 근무 불가", ["보험청구"]),
        ("교정 와이어 교체도 가능해요", ["교정 와이어 교체"]),
    ],
)
def test_spoken_wording_around_a_skill_is_removed(text, expected_skills):
    assert parse_text(text).skills == expected_skills


def test_task_that_ends_like_a_job_search_is_a_duty():
    resume = parse_text("봄빛치과 다녔고 보험청구하고 상담 맡았어요")

    assert resume.experiences[0].duties == "보험청구, 상담"


def test_following_month_resolves_against_the_previous_date():
    resume = parse_text("마산대 2019년 12월에 졸업하고 바로 다음 달부터 봄빛치과에서 일했어요")

    assert resume.experiences[0].start == "2020-01"


def test_contract_is_the_role_of_a_job_without_a_title():
    assert parse_text("가람구보건소에서 공무직으로 일했어요").experiences[0].role == "공무직"


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("2021년 3월, 아니 4월부터 봄빛치과 다녀요", "2021-04"),
        ("2021년 3월 아니고 2월부터 봄빛치과 다녀요", "2021-02"),
        ("봄빛치과 2021년 3월 입사... 아 아니다 4월이요", "2021-04"),
        ("I joined Harbor Dental in March 2021, sorry, April 2021", "2021-04"),
    ],
)
def test_corrected_date_replaces_the_first(text, expected_start):
    assert [(job.start, job.end) for job in parse_text(text).experiences] == [
        (expected_start, None)
    ]


@pytest.mark.parametrize(
    "text",
    ["달빛치과, 아니 봄빛치과에서 팀장으로 일해요", "봄빛치과에서 실장 말고 팀장으로 일해요"],
)
def test_corrected_name_replaces_the_first(text):
    assert list_jobs(parse_text(text)) == [("봄빛치과", "팀장", None, None)]


def test_public_health_centre_includes_its_city():
    resume = parse_text("가람시 봄빛보건소에서 일했어요")

    assert resume.experiences[0].clinic_name == "가람시 봄빛보건소"


def test_lower_case_english_values_are_capitalized():
    [job] = parse_text("hygienist at harbor dental, mostly scaling and charting").experiences

    assert (job.clinic_name, job.role, job.duties) == (
        "Harbor Dental",
        "Hygienist",
        "Scaling, charting",
    )


def test_word_with_its_own_capitals_is_kept():
    assert parse_text("skills: iTero, whitening").skills == ["iTero", "Whitening"]


def test_tool_that_the_writer_is_still_learning_is_no_duty():
    resume = parse_text("봄빛치과에서 스케일링 해요 덴트웹은 배우는 중이에요")

    assert resume.experiences[0].duties == "스케일링"
