"""Classifies a section by its content where its heading is ambiguous or unknown."""

import re

from hayani.resume_parsing.engine.dates import has_date_range
from hayani.resume_parsing.engine.geometry import Fragment
from hayani.resume_parsing.engine.identifiers import LICENCE_NUMBER, LICENSED_OCCUPATION
from hayani.resume_parsing.engine.labelling.tokens import list_word_classes
from hayani.resume_parsing.engine.skill_lists import is_skill_list
from hayani.resume_parsing.engine.text import build_key
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind, classify_heading
from hayani.resume_parsing.engine.vocabulary.terms import PRACTICUM, SENTENCE_ENDING

SCHOOLING = re.compile("학과|치위생과|고등학교|졸업")


def refine_kind(kind: SectionKind, heading: str, content: list[Fragment]) -> SectionKind:
    texts = [fragment.text for fragment in content]
    # 교육 alone heads either schooling or continuing education.
    if build_key(heading) in ("교육", "교육사항") and any(map(SCHOOLING.search, texts)):
        return SectionKind.EDUCATION
    is_guessed = kind == SectionKind.SKILLS and not classify_heading(heading)
    if is_guessed or kind in (SectionKind.UNKNOWN, SectionKind.HISTORY):
        return classify_content(texts) or kind
    return kind


def classify_content(texts: list[str]) -> SectionKind | None:
    phrases = [
        text for text in texts if not (SENTENCE_ENDING.search(text) or PRACTICUM.search(text))
    ]
    if any(map(has_date_range, phrases)):
        return classify_entries(phrases)
    if is_skill_list(texts):
        return SectionKind.SKILLS
    has_licence = all(
        any(map(pattern.search, phrases)) for pattern in (LICENSED_OCCUPATION, LICENCE_NUMBER)
    )
    has_entries = list_word_classes(" ".join(phrases)) & {"clinic", "school"}
    return SectionKind.CERTIFICATES if has_licence and not has_entries else None


def classify_entries(phrases: list[str]) -> SectionKind | None:
    """Return None if phrases name both jobs and courses of study, or neither."""
    word_classes = list_word_classes(" ".join(phrases))
    if "role" in word_classes:
        has_course = "school" in word_classes and word_classes & {"major", "degree", "status"}
        return None if has_course else SectionKind.EXPERIENCE
    if "school" in word_classes and "clinic" not in word_classes:
        return SectionKind.EDUCATION
    return None
