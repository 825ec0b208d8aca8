"""Finds the applicant's own phone number, email address and licence number."""

import re
from collections.abc import Iterator
from itertools import product

from hayani.resume_parsing.engine import identifiers
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import OTHER_PERSON

MAX_LICENCE_ROW_COUNT = 4
CREDENTIAL_MARK = re.compile(r"면허|자격|[Ll]icen[cs]e|\d\s?호|No\.|#")
UNQUALIFIED_LICENCE = re.compile(r"(?<![가-힣])면허|(?:^|\s{2}|[|·•] )Licen[cs]e")
# Brackets after a number describe it, unless they are the caption of the next number.
TRAILING_REMARK = re.compile(r" *\([^)]*\)(?! *:? *\d)")
RELATIVE = re.compile(
    r"부|모|부친|모친|아버지|어머니|배우자|남편|언니|오빠|누나|형|[남여]?동생|자녀"
)


def iterate_own_rows(sections: list[Section]) -> Iterator[tuple[Section, Row]]:
    """Yield the rows that do not describe a relative or a referee."""
    for section in sections:
        if section.kind != SectionKind.OTHER_PEOPLE:
            for row in section.rows:
                if not RELATIVE.fullmatch(row.cells[0].text):
                    yield section, row


def iterate_own_cells(sections: list[Section]) -> Iterator[tuple[Section, Fragment]]:
    for section, row in iterate_own_rows(sections):
        for cell in row.cells:
            if cell.field_kind != FieldKind.OTHER_PERSON:
                yield section, cell


def build_finding(value: str, written_value: str, cell: Fragment) -> Finding:
    """Quote only the caption and the value, because personal details surround them."""
    return Finding(value, f"{cell.caption} {written_value}".strip())


def find_phone(sections: list[Section]) -> Finding | None:
    """Return the first own number, preferring a mobile number and the profile section."""
    candidates = []
    for section, cell in iterate_own_cells(sections):
        context_start = 0
        for match in identifiers.PHONE.finditer(cell.text):
            remark = TRAILING_REMARK.match(cell.text, match.end())
            context_end = (remark or match).end()
            context = cell.text[max(context_start, match.start() - 16) : context_end]
            context_start = context_end
            if not OTHER_PERSON.search(re.sub(r"\bDr\b", "", context)):
                phone = identifiers.format_phone(match)
                rank = (not phone.startswith("01"), section.kind != SectionKind.PROFILE)
                candidates.append((rank, build_finding(phone, match[0], cell)))
    return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def find_email(sections: list[Section]) -> Finding | None:
    """Return the first address, preferring one with a caption such as 이메일."""
    cells = [cell for _, cell in iterate_own_cells(sections) if "@" in cell.text]
    for cell in sorted(cells, key=lambda cell: cell.field_kind != FieldKind.CONTACT):
        if email := identifiers.find_email(cell.text):
            return build_finding(email, email, cell)
    return None


def find_licence(sections: list[Section]) -> Finding | None:
    """Search each row that names the licence, alone and then with the rows that continue it."""
    own_rows = list(iterate_own_rows(sections))
    indexes = [index for index, pair in enumerate(own_rows) if names_own_licence(*pair)]
    for row_count, index in product(range(1, MAX_LICENCE_ROW_COUNT + 1), indexes):
        section, first_row = own_rows[index]
        rows = [row for owner, row in own_rows[index : index + row_count] if owner is section]
        # The occupation goes first, because a table can put the number in an earlier column.
        occupation = "".join(identifiers.LICENSED_OCCUPATION.findall(first_row.text)[:1])
        text = " ".join(row.text for row in rows)
        if match := identifiers.find_licence_number(f"{occupation or section.heading} {text}"):
            source = text if section.kind == SectionKind.CERTIFICATES else match[0]
            return Finding(identifiers.get_licence_digits(match), source)
    return None


def names_own_licence(section: Section, row: Row) -> bool:
    """Recognise a dental credential, or a licence that no other profession qualifies."""
    text = row.text
    if identifiers.LICENSED_OCCUPATION.search(text):
        return section.kind == SectionKind.CERTIFICATES or bool(CREDENTIAL_MARK.search(text))
    if identifiers.LICENCE_NUMBER.fullmatch(text.removesuffix("호")) and row is section.rows[0]:
        text = section.heading
    is_table_row = sum(cell.field_kind == FieldKind.CERTIFICATE for cell in row.cells) > 1
    return not is_table_row and bool(UNQUALIFIED_LICENCE.search(text))
