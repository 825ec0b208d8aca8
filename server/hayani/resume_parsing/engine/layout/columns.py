"""Separates page columns and side-by-side cards, and leaves the columns of a table together.

A gutter divides page columns only if a section heading stands to its right. It divides cards
only if date ranges stand on both of its sides.
"""

from collections import Counter
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from itertools import pairwise
from math import inf

from hayani.resume_parsing.engine.dates import has_date, has_date_range
from hayani.resume_parsing.engine.geometry import Box, Document, Fragment

MIN_GUTTER_WIDTH = 6
MAX_HEADING_INDENT = 30
ALIGNED_GUTTER_WEIGHT = 1.4


@dataclass(slots=True)
class Column:
    fragments: list[Fragment]
    # The x at which text wraps.
    right: float
    # True if the column starts beside the previous one, so it cannot continue its section.
    is_beside_previous: bool = False


@dataclass(slots=True)
class Split:
    left: list[Fragment]
    right: list[Fragment]

    @property
    def right_edge(self) -> float:
        """The x at which the right side starts."""
        return min(fragment.left for fragment in self.right)

    @property
    def gutter_width(self) -> float:
        return self.right_edge - max(fragment.right for fragment in self.left)


def split_columns(
    column: Column, headings: Collection[Fragment], document: Document
) -> list[Column]:
    """Return the parts of column in reading order."""
    split = max(
        find_splits(column.fragments, headings, document),
        key=lambda split: rank_split(split, headings, column.right),
        default=None,
    )
    if split is None:
        return [column]
    inside = {*split.left, *split.right}
    top = min(fragment.top for fragment in inside)
    outside = [fragment for fragment in column.fragments if fragment not in inside]
    parts = (
        Column(
            [fragment for fragment in outside if fragment.top < top],
            column.right,
            column.is_beside_previous,
        ),
        Column(split.left, split.right_edge - 2 * MIN_GUTTER_WIDTH),
        Column(split.right, column.right, is_beside_previous=True),
        Column([fragment for fragment in outside if fragment.top >= top], column.right),
    )
    return [
        result
        for part in parts
        if part.fragments
        for result in split_columns(part, headings, document)
    ]


def rank_split(
    split: Split, headings: Collection[Fragment], column_right: float
) -> tuple[float, float]:
    """Prefer the gutter that divides the most text, and one that the headings are aligned to."""
    heading = min((item for item in split.right if item in headings), key=lambda item: item.left)
    indent = heading.left - split.right_edge
    is_aligned = min(indent, abs(column_right - heading.right - indent)) < MAX_HEADING_INDENT
    weight = ALIGNED_GUTTER_WEIGHT if is_aligned else 1
    # The page header above the first heading has wide gaps of its own, so it does not count.
    fragments = split.left + split.right
    top = min(fragment.top for fragment in fragments if fragment in headings)
    return weight * sum(fragment.bottom > top for fragment in fragments), split.gutter_width


def divide_at(fragments: list[Fragment], x: float) -> Split:
    return Split(
        [fragment for fragment in fragments if fragment.left < x],
        [fragment for fragment in fragments if fragment.left >= x],
    )


def list_gutter_positions(fragments: list[Fragment]) -> list[int]:
    return sorted({int(fragment.left) - 1 for fragment in fragments})[1:]


def find_splits(
    fragments: list[Fragment], headings: Collection[Fragment], document: Document
) -> Iterator[Split]:
    own_headings = [fragment for fragment in fragments if fragment in headings]
    rule_starts = {
        rule: find_rule_start(rule, own_headings) for rule in document.graphics.horizontal_rules
    }
    for x in list_gutter_positions(fragments):
        heading_positions = [heading.center_y for heading in own_headings if heading.left >= x]
        if not heading_positions:
            return
        obstacles: list[Box] = [item for item in fragments if item.left < x < item.right]
        obstacles += [rule for rule, start in rule_starts.items() if start < x < rule.right]
        edges = [(-inf, -inf), *sorted((box.top, box.bottom) for box in obstacles), (inf, inf)]
        for (_, top), (bottom, _) in pairwise(edges):
            if any(top < y < bottom for y in heading_positions):
                band = [fragment for fragment in fragments if top < fragment.center_y < bottom]
                split = trim_split(divide_at(band, x), headings, document, bottom)
                if is_column_split(split, headings):
                    yield split


def find_rule_start(rule: Box, headings: list[Fragment]) -> float:
    """Return the x from which rule blocks a gutter: past its indent, or past a heading on it."""
    row_headings = [heading for heading in headings if rule.left < heading.left + 1]
    return min([rule.left + 2 * MAX_HEADING_INDENT, *(heading.right for heading in row_headings)])


