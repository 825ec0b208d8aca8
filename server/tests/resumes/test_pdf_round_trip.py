"""The exported PDF parses back to the fields that it was made from."""

from datetime import date
from io import BytesIO

import pypdfium2
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.seed.application_builders import build_resume_request
from hayani.resume_parsing.engine.parser import parse_pdf
from hayani.resumes.pdf_export import render_resume_pdf
from hayani.resumes.schemas import Education, Experience, ResumeContent
from hayani.skills.service import find_tag_id, load_tag_bits

ROW_METADATA = {"__all__": {"id", "excerpt"}}
NAMES = "한서윤;남궁솔;노을;Han Seoyun;Mary O'Neil-Kim"
EMPLOYERS = (
    "봄빛치과;연세 해맑은 치과의원 (강남점);365열린치과;(주)메가덴탈;2080치과;치과;"
    "한울대학교치과병원 임상실습;Smile & Co. Dental, Seoul;Target"
)
ROLES = ";치과위생사;3년차 스탭;실장/팀장;미소지기;RDH;Lead Hygienist (part-time)"
DUTIES = (
    "스케일링;경력;담당 업무: 접수, 수납;2021.03 ~ 2022.02 감염관리 TF;실습생 지도;"
    "임플란트 1·2차 수술 준비부터 보철 세팅까지 전 과정을 도왔고 월 평균 60건의 수술 일정을 "
    "원장님과 조율했습니다.;R&D <pilot>;Education;"
    "Cut no-shows by 18% with recall calls, text reminders and a waiting list that three "
    "receptionists kept up to date"
)
SCHOOLS = "신구대학교;연세대학교 미래캠퍼스;학점은행제;검정고시;UCLA;King's College, London"
MAJORS = ";치위생과;치위생학과 (전공심화);Dental Hygiene, B.S.;History"
SKILLS = (
    "치과보험청구사 2급;운전면허 2종;영어 회화 가능;엑셀 (상);보철, 보존 진료;장비: 레이저;기타;"
    "TOEIC 780;C++;Leadership;Windows | macOS;수어로 환자에게 치료 과정을 설명할 수 있어요"
)


def sample_texts(texts):
    return st.sampled_from(texts.split(";"))


years = st.integers(1990, 2028).map(str)
dates = years | st.builds("{}-{:02}".format, years, st.integers(1, 12))


@st.composite
def periods(draw):
    start, end = sorted(draw(st.tuples(dates, dates)))
    return draw(st.sampled_from([{"start": start, "end": end}, {"start": start}, {"end": end}, {}]))


@st.composite
def experiences(draw):
    period = draw(periods())
    return Experience(
        id="row",
        clinic_name=draw(sample_texts(EMPLOYERS)),
        role=draw(sample_texts(ROLES)),
        duties="\n".join(draw(st.lists(sample_texts(DUTIES), max_size=8))),
        is_current="end" not in period and draw(st.booleans()),
        **period,
    )


@st.composite
def courses(draw):
    school, major = draw(sample_texts(SCHOOLS)), draw(sample_texts(MAJORS))
    return Education(id="row", school=school, major=major, **draw(periods()))


resumes = st.builds(
    lambda **fields: ResumeContent(**fields),
    name=sample_texts(NAMES),
    phone=sample_texts("010-0123-4567;01001234567;+82 10 0123 4567;(02) 555-0123"),
    email=st.none() | st.just("seoyun.han@example.com"),
    licence_no=st.none() | sample_texts("73318;제 2019 호;RDH-482"),
    new_graduate=st.booleans(),
    experiences=st.lists(experiences(), max_size=8),
    education=st.lists(courses(), max_size=3),
    skills=st.lists(
        sample_texts(SKILLS) | st.sampled_from(sorted(load_tag_bits())), max_size=20, unique=True
    ),
)


def dump_content(resume):
    """Return the fields that a clinic receives, with None for each empty text of a row."""
    content = resume.model_dump(
        include=set(ResumeContent.model_fields),
        exclude={"experiences": ROW_METADATA, "education": ROW_METADATA},
    )
    for row in content["experiences"] + content["education"]:
        row.update({key: None for key, value in row.items() if value == ""})
    return content | {"skills": [find_tag_id(skill) or skill for skill in resume.skills]}


def parse_content(content):
    return dump_content(parse_pdf(content, reference_date=date(2027, 1, 9)))


def remove_metadata(content):
    copy, output = pypdfium2.PdfDocument.new(), BytesIO()
    copy.import_pages(pypdfium2.PdfDocument(content))
    copy.save(output)
    return output.getvalue()


@pytest.mark.parametrize("language", ["ko", "en"])
@settings(max_examples=30)
@given(resumes)
def test_the_export_parses_back_to_the_same_fields(language, resume):
    assert parse_content(render_resume_pdf(resume, language)) == dump_content(resume)


def test_duties_that_cross_a_page_parse_back_to_the_same_fields():
    resume = build_resume_request("ko", 0)
    resume.experiences[0].duties = "\n".join(f"{number}번 체어 관리" for number in range(90))

    assert parse_content(render_resume_pdf(resume, "ko")) == dump_content(resume)


@pytest.mark.parametrize("language", ["ko", "en"])
@pytest.mark.parametrize("content_language", ["ko", "en"])
@pytest.mark.parametrize("applicant_index", [0, 1], ids=["experienced", "new_graduate"])
def test_a_copy_without_metadata_parses_back_by_layout(applicant_index, content_language, language):
    resume = build_resume_request(content_language, applicant_index)
    resume.email = "seoyun@example.com"
    resume.skills = [*resume.skills, "운전면허 2종"]

    content = remove_metadata(render_resume_pdf(resume, language))

    assert parse_content(content) == dump_content(resume)
