"""Judgements about the whole document: whether it is a résumé, and that of a new graduate."""

import re

from hayani.resume_parsing.engine.dates import has_date_range
from hayani.resume_parsing.engine.findings import Entry, Findings
from hayani.resume_parsing.engine.layout.headings import ENTRY_KINDS
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.text import build_key
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import PRACTICUM

TITLE_ROW_COUNT = 3
RESUME_TITLE = re.compile("이력서|지원서|경력기술서|r[eé]sum[eé]|curriculumvitae")
OTHER_TITLE = re.compile(
    "(?:공고문?|모집|채용|모집합니다|안내문?|계약서|영수증|견적서|명세서|회의록|보고서|invoice"
    "|receipt|agreement"
    "|jobposting|jobdescription|hiring)$"
)


def is_resume(sections: list[Section], findings: Findings) -> bool:
    """A notice or a posting also has dates and contacts, so those alone are not enough."""
    rows = [row for section in sections for row in section.rows]
    titles = [build_key(row.text) for row in rows[:TITLE_ROW_COUNT]]
    has_contact = bool(findings.phone or findings.email)
    if any(RESUME_TITLE.search(title) for title in titles):
        return bool(findings.entries) or has_contact
    if any(OTHER_TITLE.search(title) for title in titles[:1]):
        return False
    has_entry_heading = any(section.kind in ENTRY_KINDS for section in sections)
    if findings.entries:
        return (
            has_entry_heading
            or any(entry.title for entry in findings.entries)
            or bool(findings.name and has_contact)
        )
    return bool(findings.name and has_contact and (findings.skills or findings.licence_no))


def find_new_graduate_source(sections: list[Section], entries: list[Entry]) -> str | None:
    """Return 신입 or the latest education entry's text if the résumé lists no employment."""
    schools = [entry.organization for entry in entries if entry.organization]
    has_unread_job = any(
        any(
            has_date_range(row.text) and not any(school in row.text for school in schools)
            for row in section.rows
        )
        and not any(PRACTICUM.search(row.text) for row in section.rows)
        for section in sections
        if section.kind == SectionKind.EXPERIENCE
    )
    if has_unread_job or not all(entry.is_education for entry in entries):
        return None
    texts = [cell.text for section in sections for row in section.rows for cell in row.cells]
    statements = [text for text in texts if build_key(text) in ("신입", "newgraduate")]
    courses = sorted(entries, key=lambda entry: entry.end or entry.start or "", reverse=True)
    return next(iter(statements + [course.source for course in courses]), None)
