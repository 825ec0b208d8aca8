"""Headings and captions in the narrow, row-spanning cells of ruled forms."""

import re
from itertools import product
from math import inf

from hayani.resume_parsing.engine.geometry import Fragment, Graphics
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import classify_heading

# Vertical gaps, as fractions of the font size.
MAX_WORD_GAP = 0.6
MAX_SYLLABLE_GAP = 1.5
MAX_CELL_PADDING = 3
STACKED_LINE = re.compile("[가-힣]{1,4}(?: 및)?|[A-Z][A-Za-z]+(?: &)?")


def join_stacked_captions(fragments: list[Fragment], graphics: Graphics) -> None:
    """Join a heading or caption that a narrow table cell breaks over several lines."""
    short_fragments = [
        fragment
        for fragment in sorted(fragments, key=lambda fragment: fragment.top)
        if STACKED_LINE.fullmatch(fragment.text)
    ]
    while short_fragments:
        stack = [short_fragments.pop(0)]
        for lower in short_fragments:
            upper = stack[-1]
            max_gap = MAX_WORD_GAP if upper.text.isascii() else MAX_SYLLABLE_GAP
            if lower.top - upper.bottom > max_gap * upper.style.size:
                break
            is_aligned = lower.style == upper.style and lower.overlaps_horizontally(upper)
            if is_aligned and not graphics.has_rule_between(upper, lower):
                stack.append(lower)
        text = "".join(fragment.text for fragment in stack)
        is_enclosed = len(graphics.list_vertical_rule_positions(stack[0].center_y)) > 1
        are_headings = [classify_heading(fragment.text) for fragment in stack]
        is_incomplete = stack[0].text.endswith("및") or not (
            are_headings[0] or classify_caption(stack[0].text)
        )
        reads_as_one = is_incomplete or (stack[0].style.is_bold and not all(are_headings))
        are_separate = not (is_enclosed or reads_as_one) and all(
            len(fragment.text) > 1 for fragment in stack
        )
        if (
            len(stack) > 1
            and not are_separate
            and (classify_heading(text) or classify_caption(text))
        ):
            for lower in stack[1:]:
                stack[0].append_fragment(lower, "")
                short_fragments.remove(lower)
                fragments.remove(lower)
            size = stack[0].style.size
            is_centered = is_enclosed and not text.isascii()
            center_y = stack[0].center_y if is_centered else stack[0].top + size / 2
            stack[0].top, stack[0].bottom = center_y - size / 2, center_y + size / 2


def remove_caption_translations(fragments: list[Fragment], graphics: Graphics) -> None:
    """Remove the English line below a Korean caption, and centre the caption on both lines."""
    captions = [
        item for item in fragments if not item.text.isascii() and classify_caption(item.text)
    ]
    translations = [
        item for item in fragments if item.text.isascii() and classify_caption(item.text)
    ]
    for upper, lower in product(captions, translations):
        is_below = 0 < lower.top - upper.bottom < upper.style.size and lower.overlaps_horizontally(
            upper
        )
        is_translation = is_below and (
            lower.style.size < upper.style.size or abs(lower.center_x - upper.center_x) < 1
        )
        if is_translation and lower in fragments and not graphics.has_rule_between(upper, lower):
            shift = (lower.bottom - upper.bottom) / 2
            upper.top, upper.bottom = upper.top + shift, upper.bottom + shift
            fragments.remove(lower)


def move_to_cell_top(heading: Fragment, fragments: list[Fragment], graphics: Graphics) -> None:
    """Move a heading in a cell beside its rows to the top of that cell, above the first row."""
    x, y = heading.center_x, heading.center_y
    positions = [rule.bottom for rule in graphics.horizontal_rules if rule.left < x < rule.right]
    top = max((position for position in positions if position < y), default=None)
    if top is None:
        return
    bottom = min((position for position in positions if position > y), default=inf)
    is_centered = abs((y - top) - (bottom - y)) <= 2 * heading.style.size
    if not is_centered:
        if y - top > MAX_CELL_PADDING * heading.style.size:
            return
        bottom = heading.bottom
    others = [
        other for other in fragments if top < other.center_y < bottom and other is not heading
    ]
    has_row_above = any(other.center_y < heading.top + 1 for other in others)
    if has_row_above and not any(map(heading.overlaps_horizontally, others)):
        heading.top, heading.bottom = top, top + 1
