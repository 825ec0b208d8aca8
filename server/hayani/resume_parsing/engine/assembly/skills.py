"""Reads skills from skill sections and from cells with a skill caption."""

import re
from dataclasses import replace
from itertools import pairwise

from hayani.resume_parsing.engine.dates import has_date_range
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Fragment, Row
from hayani.resume_parsing.engine.identifiers import EMAIL, PHONE
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.skill_lists import (
    LEVEL,
    is_description,
    read_skills,
    split_skill_list,
)
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import SENTENCE_ENDING

CATEGORY = re.compile(
    r"(?:임상|진료|전산|행정|사무|디지털|컴퓨터|프로그램|소프트웨어|장비|기타|그 외|clinical"
    r"|technical|soft|hard|software|tools|languages|frameworks)"
    r"(?: ?(?:기술|스킬|역량|능력|skills))?|.*:",
    re.IGNORECASE,
)
CERTIFICATE = re.compile(
    r"면허|자격|청구사|위생사|조무사|기공사|\d ?[급종]|certifi|licen[cs]|BLS", re.IGNORECASE
)
TICKED_BOX = re.compile(r"(?<![■□])[☑☒■▣✅](?= ?[^\W\d])")
UNTICKED_OPTION = re.compile("(?<![■□])[☐□][^☑☒■▣✅]*")
OTHER_CATEGORY = re.compile(
    r"interests|hobbies|certific|licen[cs]|awards|취미|어학|자격|면허", re.IGNORECASE
)


def find_skills(sections: list[Section]) -> list[Finding]:
    skills = []
    for section in sections:
        cells = [cell for row in section.rows for cell in select_skill_cells(row, section.kind)]
        for cell in remove_structure_cells(remove_unticked_options(cells)):
            skills += [
                Finding(skill, cell.text)
                for skill in read_skills(mark_bold_title(cell))
                if not (CERTIFICATE.search(section.heading) and CERTIFICATE.search(skill))
            ]
    return skills


def mark_bold_title(cell: Fragment) -> str:
    """Return the text of cell with a colon after a bold title that nothing else delimits."""
    if cell.style.is_bold and cell.text.count(SOFT_BREAK) == 1:
        return re.sub(rf"(?<=\w){SOFT_BREAK}(?:\| )?(?=\w)", ": ", cell.text)
    return cell.text


def remove_unticked_options(cells: list[Fragment]) -> list[Fragment]:
    """Remove the options with an empty box from a checklist in which others are ticked."""
    if not any(TICKED_BOX.search(cell.marker + cell.text) for cell in cells):
        return cells
    texts = [UNTICKED_OPTION.sub("", cell.marker + cell.text) for cell in cells]
    return [
        replace(cell, text=TICKED_BOX.sub("☑", text))
        for cell, text in zip(cells, texts, strict=True)
        if text
    ]


def remove_structure_cells(cells: list[Fragment]) -> list[Fragment]:
    """Remove a category title above its list, and a description below its skill."""
    removed_cells = set()
    for upper, lower in pairwise(cells):
        is_title = upper.style == cells[0].style and upper.marker == cells[0].marker
        is_subordinate = (
            lower.style != upper.style
            or lower.marker != upper.marker
            or (lower.is_bulleted and lower.top > upper.bottom and 3 < lower.left - upper.left < 30)
        )
        is_list = lower.is_bulleted or len(split_skill_list(lower.text)) > 1
        if CATEGORY.fullmatch(upper.text):
            removed_cells.add(upper)
        elif is_title and is_subordinate and len(split_skill_list(upper.text)) == 1:
            if is_list and not SENTENCE_ENDING.search(lower.text):
                removed_cells.add(upper)
            elif lower.text.count(" ") > 2:
                removed_cells.add(lower)
    return [cell for cell in cells if cell not in removed_cells]


def select_skill_cells(row: Row, kind: SectionKind) -> list[Fragment]:
    if kind in (SectionKind.EXPERIENCE, SectionKind.ACTIVITIES, SectionKind.OTHER_PEOPLE):
        return []
    captioned_cells = list_captioned_cells(row)
    if captioned_cells or kind != SectionKind.SKILLS:
        return captioned_cells
    is_scale = {"상", "중", "하"} <= {cell.text for cell in row.cells[:4]}
    is_footer = bool(PHONE.search(row.text) or EMAIL.search(row.text))
    is_header = classify_caption(row.cells[-1].text) == FieldKind.UNUSED and len(row.cells) == 2
    if (
        is_scale
        or is_header
        or is_footer
        or has_date_range(row.text)
        or OTHER_CATEGORY.match(row.text)
    ):
        return []
    levels = [cell for cell in row.cells[1:] if cell.caption and LEVEL.fullmatch(cell.text)]
    if levels:
        return [row.cells[row.cells.index(levels[0]) - 1]]
    cells = [
        cell for cell in row.cells if cell.field_kind in (None, FieldKind.MIXED, FieldKind.DUTIES)
    ]
    if len(cells) < 2:
        return cells
    has_level_column = len(row.cells) == 3 and LEVEL.fullmatch(row.cells[1].text)
    if has_level_column or (len(cells) == 2 and is_description(cells[1].text)):
        return cells[:1]
    is_category = CATEGORY.fullmatch(cells[0].text) or (
        len(cells) == 2
        and len(split_skill_list(cells[1].text)) > 1
        and not cells[0].is_bulleted
        and len(split_skill_list(cells[0].text)) == 1
    )
    return cells[1:] if is_category else cells


def list_captioned_cells(row: Row) -> list[Fragment]:
    """Return the cells from each skill caption up to the next caption."""
    cells = []
    field_kind = None
    for cell in row.cells:
        field_kind = cell.field_kind if cell.caption else field_kind
        if field_kind == FieldKind.SKILLS:
            cells.append(cell)
    return cells
