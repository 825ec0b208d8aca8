"""Stage 2: arranges positioned words into sections of rows and cells, in reading order."""

import re
from dataclasses import dataclass, replace

from hayani.resume_parsing.engine.dates import has_date_range
from hayani.resume_parsing.engine.geometry import Document, Fragment, Graphics, Row, group_lines
from hayani.resume_parsing.engine.layout.block_titles import is_value
from hayani.resume_parsing.engine.layout.captions import attach_captions
from hayani.resume_parsing.engine.layout.columns import Column, split_cards, split_columns
from hayani.resume_parsing.engine.layout.headings import ENTRY_KINDS, Heading, find_headings
from hayani.resume_parsing.engine.layout.lines import build_fragments
from hayani.resume_parsing.engine.layout.merged_cells import move_to_cell_top
from hayani.resume_parsing.engine.layout.section_kinds import refine_kind
from hayani.resume_parsing.engine.layout.wrapping import join_wrapped_lines
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind, guess_section_kind
from hayani.resume_parsing.engine.vocabulary.terms import CLOSING_TEXT

# In points. The gap at a page break is unknown, so it gets the value of an ordinary line gap.
RULE_GAP_BONUS = 8
FIRST_ROW_GAP = 100
PAGE_BREAK_GAP = 7
SKILL_CATEGORY_KINDS = (
    SectionKind.SKILLS,
    SectionKind.EXTRAS,
    SectionKind.UNKNOWN,
    SectionKind.ACTIVITIES,
)


@dataclass(slots=True)
class Section:
    kind: SectionKind
    heading: str
    rows: list[Row]


def build_sections(document: Document) -> list[Section]:
    fragments = build_fragments(document)
    if not fragments:
        return []
    headings = find_headings(fragments, document)
    page_box = document.pages[0].box
    left_margin = min(fragment.left for fragment in fragments) - page_box.left
    text_right = max(page_box.right - left_margin, *(fragment.right for fragment in fragments))
    sections = [Section(SectionKind.PROFILE, "", [])]
    prominent = {fragment for fragment, heading in headings.items() if heading.is_prominent}
    for column in split_columns(Column(fragments, text_right), prominent, document):
        if column.is_beside_previous and not continues_entry(column, sections[-1], headings):
            sections.append(Section(SectionKind.PROFILE, "", []))
        for heading, content in split_at_headings(column.fragments, headings, document.graphics):
            if heading:
                kind = refine_kind(headings[heading].kind, heading.text, content)
                sections.append(Section(kind, heading.text, []))
            for card in split_cards(Column(content, column.right)):
                is_list = sections[-1].kind in (SectionKind.SKILLS, SectionKind.CERTIFICATES)
                cells = join_wrapped_lines(card, document.graphics, is_list=is_list)
                sections[-1].rows += attach_captions(build_rows(cells, document), document.graphics)
    return [part for section in sections for part in split_off_closing(section)]


def split_off_closing(section: Section) -> list[Section]:
    """End a section at the declaration or signature that closes the document."""
    for index, row in enumerate(section.rows):
        if section.kind != SectionKind.OTHER_PEOPLE and CLOSING_TEXT.search(row.text):
            closing = Section(SectionKind.PROFILE, "", section.rows[index:])
            return [replace(section, rows=section.rows[:index]), closing]
    return [section]


def continues_entry(column: Column, section: Section, headings: dict[Fragment, Heading]) -> bool:
    """Recognise a column that starts inside an entry, which flows in from the previous column."""
    first = min(column.fragments, key=lambda fragment: fragment.top)
    is_entry_text = first.marker in ("•", "-", "·") or has_date_range(first.text)
    is_unfinished = section.kind in ENTRY_KINDS and not section.rows
    return first not in headings and (
        is_unfinished or (section.kind == SectionKind.EXPERIENCE and is_entry_text)
    )


