"""Stage 4: builds jobs and courses of study. Dates anchor entries, and headings are hints."""

import re
from collections.abc import Callable
from datetime import date
from itertools import dropwhile

from hayani.resume_parsing.engine.assembly.entry_fields import build_entry
from hayani.resume_parsing.engine.assembly.grouping import (
    LabelledRow,
    build_labelled_rows,
    group_rows,
)
from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.duplicates import merge_repeated_entries
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.labelling.corrections import correct_labels
from hayani.resume_parsing.engine.labelling.tokens import TOKEN, Label, Token, tokenize_rows
from hayani.resume_parsing.engine.layout.headings import ENTRY_KINDS
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.notes.reader import read_note
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import (
    END_EVENT,
    KOREAN_SCHOOL_SUFFIX,
    PRACTICUM,
    SENTENCE_ENDING,
    START_EVENT,
    classify_word,
)

Labeller = Callable[[list[Token], Section], list[Label]]

EXCLUDED_KINDS = (SectionKind.OTHER_PEOPLE, SectionKind.ACTIVITIES, SectionKind.EXTRAS)
SPECIFIC_KINDS = (SectionKind.EXPERIENCE, SectionKind.EDUCATION)
SAME_ORGANIZATION = re.compile(
    r"(?:동|同|상기|위)\s?(?:치과|병원|의원|회?사|원|학?교|대학교?|대학원)|상동"
)
# The label of a blank form row, or a faculty of the school above it.
UNNAMED_SCHOOL = re.compile(f"{KOREAN_SCHOOL_SUFFIX}|(?:College|School) of .*")
CREDENTIAL = re.compile(r"면허|자격증|취득|합격|수상|이수|표창|Certificat")


def find_entries(sections: list[Section], labeller: Labeller, reference_date: date) -> list[Entry]:
    entries = []
    for section in filter(can_hold_entries, sections):
        if is_narrative(section):
            text = "\n".join(row.text for row in section.rows)
            entries += read_note(text, reference_date).entries
            continue
        tokens = tokenize_rows(section.rows, reference_date)
        labels = correct_labels(tokens, labeller(tokens, section), section.kind)
        rows = build_labelled_rows(section.rows, tokens, labels)
        if section.kind not in ENTRY_KINDS:
            rows = remove_preamble(rows)
        entries += build_section_entries(group_rows(rows), section.kind)
    return merge_repeated_entries(entries)


def remove_preamble(rows: list[LabelledRow]) -> list[LabelledRow]:
    """Remove a date of birth or of submission that stands above entries with date ranges."""
    if not any(row.has_range for row in rows):
        return rows
    return list(dropwhile(lambda row: row.slots <= {"date"} and not row.has_range, rows))


def is_narrative(section: Section) -> bool:
    """Recognise a section that tells its dates in sentences, as a note does."""
    dated_texts = [cell.text for row in section.rows for cell in row.cells if has_date(cell.text)]
    return 2 * sum(bool(SENTENCE_ENDING.search(text)) for text in dated_texts) > len(dated_texts)


def can_hold_entries(section: Section) -> bool:
    if section.kind in EXCLUDED_KINDS:
        return False
    return section.kind in ENTRY_KINDS or any(
        has_date(row.text) and not SENTENCE_ENDING.search(row.text) for row in section.rows
    )


def build_section_entries(groups: list[list[LabelledRow]], kind: SectionKind) -> list[Entry]:
    entries: list[Entry] = []
    for group in groups:
        entry = build_entry(group, kind)
        is_back_reference = SAME_ORGANIZATION.fullmatch(entry.organization or "")
        if is_back_reference:
            entry.is_education = bool(re.search("[교학]", is_back_reference[0]))
        peers = [other for other in entries if other.is_education == entry.is_education]
        if is_back_reference:
            entry.organization = peers[-1].organization if peers else None
        if not entry.organization and CREDENTIAL.search(entry.source):
            continue
        is_position = kind in SPECIFIC_KINDS and entry.title and (entry.start or entry.end)
        # Several positions or degrees can stand under one organization.
        if peers and is_position and not entry.organization:
            entry.organization = peers[-1].organization
            if not peers[-1].title:
                entries.remove(peers[-1])
        if (entry.organization or is_position) and is_credible(entry, kind):
            entries.append(entry)
    return entries


def is_credible(entry: Entry, kind: SectionKind) -> bool:
    """Require more evidence of an entry the less its heading announces one."""
    if not entry.is_education and PRACTICUM.search(f"{entry.source} {(entry.duties or '')[:8]}"):
        return False
    is_dated = bool(entry.start or entry.end)
    if kind == SectionKind.EDUCATION and entry.is_education:
        return is_dated or not UNNAMED_SCHOOL.fullmatch(entry.organization or "")
    if kind == SectionKind.EXPERIENCE:
        return is_dated or bool(entry.title) or classify_word(entry.organization or "") == "clinic"
    if kind == SectionKind.CERTIFICATES:
        return entry.is_education and is_dated and bool(entry.title)
    has_range = bool(entry.start and (entry.end or entry.is_current))
    has_event = bool(START_EVENT.search(entry.source) or END_EVENT.search(entry.source))
    word_classes = set(map(classify_word, TOKEN.findall(entry.organization or "")))
    is_recognizable = bool(entry.title or word_classes & {"clinic", "school", "legal"})
    is_credential = bool(CREDENTIAL.search(entry.source))
    is_listed = has_range or (
        not is_credential and (kind == SectionKind.HISTORY or entry.is_education)
    )
    return (is_dated or entry.is_education) and (
        has_event or (is_dated and is_recognizable and is_listed)
    )
