"""Rejoins text and date ranges that wrap inside a cell or a column."""

import re
from dataclasses import replace

from hayani.resume_parsing.engine.dates import CURRENT, MONTH_NAME, completes_period, has_date
from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Fragment, Graphics, group_lines
from hayani.resume_parsing.engine.layout.columns import Column
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary import terms
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption

# Distances are fractions of the font size.
MAX_LINE_GAP = 0.95
CELL_PADDING = 1.2
KNOWN_TERM = re.compile(
    f"치과의원|치과병원|어시스트|치위생학?과|{terms.KOREAN_OCCUPATION}|{terms.KOREAN_SCHOOL_SUFFIX}"
    f"|임플란트|{terms.CLINIC_SUFFIX}|{terms.KOREAN_RANK}|{terms.KOREAN_TASK}"
)
ONE_SYLLABLE_WORDS = "및등월시후전내외중수각총주일약본새"
RANGE_PART = re.compile(
    rf"(?:[-–—~\s\d./년월일]|to|{CURRENT}|{MONTH_NAME})+(?:\(.*)?", re.IGNORECASE
)
CAPTIONED_LINE = re.compile(r"[^:,]{1,28}:\s|\d{1,2}[.)]\s")


def join_wrapped_lines(column: Column, graphics: Graphics) -> list[Fragment]:
    """Return the cells of column: its fragments, with each continuation line appended."""
    fragments = sorted(column.fragments, key=lambda fragment: fragment.top)
    cells = join_stacked_dates(fragments, graphics)
    dated_fragments = [cell for cell in cells if has_date(cell.text)]
    joined_cells = []
    # Maps the last line of each cell that can still continue to that cell.
    open_cells: dict[Fragment, Fragment] = {}
    for lower in cells:
        max_gap = MAX_LINE_GAP * lower.style.size
        open_cells = {
            line: cell for line, cell in open_cells.items() if lower.top - line.bottom < 2 * max_gap
        }
        uppers = [
            line
            for line in open_cells
            if line.overlaps_horizontally(lower) and -2 < lower.top - line.bottom < max_gap
        ]
        starts_entry = any(abs(dated.top - lower.top) < 2 for dated in dated_fragments) and any(
            dated.shares_line(upper) or dated is lower
            for dated in dated_fragments
            for upper in uppers
        )
        if (
            len(uppers) == 1
            and not starts_entry
            and is_continuation(uppers[0], lower, column, graphics)
        ):
            cell = open_cells.pop(uppers[0])
            cell.append_fragment(lower, choose_separator(cell, lower))
        else:
            cell = replace(lower)
            joined_cells.append(cell)
        open_cells[lower] = cell
    return joined_cells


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
            if is_adjacent and completes_period(first.text, second.text):
                first.append_fragment(second, " ")
                joined_parts.add(second)
    return [fragment for fragment in fragments if fragment not in joined_parts]


def is_continuation(upper: Fragment, lower: Fragment, column: Column, graphics: Graphics) -> bool:
    size = upper.style.size
    has_mixed_styles = SOFT_BREAK in upper.text or SOFT_BREAK in lower.text
    if lower.is_bulleted or abs(size - lower.style.size) > 0.3:
        return False
    if upper.style != lower.style and not (has_mixed_styles and len(upper.text) > 40):
        return False
    is_centered = abs(upper.center_x - lower.center_x) < 0.4 * size
    if not is_centered and lower.left - upper.left > (12 if ":" in upper.text else 3) * size:
        return False
    if upper.is_bulleted and lower.left < upper.left - 2:
        return False
    if graphics.has_rule_between(upper, lower) or CAPTIONED_LINE.match(lower.text):
        return False
    if classify_caption(upper.text) or (classify_caption(lower.text) and len(lower.text) > 2):
        return False
    if len(upper.text) < 40 and has_date(upper.text):
        return False
    return upper.text.endswith((",", " 및", " and", " of", "&")) or is_line_full(
        upper, lower, column, graphics
    )


def is_line_full(upper: Fragment, lower: Fragment, column: Column, graphics: Graphics) -> bool:
    """Return whether the first word of lower would not have fitted at the end of upper."""
    first_word_width = lower.width * (len(lower.text.split()[0]) + 1) / len(lower.text)
    if upper.width + first_word_width < lower.width:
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
