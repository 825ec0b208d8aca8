"""Corrects labels that contradict the structure of their section."""

import re
from itertools import groupby

from hayani.resume_parsing.engine.dates import CURRENT, MONTH_NAME
from hayani.resume_parsing.engine.geometry import Fragment
from hayani.resume_parsing.engine.identifiers import find_licence_number
from hayani.resume_parsing.engine.labelling.peers import (
    complete_headers,
    find_badges,
    label_by_peers,
)
from hayani.resume_parsing.engine.labelling.rules import LABELS_BY_FIELD_KIND, LABELS_BY_WORD_CLASS
from hayani.resume_parsing.engine.labelling.tokens import Label, Token, split_phrases
from hayani.resume_parsing.engine.text import has_hangul, join_alternatives
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind, classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind, classify_heading
from hayani.resume_parsing.engine.vocabulary.names import is_typical_korean_name
from hayani.resume_parsing.engine.vocabulary.terms import (
    CLINIC_SUFFIX,
    ENGLISH_DEGREE,
    ENGLISH_EMPLOYER_SUFFIX,
    FORM_TEXT,
    KOREAN_SCHOOL_SUFFIX,
    LEGAL_FORM,
    SENTENCE_ENDING,
    WORD_CLASSES,
)

ORGANIZATION_LABELS = (Label.EMPLOYER, Label.SCHOOL)
HEADER_LABELS = (*ORGANIZATION_LABELS, Label.ROLE, Label.MAJOR)
NEUTRAL_WORD_CLASSES = ("", "company", "function", "separator", "task")
REMARK_FIELD_KINDS = (FieldKind.UNUSED, FieldKind.NAME, FieldKind.CONTACT, FieldKind.OTHER_PERSON)
MIN_TOKENS_PER_STRAY_LABEL = 8
WORK_ARRANGEMENTS = ("remote", "hybrid", "on-site", "full-time", "정규직")
PLACEHOLDER = re.compile(f"{CURRENT}|(?:해당 ?(?:사항 ?)?)?없음|n/a", re.IGNORECASE)
# The size, pay or hours of a workplace, as in "체어 12대 · 직원 20명" or "Team size: 8".
WORKPLACE_FIGURE = re.compile(
    r"[가-힣 ]{2,9} [\d,]+ ?(?:[대인명]|만 ?원)(?: ?[|/·,]|$)|[\w ]+: +\d+$"
)
NAMED_ORGANIZATIONS = {
    Label.EMPLOYER: re.compile(r"(?!소아|교정|예방|일반|종합|대학)\w{2,}(?:치과|의원|병원|보건소)"),
    Label.SCHOOL: re.compile(r"\w{2,}(?:대|고등)학교"),
}
COMPANY_NAME = re.compile(
    rf"{LEGAL_FORM} ?\w+|\w+ ?{LEGAL_FORM}$"
    rf"|[A-Z]\w+, [A-Z]\w+ & [A-Z]\w+(?: (?i:{ENGLISH_EMPLOYER_SUFFIX})\b)?"
)
COMPOUNDS = {
    # A title that says little without its work area, such as 진료실 스태프.
    Label.ROLE: re.compile(
        r"\b(?:\w\w+[실팀]|데스크) (?:스[탭텝]|스태프|직원|리더|매니저|코디(?:네이터)?|담당자?)\b"
    ),
    # The dental department of a hospital.
    Label.EMPLOYER: re.compile(r"\w\w+(?:병원|의료원) 치과\b(?! (?:위생사|기공사|의사|코디))"),
    # One campus of a university system. A city is followed by its state or country.
    Label.SCHOOL: re.compile(
        r"(?:State University|University of [A-Z]\w+)(?:,| at) "
        rf"(?!(?i:{join_alternatives(WORD_CLASSES['region'])}|{ENGLISH_DEGREE}|{MONTH_NAME})\b)"
        r"[A-Z][a-z]+(?: [A-Z][a-z]+)?(?=$|  | ?[|/(·–—-]|, \d)"
    ),
}
GENERIC_ORGANIZATION = re.compile(f"(?:{CLINIC_SUFFIX}|센터)+|{KOREAN_SCHOOL_SUFFIX}")
LONE_EMPLOYER = re.compile(
    rf"((?:\w+ )?{NAMED_ORGANIZATIONS[Label.EMPLOYER].pattern}(?: \w+점)?)(?: ?\(\w+\))?"
)


