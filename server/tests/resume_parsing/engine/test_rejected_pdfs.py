from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image
from reportlab.lib.pdfencrypt import StandardEncryption

from hayani.resume_parsing.engine.errors import (
    NoResumeContentError,
    TooManyPagesError,
    UnreadablePdfError,
)
from hayani.resume_parsing.engine.parser import parse_pdf
from tests.resume_parsing.engine.pdf_builders import (
    REFERENCE_DATE,
    build_pdf,
    parse_lines,
    parse_pages,
    stack_lines,
)

RESUME_PAGE = stack_lines("# 김하늘", "010-0123-4567", "# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장")


def build_image_only_pdf():
    output = BytesIO()
    Image.new("L", (40, 40)).save(output, "PDF")
    return output.getvalue()


def build_pdf_without_unicode_map():
    content = (Path(__file__).parent / "fixtures" / "ko-sidebar-2.pdf").read_bytes()
    return content.replace(b"/ToUnicode", b"/NoUnicode")


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_pdf(RESUME_PAGE, encrypt="secret"), id="user password"),
        pytest.param(build_image_only_pdf, id="image only"),
        pytest.param(lambda: build_pdf(RESUME_PAGE)[:600], id="truncated"),
        pytest.param(build_pdf_without_unicode_map, id="unmapped glyphs"),
        pytest.param(lambda: b"", id="empty"),
        pytest.param(lambda: b"PK\x03\x04 word/document.xml", id="another format"),
    ],
)
def test_unreadable_content_is_rejected(build_content):
    with pytest.raises(UnreadablePdfError):
        parse_pdf(build_content(), reference_date=REFERENCE_DATE)


def test_pdf_with_only_an_owner_password_is_parsed():
    content = build_pdf(
        RESUME_PAGE, encrypt=StandardEncryption("", ownerPassword="secret", canCopy=0)
    )

    assert parse_pdf(content, reference_date=REFERENCE_DATE).name == "김하늘"


def test_30_pages_are_parsed():
    assert parse_pages(RESUME_PAGE, *[[]] * 29).name == "김하늘"


def test_31_pages_are_rejected():
    with pytest.raises(TooManyPagesError):
        parse_pages(RESUME_PAGE, *[[]] * 30)


@pytest.mark.parametrize(
    "lines",
    [
        ("# 휴진 안내", "2026.08.01 ~ 2026.08.05 봄빛치과", "문의 010-0123-4567"),
        (
            "# 치과위생사 채용 공고",
            "# 경력",
            "2026.09 ~ 2026.10 봄빛치과 치과위생사",
            "010-0123-4567",
        ),
        ("# 김치찌개 만들기", "돼지고기와 김치를 볶은 뒤 물을 붓습니다."),
        ("* * *",),
    ],
    ids=["notice", "job posting", "recipe", "symbols"],
)
def test_document_that_is_no_resume_is_rejected(lines):
    with pytest.raises(NoResumeContentError):
        parse_lines(*lines)
