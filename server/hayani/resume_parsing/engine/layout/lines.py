"""Joins words into fragments: runs of text on one line that no wide gap or ruled line divides."""

import re
from itertools import pairwise

from hayani.resume_parsing.engine.dates import CURRENT
from hayani.resume_parsing.engine.geometry import (
    SOFT_BREAK,
    Document,
    Fragment,
    Graphics,
    Page,
    measure_gap,
)
from hayani.resume_parsing.engine.layout.letter_spacing import join_spaced_letters
from hayani.resume_parsing.engine.layout.page_margins import find_running_fragments
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary.hanja import translate_form_words

# Gaps are fractions of the font size.
MAX_KERNING_GAP = 0.1
MAX_TRACKED_CAPITAL_GAP = 0.18
MAX_SCRIPT_GAP = 0.3
MAX_SPACE_GAP = 0.95
MAX_UNSPACED_GAP = 0.62
MAX_JUSTIFIED_GAP = 1.8
MAX_BULLET_GAP = 3
LEADING_SYMBOLS = re.compile(
    r"^(?:[^\w\s(\[<【+~'\"$.&]\s*|[oᄋᄂᄆ]\s+|[가나다라마바사][.)]\s+|\d[.)]\s+(?!\d\d?\b|[-~])"
    r"|(?:경력|학력) ?\d[.):]\s+|\(?[현전前]\)\s*)+"
)
DOT_LEADER = re.compile(r" ?(?:[.·_] ?){4,}")
RANGE_CONTINUATION = re.compile(
    rf"[-–—→]\s*(?:'?\d\d(?:[\d./년월]| \d|-\d)*|[a-z]+\.? \d{{4}}|{CURRENT})?$", re.IGNORECASE
)


def build_fragments(document: Document) -> list[Fragment]:
    """Return the fragments of all pages, without page headers and footers."""
    pages = [Page(page.box, join_words(page.words, document.graphics)) for page in document.pages]
    running_fragments = find_running_fragments(pages)
    return [
        fragment for page in pages for fragment in page.words if fragment not in running_fragments
    ]


def join_words(words: list[Fragment], graphics: Graphics) -> list[Fragment]:
    fragments: list[Fragment] = []
    # PDFium drops the spaces of a producer that draws each glyph separately.
    has_space_glyphs = any(word.has_trailing_space and has_hangul(word.text[-1]) for word in words)
    for line in group_baselines(words):
        rule_positions = graphics.list_vertical_rule_positions(line[0].center_y)
        for cell_words in split_at_rules(line, rule_positions):
            fragments += join_adjacent_words(join_spaced_letters(cell_words), has_space_glyphs)
    for fragment in fragments:
        fragment.text = translate_form_words(DOT_LEADER.sub(SOFT_BREAK, fragment.text))
        mark_bullet(fragment, graphics)
    return [fragment for fragment in fragments if fragment.text]


def group_baselines(words: list[Fragment]) -> list[list[Fragment]]:
    lines: list[list[Fragment]] = []
    line_baseline = float("-inf")
    for word in sorted(words, key=get_baseline):
        if get_baseline(word) - line_baseline > 0.12 * word.style.size:
            lines.append([])
        line_baseline = get_baseline(word)
        lines[-1].append(word)
    return [sorted(line, key=lambda word: word.left) for line in lines]


def get_baseline(word: Fragment) -> float:
    return word.bottom - 0.2 * word.style.size


def split_at_rules(line: list[Fragment], rule_positions: list[float]) -> list[list[Fragment]]:
    groups = [[line[0]]]
    for word in line[1:]:
        previous = groups[-1][-1]
        # Word processors imitate bold type by printing a word twice.
        if word.text == previous.text and word.left - previous.left < 1:
            continue
        if any(previous.right - 0.5 < x < word.left + 0.5 for x in rule_positions):
            groups.append([])
        groups[-1].append(word)
    return groups


def join_adjacent_words(words: list[Fragment], has_space_glyphs: bool) -> list[Fragment]:
    gaps = [measure_gap(left, right) for left, right in pairwise(words)]
    fragments = [words[0]]
    previous_style = words[0].style
    for index, (word, gap) in enumerate(zip(words[1:], gaps, strict=True)):
        fragment = fragments[-1]
        is_stretched = gap > MAX_SPACE_GAP and is_justified(gaps, index)
        max_gap = MAX_JUSTIFIED_GAP if is_stretched else MAX_SPACE_GAP
        if gap < MAX_BULLET_GAP and LEADING_SYMBOLS.fullmatch(f"{fragment.text} "):
            fragment.style, fragment.top, fragment.bottom = word.style, word.top, word.bottom
            fragment.append_fragment(word, " ")
        elif gap > (max_gap if fragment.has_trailing_space else MAX_UNSPACED_GAP):
            fragments.append(word)
        elif word.style != previous_style:
            fragment.append_fragment(word, SOFT_BREAK)
        else:
            fragment.append_fragment(
                word, "" if is_one_word(fragment, word, has_space_glyphs) else " "
            )
        previous_style = word.style
    return fragments


def is_justified(gaps: list[float], index: int) -> bool:
    """Justification stretches every space of a line equally, unlike the gaps between cells."""
    return sum(abs(gap - gaps[index]) < 0.04 for gap in gaps[max(0, index - 3) : index + 4]) > 3


def is_one_word(left: Fragment, right: Fragment, has_space_glyphs: bool) -> bool:
    """Recognise a small gap that is no space.

    Word processors insert one between Hangul and digits or Latin letters, and designers track
    capitals.
    """
    junction = left.text[-1] + right.text[0]
    changes_script = has_hangul(junction[0]) != has_hangul(junction[1]) and junction.isalnum()
    max_gap = MAX_TRACKED_CAPITAL_GAP if junction.isupper() else MAX_KERNING_GAP
    if has_space_glyphs and changes_script:
        max_gap = MAX_SCRIPT_GAP
    return not left.has_trailing_space and measure_gap(left, right) < max_gap


def mark_bullet(fragment: Fragment, graphics: Graphics) -> None:
    """Move a leading list marker or icon, typed or drawn, to the marker of fragment."""
    symbols = LEADING_SYMBOLS.match(fragment.text)
    if symbols and not RANGE_CONTINUATION.match(fragment.text):
        fragment.text = fragment.text[symbols.end() :]
        fragment.marker = re.sub(r"\d", "1", re.sub("[나다라마바사]", "가", symbols[0])).strip(
            " |:/,"
        )
    elif any(
        fragment.top < bullet.top < fragment.bottom
        and 0 < fragment.left - bullet.right < 1.6 * fragment.style.size
        for bullet in graphics.bullets
    ):
        fragment.marker = "•"