def split_at_headings(
    fragments: list[Fragment], headings: dict[Fragment, Heading], graphics: Graphics
) -> list[tuple[Fragment | None, list[Fragment]]]:
    """Return each heading with its content. The first item continues the previous section."""
    groups: list[tuple[Fragment | None, list[Fragment]]] = [(None, [])]
    for line in group_lines(fragments):
        for fragment in line:
            current, content = groups[-1]
            if fragment not in headings and is_next_row_label(fragment, current, content):
                headings[fragment] = Heading(guess_section_kind(fragment.text), True, True)
                # A label that is centred in its cell stands below the first lines of its content.
                move_to_cell_top(fragment, fragments, graphics)
                groups[-1] = (current, [item for item in content if item.center_y < fragment.top])
                groups.append(
                    (fragment, [item for item in content if item.center_y >= fragment.top])
                )
            elif fragment not in headings:
                content.append(fragment)
            elif current and is_subheading(fragment.text, headings[fragment], headings[current]):
                fragment.text += ":"
                content.append(fragment)
            else:
                groups.append((fragment, []))
    return groups


def is_next_row_label(
    fragment: Fragment, heading: Fragment | None, content: list[Fragment]
) -> bool:
    """Recognise a title below a heading that stands beside its content, as in a form."""
    if not (heading and content and fragment.overlaps_horizontally(heading)):
        return False
    is_beside_content = content[0].top < heading.bottom or heading.height < heading.style.size
    return (
        is_beside_content
        and not fragment.is_bulleted
        and all(item.left > heading.right + heading.style.size for item in content)
        and not is_value(fragment.text)
        and not classify_caption(fragment.text)
    )


def is_subheading(text: str, heading: Heading, parent: Heading) -> bool:
    """Recognise a label inside a section, such as Languages in Skills or Projects in a job."""
    if parent.kind in ENTRY_KINDS and classify_caption(text) == FieldKind.DUTIES:
        return True
    if heading.is_major or not parent.is_major:
        return False
    if parent.kind == SectionKind.SKILLS:
        return heading.kind in SKILL_CATEGORY_KINDS
    return parent.kind in (SectionKind.EXPERIENCE, SectionKind.EDUCATION) and heading.kind not in (
        SectionKind.EXPERIENCE,
        SectionKind.EDUCATION,
    )


def build_rows(fragments: list[Fragment], document: Document) -> list[Row]:
    rows: list[Row] = []
    page_tops = [page.box.top for page in document.pages]
    for cells in group_lines(fragments):
        gap = (
            measure_row_gap(rows[-1].cells, cells, document.graphics, page_tops)
            if rows
            else FIRST_ROW_GAP
        )
        rows.append(Row(join_date_cells(cells), gap))
    return rows


def measure_row_gap(
    upper_cells: list[Fragment], cells: list[Fragment], graphics: Graphics, page_tops: list[float]
) -> float:
    upper = max(upper_cells, key=lambda cell: cell.bottom)
    lower = min(cells, key=lambda cell: cell.top)
    if any(upper.top < page_top < lower.bottom for page_top in page_tops):
        return PAGE_BREAK_GAP
    return lower.top - upper.bottom + RULE_GAP_BONUS * graphics.has_rule_between(upper, lower)


def join_date_cells(cells: list[Fragment]) -> list[Fragment]:
    """Join the year, month and day that a form holds in separate cells."""
    joined_cells = [cells[0]]
    for cell in cells[1:]:
        previous = joined_cells[-1]
        is_partial_date = re.fullmatch(r"(?:19|20)\d\d(?:년|\.\d\d?)?", previous.text)
        if is_partial_date and re.fullmatch(r"\d\d?[월일]?", cell.text):
            previous.text, cell.text = previous.text.rstrip("년"), cell.text.rstrip("월일")
            previous.append_fragment(cell, ".")
        else:
            joined_cells.append(cell)
    return joined_cells
