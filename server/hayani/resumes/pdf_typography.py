"""The fonts and text styles of the exported résumé."""

from functools import cache
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from hayani.core.settings import CONTENT_DIRECTORY
from hayani.resumes.errors import UnsupportedCharactersError

REGULAR_FONT = "Pretendard-Regular"
BOLD_FONT = "Pretendard-Bold"

TEXT_COLOR = HexColor("#12201F")
SECONDARY_COLOR = HexColor("#4A5B5A")
BRAND_COLOR = HexColor("#08796E")
RULE_COLOR = HexColor("#D3DBDC")

BULLET_MARK = "•"
SKILL_SEPARATOR = "|"

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=10, leading=16, textColor=TEXT_COLOR)
SECONDARY = ParagraphStyle("secondary", BODY, textColor=SECONDARY_COLOR)
DATES = ParagraphStyle("dates", SECONDARY, alignment=TA_RIGHT)
ENTRY_TITLE = ParagraphStyle("entry_title", BODY, fontName=BOLD_FONT)
DOCUMENT_TITLE = ParagraphStyle("document_title", ENTRY_TITLE, textColor=BRAND_COLOR)
NAME = ParagraphStyle("name", ENTRY_TITLE, fontSize=26, leading=34, spaceAfter=10)
HEADING = ParagraphStyle("heading", DOCUMENT_TITLE, fontSize=13, spaceBefore=24, keepWithNext=True)
BULLET = ParagraphStyle(
    "bullet",
    BODY,
    bulletText=BULLET_MARK,
    bulletColor=BRAND_COLOR,
    bulletFontName=REGULAR_FONT,
    leftIndent=11,
)


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        pdfmetrics.registerFont(TTFont(name, CONTENT_DIRECTORY / "fonts" / f"{name}.ttf"))


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(build_markup(text, style), style)


def build_inline_list(items: list[str], style: ParagraphStyle) -> Paragraph:
    """Set items in running lines, which break only between items."""
    separator = f'&nbsp;&nbsp;<font color="{BRAND_COLOR.hexval()}">{SKILL_SEPARATOR}</font>&nbsp; '
    markups = (build_markup(item, style).replace(" ", "&nbsp;") for item in items)
    return Paragraph(separator.join(markups), style)


def build_markup(text: str, style: ParagraphStyle) -> str:
    """Escape text. A character without a glyph is refused, because it prints as a box."""
    glyphs = pdfmetrics.getFont(style.fontName).face.charToGlyph
    missing_code_points = {ord(each) for each in text if not each.isspace()} - glyphs.keys()
    if missing_code_points:
        names = ", ".join(f"U+{code_point:04X}" for code_point in sorted(missing_code_points))
        raise UnsupportedCharactersError(f"font={style.fontName} has no glyph for {names}")
    return escape(text)
