"""Finds section headings by their wording, style and position."""

import re
from collections import Counter
from dataclasses import dataclass, replace

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.geometry import Fragment, Graphics, Style, group_lines
from hayani.resume_parsing.engine.layout.captions import is_header_row
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind, classify_heading
from hayani.resume_parsing.engine.vocabulary.terms import classify_word

ENTRY_KINDS = (SectionKind.EXPERIENCE, SectionKind.EDUCATION, SectionKind.HISTORY)
INLINE_HEADING = re.compile(r"(.{2,30}?)(?:\s*[:\]】|]\s*|\s{2})(.+)")
MIN_PROMINENT_SIZE_RATIO = 1.12
MAX_STACKED_LINE_LENGTH = 4


@dataclass(slots=True)
class Heading:
    kind: SectionKind
    # False for a heading that is set less prominently than the document's main headings.
    is_major: bool


def find_headings(fragments: list[Fragment], graphics: Graphics) -> dict[Fragment, Heading]:
    """Return the headings. Stacked and inline headings are rearranged within fragments."""
    join_stacked_captions(fragments, graphics)
    body_style = find_body_style(fragments)
    lines = group_lines(fragments)
    kinds = {fragment: kind for fragment in fragments if (kind := classify_fragment(fragment))}
    major_style = find_major_style(kinds)
    headings = {}
    for line in lines:
        for index, fragment in enumerate(line):
            if fragment not in kinds:
                continue
            has_major_style = fragment.style[:2] == major_style[:2]
            is_distinct = fragment.style != body_style
            is_large = fragment.style.size >= MIN_PROMINENT_SIZE_RATIO * body_style.size
            is_prominent = is_large or (has_major_style and is_distinct)
            if not is_large and is_table_caption(fragment, line, kinds):
                continue
            if (
                is_prominent
                or (index == 0 and not is_list_item(fragment, kinds))
                or (fragment.style.is_bold and index == len(line) - 1 and fragment.text.isupper())
            ):
                is_major = has_major_style or fragment.style.size > major_style.size
                is_inline = not classify_heading(fragment.text)
                headings[fragment] = Heading(
                    kinds[fragment], is_major and (is_large or not is_inline)
                )
    for fragment in find_unknown_headings(lines, headings, body_style):
        headings[fragment] = Heading(SectionKind.UNKNOWN, is_major=True)
    for fragment in headings:
        split_inline_heading(fragment, fragments)
        move_to_cell_top(fragment, fragments, graphics)
    return headings


def find_body_style(fragments: list[Fragment]) -> Style:
    character_counts: Counter[Style] = Counter()
    for fragment in fragments:
        character_counts[fragment.style] += len(fragment.text)
    return max(character_counts, key=character_counts.__getitem__, default=Style(10))


def find_major_style(kinds: dict[Fragment, SectionKind]) -> Style:
    """Return the most prominent style in which an experience or education heading is set."""
    styles = [fragment.style for fragment, kind in kinds.items() if kind in ENTRY_KINDS]
    all_styles = [fragment.style for fragment in kinds]
    return max(
        styles or all_styles,
        key=lambda style: (all_styles.count(style) > 1, style.size, style.is_bold),
        default=Style(10),
    )


def classify_fragment(fragment: Fragment) -> SectionKind | None:
    inline = INLINE_HEADING.fullmatch(fragment.text)
    return classify_heading(fragment.text) or (classify_heading(inline[1]) if inline else None)


def is_table_caption(
    fragment: Fragment, line: list[Fragment], kinds: dict[Fragment, SectionKind]
) -> bool:
    """Recognise a word such as 연락처 or 학력 that names a column or a value, not a section."""
    if all(other in kinds for other in line) and classify_heading(fragment.text):
        return False
    if kinds[fragment] in (SectionKind.PROFILE, SectionKind.OTHER_PEOPLE):
        inline = INLINE_HEADING.fullmatch(fragment.text)
        has_value = inline or any(0 < other.left - fragment.right < 90 for other in line)
        if has_value and classify_caption(inline[1] if inline else fragment.text):
            return True
    is_row_heading = fragment is line[0] and not classify_caption(fragment.text)
    return is_header_row(line) and not is_row_heading and kinds[fragment] != SectionKind.HISTORY


