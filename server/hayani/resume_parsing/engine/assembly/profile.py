"""Finds the applicant's own name, phone number, email address and licence number."""

import re
from collections.abc import Iterator

from hayani.resume_parsing.engine import identifiers
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.layout.headings import find_body_style
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.names import is_english_name, is_korean_name
from hayani.resume_parsing.engine.vocabulary.terms import OTHER_PERSON, classify_word

RELATIVE = re.compile(
    r"부|모|부친|모친|아버지|어머니|배우자|남편|언니|오빠|누나|형|[남여]?동생|자녀"
)
NAME_SEPARATOR = re.compile(r"\s{2}|[|/·•,()\[\]:_]|\s[-–—]\s")
NAME_SUFFIX = re.compile(r"(?:입니다|이에요|예요|이?라고|님의|님)[.!]?$|(?<=[가-힣]{3})의$")
DOCUMENT_TITLE = re.compile(
    r"(?i)\b(?:r[eé]sum[eé]|curriculum vitae|cv)\b(?: of)?|^(?:hi|hello)\b|\bI(?:'m| am)\b"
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


def find_name(sections: list[Section]) -> Finding | None:
    """Return the name-shaped text with the best caption, font size and position."""
    cells = list(iterate_own_cells(sections))
    body_size = find_body_style([cell for _, cell in cells]).size
    first_top = min((cell.top for _, cell in cells), default=0)
    candidates = []
    for section, cell in cells:
        size_ratio = cell.style.size / body_size
        is_captioned = cell.field_kind == FieldKind.NAME
        is_signature = bool(re.search(r"\((?:인|서명)\)", cell.text))
        is_in_profile = section.kind == SectionKind.PROFILE and not cell.field_kind
        if not (is_captioned or is_signature or is_in_profile or size_ratio > 1.4):
            continue
        for name, shape_score in find_name_candidates(cell.text, is_captioned):
            score = shape_score + min(size_ratio, 3) + 4 * is_captioned + 1.5 * is_signature
            score -= min((cell.top - first_top) / 300, 1)
            candidates.append((score, build_finding(name, name, cell)))
    return max(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def find_name_candidates(text: str, is_captioned: bool) -> Iterator[tuple[str, float]]:
    """Yield each possible name in text with a score for how typical its shape is."""
    for part in NAME_SEPARATOR.split(text):
        words = part.split()
        joined = "".join(words)
        is_spaced_name = len(words) == 1 or (bool(words) and len(words[0]) == 1)
        if is_spaced_name and is_korean_name(joined):
            yield joined, 1.5 if len(joined) == 3 else 0.8
        elif is_captioned and re.fullmatch("(?!한글|한자|영문|서명)[가-힣]{2,6}", part.strip()):
            yield joined, 0
        else:
            for index, word in enumerate(words):
                name = NAME_SUFFIX.sub("", word)
                others = words[max(0, index - 1) : index] + words[index + 1 : index + 2]
                has_context = name != word or any(
                    other.isascii()
                    or other in ("이력서", "지원자", "성명", "이름", "한글")
                    or classify_word(other) == "role"
                    or not re.search("[가-힣]", other)
                    for other in others
                )
                if has_context and is_korean_name(name):
                    yield name, 1 if len(name) == 3 else 0
    for part in re.split(r"[|/·•,():]|\s[-–—]\s", DOCUMENT_TITLE.sub("", text)):
        for name in (" ".join(part.split()), part.strip().split("  ")[0]):
            if is_english_name(name):
                yield name, 0.3


def find_phone(sections: list[Section]) -> Finding | None:
    """Return the first own number, preferring a mobile number and the profile section."""
    candidates = []
    for section, cell in iterate_own_cells(sections):
        context_start = 0
        for match in identifiers.PHONE.finditer(cell.text):
            context = cell.text[max(context_start, match.start() - 16) : match.end() + 4]
            context_start = match.end()
            if not OTHER_PERSON.search(re.sub(r"\bDr\b|(?<=\d)[ |/,·]+[가-힣]+$", "", context)):
                phone = identifiers.format_phone(match)
                rank = (not phone.startswith("01"), section.kind != SectionKind.PROFILE)
                candidates.append((rank, build_finding(phone, match[0], cell)))
    return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def find_email(sections: list[Section]) -> Finding | None:
    for _, cell in iterate_own_cells(sections):
        if "@" in cell.text and (email := identifiers.find_email(cell.text)):
            return build_finding(email, email, cell)
    return None


def find_licence(sections: list[Section]) -> Finding | None:
    """Search each row that names a credential, alone and then with the rows that continue it."""
    own_rows = list(iterate_own_rows(sections))
    for row_count in (1, 2, 3, 4):
        for index, (section, row) in enumerate(own_rows):
            is_listed = section.kind == SectionKind.CERTIFICATES or re.search(
                r"자격|제\s?\d+\s?호|No\.|#", row.text
            )
            has_occupation = identifiers.LICENSED_OCCUPATION.search(row.text)
            if not ((is_listed and has_occupation) or names_own_licence(row)):
                continue
            rows = [
                other for owner, other in own_rows[index : index + row_count] if owner is section
            ]
            # The credential goes first, because a table can put its number in an earlier column.
            text = " ".join(other.text for other in rows)
            prefix = has_occupation[0] if has_occupation else ""
            if match := identifiers.find_licence_number(f"{prefix} {text}"):
                digits = identifiers.get_licence_digits(match)
                cell = next(cell for other in rows for cell in other.cells if digits in cell.text)
                is_private_row = section.kind == SectionKind.PROFILE
                return (
                    build_finding(digits, match[0], cell)
                    if is_private_row
                    else Finding(digits, text)
                )
    return None


def names_own_licence(row: Row) -> bool:
    """Recognise 면허번호 or License No. when no other profession or certificate qualifies it."""
    if identifiers.LICENSED_OCCUPATION.search(row.text):
        return bool(identifiers.LICENCE_WORD.search(row.text))
    is_table_row = sum(cell.field_kind == FieldKind.CERTIFICATE for cell in row.cells) > 1
    return not is_table_row and bool(
        re.search(r"(?<![가-힣])면허|(?:^|\s{2}|[|·•] )Licen[cs]e", row.text)
    )
