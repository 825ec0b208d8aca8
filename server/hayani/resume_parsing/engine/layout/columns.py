"""Separates page columns and side-by-side cards, and leaves the columns of a table together.

A gutter divides page columns only if a section heading stands to its right. It divides cards
only if date ranges stand on both of its sides.
"""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from itertools import pairwise
from math import inf

from hayani.resume_parsing.engine.dates import has_date, has_date_range
from hayani.resume_parsing.engine.geometry import Box, Document, Fragment

MIN_GUTTER_WIDTH = 6
MAX_HEADING_INDENT = 30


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
        key=lambda split: rank_split(split, headings),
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


def rank_split(split: Split, headings: Collection[Fragment]) -> tuple[bool, int, float]:
    heading_left = min(fragment.left for fragment in split.right if fragment in headings)
    starts_at_heading = heading_left - split.right_edge < MAX_HEADING_INDENT
    return starts_at_heading, len(split.left) + len(split.right), split.gutter_width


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
    for x in list_gutter_positions(fragments):
        heading_positions = [heading.center_y for heading in own_headings if heading.left >= x]
        if not heading_positions:
            return
        obstacles: list[Box] = [item for item in fragments if item.left < x < item.right]
        obstacles += [
            rule
            for rule in document.graphics.horizontal_rules
            if rule.left + 2 * MAX_HEADING_INDENT < x < rule.right
        ]
        edges = [(-inf, -inf), *sorted((box.top, box.bottom) for box in obstacles), (inf, inf)]
        for (_, top), (bottom, _) in pairwise(edges):
            if any(top < y < bottom for y in heading_positions):
                band = [fragment for fragment in fragments if top < fragment.center_y < bottom]
                split = trim_split(divide_at(band, x), headings, document, bottom)
                if is_column_split(split, headings):
                    yield split


def trim_split(
    split: Split, headings: Collection[Fragment], document: Document, bottom: float
) -> Split:
    """Remove the rows above and below the columns that belong to full-width sections."""
    left_headings = [fragment for fragment in split.left if fragment in headings]
    right_headings = [fragment for fragment in split.right if fragment in headings]
    first_heading = min(right_headings, key=lambda heading: heading.top)
    last_top = max(heading.top for heading in right_headings)
    leading = [fragment for fragment in split.right if fragment.bottom < first_heading.top]
    has_peer = any(heading.shares_line(first_heading) for heading in left_headings)
    continues_rows = has_peer or (bool(leading) and are_row_ends(leading, split.left))
    is_dated = any(has_date(fragment.text) for fragment in leading)
    top = (
        first_heading.top - 2
        if continues_rows and (is_dated or are_row_ends(leading, split.left))
        else -inf
    )
    limits = [bottom]
    for heading in left_headings:
        trailing = [fragment for fragment in split.right if fragment.bottom > heading.top - 6]
        is_clear = all(fragment.top > heading.bottom for fragment in trailing)
        is_full_width = are_row_ends(trailing, split.left) if trailing else bottom < inf
        is_near_end = trailing or not any(
            heading.top < page.box.top < bottom for page in document.pages
        )
        if heading.top > last_top and is_clear and is_full_width and is_near_end:
            limits.append(heading.top)
    limits += [
        page.box.top
        for page in document.pages
        if last_top < page.box.top < bottom < page.box.bottom
    ]
    bottom = min(limits)
    return Split(
        [fragment for fragment in split.left if top < fragment.center_y < bottom],
        [fragment for fragment in split.right if top < fragment.center_y < bottom],
    )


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
    left_heading_count = sum(fragment in headings for fragment in split.left)
    if left_heading_count:
        return left_heading_count < len(split.left)
    # Without a heading, the left side is either a contact sidebar or the dates of a timeline.
    aligned_count = sum(
        item in headings and item.left < split.right_edge + 3 for item in split.right
    )
    return aligned_count > 1 and sum(has_date(item.text) for item in split.left) < 2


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
