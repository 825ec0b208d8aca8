"""Finds the texts that are set like titles, whatever their wording."""

import re
from collections import defaultdict
from statistics import median_low
from typing import NamedTuple

import regex

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Document, Fragment, Style
from hayani.resume_parsing.engine.layout.captions import is_header_row
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import NUMBERING, ends_with_topic
from hayani.resume_parsing.engine.vocabulary.names import is_typical_korean_name
from hayani.resume_parsing.engine.vocabulary.terms import (
    LEGAL_FORM,
    NAME_WORD_CLASSES,
    TASK,
    classify_word,
)

DECORATION = re.compile(
    r"(?P<square>\[[^\]]*\]$)|(?P<angle><[^>]*>$)|(?P<lenticular>【[^】]*】$)"
    r"|(?P<number>0\d\.? )|(?P<roman>[IVX]{1,4}\. )|(?P<part>(?i:part|step|chapter|section) \d)"
)
EMOJI = regex.compile(r"[\p{Emoji_Presentation}\U0001F300-\U0001FAFF]")
ABBREVIATION = r"^(?!ETC)[A-Z]{2,3}$|^(?:[A-Z][a-z]?\.){2}"
VALUE_MARK = re.compile(rf"[\d@,]|{ABBREVIATION}|\w\w(?:치과|대학|학과)|{LEGAL_FORM}")
VALUE_WORD_CLASSES = (*NAME_WORD_CLASSES, "major")
ENTRY_FIELD_KINDS = (FieldKind.NAME, FieldKind.PERIOD, FieldKind.ROLE, FieldKind.DUTIES)
MAX_TITLE_WORD_COUNT = 5
MIN_PROMINENT_SIZE_RATIO = 1.12
# In points. Text within this width above a fragment counts as being in its column.
MIN_COLUMN_WIDTH = 130
GAP_TOLERANCE = 1.5
MAX_GAP = 36
MAX_LOOKBACK_LINE_COUNT = 8


class Format(NamedTuple):
    style: Style
    marker: str
    decoration: str | None


def get_format(fragment: Fragment) -> Format:
    decoration = DECORATION.match(fragment.text)
    # Each heading can have an emoji of its own.
    marker = "emoji" if fragment.marker and EMOJI.match(fragment.marker) else fragment.marker
    return Format(fragment.style, marker, decoration.lastgroup if decoration else None)


def is_value(text: str) -> bool:
    """Recognise text that cannot be a title: a number, a sentence, an organization or a role."""
    words = NUMBERING.sub("", text).strip("[]<>【】 —").split()
    if not 0 < len(words) <= MAX_TITLE_WORD_COUNT or has_date(text):
        return True
    phrase = " ".join(words)
    if ends_with_topic(phrase) or classify_caption(phrase):
        return False
    return bool(VALUE_MARK.search(phrase)) or classify_word(words[-1]) in VALUE_WORD_CLASSES


def is_tag_row(line: list[Fragment]) -> bool:
    """Recognise skills that are set side by side as tags."""
    are_alike = len(line) > 2 and len({fragment.style for fragment in line}) == 1
    return are_alike and 2 * sum(bool(TASK.search(fragment.text)) for fragment in line) > len(line)


def is_larger(style: Style, body_style: Style) -> bool:
    return style.size >= MIN_PROMINENT_SIZE_RATIO * body_style.size


class Blocks:
    """The spacing of a document, and the formats in which it sets its values."""

    def __init__(self, lines: list[list[Fragment]], body_style: Style, document: Document) -> None:
        self._body_style = body_style
        self._graphics = document.graphics
        self.gaps = measure_gaps_above(lines, [page.box.top for page in document.pages])
        gaps = sorted(gap for gap in self.gaps.values() if gap > 0)
        self._line_gap = median_low(gaps[: len(gaps) // 2 + 1] or [0])
        self._values = {fragment for line in lines for fragment in line if is_value(fragment.text)}
        self._values_by_format: dict[Format, list[Fragment]] = defaultdict(list)
        for line in lines:
            is_header = is_header_row(line)
            for fragment in line:
                is_caption = len(line) > 1 and classify_caption(fragment.text) in ENTRY_FIELD_KINDS
                is_column_header = is_header and len(line) > 2 and fragment is not line[0]
                is_label = (is_caption or is_column_header) and not is_larger(
                    fragment.style, body_style
                )
                if is_label or fragment in self._values:
                    self._values_by_format[get_format(fragment)].append(fragment)

    def can_be_title(self, fragment: Fragment, line: list[Fragment]) -> bool:
        """Exclude a value, a tag, the applicant's name, and an entry's header beside its date."""
        following = line[line.index(fragment) + 1 :]
        is_dated = len(following) == 1 and has_date(following[0].text)
        has_name = any(map(is_typical_korean_name, fragment.text.split(SOFT_BREAK)))
        return not (
            fragment in self._values
            or has_name
            or (is_dated and not is_larger(fragment.style, self._body_style))
            or is_tag_row(line)
        )

    def starts_block(self, fragment: Fragment) -> bool:
        return self.gaps[fragment] > self._line_gap + 0.4 * fragment.style.size

    def has_exclusive_format(self, fragment: Fragment) -> bool:
        return not self._values_by_format[get_format(fragment)]

    def is_set_apart(self, fragment: Fragment, line: list[Fragment]) -> bool:
        """Recognise text in the body style that a decoration or the space around it sets apart."""
        is_in_table = len(self._graphics.list_vertical_rule_positions(fragment.center_y)) > 2
        has_caption = any(
            classify_caption(other.text) for other in line if other.right < fragment.left
        )
        return self.has_exclusive_format(fragment) or (
            self.stands_out(fragment) and not (is_in_table or has_caption)
        )

    def stands_out(self, fragment: Fragment) -> bool:
        """Return whether fragment has more space above it than any value that is set like it."""
        return self.starts_block(fragment) and all(
            self.gaps[fragment] > self.gaps[value] + GAP_TOLERANCE
            for value in self._values_by_format[get_format(fragment)]
            if value.is_aligned_with(fragment)
        )


def measure_gaps_above(
    lines: list[list[Fragment]], page_tops: list[float]
) -> dict[Fragment, float]:
    """Return the clear space above each fragment in its column, or 0 after a page break."""
    gaps = {}
    for index, line in enumerate(lines):
        previous_lines = lines[max(0, index - MAX_LOOKBACK_LINE_COUNT) : index]
        follows_page_break = index and any(
            lines[index - 1][0].top < page_top < line[0].top for page_top in page_tops
        )
        for fragment in line:
            right = max(fragment.right, fragment.left + MIN_COLUMN_WIDTH)
            distances = [
                fragment.top - upper.bottom
                for previous_line in previous_lines
                for upper in previous_line
                if upper.left < right and fragment.left < upper.right
            ]
            gaps[fragment] = 0 if follows_page_break else min([MAX_GAP, *distances])
    return gaps
