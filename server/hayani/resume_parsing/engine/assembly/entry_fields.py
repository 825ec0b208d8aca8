"""Reads the fields of one entry from its labelled rows."""

import re
from itertools import pairwise

from hayani.resume_parsing.engine.assembly.grouping import LabelledRow, Span
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.labelling.tokens import Label, list_word_classes
from hayani.resume_parsing.engine.text import join_alternatives
from hayani.resume_parsing.engine.vocabulary import terms
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind

ONGOING = re.compile(
    r"재\s?[직학](?!\s?기간)|근무\s?중|현재|\b(?:present|current|now|since|till date)\b",
    re.IGNORECASE,
)
ROLE_WITH_EMPLOYER = re.compile(r"(.+?)(?:,| [-–—|·@]| at) (.+)")
SCHOOL_WITH_MAJOR = re.compile(rf"(.+{terms.KOREAN_SCHOOL_SUFFIX})[ (]+(\w{{2,}}과)\)?")
TRAILING_CITY = re.compile(
    rf", (?!.*(?:&|\b(?i:and|{terms.ENGLISH_EMPLOYER_SUFFIX}|p\.?c|dds|dmd|pllc)\b))"
    r"[A-Z][A-Za-z ,.]+$| [-–—] [A-Z][A-Za-z .]+, [A-Z]{2}$"
)
DEGREE_SUBJECT = re.compile(
    rf"(?P<before>[a-z &]+)(?:, | \(| [-–—|·/] ){terms.ENGLISH_DEGREE}\W*$"
    rf"|(?:associate|{terms.ENGLISH_DEGREE})\b[a-z. ]*? in (?P<after>[a-z &]+)",
    re.IGNORECASE,
)
DEGREE_NAME = re.compile(rf"(?:associate|{terms.ENGLISH_DEGREE})\b[a-z.' ]*", re.IGNORECASE)
DEGREE_LIKE_STATES = (", MA", ", MS")
SUBJECT_NAME = re.compile("[A-Z][A-Za-z &]+")
LOCATION = re.compile(
    r"[A-Z][A-Za-z. ]+, "
    rf"(?:[A-Z]{{2}}|[A-Za-z ]*(?i:{join_alternatives(terms.WORD_CLASSES['region'])}))$"
)
# The ending of a ministry, an agency or an association, which issues credentials.
ISSUER = re.compile("(?:[부청처]|장관|시험원|국시원|협회|공단|회의소)$")
TENURE_PREFIX = re.compile("^[현전前] ")
DEPARTMENT_PREFIX = re.compile(rf"^\w{{2,}}[실팀부과] (?={terms.KOREAN_OCCUPATION})(?!코디)")
SENIORITY = re.compile(r" ?\d+년차 ?")
PHRASE_SEPARATOR = re.compile(r"[|/·•,;()\[\]]|(?:^| )(?:[-–—@]|at) ")
# The faculty in a degree name such as Bachelor of Engineering.
FACULTIES = ("engineering", "science", "arts", "commerce", "technology", "business administration")
LEADING_ROLE = re.compile(r"\[?((?:\w+ ){0,3}(\w+))(?:[.:\]]| [-–—]) +(.+)", re.DOTALL)


def build_entry(group: list[LabelledRow], kind: SectionKind) -> Entry:
    spans = [span for row in group for span in row.spans]
    texts = {label: [span.text for span in spans if span.label == label] for label in Label}
    remarks = " ".join(texts[Label.OTHER])
    has_role = "role" in list_word_classes(" ".join(texts[Label.ROLE]))
    if kind == SectionKind.EXPERIENCE and has_role and not texts[Label.MAJOR]:
        # A school can be an employer.
        employers = texts[Label.EMPLOYER] or texts[Label.SCHOOL]
        entry = build_job(employers, texts[Label.ROLE], texts[Label.DUTY])
    elif texts[Label.SCHOOL] or (texts[Label.MAJOR] and not texts[Label.EMPLOYER]):
        entry = build_course(
            texts[Label.SCHOOL], texts[Label.MAJOR] or find_degree_subjects(texts[Label.OTHER])
        )
    else:
        entry = build_job(texts[Label.EMPLOYER], texts[Label.ROLE], texts[Label.DUTY])
    entry.source = quote_header(group)
    set_dates(entry, spans, remarks)
    is_announced = kind == SectionKind.EXPERIENCE or re.search("입사|퇴[사직]", remarks)
    if (entry.start or entry.end) and (is_announced or entry.organization or entry.title):
        fill_missing_fields(entry, list_unlabelled_phrases(group))
    rank = re.search(terms.CONTRACT_RANK, remarks)
    if rank and entry.organization and not entry.is_education:
        entry.title = entry.title or rank[0]
    return entry


