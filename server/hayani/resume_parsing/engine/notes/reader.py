"""Reads a free-text note. Scanners claim text in order, from closed formats to open wording."""

import re
from datetime import date

from hayani.resume_parsing.engine.dates import format_date
from hayani.resume_parsing.engine.findings import Entry, Findings
from hayani.resume_parsing.engine.identifiers import RESIDENT_NUMBER
from hayani.resume_parsing.engine.notes import profile
from hayani.resume_parsing.engine.notes.capitalization import capitalize_findings
from hayani.resume_parsing.engine.notes.dates import claim_dates
from hayani.resume_parsing.engine.notes.entries import EntryList
from hayani.resume_parsing.engine.notes.mentions import MentionKind, Note
from hayani.resume_parsing.engine.notes.organizations import claim_organizations
from hayani.resume_parsing.engine.notes.periods import attach_dates
from hayani.resume_parsing.engine.notes.self_corrections import correct_dates, correct_names
from hayani.resume_parsing.engine.notes.tasks import attach_tasks
from hayani.resume_parsing.engine.notes.titles import attach_majors, attach_roles
from hayani.resume_parsing.engine.privacy import BIRTH_OR_BODY_DETAIL
from hayani.resume_parsing.engine.text import normalize_characters

CERTIFICATE = re.compile(
    r"(?:치과 ?)?(?:건강)?(?:보험 ?)?청구사(?: ?\d ?급)?|병원 ?코디(?:네이터)? ?"
    r"(?:자격증?|\d ?급)|(?<!\w)\w{1,12} ?\d ?급"
    r"|운전 ?면허|BLS|CPR"
)
REASON_FOR_LEAVING = re.compile(r"(?:퇴사|퇴직|이직) ?사유[^/,.\n]*")
UNLEARNED_SKILL = re.compile(r"(?<!\w)\w{1,12}[은는] (?:아직 )?배우는 ?중")
PAY = re.compile(r"(?:연봉|월급|급여|시급|세[전후])[은는\s:]*[\d,]+ ?만?원?")


def read_note(text: str, reference_date: date) -> Findings:
    note = Note(re.sub(r"[^\S\n]+", " ", normalize_characters(text)))
    email = profile.claim_email(note)
    phone = profile.claim_phone(note)
    for pattern in (
        RESIDENT_NUMBER,
        BIRTH_OR_BODY_DETAIL,
        PAY,
        REASON_FOR_LEAVING,
        UNLEARNED_SKILL,
    ):
        note.claim_matches(MentionKind.IGNORED, pattern)
    licence_no = profile.claim_licence(note)
    note.claim_matches(MentionKind.IGNORED, CERTIFICATE)
    periods = claim_dates(note, reference_date)
    correct_dates(note, periods)
    claim_organizations(note)
    correct_names(note)
    name = profile.claim_name(note)

    entry_list = EntryList(note)
    attach_majors(entry_list)
    attach_roles(entry_list)
    attach_dates(entry_list, periods)
    skills = attach_tasks(entry_list)
    found_entries = entry_list.list_own_entries()
    new_graduate_source = find_new_graduate_source(note, found_entries, reference_date)
    findings = Findings(name, phone, email, licence_no, new_graduate_source, found_entries, skills)
    capitalize_findings(findings)
    return findings


def find_new_graduate_source(
    note: Note, found_entries: list[Entry], reference_date: date
) -> str | None:
    """Return the writer's own statement, or a coming graduation if the note lists no job."""
    statement = profile.find_new_graduate_statement(note)
    if not all(entry.is_education for entry in found_entries):
        return statement
    current_month = format_date(reference_date.year, reference_date.month)
    coming_graduations = (
        entry.source for entry in found_entries if (entry.end or "") > current_month
    )
    return statement or next(coming_graduations, None)
