"""Builds small PDFs from positioned text. y is measured from the top of the page."""

from datetime import date
from io import BytesIO
from typing import NamedTuple

from reportlab.lib.pagesizes import A4
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfgen.canvas import Canvas

from hayani.resume_parsing.engine.parser import parse_pdf

FONT_NAME = "HYGothic-Medium"
BOLD_FONT_NAME = "Helvetica-Bold"
PAGE_HEIGHT = A4[1]
REFERENCE_DATE = date(2026, 10, 15)
LINE_PITCH = 16

pdfmetrics.registerFont(UnicodeCIDFont(FONT_NAME))


class Text(NamedTuple):
    x: float
    y: float
    content: str
    size: float = 10
    font_name: str = FONT_NAME


def stack_lines(*lines, x=50, y=80):
    """Set lines below each other. A line that starts with "# " is set as a heading."""
    return [
        Text(
            x, y + index * LINE_PITCH, line.removeprefix("# "), 13 if line.startswith("# ") else 10
        )
        for index, line in enumerate(lines)
    ]


def build_pdf(*pages, rules=(), encrypt=None):
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, encrypt=encrypt)
    for texts in pages:
        for text in texts:
            canvas.setFont(text.font_name, text.size)
            canvas.drawString(text.x, PAGE_HEIGHT - text.y, text.content)
        for left, top, right, bottom in rules:
            canvas.line(left, PAGE_HEIGHT - top, right, PAGE_HEIGHT - bottom)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def parse_pages(*pages, rules=()):
    return parse_pdf(build_pdf(*pages, rules=rules), reference_date=REFERENCE_DATE)


def parse_lines(*lines):
    return parse_pages(stack_lines(*lines))


def list_jobs(resume):
    return [(job.clinic_name, job.role, job.start, job.end) for job in resume.experiences]