def is_list_item(fragment: Fragment, kinds: dict[Fragment, SectionKind]) -> bool:
    """A marker denotes a list item unless the document also marks its main headings."""
    return fragment.is_bulleted and not any(
        other.is_bulleted and other.style == fragment.style and kind in ENTRY_KINDS
        for other, kind in kinds.items()
    )


def find_unknown_headings(
    lines: list[list[Fragment]], headings: dict[Fragment, Heading], body_style: Style
) -> list[Fragment]:
    """Return fragments that are set and aligned like a known heading but worded differently."""
    models = [
        fragment
        for fragment, heading in headings.items()
        if heading.is_major
        and fragment.style != body_style
        and (
            fragment.style.size >= MIN_PROMINENT_SIZE_RATIO * body_style.size
            or fragment.style.color != body_style.color
            or fragment.text.isupper()
            or fragment.is_bulleted
        )
    ]
    return [
        fragment
        for line in lines
        for fragment in line
        if fragment not in headings
        and any(is_set_like(fragment, model) for model in models)
        and not any(has_date(other.text) for other in line if other.left >= fragment.left)
        and classify_word(fragment.text.split()[-1]) not in ("clinic", "company", "school", "role")
        and not classify_caption(fragment.text)
    ]


def is_set_like(fragment: Fragment, model: Fragment) -> bool:
    return (
        fragment.style == model.style
        and fragment.text.isupper() == model.text.isupper()
        and fragment.is_bulleted == model.is_bulleted
        and min(abs(fragment.left - model.left), abs(fragment.center_x - model.center_x)) < 3
    )


def split_inline_heading(heading: Fragment, fragments: list[Fragment]) -> None:
    """Move the content of a fragment such as "학력: 한빛대학교" into a fragment of its own."""
    inline = INLINE_HEADING.fullmatch(heading.text)
    if inline and not classify_heading(heading.text):
        content_left = heading.left + heading.width * inline.start(2) / len(heading.text)
        style = heading.style._replace(is_bold=False)
        fragments.append(
            replace(heading, text=inline[2], left=content_left, style=style, is_bulleted=False)
        )
        heading.text, heading.right = inline[1], content_left - 1


def join_stacked_captions(fragments: list[Fragment], graphics: Graphics) -> None:
    """Join a heading or caption that a narrow table cell breaks over several lines."""
    short_fragments = [
        fragment
        for fragment in sorted(fragments, key=lambda fragment: fragment.top)
        if len(fragment.text) <= MAX_STACKED_LINE_LENGTH and re.match("[가-힣]", fragment.text)
    ]
    while short_fragments:
        stack = [short_fragments.pop(0)]
        for lower in short_fragments:
            upper = stack[-1]
            if lower.top - upper.bottom > 1.5 * upper.style.size:
                break
            is_aligned = lower.style == upper.style and lower.overlaps_horizontally(upper)
            if is_aligned and not graphics.has_rule_between(upper, lower):
                stack.append(lower)
        text = "".join(fragment.text for fragment in stack)
        are_separate = all(classify_heading(fragment.text) for fragment in stack)
        if not are_separate and (classify_heading(text) or classify_caption(text)):
            for lower in stack[1:]:
                stack[0].append_fragment(lower, "")
                short_fragments.remove(lower)
                fragments.remove(lower)
            center_y, size = stack[0].center_y, stack[0].style.size
            stack[0].top, stack[0].bottom = center_y - size / 2, center_y + size / 2


def move_to_cell_top(heading: Fragment, fragments: list[Fragment], graphics: Graphics) -> None:
    """Move a heading that is centred in a cell beside its rows to the top of that cell."""
    x, y = heading.center_x, heading.center_y
    positions = [rule.top for rule in graphics.horizontal_rules if rule.left < x < rule.right]
    top = max((position for position in positions if position < y), default=None)
    bottom = min((position for position in positions if position > y), default=None)
    if top is None or bottom is None or abs((top + bottom) / 2 - y) > heading.style.size:
        return
    others = [
        other for other in fragments if top < other.center_y < bottom and other is not heading
    ]
    if not any(other.overlaps_horizontally(heading) for other in others):
        heading.top, heading.bottom = top - 0.5, top + 0.5
