"""Attaches column headers and form labels to the cells that they describe."""

import re
from dataclasses import replace
from itertools import pairwise

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.geometry import Fragment, Graphics, Row
from hayani.resume_parsing.engine.text import EDGE_PUNCTUATION, build_key
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.terms import NAME_WORD_CLASSES, classify_word

CAPTION_END = re.compile(
    r"(?P<colon>\s*[:\]]\s*)|\s+[|-]\s+|\s{2}|(?<=담당업무|주요업무|주요직무|퇴사사유|이직사유) "
    r"|(?<=[가-힣]{3}) (?=\d{4})"
)
JOB_STATEMENT = re.compile(
    r"(?P<employer>.+?) *에서 +(?P<role>.{2,14}?) *(?:\(으\)|으)?로 (?:근무|재직) ?[중함]?\.?"
)
# 입사 and 졸업 are captions before a date, and otherwise state what happened on a date.
EVENT_KINDS = (FieldKind.START, FieldKind.END)
# A row with fewer cells has merged ones, to which the column headers do not apply.
MIN_FILLED_COLUMN_RATIO = 0.4
LIST_KINDS = (FieldKind.DUTIES, FieldKind.SKILLS)


def is_header_row(cells: list[Fragment]) -> bool:
    if len(cells) < 2 or any(re.search(r"\d\d|@", cell.text) for cell in cells):
        return False
    kinds = [classify_caption(cell.text) for cell in cells]
    has_adjacent_captions = any(left and right for left, right in pairwise(kinds))
    has_name_value = any(
        left in (FieldKind.NAME, FieldKind.OTHER_PERSON) and not right
        for left, right in pairwise(kinds)
    )
    if has_name_value:
        return False
    return (has_adjacent_captions and kinds.count(None) < len(kinds) / 2) or (
        len(cells) > 2
        and any(kinds)
        and all(cell.style.is_bold and can_be_caption(cell.text) for cell in cells)
    )


def is_header_remainder(cells: list[Fragment]) -> bool:
    """Recognise the second line of column headers such as "근무처 (직위)"."""
    return all(cell.text.startswith("(") and can_be_caption(cell.text) for cell in cells)


def can_be_caption(text: str) -> bool:
    """Accept any short text that is no number, organization or job title."""
    words = text.split()
    is_name = len(text) > 2 and classify_word(words[-1]) in NAME_WORD_CLASSES
    return bool(classify_caption(text)) or not (len(words) > 3 or is_name or re.search(r"\d", text))


def attach_captions(rows: list[Row], graphics: Graphics) -> list[Row]:
    """Return rows without their captions, which move into the cells that hold the values."""
    headers: list[Fragment] = []
    pending_caption: Fragment | None = None
    pending_gap = 0.0
    value_rows: list[Row] = []
    form_labels = [
        cell
        for row in rows
        if not is_header_row(row.cells)
        for cell in row.cells[:-1]
        if classify_caption(cell.text) not in (None, *EVENT_KINDS)
    ]
    for row in rows:
        pending_gap = max(pending_gap, row.gap_above)
        if is_header_row(row.cells):
            is_second_tier = all(classify_caption(cell.text) in EVENT_KINDS for cell in row.cells)
            headers = row.cells + headers if is_second_tier else row.cells
            continue
        if headers and not value_rows and is_header_remainder(row.cells):
            continue
        first_kind = classify_caption(row.cells[0].text)
        if len(row.cells) == 1 and first_kind and first_kind not in EVENT_KINDS:
            pending_caption = row.cells[0]
            continue
        if headers and len(row.cells) > max(1, len(headers) * MIN_FILLED_COLUMN_RATIO):
            attach_headers(row.cells, headers, graphics)
        elif pending_caption and not has_date(row.cells[0].text):
            set_caption(row.cells[0], pending_caption.text)
        elif value_rows:
            continue_list(row.cells[0], value_rows[-1])
        cells = attach_left_captions(row.cells, form_labels)
        cells = [part for cell in cells for part in split_inline(cell)]
        cells = [part for cell in cells for part in split_job_statement(cell)]
        if cells:
            value_rows.append(Row(cells, pending_gap))
        pending_caption, pending_gap = None, 0
    mark_departments([cell for row in value_rows for cell in row.cells])
    return value_rows


def mark_departments(cells: list[Fragment]) -> None:
    """소속 names the department where another caption names the employer."""
    employers = [cell for cell in cells if cell.field_kind == FieldKind.EMPLOYER]
    affiliations = [cell for cell in employers if build_key(cell.caption) == "소속"]
    if len(affiliations) < len(employers):
        for cell in affiliations:
            cell.field_kind = FieldKind.UNUSED