def correct_labels(tokens: list[Token], labels: list[Label], kind: SectionKind) -> list[Label]:
    labels_by_token = dict(zip(tokens, labels, strict=True))
    first_header = next(
        (token.cell for token in tokens if labels_by_token[token] in HEADER_LABELS), None
    )
    body_label = Label.OTHER if kind == SectionKind.EDUCATION else Label.DUTY
    badges = find_badges(labels_by_token)
    remarks: list[Token] = []
    for cell, group in groupby(tokens, lambda token: token.cell):
        cell_labels = {token: labels_by_token[token] for token in group}
        if cell in badges or is_remark(cell, cell_labels):
            remarks += cell_labels
        elif label := find_ignored_caption(cell, cell_labels):
            labels_by_token |= dict.fromkeys(cell_labels, label)
        elif name_labels := label_lone_employer(cell, cell_labels) or label_missed_job(cell_labels):
            labels_by_token |= name_labels
        elif is_task_phrase(cell, cell_labels) or is_body_text(cell, cell_labels, first_header):
            labels_by_token |= dict.fromkeys(cell_labels, body_label)
        else:
            labels_by_token |= find_missed_organizations(cell_labels)
            labels_by_token |= complete_company_name(cell, cell_labels)
            labels_by_token |= complete_compounds(cell, cell_labels)
    for first, *others in split_phrases(tokens):
        is_arrangement = not others and first.text.lower() in WORK_ARRANGEMENTS
        if is_arrangement and labels_by_token[first] in HEADER_LABELS:
            labels_by_token[first] = Label.OTHER
    labels_by_token |= dict.fromkeys(remarks, Label.OTHER)
    labels_by_token |= label_by_peers(labels_by_token, set(remarks))
    labels_by_token |= complete_headers(labels_by_token, set(remarks))
    labels_by_token |= dict.fromkeys(find_false_headers(labels_by_token), Label.OTHER)
    return list(labels_by_token.values())


def find_false_headers(labels_by_token: dict[Token, Label]) -> list[Token]:
    """Return each header that is only a region, a person, a caption or a noun such as 치과."""
    spans = groupby(labels_by_token, lambda token: (token.cell, labels_by_token[token]))
    return [
        first
        for (_, label), (first, *others) in spans
        if label in HEADER_LABELS
        and not others
        and (
            first.word_class == "region"
            or GENERIC_ORGANIZATION.fullmatch(first.text)
            or is_typical_korean_name(first.text)
            or is_form_word(first.text)
        )
    ]


def is_form_word(word: str) -> bool:
    """English captions, such as Supervisor, are also titles."""
    return has_hangul(word) and bool(classify_caption(word) or classify_heading(word))


def has_date_range(cell_labels: dict[Token, Label]) -> bool:
    return any(token.period and token.period.is_range for token in cell_labels)


def has_header(cell_labels: dict[Token, Label]) -> bool:
    """Return whether a Korean word has both the label and the suffix of a name or a title."""
    return any(
        label in HEADER_LABELS and token.word_class in ("clinic", "school", "role", "major")
        for token, label in cell_labels.items()
        if not token.text.isascii() and not re.fullmatch(f"{CLINIC_SUFFIX}+", token.text)
    )


def is_remark(cell: Fragment, cell_labels: dict[Token, Label]) -> bool:
    """Recognise an instruction, a footnote, a placeholder, or a value such as 퇴사사유."""
    has_task = any(token.word_class == "task" for token in cell_labels)
    if not has_task and WORKPLACE_FIGURE.match(cell.text):
        return True
    is_unused = cell.field_kind in REMARK_FIELD_KINDS
    is_footnote = cell.marker == "※" and (not has_task or SENTENCE_ENDING.search(cell.text))
    if (is_unused or is_footnote) and not (has_header(cell_labels) or has_date_range(cell_labels)):
        return True
    is_credential = Label.DATE not in cell_labels.values() and find_licence_number(cell.text)
    return bool(is_credential or FORM_TEXT.search(cell.text) or PLACEHOLDER.fullmatch(cell.text))


def find_ignored_caption(cell: Fragment, cell_labels: dict[Token, Label]) -> Label | None:
    """Return the label that the caption names if no word has it and none speaks against it."""
    label = LABELS_BY_FIELD_KIND.get(cell.field_kind)
    is_contradicted = any(
        token.word_class not in NEUTRAL_WORD_CLASSES
        and LABELS_BY_WORD_CLASS.get(token.word_class) != label
        for token in cell_labels
    )
    return None if label in (Label.OTHER, *cell_labels.values()) or is_contradicted else label


