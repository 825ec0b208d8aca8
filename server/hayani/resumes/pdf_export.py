"""Lays out a résumé as an A4 PDF with selectable text and embedded fonts.

resume_parsing/engine/own_export.py reads this layout back by its captions and colours.
"""

import re
from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, SimpleDocTemplate, Table

from hayani.core.settings import Language
from hayani.resumes import pdf_typography as typography
from hayani.resumes.errors import ResumeTooLongError
from hayani.resumes.pdf_labels import LABELS, LAYOUT_KEYWORD, Labels
from hayani.resumes.pdf_typography import build_paragraph
from hayani.resumes.schemas import DatedRow, Education, Experience, ResumeContent
from hayani.skills.service import load_skills

MAX_DUTY_LINE_COUNT = 1000
TYPED_BULLET = re.compile(r"^\s*[-*•·]\s+")

PAGE_MARGIN = 20 * mm
CAPTION_COLUMN_WIDTH = 24 * mm
DATE_COLUMN_WIDTH = 36 * mm
TABLE_STYLE = [
    ("FONTNAME", (0, 0), (-1, -1), typography.REGULAR_FONT),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 0),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 1),
]

# ReportLab subsets a font through a read position that all documents share.
render_lock = Lock()


def render_resume_pdf(resume: ResumeContent, language: Language) -> bytes:
    """Raises ResumeTooLongError, or UnsupportedCharactersError for text without a glyph."""
    line_count = sum(len(list_duty_lines(row)) for row in resume.experiences)
    if line_count > MAX_DUTY_LINE_COUNT:
        raise ResumeTooLongError(f"duties have {line_count} lines; limit={MAX_DUTY_LINE_COUNT}")
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        bottomMargin=PAGE_MARGIN,
        title=f"{resume.name} {LABELS[language]['title']}",
        author=resume.name,
        creator="Hayani",
        keywords=LAYOUT_KEYWORD,
        lang=language,
        initialFontName=typography.REGULAR_FONT,
    )
    with render_lock:
        typography.register_fonts()
        document.build(build_flowables(resume, language))
    return output.getvalue()


def build_flowables(resume: ResumeContent, language: Language) -> list[Flowable]:
    labels = LABELS[language]
    experiences = [each for row in resume.experiences for each in build_experience(row, labels)]
    education = [each for row in resume.education for each in build_education(row, labels)]
    skill_names = [get_skill_name(skill, language) for skill in resume.skills]
    skills = [typography.build_inline_list(skill_names, typography.BODY)] if skill_names else []
    return [
        build_paragraph(labels["title"], typography.DOCUMENT_TITLE),
        build_paragraph(resume.name, typography.NAME),
        *build_profile(resume, labels),
        *build_section(labels["experience"], experiences),
        *build_section(labels["education"], education),
        *build_section(labels["skills"], skills),
    ]


def build_profile(resume: ResumeContent, labels: Labels) -> list[Flowable]:
    values_by_label = {
        "phone": resume.phone,
        "email": resume.email,
        "licence": resume.licence_no,
        "status": labels["new_graduate"] if resume.new_graduate else None,
    }
    return [build_row(labels[key], value) for key, value in values_by_label.items() if value]


def build_section(heading: str, entries: list[Flowable]) -> list[Flowable]:
    if not entries:
        return []
    rule = HRFlowable(
        width="100%", thickness=0.6, color=typography.RULE_COLOR, spaceBefore=5, spaceAfter=10
    )
    rule.keepWithNext = True
    return [build_paragraph(heading, typography.HEADING), rule, *entries]


def build_experience(row: Experience, labels: Labels) -> list[Flowable]:
    details = [build_row(labels["role"], row.role)] if row.role else []
    for index, line in enumerate(list_duty_lines(row)):
        details.append(build_row(labels["duties"] if index == 0 else "", line, typography.BULLET))
    return build_entry(labels["employer"], row.clinic_name, format_dates(row, labels), details)


def build_education(row: Education, labels: Labels) -> list[Flowable]:
    details = [build_row(labels["major"], row.major)] if row.major else []
    return build_entry(labels["school"], row.school, format_dates(row, labels), details)


def build_row(caption: str, value: str, style: ParagraphStyle = typography.BODY) -> Table:
    """Each row is a table of its own, because splitting one long table takes quadratic time."""
    cells = [build_paragraph(caption, typography.SECONDARY), build_paragraph(value, style)]
    return Table([cells], colWidths=[CAPTION_COLUMN_WIDTH, "*"], style=TABLE_STYLE, splitInRow=True)


def build_entry(caption: str, title: str, dates: str, details: list[Table]) -> list[Flowable]:
    cells = [
        build_paragraph(caption, typography.SECONDARY),
        build_paragraph(title, typography.ENTRY_TITLE),
        build_paragraph(dates, typography.DATES),
    ]
    column_widths = [CAPTION_COLUMN_WIDTH, "*", DATE_COLUMN_WIDTH]
    header = Table([cells], colWidths=column_widths, style=TABLE_STYLE, spaceBefore=12)
    header.keepWithNext = bool(details)
    return [header, *details]


def list_duty_lines(row: Experience) -> list[str]:
    """Return the lines of the duties without typed bullets, which the layout supplies."""
    return [TYPED_BULLET.sub("", line) for line in row.duties.splitlines() if line.strip()]


def format_dates(row: DatedRow, labels: Labels) -> str:
    start = row.start and row.start.replace("-", ".")
    end = row.end and row.end.replace("-", ".")
    kind = "job" if isinstance(row, Experience) else "study"
    if isinstance(row, Experience) and row.is_current:
        return " – ".join(filter(None, (start, labels["current"])))
    if start and end:
        return f"{start} – {end}"
    if start:
        return labels[f"{kind}_start"].format(start)
    return labels[f"{kind}_end"].format(end) if end else ""


def get_skill_name(skill: str, language: Language) -> str:
    if known_skill := load_skills().get(skill):
        return known_skill.name_ko if language == "ko" else known_skill.name_en
    return skill
