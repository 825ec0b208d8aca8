"""Lays out a résumé as an A4 PDF with selectable text and embedded fonts."""

from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, SimpleDocTemplate, Table

from hayani.core.settings import Language
from hayani.resumes import pdf_typography as typography
from hayani.resumes.pdf_typography import build_paragraph
from hayani.resumes.schemas import DatedRow, Experience, ResumeContent
from hayani.skills.service import load_skills

PAGE_MARGIN = 20 * mm
CAPTION_COLUMN_WIDTH = 24 * mm
DATE_COLUMN_WIDTH = 42 * mm
TABLE_STYLE = [
    ("FONTNAME", (0, 0), (-1, -1), typography.REGULAR_FONT),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 0),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 1),
]

Labels = dict[str, str]
LABELS: dict[Language, Labels] = {
    "ko": {
        "title": "이력서",
        "phone": "연락처",
        "email": "이메일",
        "licence": "면허번호",
        "experience": "경력",
        "education": "학력",
        "skills": "보유 기술",
        "new_graduate": "신입",
        "status": "경력 구분",
        "current": "재직 중",
        "job_start": "{} 입사",
        "study_start": "{} 입학",
    },
    "en": {
        "title": "Résumé",
        "phone": "Phone",
        "email": "Email",
        "licence": "Licence no.",
        "experience": "Experience",
        "education": "Education",
        "skills": "Skills",
        "new_graduate": "New graduate",
        "status": "Status",
        "current": "Present",
        "job_start": "From {}",
        "study_start": "From {}",
    },
}

# ReportLab subsets a font through a read position that all documents share.
render_lock = Lock()


def render_resume_pdf(resume: ResumeContent, language: Language) -> bytes:
    """Raises UnsupportedCharactersError if the font cannot show some text of resume."""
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
        lang=language,
        initialFontName=typography.REGULAR_FONT,
    )
    with render_lock:
        typography.register_fonts()
        document.build(build_flowables(resume, language))
    return output.getvalue()


def build_flowables(resume: ResumeContent, language: Language) -> list[Flowable]:
    labels = LABELS[language]
    experiences = [
        build_entry(row.clinic_name, format_dates(row, labels), row.role, row.duties)
        for row in resume.experiences
    ]
    education = [
        build_entry(row.school, format_dates(row, labels), row.major) for row in resume.education
    ]
    skill_list = ", ".join(get_skill_name(skill, language) for skill in resume.skills)
    skills = [[build_paragraph(skill_list, typography.BODY)]] if skill_list else []
    return [
        build_paragraph(labels["title"], typography.DOCUMENT_TITLE),
        build_paragraph(resume.name, typography.NAME),
        build_profile_table(resume, labels),
        *build_section(labels["experience"], experiences),
        *build_section(labels["education"], education),
        *build_section(labels["skills"], skills),
    ]


def build_profile_table(resume: ResumeContent, labels: Labels) -> Table:
    values_by_label = {
        "phone": resume.phone,
        "email": resume.email,
        "licence": resume.licence_no,
        "status": labels["new_graduate"] if resume.new_graduate else None,
    }
    rows = [
        [
            build_paragraph(labels[key], typography.SECONDARY),
            build_paragraph(value, typography.BODY),
        ]
        for key, value in values_by_label.items()
        if value
    ]
    return Table(rows, colWidths=[CAPTION_COLUMN_WIDTH, "*"], style=TABLE_STYLE)


def build_section(heading: str, entries: list[list[Flowable]]) -> list[Flowable]:
    if not entries:
        return []
    rule = HRFlowable(
        width="100%", thickness=0.6, color=typography.RULE_COLOR, spaceBefore=5, spaceAfter=10
    )
    rule.keepWithNext = True
    content = [flowable for entry in entries for flowable in entry]
    return [build_paragraph(heading, typography.HEADING), rule, *content]


def build_entry(title: str, dates: str, subtitle: str, duties: str = "") -> list[Flowable]:
    header = Table(
        [
            [
                build_paragraph(title, typography.ENTRY_TITLE),
                build_paragraph(dates, typography.DATES),
            ]
        ],
        colWidths=["*", DATE_COLUMN_WIDTH],
        style=TABLE_STYLE,
        spaceBefore=10,
    )
    flowables = [header]
    if subtitle:
        flowables.append(build_paragraph(subtitle, typography.SECONDARY))
    duty_lines = [line for line in duties.splitlines() if line.strip()]
    flowables += [build_paragraph(line, typography.BULLET, bullet="•") for line in duty_lines]
    # A page break never separates the header from the entry's first lines.
    for flowable in flowables[:3][:-1]:
        flowable.keepWithNext = True
    return flowables


def format_dates(row: DatedRow, labels: Labels) -> str:
    start = row.start and row.start.replace("-", ".")
    end = row.end and row.end.replace("-", ".")
    if isinstance(row, Experience) and row.is_current:
        end = labels["current"]
    if start and end:
        return f"{start} – {end}"
    if start:
        return labels["job_start" if isinstance(row, Experience) else "study_start"].format(start)
    return end or ""


def get_skill_name(skill: str, language: Language) -> str:
    if known_skill := load_skills().get(skill):
        return known_skill.name_ko if language == "ko" else known_skill.name_en
    return skill
