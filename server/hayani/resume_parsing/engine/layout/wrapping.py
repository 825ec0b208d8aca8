"""Rejoins text and date ranges that wrap inside a cell or a column."""

import re
from dataclasses import replace
from itertools import pairwise
from math import inf

from hayani.resume_parsing.engine.dates import CURRENT, MONTH_NAME, completes_period, has_date
from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Fragment, Graphics, group_lines
from hayani.resume_parsing.engine.identifiers import EMAIL, PHONE
from hayani.resume_parsing.engine.layout.columns import Column
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary import terms
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption

# Distances are fractions of the font size.
MAX_LINE_GAP = 0.95
CELL_PADDING = 1.2
PARAGRAPH_GAP = 0.35
KNOWN_TERM = re.compile(
    f"치과의원|치과병원|어시스트|치위생학?과|{terms.KOREAN_OCCUPATION}|{terms.KOREAN_SCHOOL_SUFFIX}"
    f"|임플란트|{terms.CLINIC_SUFFIX}|{terms.KOREAN_RANK}|{terms.KOREAN_TASK}"
)
ONE_SYLLABLE_WORDS = "및등월시후전내외중수각총주일약본새"
RANGE_PART = re.compile(
    rf"(?:[-–—~→\s\d./'년월일]|to|부터|까지|{CURRENT}|{MONTH_NAME})+(?:\(.*)?", re.IGNORECASE
)
DEGREE_OR_SCHOOL = re.compile(r"[ABM]\.(?:[A-Z][a-z]?\.)+ |(?:Bachelor|Master|University) of ")
LIST_SEPARATOR = re.compile("[,·|]|(?<![A-Z])/|/(?![A-Z])")
CAPTIONED_LINE = re.compile(r"[^:,]{1,28}:\s|\d{1,2}[.)]\s")


def join_wrapped_lines(column: Column, graphics: Graphics, *, is_list: bool) -> list[Fragment]:
    """Return the cells of column: its fragments, with each continuation line appended.

    is_list means that the column can hold one unmarked item per line.
    """
    lines = join_stacked_dates(sorted(column.fragments, key=lambda line: line.top), graphics)
    dated_lines = [line for line in lines if has_date(line.text)]
    cells = []
    # Maps the last line of each cell that can still continue to that cell.
    open_cells: dict[Fragment, Fragment] = {}
    for lower in lines:
        max_gap = MAX_LINE_GAP * lower.style.size
        open_cells = {
            line: cell for line, cell in open_cells.items() if lower.top - line.bottom < 2 * max_gap
        }
        uppers = [
            line
            for line in open_cells
            if line.overlaps_horizontally(lower) and -2 < lower.top - line.bottom < max_gap
        ]
        is_wrapped = False
        if len(uppers) == 1 and can_continue(upper := uppers[0], lower, graphics):
            are_items = is_list and not (
                open_cells[upper].is_bulleted
                or LIST_SEPARATOR.search(open_cells[upper].text + lower.text)
            )
            are_rows = all(
                any(abs(dated.center_y - line.center_y) < 2 for dated in dated_lines)
                for line in (upper, lower)
            )
            is_wrapped = reads_as_continuation(upper, lower) or (
                not are_items
                and not are_rows
                and is_line_full(upper, lower, column, graphics)
                and not has_paragraph_gap(upper, lower, lines)
            )
        if is_wrapped:
            open_cells[lower] = cell = open_cells.pop(uppers[0])
            cell.append_fragment(lower, choose_separator(cell, lower))
        else:
            open_cells[lower] = replace(lower)
            cells.append(open_cells[lower])
    return cells


def join_stacked_dates(fragments: list[Fragment], graphics: Graphics) -> list[Fragment]:
    """Join the parts of a date range that stand below or beside each other."""
    parts = [part for part in fragments if len(part.text) < 32 and RANGE_PART.fullmatch(part.text)]
    parts = [part for line in group_lines(parts) for part in line]
    joined_parts = set()
    for index, first in enumerate(parts):
        if first in joined_parts:
            continue
        for second in parts[index + 1 : index + 8]:
            is_below = (
                second.overlaps_horizontally(first)
                and second.top - first.bottom < 1.3 * first.style.size
                and not graphics.has_rule_between(first, second)
            )
            is_beside = first.shares_line(second) and 0 < second.left - first.right < 60
            is_adjacent = second not in joined_parts and (is_below or is_beside)
            is_particle = is_beside and second.text == "부터"
            if is_adjacent and (is_particle or completes_period(first.text, second.text)):
                first.append_fragment(second, " ")
                joined_parts.add(second)
    return [fragment for fragment in fragments if fragment not in joined_parts]


