"""Recovers words from letter-spaced text. Gaps are fractions of the font size."""

import re
from itertools import pairwise, takewhile

from hayani.resume_parsing.engine.geometry import Fragment, measure_gap
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import classify_heading

MAX_TRACKING_GAP = 0.95
MAX_LETTER_GAP = 2.2
GAP_TOLERANCE = 0.18
MAX_SPACED_WORD_LENGTH = 24
TRACKED_PIECE = re.compile(r".|[!-~]{2,3}")


def join_spaced_letters(words: list[Fragment]) -> list[Fragment]:
    """Join letter-spaced text, such as 성 명 or S K I L L S, into words."""
    joined_words = []
    index = 0
    while index < len(words):
        word, window = words[index], words[index : index + MAX_SPACED_WORD_LENGTH]
        letters = window[: count_spaced_letters(window)]
        letter_gap = letters[1].left - word.right if len(letters) > 1 else 0
        is_tracked = not word.has_trailing_space and letter_gap < word.style.size
        for letter in letters[1:]:
            word.append_fragment(letter, "")
        # Tracking also follows the last letter, where it would widen the next word gap.
        word.right += letter_gap * is_tracked
        joined_words.append(word)
        index += len(letters)
    return joined_words


def count_spaced_letters(words: list[Fragment]) -> int:
    """Count the leading words that form one letter-spaced word; 1 if the first is a whole word."""
    if len(words) == 1 or not (is_piece(words[0]) and is_piece(words[1])):
        return 1
    return max(count_tracked_letters(words), count_typed_letters(words))


def is_piece(word: Fragment) -> bool:
    return bool(TRACKED_PIECE.fullmatch(word.text)) or is_letter(word)


def count_tracked_letters(words: list[Fragment]) -> int:
    """Count the leading pieces that only tracking separates. Kerning keeps some pairs together."""
    count = 1
    for previous, word in pairwise(words):
        are_pieces = TRACKED_PIECE.fullmatch(previous.text) and TRACKED_PIECE.fullmatch(word.text)
        if not are_pieces or previous.has_trailing_space or previous.style != word.style:
            break
        if measure_gap(previous, word) > min(
            measure_gap(*words[:2]) + GAP_TOLERANCE, MAX_TRACKING_GAP
        ):
            break
        count += 1
    letter_count = sum(len(word.text) == 1 and word.text.isalnum() for word in words[:count])
    return count if letter_count >= max(3, count / 2) else 1


def is_letter(word: Fragment) -> bool:
    return len(word.text.rstrip(":")) == 1 and word.text[0].isalpha()


def count_typed_letters(words: list[Fragment]) -> int:
    """Count the leading single letters that spell a known caption or stand evenly apart."""
    letters = list(takewhile(lambda word: is_letter(word) and word.style == words[0].style, words))
    if len(letters) < 2:
        return 1
    gaps = [measure_gap(left, right) for left, right in pairwise(letters)]
    near_count = 1 + len(list(takewhile(lambda gap: gap < gaps[0] + MAX_LETTER_GAP, gaps)))
    text = "".join(letter.text[0] for letter in letters[:near_count])
    for count in range(len(text), 1, -1) if has_hangul(text) else ():
        is_known = classify_caption(text[:count]) or classify_heading(text[:count])
        if is_known and len(text) - count != 1:
            return count
    count = 1 + len(list(takewhile(lambda gap: gap < gaps[0] + GAP_TOLERANCE, gaps)))
    is_prose = re.search("[및등할]|[전술료]후|그외", text[:count])
    return 1 if is_prose or gaps[0] > MAX_LETTER_GAP else count
