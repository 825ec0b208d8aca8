"""Stage 4: builds jobs and courses of study. Dates anchor entries, and headings are hints."""

import re
from collections.abc import Callable
from datetime import date

from hayani.resume_parsing.engine.assembly.grouping import (
    LabelledRow,
    Span,
    build_labelled_rows,
    group_rows,
)
from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.duplicates import merge_repeated_entries
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.labelling.tokens import Label, Token, tokenize_rows
from hayani.resume_parsing.engine.layout.headings import ENTRY_KINDS
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import PRACTICUM, SENTENCE_ENDING

Labeller = Callable[[list[Token], Section], list[Label]]

EXCLUDED_KINDS = (SectionKind.OTHER_PEOPLE, SectionKind.ACTIVITIES, SectionKind.EXTRAS)
START_EVENT = re.compile(r"입\s?사|입\s?학|편입|\b(?:since|from|started|joined)\b", re.IGNORECASE)
END_EVENT = re.compile(
    r"퇴\s?사|퇴\s?직|사직|졸\s?업|수료|중퇴|\b(?:graduat|expected|until)", re.IGNORECASE
)
ONGOING = re.compile(
    r"재\s?[직학](?!\s?기간)|근무\s?중|현재|\b(?:present|current|since)\b", re.IGNORECASE
)
SAME_ORGANIZATION = re.compile(
    r"(?:동|同|상기|위)\s?(?:치과|병원|의원|회?사|원|학?교|대학교?|대학원)|상동"
)
CREDENTIAL = re.compile(r"면허|자격증|취득|합격|수상|이수|표창")


def find_entries(sections: list[Section], labeller: Labeller, reference_date: date) -> list[Entry]:
    entries = []
    for section in sections:
        if can_hold_entries(section):
            tokens = tokenize_rows(section.rows, reference_date)
            rows = build_labelled_rows(section.rows, tokens, labeller(tokens, section))
            entries += build_section_entries(group_rows(rows), section.kind)
    return merge_repeated_entries(entries)


def can_hold_entries(section: Section) -> bool:
    if section.kind in EXCLUDED_KINDS:
        return False
    return section.kind in ENTRY_KINDS or any(
        has_date(row.text) and not SENTENCE_ENDING.search(row.text) for row in section.rows
    )


def build_section_entries(groups: list[list[LabelledRow]], kind: SectionKind) -> list[Entry]:
    entries: list[Entry] = []
    for group in groups:
        entry = build_entry(group)
        previous = entries[-1] if entries else None
        is_dated_title = entry.title and (entry.start or entry.end) and not entry.organization
        # Several positions or degrees can stand under one organization.
        if (
            previous
            and is_dated_title
            and previous.is_education == entry.is_education
            and kind in (SectionKind.EXPERIENCE, SectionKind.EDUCATION)
        ):
            entry.organization = previous.organization
            if not previous.title:
                entries.pop()
        if SAME_ORGANIZATION.fullmatch(entry.organization or ""):
            peers = [other for other in entries if other.is_education == entry.is_education]
            entry.organization = peers[-1].organization if peers else None
        if entry.organization and is_credible(entry, kind):
            entries.append(entry)
    return entries


def build_entry(group: list[LabelledRow]) -> Entry:
    spans = [span for row in group for span in row.spans]
    texts = {label: [span.text for span in spans if span.label == label] for label in Label}
    is_education = bool(texts[Label.SCHOOL] or (texts[Label.MAJOR] and not texts[Label.EMPLOYER]))
    organizations = texts[Label.SCHOOL if is_education else Label.EMPLOYER]
    titles = texts[Label.MAJOR if is_education else Label.ROLE]
    entry = Entry(
        is_education=is_education,
        organization=next(iter(organizations), None),
        title=next(iter(titles), None),
        duties="\n".join(texts[Label.DUTY]) or None,
        source=" ".join(row.row.text for row in group if row.slots),
    )
    set_dates(entry, spans, " ".join(texts[Label.OTHER]))
    return entry


def set_dates(entry: Entry, spans: list[Span], remarks: str) -> None:
    """Set the dates of entry. Words in remarks, such as 입사, tell what a single date means."""
    periods = [span.period for span in spans if span.period]
    field_kinds = [span.cell.field_kind for span in spans if span.period]
    entry.is_current = bool(ONGOING.search(remarks))
    if period := next((period for period in periods if period.is_range), None):
        entry.start, entry.end, entry.is_current = period.start, period.end, period.is_current
    elif len(periods) > 1:
        entry.start, entry.end = sorted(period.start for period in periods[:2])
    elif periods:
        is_start = FieldKind.START in field_kinds or START_EVENT.search(remarks)
        is_end = FieldKind.END in field_kinds or END_EVENT.search(remarks)
        if not is_start and (is_end or (entry.is_education and not entry.is_current)):
            entry.end = periods[0].start
        else:
            entry.start = periods[0].start


def is_credible(entry: Entry, kind: SectionKind) -> bool:
    """Require more evidence of an entry the less its heading announces one."""
    if not entry.is_education and (
        PRACTICUM.search(entry.source) and not PRACTICUM.search((entry.duties or "")[8:])
    ):
        return False
    is_dated = bool(entry.start or entry.end)
    if kind == SectionKind.EDUCATION and entry.is_education:
        return True
    if kind == SectionKind.EXPERIENCE:
        return is_dated or bool(entry.title)
    has_range = bool(entry.start and (entry.end or entry.is_current))
    has_event = bool(START_EVENT.search(entry.source) or END_EVENT.search(entry.source))
    if kind == SectionKind.HISTORY:
        return is_dated and (has_range or has_event or not CREDENTIAL.search(entry.source))
    if kind == SectionKind.CERTIFICATES:
        return entry.is_education and is_dated and bool(entry.title)
    return is_dated and (has_range or has_event or (entry.is_education and bool(entry.title)))
