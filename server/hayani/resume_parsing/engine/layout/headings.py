"""Finds section headings by their wording, style and position."""

import re
from collections import Counter
from dataclasses import dataclass, replace

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.geometry import Fragment, Graphics, Style, group_lines
from hayani.resume_parsing.engine.layout.captions import is_header_row
from hayani.resume_parsing.engine.layout.merged_cells import (
    join_stacked_captions,
    move_to_cell_top,
    remove_caption_translations,
)
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import (
    SectionKind,
    classify_heading,
    ends_with_topic,
    guess_section_kind,
)
from hayani.resume_parsing.engine.vocabulary.names import is_typical_korean_name
from hayani.resume_parsing.engine.vocabulary.terms import classify_word

ENTRY_KINDS = (SectionKind.EXPERIENCE, SectionKind.EDUCATION, SectionKind.HISTORY)
INLINE_HEADING = re.compile(r"(.{2,30}?)(?:\s*[:\]】|]\s*|\s{2})(.+)")
ROMAN_NUMBER = re.compile(r"[IVX]{1,4}\. ")
SECTION_MARKERS = frozenset([*"□■▣◆◈▶◎", "1."])
VALUE_WORD_CLASSES = ("clinic", "company", "school", "role", "branch")
MIN_PROMINENT_SIZE_RATIO = 1.12
MAX_HEADING_WORD_COUNT = 5
# In points, between the headings of two sections that stand side by side.
MIN_COLUMN_PITCH = 120


@dataclass(slots=True)
class Heading:
    kind: SectionKind
    # False for a heading that is set less prominently than the document's main headings.
    is_major: bool
    # False for a heading that looks like body text or a row label.
    is_prominent: bool


def find_headings(fragments: list[Fragment], graphics: Graphics) -> dict[Fragment, Heading]:
    """Return the headings. Stacked and inline headings are rearranged within fragments."""
    join_stacked_captions(fragments, graphics)
    remove_caption_translations(fragments, graphics)
    body_style = find_body_style(fragments)
    lines = group_lines(fragments)
    headings = find_known_headings(lines, body_style)
    for fragment in find_unknown_headings(lines, headings, body_style):
        headings[fragment] = Heading(guess_section_kind(fragment.text), True, True)
    for fragment in headings:
        split_inline_heading(fragment, fragments)
        move_to_cell_top(fragment, fragments, graphics)
    return headings


def find_known_headings(lines: list[list[Fragment]], body_style: Style) -> dict[Fragment, Heading]:
    kinds = {item: kind for line in lines for item in line if (kind := classify_fragment(item))}
    major_style = find_major_style(kinds)
    headings = {}
    for line in lines:
        for fragment in filter(kinds.__contains__, line):
            style = fragment.style
            is_large = is_larger(style, body_style)
            if not is_large and is_table_caption(fragment, line, kinds):
                continue
            stands_alone = is_large or classify_heading(fragment.text) is not None
            is_major = stands_alone and (
                style[:2] == major_style[:2] or style.size > major_style.size
            )
            is_prominent = is_large or (
                stands_alone and style != body_style and (is_major or is_capitalized(fragment))
            )
            starts_line = fragment is line[0] and not is_list_item(fragment, kinds)
            is_form_header = kinds[fragment] == SectionKind.HISTORY and is_header_row(line)
            if is_prominent or is_form_header or (starts_line and not fragment.text[0].islower()):
                headings[fragment] = Heading(kinds[fragment], is_major, is_prominent or is_major)
    return headings


def is_larger(style: Style, body_style: Style) -> bool:
    return style.size >= MIN_PROMINENT_SIZE_RATIO * body_style.size


def is_capitalized(fragment: Fragment) -> bool:
    return fragment.text.isupper() and fragment.text.isascii()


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
        other.marker == fragment.marker and other.style == fragment.style and kind in ENTRY_KINDS
        for other, kind in kinds.items()
    )


def find_unknown_headings(
    lines: list[list[Fragment]], headings: dict[Fragment, Heading], body_style: Style
) -> list[Fragment]:
    """Return fragments that are set and aligned like a known heading but worded differently."""
    models = [
        fragment
        for fragment, heading in headings.items()
        if heading.is_prominent
        and fragment.style != body_style
        and (
            is_larger(fragment.style, body_style)
            or is_capitalized(fragment)
            or fragment.is_bulleted
        )
    ]
    candidates = [
        fragment
        for line in lines[1:]
        for fragment in line
        if fragment not in headings and can_be_heading(fragment, line)
    ]
    if not any(headings[model].kind in ENTRY_KINDS for model in models):
        models += [
            fragment
            for fragment in candidates
            if is_larger(fragment.style, body_style)
            and guess_section_kind(fragment.text) in ENTRY_KINDS
        ]
    markers = {item.marker for item, heading in headings.items() if heading.kind in ENTRY_KINDS}
    has_roman_numbering = any(ROMAN_NUMBER.match(item.text) for item in headings)
    block_titles = find_block_titles(lines)
    return [
        item
        for item in candidates
        if any(is_set_like(item, model) for model in models)
        or (item in block_titles and ends_with_topic(item.text))
        or (has_roman_numbering and ROMAN_NUMBER.match(item.text))
        or (
            item.marker in markers & SECTION_MARKERS
            and guess_section_kind(item.text) != SectionKind.UNKNOWN
        )
    ]


def find_block_titles(lines: list[list[Fragment]]) -> set[Fragment]:
    """Return each fragment that fills a line and has much more space above it than below."""
    titles = set()
    for above, (title, *others), below in zip(lines, lines[1:], lines[2:], strict=False):
        gap_above, gap_below = title.top - above[0].bottom, below[0].top - title.bottom
        if not others and gap_above > gap_below + title.style.size / 2:
            titles.add(title)
    return titles


def can_be_heading(fragment: Fragment, line: list[Fragment]) -> bool:
    words, caption_kind = fragment.text.split(), classify_caption(fragment.text)
    is_label = caption_kind is not None or ends_with_topic(fragment.text)
    return (
        0 < len(words) <= MAX_HEADING_WORD_COUNT
        and (is_label or classify_word(words[-1]) not in VALUE_WORD_CLASSES)
        and not re.search(r"\d|^(?!ETC)[A-Z]{2,3}$", fragment.text)
        and caption_kind in (None, FieldKind.SCHOOL, FieldKind.SKILLS)
        and not is_typical_korean_name(fragment.text)
        and not any(has_date(other.text) for other in line if other.left > fragment.left)
    )


def is_set_like(fragment: Fragment, model: Fragment) -> bool:
    offset = min(abs(fragment.left - model.left), abs(fragment.center_x - model.center_x))
    return (
        fragment.style == model.style
        and fragment.text.isupper() == model.text.isupper()
        and fragment.is_bulleted == model.is_bulleted
        and (offset < 3 or (fragment.shares_line(model) and offset > MIN_COLUMN_PITCH))
    )


def split_inline_heading(heading: Fragment, fragments: list[Fragment]) -> None:
    """Move the content of a fragment such as "학력: 한빛대학교" into a fragment of its own."""
    inline = INLINE_HEADING.fullmatch(heading.text)
    if inline and not classify_heading(heading.text):
        content_left = heading.left + heading.width * inline.start(2) / len(heading.text)
        style = heading.style._replace(is_bold=False)
        fragments.append(
            replace(heading, text=inline[2], left=content_left, style=style, marker="")
        )
        heading.text, heading.right = inline[1], content_left - 1
