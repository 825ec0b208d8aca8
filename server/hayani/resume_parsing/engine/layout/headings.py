"""Finds section headings by their wording, style and position."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from itertools import permutations

from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Document, Fragment, Style, group_lines
from hayani.resume_parsing.engine.layout.block_titles import (
    GAP_TOLERANCE,
    Blocks,
    get_format,
    is_larger,
)
from hayani.resume_parsing.engine.layout.captions import is_header_row
from hayani.resume_parsing.engine.layout.merged_cells import (
    join_stacked_captions,
    move_to_cell_top,
    remove_caption_translations,
)
from hayani.resume_parsing.engine.skill_lists import LEVEL
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import (
    SectionKind,
    classify_heading,
    ends_with_topic,
    guess_section_kind,
)

ENTRY_KINDS = (SectionKind.EXPERIENCE, SectionKind.EDUCATION, SectionKind.HISTORY)
MAIN_KINDS = (*ENTRY_KINDS, SectionKind.SKILLS)
INLINE_HEADING = re.compile(r"(.{2,30}?)(?:\s*[:\]】|]\s*|\s{2})(.+)")
SECTION_MARKERS = frozenset([*"□■▣◆◈▶◎", "1."])
MIN_SERIES_LENGTH = 3
# In points. This much space above a title is enough, however much the known headings have.
MIN_SECTION_GAP = 17
# In points, between the headings of two sections that stand side by side.
MIN_COLUMN_PITCH = 120


@dataclass(slots=True)
class Heading:
    kind: SectionKind
    # False for a heading that is set less prominently than the document's main headings.
    is_major: bool
    # False for a heading that looks like body text or a row label.
    is_prominent: bool


def find_headings(fragments: list[Fragment], document: Document) -> dict[Fragment, Heading]:
    """Return the headings. Stacked and inline headings are rearranged within fragments."""
    graphics = document.graphics
    join_stacked_captions(fragments, graphics)
    remove_caption_translations(fragments, graphics)
    body_style = find_body_style(fragments)
    lines = group_lines(fragments)
    blocks = Blocks(lines, body_style, document)
    headings = find_known_headings(lines, body_style, blocks)
    for fragment in find_unknown_headings(lines, headings, body_style, blocks):
        headings[fragment] = Heading(guess_section_kind(fragment.text), True, True)
    join_wrapped_headings(headings, fragments)
    for fragment in headings:
        split_inline_heading(fragment, fragments)
        move_to_cell_top(fragment, fragments, graphics)
    return headings


def find_known_headings(
    lines: list[list[Fragment]], body_style: Style, blocks: Blocks
) -> dict[Fragment, Heading]:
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
            is_set_apart = style != body_style or (
                blocks.is_set_apart(fragment, line) and not is_list_item(fragment, kinds)
            )
            is_prominent = is_large or (
                stands_alone and is_set_apart and (is_major or is_capitalized(fragment))
            )
            if stands_alone and not (is_major or is_prominent) and is_rated_skill(line):
                continue
            starts_line = fragment is line[0] and not is_list_item(fragment, kinds)
            is_form_header = kinds[fragment] == SectionKind.HISTORY and is_header_row(line)
            if is_prominent or is_form_header or (starts_line and not fragment.text[0].islower()):
                headings[fragment] = Heading(kinds[fragment], is_major, is_prominent or is_major)
    return headings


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


def is_rated_skill(line: list[Fragment]) -> bool:
    """Recognise a skill that is worded like a heading, such as Leadership, by its level."""
    return len(line) > 1 and bool(LEVEL.fullmatch(line[-1].text))


def is_list_item(fragment: Fragment, kinds: dict[Fragment, SectionKind]) -> bool:
    """A marker denotes a list item unless the document also marks its main headings."""
    return fragment.is_bulleted and not any(
        other.marker == fragment.marker and other.style == fragment.style and kind in ENTRY_KINDS
        for other, kind in kinds.items()
    )


def join_wrapped_headings(headings: dict[Fragment, Heading], fragments: list[Fragment]) -> None:
    """Join a heading that a narrow column breaks into two, such as WORK and EXPERIENCE."""
    for upper, lower in permutations(list(headings), 2):
        is_stacked = (
            upper.is_aligned_with(lower) and 0 < lower.top - upper.bottom < upper.style.size
        )
        if not (is_stacked and upper.style == lower.style and {upper, lower} <= headings.keys()):
            continue
        upper_kind, lower_kind = classify_fragment(upper), classify_fragment(lower)
        has_content = any(INLINE_HEADING.fullmatch(line.text) for line in (upper, lower))
        if not has_content and (upper_kind == lower_kind or upper.text.endswith(("&", "및"))):
            upper.text += f" {lower.text}"
            headings[upper].kind = upper_kind or guess_section_kind(upper.text)
            del headings[lower]
            fragments.remove(lower)


def find_unknown_headings(
    lines: list[list[Fragment]],
    headings: dict[Fragment, Heading],
    body_style: Style,
    blocks: Blocks,
) -> list[Fragment]:
    """Return the titles that are set like a known heading, or that form a series of their own."""
    titles = [
        fragment
        for line in lines
        for fragment in line
        if fragment not in headings
        and fragment is not lines[0][0]
        and blocks.can_be_title(fragment, line)
    ]
    models = [fragment for fragment, heading in headings.items() if heading.is_prominent]
    if not any(headings[model].kind in ENTRY_KINDS for model in models):
        models += find_title_series(titles, body_style, blocks)
    whole_lines = {line[0] for line in lines if len(line) == 1}
    return [
        title
        for title in titles
        if any(is_set_like(title, model, body_style, blocks) for model in models)
        or (title in whole_lines and blocks.starts_block(title) and ends_with_topic(title.text))
    ]


def find_title_series(titles: list[Fragment], body_style: Style, blocks: Blocks) -> list[Fragment]:
    """Return the most prominent titles that share a format and can be the headings."""
    titles_by_format = defaultdict(list)
    for title in titles:
        is_large = is_larger(title.style, body_style)
        if (is_large and blocks.has_exclusive_format(title)) or (
            blocks.stands_out(title) and (is_large or not classify_caption(title.text))
        ):
            titles_by_format[get_format(title)].append(title)
    candidates = [
        series
        for series in titles_by_format.values()
        if is_title_series(series, body_style, blocks)
    ]
    return max(candidates, key=lambda series: series[0].style[:2], default=[])


def is_title_series(titles: list[Fragment], body_style: Style, blocks: Blocks) -> bool:
    has_topic = any(guess_section_kind(title.text) in MAIN_KINDS for title in titles)
    if has_topic and titles[0].style != body_style:
        return True
    if not blocks.has_exclusive_format(titles[0]):
        titles = [title for title in titles if title.is_aligned_with(titles[-1])]
    return len(titles) >= MIN_SERIES_LENGTH


def is_set_like(title: Fragment, model: Fragment, body_style: Style, blocks: Blocks) -> bool:
    """The more the format of model resembles other text, the more evidence title needs."""
    model_format = get_format(model)
    if get_format(title) != model_format:
        return False
    has_topic = guess_section_kind(title.text) != SectionKind.UNKNOWN
    is_styled = model.style != body_style
    is_distinct = (
        is_larger(model.style, body_style)
        or model_format.decoration is not None
        or (is_styled and model.is_bulleted)
        or (has_topic and model.marker in SECTION_MARKERS)
    )
    if is_distinct and blocks.has_exclusive_format(model):
        return True
    is_caption = classify_caption(title.text) not in (None, FieldKind.SCHOOL, FieldKind.SKILLS)
    if is_caption and not blocks.has_exclusive_format(model):
        return False
    is_beside = title.shares_line(model) and abs(title.left - model.left) > MIN_COLUMN_PITCH
    has_same_case = is_capitalized(title) == is_capitalized(model)
    is_distinct = is_distinct or (is_styled and is_capitalized(model))
    if is_distinct and has_same_case and (title.is_aligned_with(model) or is_beside):
        return True
    has_equal_gap = blocks.gaps[title] > min(blocks.gaps[model], MIN_SECTION_GAP) - GAP_TOLERANCE
    return (
        has_equal_gap
        and blocks.stands_out(title)
        and SOFT_BREAK not in title.text
        and (title.is_aligned_with(model) or (is_styled and has_topic))
    )


def split_inline_heading(heading: Fragment, fragments: list[Fragment]) -> None:
    """Move the content of a fragment such as "학력: 한빛대학교" into a fragment of its own."""
    inline = INLINE_HEADING.fullmatch(heading.text)
    if inline and classify_heading(inline[1]) and not classify_heading(heading.text):
        content_left = heading.left + heading.width * inline.start(2) / len(heading.text)
        style = heading.style._replace(is_bold=False)
        fragments.append(
            replace(heading, text=inline[2], left=content_left, style=style, marker="")
        )
        heading.text, heading.right = inline[1], content_left - 1