def find_degree_subjects(remarks: list[str]) -> list[str]:
    """Return each subject that stands beside a degree, or in the cell after it."""
    remarks = [remark for remark in remarks if not remark.endswith(DEGREE_LIKE_STATES)]
    matches = filter(None, map(DEGREE_SUBJECT.match, remarks))
    return [match["before"] or match["after"] for match in matches] + [
        subject
        for degree, subject in pairwise(remarks)
        if DEGREE_NAME.fullmatch(degree)
        and SUBJECT_NAME.fullmatch(subject)
        and list_word_classes(subject).isdisjoint({*terms.REMARK_WORD_CLASSES, "status"})
    ]


def build_course(schools: list[str], majors: list[str]) -> Entry:
    major = min(majors, key=lambda major: major.lower() in FACULTIES, default=None)
    school = choose_organization(schools)
    if not major and (parts := SCHOOL_WITH_MAJOR.fullmatch(school)):
        school, major = parts.groups()
    return Entry(is_education=True, organization=school or None, title=major)


def choose_organization(names: list[str]) -> str:
    """Return the first name, unless only a later one ends like a clinic or a school."""
    telling_classes = {*terms.NAME_WORD_CLASSES, "legal"}
    return min(names, key=lambda name: not list_word_classes(name) & telling_classes, default="")


def build_job(employers: list[str], roles: list[str], duties: list[str]) -> Entry:
    employer, roles = choose_organization(employers), list(dict.fromkeys(roles))
    # A Korean entry can state an occupation and a rank separately, as in 치과위생사 (팀장).
    has_rank = len(roles) > 1 and re.fullmatch("[가-힣]+", roles[1])
    role = DEPARTMENT_PREFIX.sub("", SENIORITY.sub("", " ".join(roles[: 2 if has_rank else 1])))
    if not employer and (parts := ROLE_WITH_EMPLOYER.fullmatch(role)):
        role, employer = parts.groups()
    employer = TENURE_PREFIX.sub("", TRAILING_CITY.sub("", employer))
    description = "\n".join(duties)
    opening = LEADING_ROLE.fullmatch(description)
    if not role and opening and terms.classify_word(opening[2]) == "role":
        role, description = opening[1], opening[3]
    return Entry(organization=employer or None, title=role or None, duties=description or None)


def quote_header(group: list[LabelledRow]) -> str:
    """Quote the header rows without cells, such as 퇴사사유, that can hold private details."""
    return " ".join(
        cell.text
        for row in group
        for cell in row.row.cells
        if row.slots and (cell.field_kind != FieldKind.UNUSED or terms.PRACTICUM.search(cell.text))
    )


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
        is_start = FieldKind.START in field_kinds or terms.START_EVENT.search(remarks)
        is_end = FieldKind.END in field_kinds or terms.END_EVENT.search(remarks)
        if not is_start and (is_end or (entry.is_education and not entry.is_current)):
            entry.end = periods[0].start
        else:
            entry.start = periods[0].start


def list_unlabelled_phrases(group: list[LabelledRow]) -> list[str]:
    """Return the header phrases that have no label and are no location or known remark."""
    spans = [
        span
        for row in group
        for span in row.spans
        if span.label == Label.OTHER
        and span.cell.field_kind != FieldKind.UNUSED
        and (
            row.slots
            or span.cell.style.is_bold
            or terms.classify_word(span.text) in ("role", "major")
        )
    ]
    phrases = []
    for span in spans:
        for phrase in PHRASE_SEPARATOR.split(SENIORITY.sub("", LOCATION.sub("", span.text))):
            words = [
                word
                for word in phrase.split()
                if terms.classify_word(word) not in ("status", "department")
            ]
            is_remark = terms.REMARK_WORD_CLASSES & set(
                map(terms.classify_word, words)
            ) or re.search(r"[\d:]", phrase)
            if len("".join(words)) > 1 and not is_remark:
                phrases.append(" ".join(words))
    return phrases


def fill_missing_fields(entry: Entry, phrases: list[str]) -> None:
    title_class = "major" if entry.is_education else "role"
    for phrase in phrases:
        if terms.classify_word(phrase.split()[-1]) == title_class:
            entry.title = entry.title or phrase
        elif (entry.title or entry.duties) and can_be_organization(phrase, entry):
            entry.organization = entry.organization or phrase


def can_be_organization(phrase: str, entry: Entry) -> bool:
    return not (terms.FORM_TEXT.search(phrase) or (entry.is_education and ISSUER.search(phrase)))