def trim_split(
    split: Split, headings: Collection[Fragment], document: Document, band_bottom: float
) -> Split:
    """Remove the rows above and below the columns that belong to full-width sections."""
    top = find_columns_top(split, headings)
    bottom = find_columns_bottom(split, headings, document, band_bottom)
    return Split(
        [fragment for fragment in split.left if top < fragment.center_y < bottom],
        [fragment for fragment in split.right if top < fragment.center_y < bottom],
    )


def find_columns_top(split: Split, headings: Collection[Fragment]) -> float:
    """Start at the first right heading if the text above it ends rows of the left side."""
    first_heading = min(
        (item for item in split.right if item in headings), key=lambda heading: heading.top
    )
    leading = [fragment for fragment in split.right if fragment.bottom < first_heading.top]
    has_peer = any(item in headings and item.shares_line(first_heading) for item in split.left)
    if not leading:
        return first_heading.top if has_peer else -inf
    is_dated = any(has_date(fragment.text) for fragment in leading) or any(
        has_date_range(item.text) and any(map(item.shares_line, leading)) for item in split.left
    )
    return (
        first_heading.top if are_row_ends(leading, split.left) or (has_peer and is_dated) else -inf
    )


def find_columns_bottom(
    split: Split, headings: Collection[Fragment], document: Document, band_bottom: float
) -> float:
    """End at the first full-width section, or at the page on which text crosses the gutter."""
    last_top = max(fragment.top for fragment in split.right if fragment in headings)
    boxes = [page.box for page in document.pages]
    limits = [
        band_bottom,
        *(box.top for box in boxes if last_top < box.top < band_bottom < box.bottom),
    ]
    for heading in split.left:
        if heading not in headings or heading.top <= last_top:
            continue
        trailing = [
            fragment
            for fragment in split.right
            if fragment.bottom > heading.top - heading.height / 2
        ]
        if trailing:
            first = min(trailing, key=lambda item: item.top)
            starts_with_date = has_date_range(first.text) and are_row_ends([first], split.left)
            is_full_width = first.top > heading.bottom and (
                starts_with_date or are_row_ends(trailing, split.left)
            )
        else:
            is_full_width = any(box.top < heading.top and band_bottom < box.bottom for box in boxes)
        if is_full_width:
            limits.append(heading.top)
    return min(limits)


def are_row_ends(right_fragments: list[Fragment], left_fragments: list[Fragment]) -> bool:
    """Return whether nearly all of right_fragments continue a line of left_fragments."""
    aligned_count = sum(
        any(abs(left.center_y - right.center_y) < 2.5 for left in left_fragments)
        for right in right_fragments
    )
    return aligned_count >= 0.8 * len(right_fragments)


def is_column_split(split: Split, headings: Collection[Fragment]) -> bool:
    right_heading_count = sum(fragment in headings for fragment in split.right)
    if not split.left or not 0 < right_heading_count < len(split.right):
        return False
    if split.gutter_width < MIN_GUTTER_WIDTH:
        return False
    if left_heading_count := sum(fragment in headings for fragment in split.left):
        # A side that holds little but headings is a rail beside its content.
        return 2 * left_heading_count <= len(split.left)
    # Without a heading, the left side is a sidebar only if the right side has a margin of its
    # own and the left side is not the date rail of a timeline.
    margin = split.right_edge + MAX_HEADING_INDENT / 2
    counts = Counter(fragment in headings for fragment in split.right if fragment.left < margin)
    has_own_margin = counts[True] > 1 and counts[False] > 0
    return has_own_margin and sum(has_date(fragment.text) for fragment in split.left) < 2


def split_cards(column: Column) -> list[Column]:
    """Divide the content of one section at each gutter between dated cards."""
    ranges = [fragment for fragment in column.fragments if has_date_range(fragment.text)]
    pairs = [
        (left, right)
        for left in ranges
        for right in ranges
        if left.right < right.left and abs(left.top - right.top) < 3 * left.height
    ]
    splits = [
        divide_at(column.fragments, x)
        for x in list_gutter_positions(column.fragments)
        if any(left.right < x < right.left for left, right in pairs)
        and not any(fragment.left < x < fragment.right for fragment in column.fragments)
    ]
    if not splits:
        return [column]
    # Cards are congruent, so the second starts one date-to-date distance after the first.
    card_pitch = min(right.left - left.left for left, right in pairs)
    expected_edge = min(fragment.left for fragment in column.fragments) + card_pitch
    split = min(splits, key=lambda split: abs(split.right_edge - expected_edge))
    first_card = Column(split.left, split.right_edge - 2 * MIN_GUTTER_WIDTH)
    return [first_card, *split_cards(Column(split.right, column.right))]
