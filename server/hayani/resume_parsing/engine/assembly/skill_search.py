"""Finds a skill list by its content, where no known heading or caption announces it."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from hayani.resume_parsing.engine.assembly.skills import CERTIFICATE, find_skills
from hayani.resume_parsing.engine.dates import has_date, has_date_range
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.identifiers import EMAIL, PHONE
from hayani.resume_parsing.engine.labelling.tokens import list_word_classes
from hayani.resume_parsing.engine.layout.block_titles import get_format, is_value
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.skill_lists import (
    CATEGORY_PREFIX,
    count_known_skills,
    is_skill_list,
    split_skill_list,
)
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import SENTENCE_ENDING, classify_word

# Fewer skills than this come from a side remark, such as 특기, and not from the main list.
MIN_ANNOUNCED_SKILL_COUNT = 3
# In points. A gap that exceeds the one above it by this much ends a list or an entry.
MIN_GAP_INCREASE = 6
JOB_KINDS = (SectionKind.EXPERIENCE, SectionKind.HISTORY, SectionKind.ACTIVITIES)
# Courses, subjects, practicums and preferences are named after tasks too.
OTHER_TOPIC = re.compile(
    r"세미나|워크[숍샵]|특강|과정|연수|수료|이수|과목|학회|실습|봉사|희망|관심|\w\w[학론]\b"
    r"|course|seminar|workshop|interest",
    re.IGNORECASE,
)


@dataclass(slots=True)
class Candidate:
    """Consecutive rows of list items that are set alike."""

    section: Section
    start_index: int
    rows: list[Row]

    @property
    def cells(self) -> list[Fragment]:
        return [cell for row in self.rows for cell in row.cells]

    @property
    def texts(self) -> list[str]:
        return [cell.text for cell in self.cells]


def split_off_skill_list(sections: list[Section]) -> list[Section]:
    """Move the longest list of tasks and tools that no entry owns to a section of its own."""
    if len(find_skills(sections)) >= MIN_ANNOUNCED_SKILL_COUNT:
        return sections
    candidates = [
        candidate
        for section in sections
        if section.kind not in (SectionKind.SKILLS, SectionKind.OTHER_PEOPLE)
        for candidate in find_candidates(section)
        if is_skill_list(candidate.texts) and is_unowned(candidate)
    ]
    if not candidates:
        return sections
    best = max(candidates, key=lambda candidate: count_known_skills(candidate.texts))
    remainder = remove_cells(best.section, {find_title(best), *best.cells})
    return [
        *(remainder if section is best.section else section for section in sections),
        Section(SectionKind.SKILLS, "", best.rows),
    ]


def find_candidates(section: Section) -> Iterator[Candidate]:
    candidate = Candidate(section, 0, [])
    for index, row in enumerate(section.rows):
        items = Row(select_items(row), row.gap_above)
        if candidate.rows and continues_list(candidate.rows, items):
            candidate.rows.append(items)
            continue
        if candidate.rows:
            yield candidate
        candidate = Candidate(section, index, [items] if items.cells else [])
    if candidate.rows:
        yield candidate


def select_items(row: Row) -> list[Fragment]:
    """Return the cells of an undated row that hold a list each, or else one item each."""
    if any(has_date(cell.text) for cell in row.cells) or OTHER_TOPIC.search(row.text):
        return []
    items = list(filter(can_be_item, row.cells))
    lists = list(filter(is_list, items))
    if lists and not is_list(row.cells[0]) and len(items) <= 2 * len(lists) + 1:
        return lists
    return items if items == row.cells else lists


def can_be_item(cell: Fragment) -> bool:
    return not (
        cell.field_kind in (FieldKind.DUTIES, FieldKind.UNUSED)
        or is_organization(cell)
        or any(pattern.search(cell.text) for pattern in (SENTENCE_ENDING, PHONE, EMAIL))
        or (CERTIFICATE.search(cell.text) and not is_list(cell))
    )


def is_list(cell: Fragment) -> bool:
    return len(split_skill_list(cell.text)) > 1


def continues_list(rows: list[Row], row: Row) -> bool:
    if not row.cells or get_format(row.cells[-1]) != get_format(rows[-1].cells[-1]):
        return False
    # A lone phrase above a list is its title, also if both are set alike.
    follows_title = len(rows) == len(rows[0].cells) == 1 and not is_list(rows[0].cells[0])
    if follows_title and (len(row.cells) > 1 or is_list(row.cells[0])):
        return False
    return row.gap_above < rows[-1].gap_above + MIN_GAP_INCREASE


def find_title(candidate: Candidate) -> Fragment | None:
    """Return the short phrase that stands before, beside or above the first item."""
    first, index = candidate.cells[0], candidate.start_index
    row = candidate.section.rows[index]
    if cell_index := row.cells.index(first):
        title = row.cells[cell_index - 1]
    elif first.caption and not first.field_kind:
        title = replace(first, text=first.caption)
    elif prefix := CATEGORY_PREFIX.fullmatch(first.text):
        title = replace(first, text=prefix[1])
    elif index and is_title_row(candidate.section.rows[index - 1], row):
        title = candidate.section.rows[index - 1].cells[0]
    else:
        return None
    return None if is_value(title.text) else title


def is_title_row(row: Row, next_row: Row) -> bool:
    is_larger = row.cells[0].style.size > next_row.cells[0].style.size
    return len(row.cells) == 1 and (is_larger or row.gap_above > next_row.gap_above)


def is_unowned(candidate: Candidate) -> bool:
    """Return whether candidate describes neither an entry nor the topic of its heading."""
    section, title = candidate.section, find_title(candidate)
    if OTHER_TOPIC.search(title.text if title else section.heading):
        return False
    header_rows = list(filter(is_entry_header, section.rows[: candidate.start_index]))
    if title is None:
        follows_period = any(has_date_range(row.text) for row in header_rows)
        return not follows_period and section.kind not in (*JOB_KINDS, SectionKind.EXTRAS)
    # The caption of a description recurs in each entry.
    if sum(title.text in row.text for row in section.rows) > 1:
        return False
    follows_job = header_rows and (
        section.kind in JOB_KINDS or "clinic" in list_word_classes(header_rows[-1].text)
    )
    return not follows_job or is_apart_from_job(candidate, title, header_rows)


def is_entry_header(row: Row) -> bool:
    return has_date(row.text) or any(map(is_organization, row.cells))


def is_organization(cell: Fragment) -> bool:
    return classify_word(cell.text.split()[-1]) in ("clinic", "school")


def is_apart_from_job(candidate: Candidate, title: Fragment, header_rows: list[Row]) -> bool:
    """Return whether a title larger than the job headers, or a wide gap, ends the last job."""
    if all(title.style.size > cell.style.size for row in header_rows for cell in row.cells):
        return True
    section_rows = candidate.section.rows
    rows = section_rows[section_rows.index(header_rows[-1]) : candidate.start_index + 1]
    # The gap above the first row of a section says nothing about the spacing of an entry.
    gaps = [0 if row is section_rows[0] else row.gap_above for row in rows]
    end_index = gaps.index(max(gaps[1:]), 1)
    has_wide_gap = gaps[end_index] > gaps[end_index - 1] + MIN_GAP_INCREASE
    # The first list below the only job is its duties, however wide the gap.
    is_only_job = sum(has_date(row.text) for row in header_rows) < 2
    has_duties = any("task" in list_word_classes(row.text) for row in rows[:end_index])
    return has_wide_gap and (has_duties or not is_only_job)


def remove_cells(section: Section, cells: set[Fragment | None]) -> Section:
    rows = [
        Row([cell for cell in row.cells if cell not in cells], row.gap_above)
        for row in section.rows
    ]
    return replace(section, rows=[row for row in rows if row.cells])