def can_continue(upper: Fragment, lower: Fragment, graphics: Graphics) -> bool:
    """Return whether lower matches upper in style and alignment, and starts nothing new."""
    style = upper.end_style or upper.style
    size = style.size
    has_mixed_styles = SOFT_BREAK in upper.text + lower.text and len(upper.text) > 40
    is_centered = abs(upper.center_x - lower.center_x) < 0.4 * size
    max_indent = (12 if ":" in upper.text else 3) * size
    min_indent = -2 if upper.is_bulleted and not lower.text[0].islower() else -inf
    starts_value = any(
        pattern.match(lower.text) for pattern in (CAPTIONED_LINE, DEGREE_OR_SCHOOL, EMAIL, PHONE)
    )
    ends_school_name = re.fullmatch(terms.ENGLISH_SCHOOL, lower.text.lower())
    return (
        not (lower.is_bulleted or starts_value)
        and abs(size - lower.style.size) <= 0.3
        and (style == lower.style or has_mixed_styles)
        and (is_centered or min_indent < lower.left - upper.left < max_indent)
        and not graphics.has_rule_between(upper, lower)
        and not classify_caption(upper.text)
        and not (len(lower.text) > 2 and classify_caption(lower.text) and not ends_school_name)
    )


def has_paragraph_gap(upper: Fragment, lower: Fragment, lines: list[Fragment]) -> bool:
    """Return whether other lines of the same style and column stand clearly closer together."""
    peers = [
        line for line in lines if line.style == upper.style and abs(line.left - upper.left) < 1
    ]
    gaps = [second.top - first.bottom for first, second in pairwise(peers)]
    max_gap = min((gap for gap in gaps if gap > 0), default=inf) + PARAGRAPH_GAP * upper.style.size
    return lower.top - upper.bottom > max_gap


def reads_as_continuation(upper: Fragment, lower: Fragment) -> bool:
    if upper.text.count("(") > upper.text.count(")") and ")" in lower.text:
        return True
    if upper.text.endswith((",", " 및", " and", " of", " in", "&")):
        return True
    if upper.text[-1] in "-~" and completes_period(upper.text, lower.text):
        return True
    is_sentence = upper.text.count(" ") > 1 or upper.is_bulleted
    return (
        is_sentence and upper.text.isascii() and bool(re.match(r"[a-z]+(?:[ ,-]|\.?$)", lower.text))
    )


def is_line_full(upper: Fragment, lower: Fragment, column: Column, graphics: Graphics) -> bool:
    """Return whether the first word of lower would not have fitted at the end of upper."""
    first_word_width = lower.width * (len(lower.text.split()[0]) + 1) / len(lower.text)
    is_right_aligned = (
        abs(upper.right - lower.right) < 1 < abs(upper.left - lower.left) and len(upper.text) < 40
    )
    has_date_at_break = RANGE_PART.fullmatch(lower.text) or (
        has_date(upper.text) and RANGE_PART.fullmatch(upper.text.split()[-1])
    )
    if upper.width + first_word_width < lower.width or is_right_aligned or has_date_at_break:
        return False
    limits = [column.right, *graphics.list_vertical_rule_positions(upper.center_y)]
    limits += [
        other.left
        for other in column.fragments
        if other.top < lower.bottom and other.bottom > upper.top
    ]
    limit = min((x for x in limits if x > upper.right - 1), default=upper.right)
    return limit - upper.right < first_word_width + CELL_PADDING * upper.style.size


def choose_separator(upper: Fragment, lower: Fragment) -> str:
    """Return an empty string if the line break falls inside a word, else a space."""
    if re.search(r"\w[-/·]$", upper.text) or re.search(r"@[\w-]*\.?$|@\S+\.c?o?$", upper.text):
        return ""
    tail, head = re.search(r"[가-힣]+$", upper.text), re.match(r"[가-힣]+", lower.text)
    if upper.has_trailing_space or not tail or not head or not has_hangul(lower.text):
        return " "
    splits_term = any(
        match.start() < len(tail[0]) < match.end()
        for match in KNOWN_TERM.finditer(tail[0] + head[0])
    )
    has_stray_syllable = any(
        len(part) == 1 and part not in ONE_SYLLABLE_WORDS for part in (tail[0], head[0])
    )
    return "" if splits_term or has_stray_syllable else " "