def label_lone_employer(cell: Fragment, cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    """Label a cell that holds only an employer's name, even if it is a list item."""
    name = LONE_EMPLOYER.fullmatch(cell.text)
    if not name or cell.field_kind or Label.ROLE in cell_labels.values():
        return {}
    return {
        token: Label.EMPLOYER if token.end_index <= name.end(1) else Label.OTHER
        for token in cell_labels
    }


def label_missed_job(cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    """Label a cell of a date range, an employer and a role by their suffixes."""
    if not has_date_range(cell_labels) or set(cell_labels.values()) & set(HEADER_LABELS):
        return {}
    words = [token for token in cell_labels if token.word_class not in ("date", "separator")]
    suffix_labels = [LABELS_BY_WORD_CLASS.get(word.word_class) for word in words]
    if Label.EMPLOYER not in suffix_labels or suffix_labels[-1] != Label.ROLE:
        return {}
    role_index = len(words) - suffix_labels[::-1].index(Label.EMPLOYER)
    return {
        word: Label.EMPLOYER if index < role_index else Label.ROLE
        for index, word in enumerate(words)
    }


def is_task_phrase(cell: Fragment, cell_labels: dict[Token, Label]) -> bool:
    """Recognise a duty, such as 야간 진료 스케일링 전담, whose last word also ends titles."""
    word_classes = [token.word_class for token in cell_labels]
    return (
        set(cell_labels.values()) - {Label.OTHER} == {Label.ROLE}
        and not cell.field_kind
        and len(word_classes) > 3
        and word_classes.count("task") > 1
        and "role" not in word_classes
    )


def is_body_text(
    cell: Fragment, cell_labels: dict[Token, Label], first_header: Fragment | None
) -> bool:
    """Recognise a description, in which a date or a name starts no entry."""
    labels = list(cell_labels.values())
    header_count = sum(label in HEADER_LABELS for label in labels)
    if has_date_range(cell_labels) and (len(labels) < 8 or not cell.is_bulleted):
        return False
    word_classes = {token.word_class for token in cell_labels}
    is_task_list = "task" in word_classes and word_classes <= {"task", "function", "separator", ""}
    has_duty = Label.DUTY in labels or (is_task_list and len(labels) > 1 and ":" not in cell.text)
    if (
        has_duty
        and header_count <= len(labels) // MIN_TOKENS_PER_STRAY_LABEL
        and labels[0] not in (Label.DATE, *HEADER_LABELS)
    ):
        return True
    is_sub_item = (
        cell.is_bulleted
        and not cell.field_kind
        and first_header is not None
        and cell.style.size <= first_header.style.size
        and (not first_header.is_bulleted or cell.left > first_header.left + 3)
    )
    is_only_title = len(labels) < 4 and Label.ROLE in labels
    starts_with_degree = Label.MAJOR in labels and (
        labels[0] == Label.MAJOR or next(iter(cell_labels)).word_class == "degree"
    )
    is_only_date = Label.DATE in labels and (
        word_classes <= {"date", "status", "separator"} or (len(labels) < 5 and not header_count)
    )
    return is_sub_item and not (
        is_only_title or starts_with_degree or is_only_date or set(labels) == {Label.OTHER}
    )


def complete_company_name(cell: Fragment, cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    """Label all of (주)한빛, and all of Hale, Roe & Lane unless part of it is a title."""
    name = COMPANY_NAME.match(cell.text)
    tokens = [token for token in cell_labels if name and token.start_index < name.end()]
    has_legal_form = any(token.word_class == "legal" for token in tokens)
    is_free = all(cell_labels[token] in (Label.EMPLOYER, Label.OTHER) for token in tokens)
    return dict.fromkeys(tokens, Label.EMPLOYER) if has_legal_form or is_free else {}


def complete_compounds(cell: Fragment, cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    """Label all words of each match of COMPOUNDS, unless it belongs to another field."""
    new_labels: dict[Token, Label] = {}
    for label, pattern in COMPOUNDS.items():
        for match in pattern.finditer(cell.text):
            tokens = [token for token in cell_labels if token.start_index in range(*match.span())]
            is_duty = all(cell_labels[token] == Label.DUTY for token in tokens)
            is_other_header = any(
                cell_labels[token] in HEADER_LABELS
                and label not in (cell_labels[token], LABELS_BY_WORD_CLASS.get(token.word_class))
                for token in tokens
            )
            if not (is_duty or is_other_header):
                new_labels |= dict.fromkeys(tokens, label)
    return new_labels


def find_missed_organizations(cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    return {
        token: organization_label
        for token, label in cell_labels.items()
        for organization_label, pattern in NAMED_ORGANIZATIONS.items()
        if label in (Label.OTHER, Label.ROLE)
        and pattern.fullmatch(token.text)
        and "실습" not in token.cell.text
    }
