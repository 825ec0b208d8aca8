"""Joins words into fragments: runs of text on one line that no wide gap or ruled line divides."""

import re
from collections import defaultdict

from hayani.resume_parsing.engine.geometry import (
    SOFT_BREAK,
    Document,
    Fragment,
    Graphics,
    Page,
    group_lines,
)
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import classify_heading

# Gaps are fractions of the font size.
MAX_SPACE_GAP = 0.95
MAX_UNSPACED_GAP = 0.62
MAX_BULLET_GAP = 3
MAX_LETTER_GAP = 1.6
MAX_SPACED_CAPTION_LENGTH = 10
PAGE_MARGIN_RATIO = 0.075
LEADING_SYMBOLS = re.compile(r"^(?:[^\w\s(\[<【+~'\"$.&]+\s*|[oㅇᄋ]\s+)+")
PAGE_NUMBER = re.compile(
    r"[-\s]*\d{1,2}[-\s]*|(?:.*page\s*)?\d{1,2}\s*(?:(?:/|of)\s*\d{1,2})?\s*(?:쪽|페이지)?",
    re.IGNORECASE,
)
RANGE_CONTINUATION = re.compile(
    r"[-–—]\s*(?:\d{4}[\d./년월 -]*|[A-Za-z]+\.? \d{4}|현재|재직\s?중|[Pp]resent)?$"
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
    for line in group_baselines(words):
        rule_positions = graphics.list_vertical_rule_positions(line[0].center_y)
        for cell_words in split_at_rules(line, rule_positions):
            fragments += join_adjacent_words(join_spaced_letters(cell_words))
    for fragment in fragments:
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


def measure_gap(left: Fragment, right: Fragment) -> float:
    return (right.left - left.right) / min(left.style.size, right.style.size)


def join_spaced_letters(words: list[Fragment]) -> list[Fragment]:
    """Join letter-spaced text, such as 성 명 or S K I L L S, into words."""
    joined_words = []
    index = 0
    while index < len(words):
        end = index
        while end < len(words) and is_letter(words[end]) and words[end].style == words[index].style:
            end += 1
        letter_count = count_word_letters(words[index:end]) if end - index > 1 else 1
        for letter in words[index + 1 : index + letter_count]:
            words[index].append_fragment(letter, "")
        joined_words.append(words[index])
        index += letter_count
    return joined_words


def is_letter(word: Fragment) -> bool:
    return len(word.text) == 1 or (len(word.text) == 2 and word.text[1] == ":")


def count_word_letters(letters: list[Fragment]) -> int:
    """Return how many of the leading letters form one word."""
    text = "".join(letter.text[0] for letter in letters)
    is_hangul = bool(re.match("[가-힣]{2}", text))
    if is_hangul:
        for count in range(min(len(text), MAX_SPACED_CAPTION_LENGTH), 1, -1):
            prefix = text[:count]
            is_known = classify_caption(prefix) or classify_heading(prefix)
            if is_known and prefix.isalpha() and not re.fullmatch("[가-힣]", text[count:]):
                return count
    first_gap = measure_gap(letters[0], letters[1])
    is_typed_with_spaces = letters[0].has_trailing_space
    if first_gap > MAX_LETTER_GAP or (is_typed_with_spaces and not text[:2].isalpha()):
        return 1
    count = 2
    while (
        count < len(letters) and measure_gap(letters[count - 1], letters[count]) < first_gap + 0.15
    ):
        count += 1
    is_prose = is_typed_with_spaces and re.search("[및등할후]", text[:count])
    return 1 if is_prose else count


def join_adjacent_words(words: list[Fragment]) -> list[Fragment]:
    fragments = [words[0]]
    previous_style = words[0].style
    for word in words[1:]:
        fragment = fragments[-1]
        gap = measure_gap(fragment, word)
        if gap < MAX_BULLET_GAP and LEADING_SYMBOLS.fullmatch(f"{fragment.text} "):
            fragment.style, fragment.top, fragment.bottom = word.style, word.top, word.bottom
            fragment.append_fragment(word, " ")
        elif gap > (MAX_SPACE_GAP if fragment.has_trailing_space else MAX_UNSPACED_GAP):
            fragments.append(word)
        elif word.style != previous_style:
            fragment.append_fragment(word, SOFT_BREAK)
        else:
            fragment.append_fragment(word, "" if is_one_word(fragment, word, gap) else " ")
        previous_style = word.style
    return fragments


def is_one_word(left: Fragment, right: Fragment, gap: float) -> bool:
    """Recognise the gap that word processors insert between Hangul and digits or Latin letters."""
    changes_script = has_hangul(left.text[-1]) != has_hangul(right.text[0])
    return not left.has_trailing_space and gap < (0.3 if changes_script else 0.1)


def mark_bullet(fragment: Fragment, graphics: Graphics) -> None:
    """Replace a leading list marker or icon, typed or drawn, with is_bulleted."""
    symbols = LEADING_SYMBOLS.match(fragment.text)
    if symbols and not RANGE_CONTINUATION.match(fragment.text):
        fragment.text = fragment.text[symbols.end() :]
        fragment.is_bulleted = symbols[0].strip() not in ("|", ":", "/", ",")
    else:
        fragment.is_bulleted = any(
            fragment.top < bullet.top < fragment.bottom
            and 0 < fragment.left - bullet.right < 1.6 * fragment.style.size
            for bullet in graphics.bullets
        )


def find_running_fragments(pages: list[Page]) -> set[Fragment]:
    """Return page numbers, repeated footers and all but the first of each repeated header."""
    running_fragments = set()
    repeats: dict[tuple[str, int, int], list[Fragment]] = defaultdict(list)
    for page in pages:
        margin = PAGE_MARGIN_RATIO * page.box.height
        lines = group_lines(page.words)
        for line in lines[:2] + lines[2:][-2:]:
            if page.box.top + margin < line[0].center_y < page.box.bottom - margin:
                continue
            line_text = "".join(item.text for item in line if not PAGE_NUMBER.fullmatch(item.text))
            for index, fragment in enumerate(line):
                if index == len(line) - 1 and PAGE_NUMBER.fullmatch(fragment.text):
                    running_fragments.update(line if line is lines[-1] else [fragment])
                text = re.sub(r"\b\d{1,2}\b", "", line_text)
                repeats[text, index, round(fragment.top - page.box.top)].append(fragment)
    for (_, _, top), fragments in repeats.items():
        if len(fragments) > 1:
            is_first_header = top < pages[0].box.center_y and fragments[0].top < pages[0].box.bottom
            running_fragments.update(fragments[1:] if is_first_header else fragments)
    return running_fragments
