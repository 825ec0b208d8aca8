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
from hayani.resume_parsing.engine.dates import has_date, has_date_range
from hayani.resume_parsing.engine.duplicates import merge_repeated_entries
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.geometry import Row
from hayani.resume_parsing.engine.labelling.corrections import correct_labels
from hayani.resume_parsing.engine.labelling.tokens import (
    Label,
    Token,
    list_word_classes,
    tokenize_rows,
)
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
MAX_PRACTICUM_PREFIX_LENGTH = 6
UNPAID_WORK = re.compile(rf"{PRACTICUM.pattern}|volunt|rotation|placement", re.IGNORECASE)
COURSE_NAME = re.compile(
    r"(?:특강|세미나|워크[숍샵]|과정|강좌|연수회?|보수 ?교육)(?: ?(?:수료|이수))?$"
)
CREDENTIAL = re.compile(r"면허|자격증|취득|합격|수상|이수|표창|Certificat")


def find_entries(sections: list[Section], labeller: Labeller, reference_date: date) -> list[Entry]:
    entries = [
        entry
        for section in filter(can_hold_entries, sections)
        for entry in read_entries(section, labeller, reference_date)
    ]
    # If a heading was missed, its entries stand at the end of the section before it.
    missing_kinds = {True, False} - {entry.is_education for entry in entries}
    entries += [
        entry
        for section in sections
        if missing_kinds and can_hide_entries(section)
        for entry in read_entries(section, labeller, reference_date)
        if entry.is_education in missing_kinds and is_unmistakable(entry)
    ]
    return merge_repeated_entries(entries)


def read_entries(section: Section, labeller: Labeller, reference_date: date) -> list[Entry]:
    if is_narrative(section):
        return read_note("\n".join(row.text for row in section.rows), reference_date).entries
    tokens = tokenize_rows(section.rows, reference_date)
    labels = correct_labels(tokens, labeller(tokens, section), section.kind)
    rows = build_labelled_rows(section.rows, tokens, labels)
    if section.kind not in ENTRY_KINDS:
        rows = remove_preamble(rows)
    return build_section_entries(group_rows(rows), section.kind)


def can_hide_entries(section: Section) -> bool:
    return (
        section.kind in (SectionKind.ACTIVITIES, SectionKind.EXTRAS)
        and not UNPAID_WORK.search(section.heading)
        and any(has_date_range(row.text) for row in section.rows)
    )


def is_unmistakable(entry: Entry) -> bool:
    """Recognise an entry by shape alone: a date range, an organization and a matching title."""
    organization_classes = list_word_classes(entry.organization or "")
    title_classes = list_word_classes(entry.title or "")
    if not has_date_range(entry.source):
        return False
    if entry.is_education:
        is_course = "major" in title_classes or "고등학교" in entry.source
        return "school" in organization_classes and is_course
    return "clinic" in organization_classes and "role" in title_classes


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
    if section.kind == SectionKind.CERTIFICATES and not any(map(can_be_entry_row, section.rows)):
        return False
    return section.kind in ENTRY_KINDS or any(
        has_date(row.text) and not SENTENCE_ENDING.search(row.text) for row in section.rows
    )


def can_be_entry_row(row: Row) -> bool:
    """A credential has a single date and names no school or major."""
    return has_date_range(row.text) or bool(
        list_word_classes(row.text) & {"school", "major", "degree"}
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
        if peers and is_project_of(entry, peers[-1]):
            peers[-1].duties = "\n".join(filter(None, (peers[-1].duties, entry.duties)))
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


def is_project_of(entry: Entry, job: Entry) -> bool:
    """Recognise duties that have dates of their own within the period of job."""
    if entry.organization or entry.title or not (entry.duties and entry.start and job.start):
        return False
    return job.start <= entry.start <= (job.end or entry.start)


def is_practicum(entry: Entry) -> bool:
    mention = PRACTICUM.search(entry.duties or "")
    opens_duties = mention is not None and mention.start() <= MAX_PRACTICUM_PREFIX_LENGTH
    return opens_duties or bool(PRACTICUM.search(entry.source))


def is_training(entry: Entry) -> bool:
    """Recognise a short course by its name, where no role or school speaks against it."""
    if entry.is_education:
        is_schooling = entry.title or "school" in list_word_classes(entry.organization or "")
        return not is_schooling and any(map(COURSE_NAME.search, entry.source.split()))
    has_role = entry.title and classify_word(entry.title.split()[-1]) == "role"
    first_duty = (entry.duties or "").partition("\n")[0]
    names = (entry.organization or "", entry.title or "", first_duty)
    return not has_role and any(map(COURSE_NAME.search, names))


def is_credible(entry: Entry, kind: SectionKind) -> bool:
    """Require more evidence of an entry the less its heading announces one."""
    if is_training(entry) or (not entry.is_education and is_practicum(entry)):
        return False
    is_dated = bool(entry.start or entry.end)
    has_range = bool(entry.start and (entry.end or entry.is_current))
    word_classes = list_word_classes(entry.organization or "")
    if kind == SectionKind.EDUCATION and entry.is_education:
        # An English name with one date and no word of schooling is a credential.
        is_bare_name = entry.source.isascii() and not (
            has_range or entry.title or any(list_word_classes(entry.source))
        )
        return not is_bare_name and (
            is_dated or not UNNAMED_SCHOOL.fullmatch(entry.organization or "")
        )
    if kind == SectionKind.EXPERIENCE:
        has_title = entry.title and (entry.duties or any(list_word_classes(entry.source)))
        return is_dated or bool(has_title) or "clinic" in word_classes
    if kind in (SectionKind.CERTIFICATES, SectionKind.EDUCATION) and not entry.is_education:
        is_described = has_date_range(entry.source) and bool(entry.title and entry.duties)
        return is_described or is_unmistakable(entry)
    if kind == SectionKind.CERTIFICATES:
        return is_dated and bool(entry.title)
    has_event = bool(START_EVENT.search(entry.source) or END_EVENT.search(entry.source))
    is_recognizable = bool(entry.title or word_classes & {"clinic", "school", "legal"})
    is_credential = bool(CREDENTIAL.search(entry.source))
    is_listed = has_range or (
        not is_credential and (kind == SectionKind.HISTORY or "school" in word_classes)
    )
    return (is_dated or entry.is_education) and (
        has_event or (is_dated and is_recognizable and is_listed)
    )
