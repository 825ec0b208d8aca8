"""Reads skills from skill sections and from cells with a skill caption."""

import re

from hayani.resume_parsing.engine.dates import has_date_range
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.skill_lists import LEVEL, is_skill, split_skill_list
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import SENTENCE_ENDING

CATEGORY_PREFIX = re.compile(r"([^:,]{1,32}?)\s*(?::|\s[-–—]\s|\])\s*(.+)")
CATEGORY = re.compile(
    r"임상|진료|전산|행정|사무|데스크|디지털|컴퓨터|프로그램|소프트웨어|장비|기타|경영|OA|.*:",
    re.IGNORECASE,
)
OTHER_CATEGORY = re.compile(
    r"interests|hobbies|certific|licen[cs]|awards|취미|자격|면허", re.IGNORECASE
)


def find_skills(sections: list[Section]) -> list[Finding]:
    return [
        Finding(skill, cell.text)
        for section in sections
        for row in section.rows
        for cell in select_skill_cells(row, section.kind)
        for skill in read_skills(cell.text)
    ]


def select_skill_cells(row: Row, kind: SectionKind) -> list[Fragment]:
    if kind in (SectionKind.EXPERIENCE, SectionKind.ACTIVITIES, SectionKind.OTHER_PEOPLE):
        return []
    captioned_cells = [cell for cell in row.cells if cell.field_kind == FieldKind.SKILLS]
    if captioned_cells or kind != SectionKind.SKILLS:
        return captioned_cells
    if has_date_range(row.text) or OTHER_CATEGORY.match(row.text):
        return []
    cells = [
        cell for cell in row.cells if cell.field_kind in (None, FieldKind.MIXED, FieldKind.DUTIES)
    ]
    if len(cells) < 2:
        return cells
    if len(cells) == 3 and LEVEL.fullmatch(cells[1].text):
        return cells[:1]
    is_category = CATEGORY.fullmatch(cells[0].text) or (
        len(cells) == 2
        and len(split_skill_list(cells[1].text)) > 1
        and not cells[0].is_bulleted
        and len(split_skill_list(cells[0].text)) == 1
    )
    return cells[1:] if is_category else cells


def read_skills(text: str) -> list[str]:
    """Read "category: a, b", "skill: level or description" or a plain list."""
    if prefix := CATEGORY_PREFIX.fullmatch(text):
        is_description = LEVEL.match(prefix[2]) or SENTENCE_ENDING.search(prefix[2])
        text = prefix[1] if is_description else prefix[2]
    if SENTENCE_ENDING.search(text):
        return []
    return [skill for skill in split_skill_list(text) if is_skill(skill)]
