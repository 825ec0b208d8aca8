import pypdfium2
import pytest

from dev.seed.application_builders import build_resume_request
from hayani.resumes.errors import ResumeTooLongError
from hayani.resumes.pdf_export import render_resume_pdf
from tests.support.career import create_seeker_with_resume
from tests.support.users import build_auth_headers


def extract_text(content):
    return "".join(page.get_textpage().get_text_range() for page in pypdfium2.PdfDocument(content))


def build_resume_with_duties(duties):
    resume = build_resume_request("ko", 0)
    resume.experiences[0].duties = duties
    return resume


async def export_pdf(client, **resume_fields):
    headers = build_auth_headers(await create_seeker_with_resume(**resume_fields))
    return await client.get("/resume/pdf", params={"language": "ko"}, headers=headers)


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
