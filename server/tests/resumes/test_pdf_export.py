from datetime import date

import pypdfium2
import pytest

from dev.seed.application_builders import build_resume_request
from hayani.resume_parsing.engine.parser import parse_pdf
from hayani.resumes.errors import ResumeTooLongError
from hayani.resumes.pdf_export import render_resume_pdf
from hayani.resumes.schemas import Experience, ResumeContent
from hayani.skills.service import find_tag_id
from tests.support.career import create_seeker_with_resume
from tests.support.users import build_auth_headers

ROW_METADATA = {"__all__": {"id", "excerpt"}}


def dump_content(resume):
    content = resume.model_dump(
        include=set(ResumeContent.model_fields),
        exclude={"experiences": ROW_METADATA, "education": ROW_METADATA},
    )
    return content | {"skills": [find_tag_id(skill) or skill for skill in resume.skills]}


def parse_export(resume, language):
    return parse_pdf(render_resume_pdf(resume, language), reference_date=date(2027, 1, 9))


def extract_text(content):
    return "".join(page.get_textpage().get_text_range() for page in pypdfium2.PdfDocument(content))


def build_resume_with_duties(duties):
    resume = build_resume_request("ko", 0)
    resume.experiences[0].duties = duties
    return resume


async def export_pdf(client, **resume_fields):
    headers = build_auth_headers(await create_seeker_with_resume(**resume_fields))
    return await client.get("/resume/pdf", params={"language": "ko"}, headers=headers)


@pytest.mark.parametrize("language", ["ko", "en"])
@pytest.mark.parametrize("content_language", ["ko", "en"])
@pytest.mark.parametrize("applicant_index", [0, 1], ids=["experienced", "new_graduate"])
def test_the_export_parses_back_to_the_same_fields(applicant_index, content_language, language):
    resume = build_resume_request(content_language, applicant_index)
    resume.email = "seoyun@example.com"
    resume.skills = [*resume.skills, "수어 응대"]

    assert dump_content(parse_export(resume, language)) == dump_content(resume)


@pytest.mark.parametrize("language", ["ko", "en"])
def test_education_without_an_end_date_parses_back_to_the_same_fields(language):
    resume = build_resume_request("ko", 0)
    resume.education[0].end = None

    assert dump_content(parse_export(resume, language)) == dump_content(resume)


def test_an_export_of_several_pages_parses_back_to_the_same_fields():
    resume = build_resume_request("ko", 0)
    resume.experiences = [
        Experience(
            id=str(year),
            clinic_name=f"{name}치과",
            role="치과위생사",
            start=f"{year}-03",
            end=f"{year}-11",
            duties="임플란트 수술 준비 및 보조\n건강보험 청구 업무\n기구 소독 및 감염관리",
        )
        for year, name in enumerate(
            [
                "가온",
                "나래",
                "다솜",
                "라온",
                "마루",
                "바른",
                "새봄",
                "아라",
                "자람",
                "초록",
                "푸른",
                "하늘",
            ],
            2010,
        )
    ]

    assert dump_content(parse_export(resume, "ko")) == dump_content(resume)


def test_markup_in_user_text_is_printed_literally():
    duties = '<b>R&D</b> <img src="missing.png"/> &amp;'

    assert duties in extract_text(render_resume_pdf(build_resume_with_duties(duties), "ko"))


@pytest.mark.parametrize("duties", ["뷁" * 2000, "뷁\n" * 999], ids=["one_word", "many_lines"])
def test_the_longest_duties_are_printed_in_full(duties):
    content = render_resume_pdf(build_resume_with_duties(duties), "ko")

    assert extract_text(content).count("뷁") == duties.count("뷁")


def test_more_than_1000_lines_of_duties_are_refused():
    with pytest.raises(ResumeTooLongError, match="1001 lines"):
        render_resume_pdf(build_resume_with_duties("뷁\n" * 1000), "ko")


def test_a_typed_bullet_is_not_doubled():
    content = render_resume_pdf(build_resume_with_duties("- 스케일링"), "ko")

    assert "• 스케일링" in extract_text(content)


def test_every_font_is_embedded():
    content = render_resume_pdf(build_resume_request("ko", 0), "ko")

    assert content.count(b"/BaseFont") == content.count(b"/FontFile2") > 0


async def test_the_route_returns_the_callers_saved_resume(client):
    response = await export_pdf(client, name="한서윤")

    assert response.headers["content-type"] == "application/pdf"
    assert "한서윤" in extract_text(response.content)


async def test_a_resume_under_review_is_not_exported(client):
    response = await export_pdf(client, auto_filled=["name"])

    assert (response.status_code, response.json()["code"]) == (409, "resume_incomplete")


async def test_a_character_without_a_glyph_is_refused(client):
    response = await export_pdf(client, name="한서윤 🦷")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_characters")
