"""Chooses the applicant's name among the name-shaped texts of a document."""

import re
from collections.abc import Iterator

from hayani.resume_parsing.engine.assembly.profile import build_finding, iterate_own_cells
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Fragment
from hayani.resume_parsing.engine.identifiers import PHONE
from hayani.resume_parsing.engine.layout.headings import find_body_style
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.names import (
    is_english_name,
    is_korean_name,
    is_typical_korean_name,
)
from hayani.resume_parsing.engine.vocabulary.terms import COMPOUND_SURNAME, classify_word

SEPARATOR = re.compile(r"[|/·•,()\[\]:_]|\s[-–—]\s")
# A copula, an honorific, a particle, or the 인 that marks the position of a seal.
KOREAN_SUFFIX = re.compile(
    r"(?:입니다|이에요|예요|이?라고|님의|님)[.!]?$|(?<=[가-힣]{2})의$"
    rf"|(?<=[가-힣]{{3}})(?<!{COMPOUND_SURNAME}.)인$"
)
KOREAN_NEIGHBOR = re.compile(
    r"이력서?|경력기술서|(?:자기)?소개서|(?:입사)?지원서|프로필|포트폴리오"
    r"|선생님|작성자|지원자|성명|이름|한글|[남여][자성]?|신입|경력|님|입니다\.?|[^가-힣].*"
)
ENGLISH_PREFIX = re.compile(
    r"\b(?:r[eé]sum[eé]|curriculum vitae|cv)\b(?: of)?|^(?:hi|hello|dr\.|m[rs]s?\.)(?!\w)"
    r"|\bI(?:'m| am)\b",
    re.IGNORECASE,
)
SIGNATURE_MARK = re.compile(r"\((?:인|서명)")
AGE_OR_SEX = re.compile(r"^[가-힣]{2,4}\W+(?:[남여][자성]?\b|(?:만 ?)?\d+ ?(?:세|년생))")
MIN_STACKED_NAME_SIZE = 16
MIN_TITLE_SIZE_RATIO = 1.4
# In points from the first text: the distance over which a candidate loses its position bonus.
HEADER_HEIGHT = 300


def find_name(sections: list[Section]) -> Finding | None:
    """Return the candidate with the best sum of shape, caption, font size and position."""
    cells = list(iterate_own_cells(sections))
    body_size = find_body_style([cell for _, cell in cells]).size
    first_top = min((cell.top for _, cell in cells), default=0)
    candidates = []
    for section, cell in cells:
        size_ratio = min(cell.style.size / body_size, 3)
        position_bonus = max(0, 1 - (cell.top - first_top) / HEADER_HEIGHT)
        is_captioned = cell.field_kind == FieldKind.NAME
        is_signature = bool(SIGNATURE_MARK.search(cell.text))
        is_in_header = not cell.field_kind and (
            section.kind == SectionKind.PROFILE or position_bonus > 0.9 or PHONE.search(cell.text)
        )
        if is_captioned or is_signature or is_in_header or size_ratio > MIN_TITLE_SIZE_RATIO:
            context_score = size_ratio + position_bonus + 4 * is_captioned + 1.5 * is_signature
            context_score += 2 * bool(AGE_OR_SEX.search(cell.text))
            for part in [*SEPARATOR.split(cell.text), join_stacked_words(cell, cells)]:
                for name, shape_score in (
                    *find_korean_names(part, is_captioned),
                    *find_english_names(part),
                ):
                    candidates.append(
                        (context_score + shape_score, build_finding(name, name, cell))
                    )
    return max(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def join_stacked_words(cell: Fragment, cells: list[tuple[Section, Fragment]]) -> str:
    """Return a given name and a surname that are set on two lines, or an empty string."""
    if cell.style.size < MIN_STACKED_NAME_SIZE:
        return ""
    for _, lower in cells:
        is_below = abs(
            lower.top - cell.bottom
        ) < cell.style.size / 2 and lower.overlaps_horizontally(cell)
        if is_below and lower.style.size == cell.style.size:
            return f"{cell.text} {lower.text}" if " " not in cell.text + lower.text else ""
    return ""


def find_korean_names(text: str, is_captioned: bool) -> Iterator[tuple[str, float]]:
    for run in text.split(SOFT_BREAK):
        words = re.sub("(?<=[가-힣])(?=[A-Za-z])", " ", run).split()
        if re.fullmatch("[가-힣](?: ?[가-힣]){1,3}", run.strip()) and not KOREAN_NEIGHBOR.fullmatch(
            words[-1]
        ):
            words = ["".join(words)]
        for index, word in enumerate(words):
            name = KOREAN_SUFFIX.sub("", word)
            neighbors = words[max(0, index - 1) : index] + words[index + 1 : index + 2]
            is_delimited = (
                name != word
                or not neighbors
                or any(
                    KOREAN_NEIGHBOR.fullmatch(other) or classify_word(other) == "role"
                    for other in neighbors
                )
            )
            if is_delimited and is_typical_korean_name(name):
                yield name, 2.5
            elif is_delimited and is_korean_name(name):
                yield name, 0.8
            elif is_captioned and re.fullmatch("(?!한글|한자|영문|서명)[가-힣]{2,6}", name):
                yield name, 0.4


def find_english_names(text: str) -> Iterator[tuple[str, float]]:
    text = ENGLISH_PREFIX.sub("", text).replace(" .", ".").strip()
    for name in (" ".join(text.split()), text.split(SOFT_BREAK)[0]):
        if is_english_name(name):
            yield name, 0.3
