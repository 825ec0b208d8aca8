"""Converts what a parser found into a result that fits the résumé limits and the privacy rule."""

import re
from dataclasses import dataclass, field
from typing import NamedTuple

from hayani.resume_parsing.engine.privacy import remove_identity_numbers, remove_private_details
from hayani.resume_parsing.engine.results import ParsedEducation, ParsedExperience, ParsedResume
from hayani.resume_parsing.engine.text import collapse_spaces

MAX_EXCERPT_LENGTH = 160
MAX_NAME_LENGTH = 50
MAX_TITLE_LENGTH = 100
MAX_DUTIES_LENGTH = 2000
MAX_SKILL_LENGTH = 60
MAX_EXPERIENCE_COUNT = 30
MAX_EDUCATION_COUNT = 10
MAX_SKILL_COUNT = 100
# Joins the parts of an excerpt that are not adjacent in the source.
OMISSION = " … "
VALID_DATE = re.compile(r"(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?")


class Finding(NamedTuple):
    value: str
    source: str


@dataclass(slots=True, eq=False)
class Entry:
    """A job (employer and role) or a course of study (school and major)."""

    is_education: bool = False
    organization: str | None = None
    title: str | None = None
    start: str | None = None
    end: str | None = None
    is_current: bool = False
    duties: str | None = None
    source: str = ""

    def fill_from(self, other: "Entry") -> None:
        """Copy each value of other that this entry lacks."""
        self.organization = self.organization or other.organization
        self.title = self.title or other.title
        self.start = self.start or other.start
        self.end = self.end or other.end
        self.is_current = self.is_current or other.is_current
        self.duties = self.duties or other.duties
        if other.source not in self.source:
            self.source += OMISSION + other.source


@dataclass(slots=True)
class Findings:
    name: Finding | None = None
    phone: Finding | None = None
    email: Finding | None = None
    licence_no: Finding | None = None
    # The text that shows that the applicant is a new graduate.
    new_graduate_source: str | None = None
    entries: list[Entry] = field(default_factory=list)
    skills: list[Finding] = field(default_factory=list)


def build_result(findings: Findings) -> ParsedResume:
    skills = select_skills(findings.skills)
    sources = {
        "name": findings.name and findings.name.source,
        "phone": findings.phone and findings.phone.source,
        "email": findings.email and findings.email.source,
        "licenceNo": findings.licence_no and findings.licence_no.source,
        "newGraduate": findings.new_graduate_source,
        "skills": " · ".join(dict.fromkeys(skill.source for skill in skills)),
    }
    jobs = [entry for entry in findings.entries if not entry.is_education]
    courses = [entry for entry in findings.entries if entry.is_education]
    return ParsedResume(
        name=limit_text(findings.name.value, MAX_NAME_LENGTH) if findings.name else None,
        phone=findings.phone.value if findings.phone else None,
        email=findings.email.value if findings.email else None,
        licence_no=findings.licence_no.value if findings.licence_no else None,
        new_graduate=findings.new_graduate_source is not None,
        experiences=[build_experience(entry) for entry in jobs[:MAX_EXPERIENCE_COUNT]],
        education=[build_education(entry) for entry in courses[:MAX_EDUCATION_COUNT]],
        skills=[skill.value for skill in skills],
        excerpts={key: build_excerpt(source) for key, source in sources.items() if source},
    )


def select_skills(skills: list[Finding]) -> list[Finding]:
    distinct_skills: dict[str, Finding] = {}
    for skill in skills:
        if skill.value == limit_text(skill.value, MAX_SKILL_LENGTH):
            distinct_skills.setdefault(skill.value.lower().replace(" ", ""), skill)
    return list(distinct_skills.values())[:MAX_SKILL_COUNT]


def build_experience(entry: Entry) -> ParsedExperience:
    start, end = get_valid_dates(entry)
    return ParsedExperience(
        clinic_name=limit_text(entry.organization, MAX_TITLE_LENGTH),
        role=limit_text(entry.title, MAX_TITLE_LENGTH),
        start=start,
        end=end,
        is_current=entry.is_current and not entry.end,
        duties=limit_text(entry.duties, MAX_DUTIES_LENGTH),
        excerpt=build_excerpt(entry.source),
    )


def build_education(entry: Entry) -> ParsedEducation:
    start, end = get_valid_dates(entry)
    return ParsedEducation(
        school=limit_text(entry.organization, MAX_TITLE_LENGTH),
        major=limit_text(entry.title, MAX_TITLE_LENGTH),
        start=start,
        end=end,
        excerpt=build_excerpt(entry.source),
    )


def get_valid_dates(entry: Entry) -> tuple[str | None, str | None]:
    """Return start and end, without a malformed date or an end that precedes start."""
    start, end = (
        value if value and VALID_DATE.fullmatch(value) else None
        for value in (entry.start, entry.end)
    )
    if start and end and end < start[: len(end)]:
        return start, None
    return start, end


def limit_text(text: str | None, max_length: int) -> str | None:
    return remove_identity_numbers(text or "")[:max_length].strip() or None


def build_excerpt(source: str) -> str:
    excerpt = collapse_spaces(remove_private_details(source[: 4 * MAX_EXCERPT_LENGTH]))
    if len(excerpt) <= MAX_EXCERPT_LENGTH:
        return excerpt
    return excerpt[: MAX_EXCERPT_LENGTH - 1].rstrip() + "…"