def set_caption(cell: Fragment, caption: str) -> None:
    cell.caption, cell.field_kind = (
        caption.strip(EDGE_PUNCTUATION + "[]("),
        classify_caption(caption),
    )


def attach_headers(cells: list[Fragment], headers: list[Fragment], graphics: Graphics) -> None:
    """Pair cells and headers in order if every column is filled, and otherwise by position."""
    is_full_row = len(cells) == len(headers) and all(
        left.right < right.left for left, right in (*pairwise(cells), *pairwise(headers))
    )
    for index, cell in enumerate(cells):
        header = headers[index] if is_full_row else find_header(cell, headers, graphics)
        set_caption(cell, header.text)


def find_header(cell: Fragment, headers: list[Fragment], graphics: Graphics) -> Fragment:
    """Return the best aligned of the headers that the fewest ruled lines divide from cell."""
    rule_positions = graphics.list_vertical_rule_positions(cell.center_y)

    def measure_distance(header: Fragment) -> tuple[int, float]:
        rule_count = sum((x < cell.center_x) != (x < header.center_x) for x in rule_positions)
        return rule_count, min(
            abs(header.left - cell.left),
            abs(header.center_x - cell.center_x),
            abs(header.right - cell.right),
        )

    return min(headers, key=measure_distance)


def continue_list(cell: Fragment, previous_row: Row) -> None:
    """Give cell the caption of the list item directly above it."""
    for above in previous_row.cells:
        is_centered = not cell.is_bulleted and abs(above.center_x - cell.center_x) < 2
        is_aligned = is_centered or abs(above.left - cell.left) < 2
        is_alike = above.style == cell.style and above.is_bulleted == cell.is_bulleted
        if above.field_kind in LIST_KINDS and is_aligned and is_alike and not has_date(cell.text):
            set_caption(cell, above.caption)


def attach_left_captions(cells: list[Fragment], form_labels: list[Fragment]) -> list[Fragment]:
    values = []
    for cell, following in zip(cells, [*cells[1:], None], strict=True):
        kind = classify_caption(cell.text)
        is_event = kind in EVENT_KINDS and not (following and has_date(following.text))
        if following and not is_event and (kind or is_unknown_label(cell, form_labels)):
            set_caption(following, cell.text)
        else:
            values.append(cell)
    return values


def is_unknown_label(cell: Fragment, form_labels: list[Fragment]) -> bool:
    """Recognise a label of unknown wording in a column of labels that are set like it."""
    peer_count = sum(
        label.style == cell.style and label.is_aligned_with(cell) for label in form_labels
    )
    return peer_count > 1 and not cell.caption and can_be_caption(cell.text)


def split_inline(cell: Fragment) -> list[Fragment]:
    """Split text such as "근무처: 한빛치과 / 직위: 팀장" into one captioned cell per value."""
    parts = [cell]
    value_start = 0
    for mark in CAPTION_END.finditer(cell.text):
        caption_start = find_caption_start(cell.text, value_start, mark)
        if caption_start is not None:
            value = cell.text[value_start:caption_start].rstrip(" ,|/·([")
            parts[-1] = replace(parts[-1], text=value)
            parts.append(replace(cell, text=cell.text[mark.end() :], marker=""))
            parts[-1].left += cell.width * mark.end() / len(cell.text)
            set_caption(parts[-1], cell.text[caption_start : mark.start()])
            value_start = mark.end()
    return [part for part in parts if part.text.strip(EDGE_PUNCTUATION)]


def split_job_statement(cell: Fragment) -> list[Fragment]:
    """Split text such as "한빛치과에서 팀장으로 근무", whose particles serve as captions."""
    statement = JOB_STATEMENT.fullmatch(cell.text)
    if not statement or cell.field_kind in LIST_KINDS:
        return [cell]
    return [
        replace(cell, text=statement["employer"]),
        replace(cell, text=statement["role"], marker="", field_kind=FieldKind.ROLE),
    ]


def find_caption_start(text: str, start: int, mark: re.Match[str]) -> int | None:
    """Return the index of the longest caption in text[start:] that ends at mark."""
    has_colon = bool(mark["colon"])
    for index in range(max(start, mark.start() - 24), mark.start()):
        starts_phrase = index == 0 or text[:index].endswith(("  ", "| ", "· ", "/ "))
        if starts_phrase or (has_colon and text[index - 1] in " (" and not text[index].isascii()):
            kind = classify_caption(text[index : mark.start()])
            if kind and (has_colon or kind not in EVENT_KINDS):
                return index
    return None
